import { employees } from '../../database/schema/employees';
import type { ServerModule } from '../../serverModule';
import { listEmployeesByIds } from './queries';
import { employeeRoutes } from './routes';

export const employeeModule: ServerModule = {
  routes: employeeRoutes,
  syncSources: [{ name: 'employees', keyColumns: employees, loadRows: listEmployeesByIds }],
};
