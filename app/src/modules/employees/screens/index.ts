import type { ScreenDefinition } from '../../../navigation/screenDefinition';
import { DeactivateEmployeeScreen } from './DeactivateEmployeeScreen';
import { EmployeeCardScreen } from './EmployeeCardScreen';
import { EmployeeFormScreen } from './EmployeeFormScreen';
import { TeamScreen } from './TeamScreen';

declare module '../../../navigation/routeParams' {
  interface RouteParams {
    Team: undefined;
    EmployeeCard: { employeeId: string };
    EmployeeForm: { employeeId?: string } | undefined;
    DeactivateEmployee: { employeeId: string };
  }
}

const permission = 'team.manage';

export const employeeScreens: ScreenDefinition[] = [
  { name: 'Team', component: TeamScreen, path: 'team', permission },
  { name: 'EmployeeCard', component: EmployeeCardScreen, path: 'employee/:employeeId', permission },
  { name: 'EmployeeForm', component: EmployeeFormScreen, path: 'employee-form', permission },
  {
    name: 'DeactivateEmployee',
    component: DeactivateEmployeeScreen,
    path: 'employee/:employeeId/deactivate',
    permission,
  },
];
