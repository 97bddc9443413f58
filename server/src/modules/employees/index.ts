import type { ServerModule } from '../serverModule';
import { listEmployeesByIds } from './queries';
import { employeeRoutes } from './routes';
import { employees } from './tables';

export const employeeModule: ServerModule = {
  routes: employeeRoutes,
  syncSources: [{ name: 'employees', keyColumns: employees, loadRows: listEmployeesByIds }],
};
