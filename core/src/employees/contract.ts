import { employeeSchema } from './schemas';

export type EmployeeResponseCode = 'login_in_use';

export const employeeSyncedTables = { employees: employeeSchema };
