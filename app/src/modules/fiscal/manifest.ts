import { REGISTER_STATUS_PERMISSIONS } from '@domkrat/core/fiscal/schemas';
import type { ScreenDefinition } from '../../navigation/screenDefinition';
import { ReceiptScreen } from './screens/ReceiptScreen';
import { RegisterStatusScreen } from './screens/RegisterStatusScreen';
import { ResolveReceiptScreen } from './screens/ResolveReceiptScreen';
import { UnresolvedReceiptsScreen } from './screens/UnresolvedReceiptsScreen';

declare module '../../navigation/routeParams' {
  interface RouteParams {
    Receipt: { documentId: string };
    ResolveReceipt: { documentId: string };
    UnresolvedReceipts: undefined;
    RegisterStatus: undefined;
  }
}

export const fiscalScreens: ScreenDefinition[] = [
  { name: 'Receipt', component: ReceiptScreen, path: 'receipt/:documentId' },
  {
    name: 'ResolveReceipt',
    component: ResolveReceiptScreen,
    path: 'resolve-receipt/:documentId',
    permission: 'settings.manage',
  },
  { name: 'UnresolvedReceipts', component: UnresolvedReceiptsScreen, path: 'unresolved-receipts' },
  {
    name: 'RegisterStatus',
    component: RegisterStatusScreen,
    path: 'register-status',
    permission: REGISTER_STATUS_PERMISSIONS,
  },
];
