import type { LineKind } from '@domkrat/core/orders/schemas';
import type { ModuleManifest } from '../../manifest/moduleManifest';
import { LinePickerScreen } from './screens/LinePickerScreen';
import { partOperations } from './services/partOperations';

declare module '../../navigation/routeParams' {
  interface RouteParams {
    LinePicker: { orderId: string; kind?: LineKind };
  }
}

export const orderLineManifest = {
  screens: [
    {
      name: 'LinePicker',
      component: LinePickerScreen,
      path: 'order/:orderId/add',
      permission: 'orders.edit',
    },
  ],
  operations: partOperations,
} satisfies ModuleManifest;
