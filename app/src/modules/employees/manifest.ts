import type { ScreenDefinition } from '../../navigation/screenDefinition';
import { DeactivateEmployeeScreen } from '../team/screens/DeactivateEmployeeScreen';
import { EmployeeCardScreen } from '../team/screens/EmployeeCardScreen';
import { TeamScreen } from '../team/screens/TeamScreen';
import { EmployeeFormScreen } from './screens/EmployeeFormScreen';

declare module '../../navigation/routeParams' {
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
