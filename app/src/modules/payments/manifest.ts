import type { ScreenDefinition } from '../../navigation/screenDefinition';
import { InstalmentsScreen } from './screens/InstalmentsScreen';
import { LoyaltyLedgerScreen } from './screens/LoyaltyLedgerScreen';
import { RefundScreen } from './screens/RefundScreen';

declare module '../../navigation/routeParams' {
  interface RouteParams {
    Instalments: { clientId?: string } | undefined;
    LoyaltyLedger: { clientId: string };
    Refund: { orderId: string };
  }
}

export const paymentScreens: ScreenDefinition[] = [
  { name: 'Instalments', component: InstalmentsScreen, path: 'instalments' },
  { name: 'LoyaltyLedger', component: LoyaltyLedgerScreen, path: 'loyalty/:clientId' },
  {
    name: 'Refund',
    component: RefundScreen,
    path: 'refund/:orderId',
    permission: 'payments.refund',
  },
];
