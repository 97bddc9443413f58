import type { ModuleManifest } from '../../manifest/moduleManifest';
import { ClientCardScreen } from './screens/ClientCardScreen';
import { VehicleCardScreen } from './screens/VehicleCardScreen';

declare module '../../navigation/routeParams' {
  interface RouteParams {
    ClientCard: { clientId: string };
    VehicleCard: { vehicleId: string };
  }
}

export const clientCardManifest = {
  screens: [
    { name: 'ClientCard', component: ClientCardScreen, path: 'client/:clientId' },
    { name: 'VehicleCard', component: VehicleCardScreen, path: 'vehicle/:vehicleId' },
  ],
} satisfies ModuleManifest;
