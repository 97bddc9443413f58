import type { ModuleContract } from '../api/moduleContract';
import { employeeSchema } from './schemas';

export const employeeContract = {
  responseCodes: [
    'login_in_use',
    'login_required',
    'director_required',
    'permission_not_grantable',
    'last_director',
  ],
  syncedTables: { employees: employeeSchema },
} as const satisfies ModuleContract;

export type EmployeeResponseCode = (typeof employeeContract.responseCodes)[number];
