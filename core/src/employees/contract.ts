import { employeeSchema } from './schemas';

export type EmployeeResponseCode =
  | 'login_in_use'
  | 'login_required'
  | 'director_required'
  | 'permission_not_grantable'
  | 'last_director';

export const employeeSyncedTables = { employees: employeeSchema };
