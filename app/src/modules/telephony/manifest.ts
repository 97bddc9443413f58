import { CALL_PERMISSIONS } from '@domkrat/core/telephony/schemas';
import type { ScreenDefinition } from '../../navigation/screenDefinition';
import { CallLogScreen } from './screens/CallLogScreen';
import { TelephonyStatusScreen } from './screens/TelephonyStatusScreen';

declare module '../../navigation/routeParams' {
  interface RouteParams {
    CallLog: undefined;
    TelephonyStatus: undefined;
  }
}

export const telephonyScreens: ScreenDefinition[] = [
  { name: 'CallLog', component: CallLogScreen, path: 'calls', permission: CALL_PERMISSIONS },
  {
    name: 'TelephonyStatus',
    component: TelephonyStatusScreen,
    path: 'settings/telephony',
    permission: 'settings.manage',
  },
];
