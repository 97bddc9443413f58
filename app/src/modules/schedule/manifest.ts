import type { LocalDate } from '@domkrat/core/common/localTime';
import type { ScreenDefinition } from '../../navigation/screenDefinition';
import type { BookingFormParams } from './model/bookingFormValues';
import { AbsenceFormScreen } from './screens/AbsenceFormScreen';
import { BaysScreen } from './screens/BaysScreen';
import { BookingFormScreen } from './screens/BookingFormScreen';
import { ScheduleScreen } from './screens/ScheduleScreen';
import { UnstaffedBookingsScreen } from './screens/UnstaffedBookingsScreen';
import { WorkingHoursFormScreen } from './screens/WorkingHoursFormScreen';
import { WorkingHoursScreen } from './screens/WorkingHoursScreen';

declare module '../../navigation/routeParams' {
  interface RouteParams {
    Schedule: { date?: LocalDate } | undefined;
    BookingForm: BookingFormParams | undefined;
    Bays: undefined;
    WorkingHours: undefined;
    WorkingHoursForm: { employeeId: string };
    AbsenceForm: { absenceId?: string } | undefined;
    UnstaffedBookings: undefined;
  }
}

export const scheduleScreens: ScreenDefinition[] = [
  { name: 'Schedule', component: ScheduleScreen, path: 'schedule' },
  {
    name: 'BookingForm',
    component: BookingFormScreen,
    path: 'booking-form',
    permission: 'schedule.edit',
  },
  {
    name: 'Bays',
    component: BaysScreen,
    path: 'bays',
    permission: ['schedule.edit', 'settings.manage'],
  },
  {
    name: 'WorkingHours',
    component: WorkingHoursScreen,
    path: 'working-hours',
    permission: 'schedule.edit',
  },
  {
    name: 'WorkingHoursForm',
    component: WorkingHoursFormScreen,
    path: 'working-hours/:employeeId',
    permission: 'schedule.edit',
  },
  {
    name: 'AbsenceForm',
    component: AbsenceFormScreen,
    path: 'absence-form',
    permission: 'schedule.edit',
  },
  {
    name: 'UnstaffedBookings',
    component: UnstaffedBookingsScreen,
    path: 'unstaffed-bookings',
    permission: 'schedule.edit',
  },
];
