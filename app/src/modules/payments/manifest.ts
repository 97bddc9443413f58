import { ClockCountdownIcon } from 'phosphor-react-native/src/icons/ClockCountdown';
import type { ModuleManifest } from '../../manifest/moduleManifest';
import { paymentCodeMessages } from './model/codeMessages';
import { paymentActionDescriptions } from './model/paymentActionDescriptions';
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

export const paymentManifest = {
  screens: [
    {
      name: 'Instalments',
      component: InstalmentsScreen,
      path: 'instalments',
      menuEntry: { group: 'money', position: 30, title: 'Рассрочки', icon: ClockCountdownIcon },
    },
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
