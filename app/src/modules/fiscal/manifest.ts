import {
  CODE_REPLACEMENT_PERMISSIONS,
  REGISTER_STATUS_PERMISSIONS,
} from '@domkrat/core/fiscal/schemas';
import { CashRegisterIcon } from 'phosphor-react-native/src/icons/CashRegister';
import type { ModuleManifest } from '../../manifest/moduleManifest';
import { fiscalCodeMessages } from './model/codeMessages';
import { fiscalActionDescriptions } from './model/fiscalActionDescriptions';
import { markingCodeMessages } from './model/markingCodeMessages';
import { ReceiptCodesScreen } from './screens/ReceiptCodesScreen';
import { ReceiptScreen } from './screens/ReceiptScreen';
import { RegisterStatusScreen } from './screens/RegisterStatusScreen';
import { ResolveReceiptScreen } from './screens/ResolveReceiptScreen';
import { UnmatchedReceiptsScreen } from './screens/UnmatchedReceiptsScreen';
import { UnresolvedReceiptsScreen } from './screens/UnresolvedReceiptsScreen';

declare module '../../navigation/routeParams' {
  interface RouteParams {
    Receipt: { documentId: string };
    ResolveReceipt: { documentId: string };
    ReceiptCodes: { documentId: string };
    UnresolvedReceipts: undefined;
    UnmatchedReceipts: undefined;
    RegisterStatus: undefined;
  }
}

export const fiscalManifest = {
  screens: [
    { name: 'Receipt', component: ReceiptScreen, path: 'receipt/:documentId' },
    {
      name: 'ResolveReceipt',
      component: ResolveReceiptScreen,
      path: 'resolve-receipt/:documentId',
      permission: 'settings.manage',
    },
    {
      name: 'UnresolvedReceipts',
      component: UnresolvedReceiptsScreen,
      path: 'unresolved-receipts',
    },
    {
      name: 'ReceiptCodes',
      component: ReceiptCodesScreen,
      path: 'receipt-codes/:documentId',
      permission: CODE_REPLACEMENT_PERMISSIONS,
    },
    {
      name: 'UnmatchedReceipts',
      component: UnmatchedReceiptsScreen,
      path: 'unmatched-receipts',
      permission: 'settings.manage',
    },
    {
      name: 'RegisterStatus',
      component: RegisterStatusScreen,
      path: 'register-status',
      permission: REGISTER_STATUS_PERMISSIONS,
      menuEntry: {
        group: 'paymentSettings',
        position: 10,
        title: 'Онлайн-касса',
        subtitle: 'Подключение и состояние',
        icon: CashRegisterIcon,
      },
    },
  ],
  codeMessages: { ...fiscalCodeMessages, ...markingCodeMessages },
  actionDescriptions: fiscalActionDescriptions,
} satisfies ModuleManifest;
