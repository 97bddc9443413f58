import type { ModuleManifest } from '../../manifest/moduleManifest';
import { NewOrderScreen } from './screens/NewOrderScreen';
import { NewWarrantyOrderScreen } from './screens/NewWarrantyOrderScreen';
import { OrderIntakeScreen } from './screens/OrderIntakeScreen';
import { OrderVehicleScreen } from './screens/OrderVehicleScreen';

declare module '../../navigation/routeParams' {
  interface RouteParams {
    NewOrder: { clientId?: string; vehicleId?: string; rejectedOrderId?: string } | undefined;
    NewWarrantyOrder: { orderId: string; rejectedOrderId?: string };
    OrderIntake: { orderId: string };
    OrderVehicle: { orderId: string };
  }
}

export const intakeManifest = {
  screens: [
    { name: 'NewOrder', component: NewOrderScreen, path: 'new-order', permission: 'orders.edit' },
    {
      name: 'NewWarrantyOrder',
      component: NewWarrantyOrderScreen,
      path: 'order/:orderId/warranty',
      permission: 'orders.manage',
    },
    {
      name: 'OrderIntake',
      component: OrderIntakeScreen,
      path: 'order/:orderId/intake',
      permission: 'orders.edit',
    },
    {
      name: 'OrderVehicle',
      component: OrderVehicleScreen,
      path: 'order/:orderId/vehicle',
      permission: 'orders.edit',
    },
  ],
} satisfies ModuleManifest;
