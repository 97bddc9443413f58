import type { ScreenDefinition } from '../../../navigation/screenDefinition';
import { InstalmentsScreen } from './InstalmentsScreen';
import { LoyaltyLedgerScreen } from './LoyaltyLedgerScreen';
import { RefundScreen } from './RefundScreen';

declare module '../../../navigation/routeParams' {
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
