import { UsersThreeIcon } from 'phosphor-react-native/src/icons/UsersThree';
import type { ModuleManifest } from '../../manifest/moduleManifest';
import { DeactivateEmployeeScreen } from './screens/DeactivateEmployeeScreen';
import { EmployeeCardScreen } from './screens/EmployeeCardScreen';
import { TeamScreen } from './screens/TeamScreen';

declare module '../../navigation/routeParams' {
  interface RouteParams {
    Team: undefined;
    EmployeeCard: { employeeId: string };
    DeactivateEmployee: { employeeId: string };
  }
}

const permission = 'team.manage';

export const teamManifest = {
  screens: [
    {
      name: 'Team',
      component: TeamScreen,
      path: 'team',
      permission,
      menuEntry: { group: 'management', position: 20, title: 'Команда', icon: UsersThreeIcon },
    },
    {
      name: 'EmployeeCard',
      component: EmployeeCardScreen,
      path: 'employee/:employeeId',
      permission,
    },
    {
      name: 'DeactivateEmployee',
      component: DeactivateEmployeeScreen,
      path: 'employee/:employeeId/deactivate',
      permission,
    },
  ],
} satisfies ModuleManifest;
