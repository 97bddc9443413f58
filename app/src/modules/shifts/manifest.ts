import { SHIFT_VIEW_PERMISSIONS } from '@domkrat/core/shifts/shiftAccess';
import { CashRegisterIcon } from 'phosphor-react-native/src/icons/CashRegister';
import type { ModuleManifest } from '../../manifest/moduleManifest';
import { WriteReporter } from './components/WriteReporter';
import { shiftCodeMessages } from './model/codeMessages';
import { shiftActionDescriptions } from './model/shiftActionDescriptions';
import { ShiftHistoryScreen } from './screens/ShiftHistoryScreen';
import { ShiftPaymentsScreen } from './screens/ShiftPaymentsScreen';
import { ShiftScreen } from './screens/ShiftScreen';

declare module '../../navigation/routeParams' {
  interface RouteParams {
    Shift: { shiftId?: string } | undefined;
    ShiftHistory: undefined;
    ShiftPayments: { shiftId: string };
  }
}

export const shiftManifest = {
  screens: [
    {
      name: 'Shift',
      component: ShiftScreen,
      path: 'shift',
      permission: SHIFT_VIEW_PERMISSIONS,
      menuEntry: { group: 'money', position: 10, title: 'Кассовая смена', icon: CashRegisterIcon },
    },
    {
      name: 'ShiftHistory',
      component: ShiftHistoryScreen,
      path: 'shifts',
      permission: SHIFT_VIEW_PERMISSIONS,
    },
    {
      name: 'ShiftPayments',
      component: ShiftPaymentsScreen,
      path: 'shift/:shiftId/payments',
      permission: SHIFT_VIEW_PERMISSIONS,
    },
  ],
  overlays: [{ component: WriteReporter }],
  codeMessages: shiftCodeMessages,
  actionDescriptions: shiftActionDescriptions,
} satisfies ModuleManifest;
