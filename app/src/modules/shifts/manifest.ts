import { SHIFT_VIEW_PERMISSIONS } from '@domkrat/core/shifts/shiftAccess';
import type { ScreenDefinition } from '../../navigation/screenDefinition';
import { ShiftHistoryScreen } from './screens/ShiftHistoryScreen';
import { ShiftScreen } from './screens/ShiftScreen';

declare module '../../navigation/routeParams' {
  interface RouteParams {
    Shift: { shiftId?: string } | undefined;
    ShiftHistory: undefined;
  }
}

export const shiftScreens: ScreenDefinition[] = [
  { name: 'Shift', component: ShiftScreen, path: 'shift', permission: SHIFT_VIEW_PERMISSIONS },
  {
    name: 'ShiftHistory',
    component: ShiftHistoryScreen,
    path: 'shifts',
    permission: SHIFT_VIEW_PERMISSIONS,
  },
];
