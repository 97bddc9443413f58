import { TruckIcon } from 'phosphor-react-native/src/icons/Truck';
import type { ModuleManifest } from '../../manifest/moduleManifest';
import type { ReturnLine } from './hooks/useReturnForm';
import { supplierCodeMessages } from './model/codeMessages';
import { supplierActionDescriptions } from './model/supplierActionDescriptions';
import { SupplierCardScreen } from './screens/SupplierCardScreen';
import { SupplierEntryScreen } from './screens/SupplierEntryScreen';
import { SupplierListScreen } from './screens/SupplierListScreen';
import { SupplierOrderFormScreen } from './screens/SupplierOrderFormScreen';
import { SupplierOrderScreen } from './screens/SupplierOrderScreen';
import { SupplierReturnScreen } from './screens/SupplierReturnScreen';
import { updateSupplierOperation } from './services/supplierOperations';

declare module '../../navigation/routeParams' {
  interface RouteParams {
    Suppliers: undefined;
    SupplierCard: { supplierId: string };
    SupplierOrder: { orderId: string };
    SupplierOrderForm: { supplierId: string; orderId?: string };
    SupplierReturn: { supplierId: string; line?: ReturnLine };
    SupplierEntry: { entryId: string };
  }
}

const permission = 'suppliers.manage';

export const supplierManifest = {
  screens: [
    {
      name: 'Suppliers',
      component: SupplierListScreen,
      path: 'suppliers',
      permission,
      menuEntry: { group: 'stock', position: 10, title: 'Поставщики и приход', icon: TruckIcon },
    },
    {
      name: 'SupplierCard',
      component: SupplierCardScreen,
      path: 'supplier/:supplierId',
      permission,
    },
    {
      name: 'SupplierOrder',
      component: SupplierOrderScreen,
      path: 'supplier-order/:orderId',
      permission,
    },
    {
      name: 'SupplierOrderForm',
      component: SupplierOrderFormScreen,
      path: 'supplier/:supplierId/order-form',
      permission,
    },
    {
      name: 'SupplierReturn',
      component: SupplierReturnScreen,
      path: 'supplier/:supplierId/return',
      permission,
    },
    {
      name: 'SupplierEntry',
      component: SupplierEntryScreen,
      path: 'supplier-entry/:entryId',
      permission,
    },
  ],
  operations: [updateSupplierOperation],
  codeMessages: supplierCodeMessages,
  actionDescriptions: supplierActionDescriptions,
} satisfies ModuleManifest;
