import type { ModuleManifest } from '../../manifest/moduleManifest';
import { OrderScreen } from './screens/OrderScreen';

declare module '../../navigation/routeParams' {
  interface RouteParams {
    Order: { orderId: string };
  }
}

export const orderCardManifest = {
  screens: [
    { name: 'Order', component: OrderScreen, path: 'order/:orderId', permission: 'authenticated' },
  ],
} satisfies ModuleManifest;
