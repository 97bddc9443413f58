import type { ModuleManifest } from '../../manifest/moduleManifest';
import { ClientCardScreen } from './screens/ClientCardScreen';
import { ClientMergeScreen } from './screens/ClientMergeScreen';
import { VehicleCardScreen } from './screens/VehicleCardScreen';
import { VehicleMergeScreen } from './screens/VehicleMergeScreen';

declare module '../../navigation/routeParams' {
  interface RouteParams {
    ClientCard: { clientId: string };
    VehicleCard: { vehicleId: string };
    /** Without `duplicateId` the screen asks for the duplicate first. */
    ClientMerge: { clientId: string; duplicateId?: string };
    VehicleMerge: { vehicleId: string; duplicateId?: string };
  }
}

export const clientCardManifest = {
  screens: [
    { name: 'ClientCard', component: ClientCardScreen, path: 'client/:clientId' },
    { name: 'VehicleCard', component: VehicleCardScreen, path: 'vehicle/:vehicleId' },
    {
      name: 'ClientMerge',
      component: ClientMergeScreen,
      path: 'client/:clientId/merge',
      permission: 'clients.edit',
    },
    {
      name: 'VehicleMerge',
      component: VehicleMergeScreen,
      path: 'vehicle/:vehicleId/merge',
      permission: 'clients.edit',
    },
  ],
} satisfies ModuleManifest;
