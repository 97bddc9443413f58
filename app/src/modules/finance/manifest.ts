import { ChartBarIcon } from 'phosphor-react-native/src/icons/ChartBar';
import type { ModuleManifest } from '../../manifest/moduleManifest';
import { financeCodeMessages } from './model/codeMessages';
import { financeActionDescriptions } from './model/financeActionDescriptions';
import { AnalyticsScreen } from './screens/AnalyticsScreen';
import { CashFlowDayScreen } from './screens/CashFlowDayScreen';
import { CashFlowScreen } from './screens/CashFlowScreen';
import { ExpensesScreen } from './screens/ExpensesScreen';
import { FinanceScreen } from './screens/FinanceScreen';
import { UnknownCostsScreen } from './screens/UnknownCostsScreen';

declare module '../../navigation/routeParams' {
  interface RouteParams {
    Finance: { metric?: string } | undefined;
    CashFlow: undefined;
    CashFlowDay: { date: string };
    Expenses: undefined;
    Analytics: undefined;
    UnknownCosts: { list?: 'lines' | 'items' } | undefined;
  }
}

const permission = 'finance.view';

export const financeManifest = {
  screens: [
    {
      name: 'Finance',
      component: FinanceScreen,
      path: 'finance',
      permission,
      menuEntry: { group: 'money', position: 20, title: 'Финансы', icon: ChartBarIcon },
    },
    { name: 'CashFlow', component: CashFlowScreen, path: 'cash-flow', permission },
    { name: 'CashFlowDay', component: CashFlowDayScreen, path: 'cash-flow/:date', permission },
    { name: 'Expenses', component: ExpensesScreen, path: 'expenses', permission },
    { name: 'Analytics', component: AnalyticsScreen, path: 'analytics', permission },
    { name: 'UnknownCosts', component: UnknownCostsScreen, path: 'unknown-costs', permission },
  ],
  codeMessages: financeCodeMessages,
  actionDescriptions: financeActionDescriptions,
} satisfies ModuleManifest;
