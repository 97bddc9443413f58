import { CALL_PERMISSIONS } from '@domkrat/core/telephony/schemas';
import { PhoneIcon } from 'phosphor-react-native/src/icons/Phone';
import type { ModuleManifest } from '../../manifest/moduleManifest';
import { IncomingCallOverlay } from './components/IncomingCallOverlay';
import { telephonyCodeMessages } from './model/codeMessages';
import { CallLogScreen } from './screens/CallLogScreen';
import { TelephonyStatusScreen } from './screens/TelephonyStatusScreen';

declare module '../../navigation/routeParams' {
  interface RouteParams {
    CallLog: undefined;
    TelephonyStatus: undefined;
  }
}

export const telephonyManifest = {
  screens: [
    {
      name: 'CallLog',
      component: CallLogScreen,
      path: 'calls',
      permission: CALL_PERMISSIONS,
      menuEntry: { group: 'clients', position: 30, title: 'Звонки', icon: PhoneIcon },
    },
    {
      name: 'TelephonyStatus',
      component: TelephonyStatusScreen,
      path: 'settings/telephony',
      permission: 'settings.manage',
      menuEntry: {
        group: 'clientSettings',
        position: 40,
        title: 'Телефония',
        subtitle: 'Подключение АТС',
        icon: PhoneIcon,
      },
    },
  ],
  overlays: [{ component: IncomingCallOverlay, isAboveSheets: true }],
  codeMessages: telephonyCodeMessages,
} satisfies ModuleManifest;
