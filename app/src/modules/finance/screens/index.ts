import type { ScreenDefinition } from '../../../navigation/screenDefinition';
import { AnalyticsScreen } from './AnalyticsScreen';
import { CashFlowDayScreen } from './CashFlowDayScreen';
import { CashFlowScreen } from './CashFlowScreen';
import { ExpensesScreen } from './ExpensesScreen';
import { FinanceScreen } from './FinanceScreen';

declare module '../../../navigation/routeParams' {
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
