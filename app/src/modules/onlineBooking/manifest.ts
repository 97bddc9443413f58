import { GlobeIcon } from 'phosphor-react-native/src/icons/Globe';
import type { ModuleManifest } from '../../manifest/moduleManifest';
import { onlineBookingActionDescriptions } from './model/onlineBookingActionDescriptions';
import { OnlineBookingSettingsScreen } from './screens/OnlineBookingSettingsScreen';

declare module '../../navigation/routeParams' {
  interface RouteParams {
    OnlineBookingSettings: undefined;
  }
}

export const onlineBookingManifest = {
  screens: [
    {
      name: 'OnlineBookingSettings',
      component: OnlineBookingSettingsScreen,
      path: 'settings/online-booking',
      permission: 'settings.manage',
      menuEntry: {
        group: 'clientSettings',
        position: 25,
        title: 'Онлайн-запись',
        subtitle: 'Ссылка и QR-код для клиентов',
        icon: GlobeIcon,
      },
    },
  ],
  actionDescriptions: onlineBookingActionDescriptions,
} satisfies ModuleManifest;
