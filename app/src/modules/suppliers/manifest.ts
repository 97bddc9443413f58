import type { ScreenDefinition } from '../../navigation/screenDefinition';
import { GoodsReceiptScreen } from './screens/GoodsReceiptScreen';
import { SupplierCardScreen } from './screens/SupplierCardScreen';
import { SupplierEntryScreen } from './screens/SupplierEntryScreen';
import { SupplierListScreen } from './screens/SupplierListScreen';
import { SupplierOrderFormScreen } from './screens/SupplierOrderFormScreen';
import { SupplierOrderScreen } from './screens/SupplierOrderScreen';
import { SupplierReturnScreen } from './screens/SupplierReturnScreen';

declare module '../../navigation/routeParams' {
  interface RouteParams {
    Suppliers: undefined;
    SupplierCard: { supplierId: string };
    SupplierOrder: { orderId: string };
    SupplierOrderForm: { supplierId: string; orderId?: string };
    GoodsReceipt: { supplierId: string; orderId?: string };
    SupplierReturn: { supplierId: string };
    SupplierEntry: { entryId: string };
  }
}

const screens: ScreenDefinition[] = [
  { name: 'Suppliers', component: SupplierListScreen, path: 'suppliers' },
  { name: 'SupplierCard', component: SupplierCardScreen, path: 'supplier/:supplierId' },
  { name: 'SupplierOrder', component: SupplierOrderScreen, path: 'supplier-order/:orderId' },
  {
    name: 'SupplierOrderForm',
    component: SupplierOrderFormScreen,
    path: 'supplier/:supplierId/order-form',
  },
  {
    name: 'GoodsReceipt',
    component: GoodsReceiptScreen,
    path: 'supplier/:supplierId/goods-receipt',
  },
  { name: 'SupplierReturn', component: SupplierReturnScreen, path: 'supplier/:supplierId/return' },
  { name: 'SupplierEntry', component: SupplierEntryScreen, path: 'supplier-entry/:entryId' },
];

export const supplierScreens: ScreenDefinition[] = screens.map((screen) => ({
  ...screen,
  permission: 'suppliers.manage',
}));
