import type { ScreenDefinition } from '../../navigation/screenDefinition';
import { AnalyticsScreen } from './screens/AnalyticsScreen';
import { CashFlowDayScreen } from './screens/CashFlowDayScreen';
import { CashFlowScreen } from './screens/CashFlowScreen';
import { ExpensesScreen } from './screens/ExpensesScreen';
import { FinanceScreen } from './screens/FinanceScreen';

declare module '../../navigation/routeParams' {
  interface RouteParams {
    Finance: { metric?: string } | undefined;
    CashFlow: undefined;
    CashFlowDay: { date: string };
    Expenses: undefined;
    Analytics: undefined;
  }
}

const permission = 'finance.view';

export const financeScreens: ScreenDefinition[] = [
  { name: 'Finance', component: FinanceScreen, path: 'finance', permission },
  { name: 'CashFlow', component: CashFlowScreen, path: 'cash-flow', permission },
  { name: 'CashFlowDay', component: CashFlowDayScreen, path: 'cash-flow/:date', permission },
  { name: 'Expenses', component: ExpensesScreen, path: 'expenses', permission },
  { name: 'Analytics', component: AnalyticsScreen, path: 'analytics', permission },
];
