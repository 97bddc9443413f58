import type { ModuleManifest } from '../../manifest/moduleManifest';
import { paymentCodeMessages } from './model/codeMessages';
import { paymentActionDescriptions } from './model/paymentActionDescriptions';
import { LoyaltyLedgerScreen } from './screens/LoyaltyLedgerScreen';
import { RefundScreen } from './screens/RefundScreen';

declare module '../../navigation/routeParams' {
  interface RouteParams {
    LoyaltyLedger: { clientId: string };
    Refund: { orderId: string };
  }
}

export const paymentManifest = {
  screens: [
    { name: 'LoyaltyLedger', component: LoyaltyLedgerScreen, path: 'loyalty/:clientId' },
    {
      name: 'Refund',
      component: RefundScreen,
      path: 'refund/:orderId',
      permission: 'payments.refund',
    },
  ],
  codeMessages: paymentCodeMessages,
  actionDescriptions: paymentActionDescriptions,
} satisfies ModuleManifest;
