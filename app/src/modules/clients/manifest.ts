import type { ScreenDefinition } from '../../navigation/screenDefinition';
import { ClientCardScreen } from '../clientCard/screens/ClientCardScreen';
import { VehicleCardScreen } from '../clientCard/screens/VehicleCardScreen';
import { ClientFormScreen } from './screens/ClientFormScreen';
import { VehicleFormScreen } from './screens/VehicleFormScreen';

declare module '../../navigation/routeParams' {
  interface RouteParams {
    ClientCard: { clientId: string };
    /** `phone` fills the form of a new client. */
    ClientForm: { clientId?: string; phone?: string } | undefined;
    VehicleCard: { vehicleId: string };
    VehicleForm: { clientId: string; vehicleId?: string };
  }
}

const permission = ['clients.edit', 'orders.edit'] as const;

export const clientScreens: ScreenDefinition[] = [
  { name: 'ClientCard', component: ClientCardScreen, path: 'client/:clientId' },
  { name: 'ClientForm', component: ClientFormScreen, path: 'client-form', permission },
  { name: 'VehicleCard', component: VehicleCardScreen, path: 'vehicle/:vehicleId' },
  {
    name: 'VehicleForm',
    component: VehicleFormScreen,
    path: 'client/:clientId/vehicle-form',
    permission,
  },
];
