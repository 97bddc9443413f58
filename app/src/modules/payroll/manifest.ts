import type { DateRange } from '@domkrat/core/finance/dateRanges';
import { HandCoinsIcon } from 'phosphor-react-native/src/icons/HandCoins';
import { WalletIcon } from 'phosphor-react-native/src/icons/Wallet';
import type { ModuleManifest } from '../../manifest/moduleManifest';
import { payrollCodeMessages } from './model/codeMessages';
import { payrollActionDescriptions } from './model/payrollActionDescriptions';
import { EmployeePayScreen } from './screens/EmployeePayScreen';
import { MyPayScreen } from './screens/MyPayScreen';
import { PayrollScreen } from './screens/PayrollScreen';
import { UnassignedLinesScreen } from './screens/UnassignedLinesScreen';

declare module '../../navigation/routeParams' {
  interface RouteParams {
    Payroll: undefined;
    EmployeePay: { employeeId: string; period?: string };
    MyPay: undefined;
    UnassignedLines: DateRange | undefined;
  }
}

export const payrollManifest = {
  screens: [
    {
      name: 'Payroll',
      component: PayrollScreen,
      path: 'payroll',
      permission: 'payroll.manage',
      menuEntry: { group: 'money', position: 40, title: 'Зарплата', icon: HandCoinsIcon },
    },
    {
      name: 'EmployeePay',
      component: EmployeePayScreen,
      path: 'payroll/:employeeId',
      permission: 'payroll.manage',
    },
    {
      name: 'MyPay',
      component: MyPayScreen,
      path: 'my-pay',
      menuEntry: { group: 'money', position: 50, title: 'Моя зарплата', icon: WalletIcon },
    },
    {
      name: 'UnassignedLines',
      component: UnassignedLinesScreen,
      path: 'unassigned-lines',
      permission: ['finance.view', 'payroll.manage'],
    },
  ],
  codeMessages: payrollCodeMessages,
  actionDescriptions: payrollActionDescriptions,
} satisfies ModuleManifest;
