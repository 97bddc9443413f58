import type { LineKind } from '@domkrat/core/orders/schemas';
import type { ScreenDefinition } from '../../navigation/screenDefinition';
import { OrderHistoryScreen } from '../audit/screens/OrderHistoryScreen';
import { NewOrderScreen } from '../intake/screens/NewOrderScreen';
import { OrderIntakeScreen } from '../intake/screens/OrderIntakeScreen';
import { OrderVehicleScreen } from '../intake/screens/OrderVehicleScreen';
import { OrderScreen } from '../orderCard/screens/OrderScreen';
import { LinePickerScreen } from '../orderLines/screens/LinePickerScreen';

declare module '../../navigation/routeParams' {
  interface RouteParams {
    Order: { orderId: string };
    NewOrder: { clientId?: string; vehicleId?: string } | undefined;
    LinePicker: { orderId: string; kind?: LineKind };
    OrderIntake: { orderId: string };
    OrderVehicle: { orderId: string };
    OrderHistory: { orderId: string };
  }
}

export const orderScreens: ScreenDefinition[] = [
  { name: 'Order', component: OrderScreen, path: 'order/:orderId', permission: 'authenticated' },
  { name: 'NewOrder', component: NewOrderScreen, path: 'new-order', permission: 'orders.edit' },
  {
    name: 'LinePicker',
    component: LinePickerScreen,
    path: 'order/:orderId/add',
    permission: 'orders.edit',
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
  {
    name: 'OrderHistory',
    component: OrderHistoryScreen,
    path: 'order/:orderId/history',
    permission: 'authenticated',
  },
];
