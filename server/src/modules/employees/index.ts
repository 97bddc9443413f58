import type { ServerModule } from '../serverModule';
import { listEmployeesByIds } from './queries';
import { employees } from './tables';

export const employeeModule: ServerModule = {
  syncSources: [{ name: 'employees', keyColumns: employees, loadRows: listEmployeesByIds }],
};
