import type { LocalFile } from '../../device/deviceAdapters';
import type { ModuleManifest } from '../../manifest/moduleManifest';
import { deliveryNoteCodeMessages } from './model/codeMessages';
import { GoodsReceiptScreen, NewGoodsReceiptScreen } from './screens/GoodsReceiptScreen';
import { ReceiptCorrectionScreen } from './screens/ReceiptCorrectionScreen';

declare module '../../navigation/routeParams' {
  interface RouteParams {
    /** `file` is a delivery note that another screen has picked. */
    NewGoodsReceipt: { file: LocalFile } | undefined;
    GoodsReceipt: { supplierId: string; orderId?: string };
    GoodsReceiptCorrection: { entryId: string };
  }
}

const permission = 'suppliers.manage';

export const goodsReceiptManifest = {
  screens: [
    {
      name: 'NewGoodsReceipt',
      component: NewGoodsReceiptScreen,
      path: 'goods-receipt',
      permission,
    },
    {
      name: 'GoodsReceipt',
      component: GoodsReceiptScreen,
      path: 'supplier/:supplierId/goods-receipt',
      permission,
    },
    {
      name: 'GoodsReceiptCorrection',
      component: ReceiptCorrectionScreen,
      path: 'supplier-entry/:entryId/correction',
      permission,
    },
  ],
  codeMessages: deliveryNoteCodeMessages,
} satisfies ModuleManifest;
