import type { ServerModule } from '../../serverModule';
import { listEmployeesByIds } from './queries';
import { employeeRoutes } from './routes';
import { employees } from '../../database/schema/employees';

export const employeeModule: ServerModule = {
  routes: employeeRoutes,
  syncSources: [{ name: 'employees', keyColumns: employees, loadRows: listEmployeesByIds }],
};
