import type { ModuleManifest } from '../../manifest/moduleManifest';
import { clientActionDescriptions } from './model/clientActionDescriptions';
import { clientCodeMessages } from './model/codeMessages';
import { ClientFormScreen } from './screens/ClientFormScreen';
import { VehicleFormScreen } from './screens/VehicleFormScreen';
import { clientOperations } from './services/clientOperations';

declare module '../../navigation/routeParams' {
  interface RouteParams {
    /** `phone` fills the form of a new client. */
    ClientForm: { clientId?: string; phone?: string } | undefined;
    VehicleForm: { clientId: string; vehicleId?: string };
  }
}

const permission = ['clients.edit', 'orders.edit'] as const;

export const clientManifest = {
  screens: [
    { name: 'ClientForm', component: ClientFormScreen, path: 'client-form', permission },
    {
      name: 'VehicleForm',
      component: VehicleFormScreen,
      path: 'client/:clientId/vehicle-form',
      permission,
    },
  ],
  operations: clientOperations,
  actionDescriptions: clientActionDescriptions,
  codeMessages: clientCodeMessages,
} satisfies ModuleManifest;
