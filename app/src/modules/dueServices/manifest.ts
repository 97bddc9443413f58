import { CalendarCheckIcon } from 'phosphor-react-native/src/icons/CalendarCheck';
import type { ModuleManifest } from '../../manifest/moduleManifest';
import { DueVehiclesScreen } from './screens/DueVehiclesScreen';

declare module '../../navigation/routeParams' {
  interface RouteParams {
    DueVehicles: undefined;
  }
}

export const dueServiceManifest = {
  screens: [
    {
      name: 'DueVehicles',
      component: DueVehiclesScreen,
      path: 'due-vehicles',
      permission: 'marketing.manage',
      menuEntry: { group: 'clients', position: 5, title: 'Пора на ТО', icon: CalendarCheckIcon },
    },
  ],
} satisfies ModuleManifest;
