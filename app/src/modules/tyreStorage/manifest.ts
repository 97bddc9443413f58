import { TireIcon } from 'phosphor-react-native/src/icons/Tire';
import type { ModuleManifest } from '../../manifest/moduleManifest';
import { TyreIntakeScreen } from './screens/TyreIntakeScreen';
import { TyreSetFormScreen } from './screens/TyreSetFormScreen';
import { TyreSetScreen } from './screens/TyreSetScreen';
import { TyreStorageScreen } from './screens/TyreStorageScreen';
import { TyreStorageSettingsScreen } from './screens/TyreStorageSettingsScreen';

declare module '../../navigation/routeParams' {
  interface RouteParams {
    TyreStorage: { clientId?: string } | undefined;
    TyreSet: { tyreSetId: string };
    TyreSetForm: { tyreSetId: string };
    TyreIntake: { orderId: string };
    TyreStorageSettings: undefined;
  }
}

export const tyreStorageManifest = {
  screens: [
    {
      name: 'TyreStorage',
      component: TyreStorageScreen,
      path: 'tyre-storage',
      menuEntry: {
        group: 'stock',
        position: 40,
        title: 'Хранение шин',
        icon: TireIcon,
        isVisible: (organisation) => organisation.is_tyre_storage_enabled,
      },
    },
    // Printed labels hold this link.
    { name: 'TyreSet', component: TyreSetScreen, path: 'tyre-set/:tyreSetId' },
    {
      name: 'TyreSetForm',
      component: TyreSetFormScreen,
      path: 'tyre-set/:tyreSetId/form',
      permission: 'orders.edit',
    },
    {
      name: 'TyreIntake',
      component: TyreIntakeScreen,
      path: 'order/:orderId/tyre-intake',
      permission: 'orders.edit',
    },
    {
      name: 'TyreStorageSettings',
      component: TyreStorageSettingsScreen,
      path: 'settings/tyre-storage',
      permission: 'settings.manage',
      menuEntry: {
        group: 'shopSettings',
        position: 60,
        title: 'Хранение шин',
        subtitle: 'Сезонное хранение колёс клиентов',
        icon: TireIcon,
      },
    },
  ],
} satisfies ModuleManifest;
