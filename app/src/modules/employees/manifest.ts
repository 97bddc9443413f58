import type { ModuleManifest } from '../../manifest/moduleManifest';
import { employeeCodeMessages } from './model/codeMessages';
import { employeeActionDescriptions } from './model/employeeActionDescriptions';
import { EmployeeFormScreen } from './screens/EmployeeFormScreen';

declare module '../../navigation/routeParams' {
  interface RouteParams {
    EmployeeForm: { employeeId?: string } | undefined;
  }
}

export const employeeManifest = {
  screens: [
    {
      name: 'EmployeeForm',
      component: EmployeeFormScreen,
      path: 'employee-form',
      permission: 'team.manage',
    },
  ],
  codeMessages: employeeCodeMessages,
  actionDescriptions: employeeActionDescriptions,
} satisfies ModuleManifest;
