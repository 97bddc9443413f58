import type { ScreenDefinition } from '../../navigation/screenDefinition';
import { EmployeePayScreen } from './screens/EmployeePayScreen';
import { MyPayScreen } from './screens/MyPayScreen';
import { PayrollScreen } from './screens/PayrollScreen';

declare module '../../navigation/routeParams' {
  interface RouteParams {
    Payroll: undefined;
    EmployeePay: { employeeId: string; period?: string };
    MyPay: undefined;
  }
}

export const payrollScreens: ScreenDefinition[] = [
  { name: 'Payroll', component: PayrollScreen, path: 'payroll', permission: 'payroll.manage' },
  {
    name: 'EmployeePay',
    component: EmployeePayScreen,
    path: 'payroll/:employeeId',
    permission: 'payroll.manage',
  },
  { name: 'MyPay', component: MyPayScreen, path: 'my-pay' },
];
