import type { LineKind } from '@domkrat/core/orders/schemas';
import type { ScreenDefinition } from '../../../navigation/screenDefinition';

declare module '../../../navigation/routeParams' {
  interface RouteParams {
    Order: { orderId: string };
    NewOrder: { clientId?: string; vehicleId?: string } | undefined;
    LinePicker: { orderId: string; kind: LineKind };
    OrderIntake: { orderId: string };
    OrderVehicle: { orderId: string };
    OrderHistory: { orderId: string };
  }
}

export const orderScreens: ScreenDefinition[] = [];
