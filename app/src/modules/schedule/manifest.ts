import type { LocalDate } from '@domkrat/core/common/localTime';
import { CalendarBlankIcon } from 'phosphor-react-native/src/icons/CalendarBlank';
import { GarageIcon } from 'phosphor-react-native/src/icons/Garage';
import type { ModuleManifest } from '../../manifest/moduleManifest';
import { scheduleCodeMessages } from './model/codeMessages';
import type { BookingFormParams } from './model/newBookingValues';
import { scheduleActionDescriptions } from './model/scheduleActionDescriptions';
import { AbsenceFormScreen } from './screens/AbsenceFormScreen';
import { BaysScreen } from './screens/BaysScreen';
import { BookingFormScreen } from './screens/BookingFormScreen';
import { BookingRequestsScreen } from './screens/BookingRequestsScreen';
import { BookingScreen } from './screens/BookingScreen';
import { BookingSearchScreen } from './screens/BookingSearchScreen';
import { ScheduleScreen } from './screens/ScheduleScreen';
import { UnstaffedBookingsScreen } from './screens/UnstaffedBookingsScreen';
import { WorkingHoursFormScreen } from './screens/WorkingHoursFormScreen';
import { WorkingHoursScreen } from './screens/WorkingHoursScreen';

declare module '../../navigation/routeParams' {
  interface RouteParams {
    /** The day opens scrolled to the instant `start` and to `mechanicId`. */
    Schedule: { date?: LocalDate; start?: string; mechanicId?: string } | undefined;
    Booking: { bookingId: string };
    BookingRequests: undefined;
    BookingSearch: undefined;
    BookingForm: BookingFormParams | undefined;
    Bays: undefined;
    WorkingHours: undefined;
    WorkingHoursForm: { employeeId: string };
    AbsenceForm: { absenceId?: string } | undefined;
    UnstaffedBookings: undefined;
  }
}

export const scheduleManifest = {
  screens: [
    {
      name: 'Schedule',
      component: ScheduleScreen,
      path: 'schedule',
      menuEntry: { group: 'work', position: 10, title: 'Расписание', icon: CalendarBlankIcon },
    },
    { name: 'Booking', component: BookingScreen, path: 'booking/:bookingId' },
    {
      name: 'BookingRequests',
      component: BookingRequestsScreen,
      path: 'booking-requests',
      permission: 'schedule.edit',
    },
    { name: 'BookingSearch', component: BookingSearchScreen, path: 'booking-search' },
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
      menuEntry: {
        group: 'shopSettings',
        position: 40,
        title: 'Посты',
        subtitle: 'Подъёмники и места для записи',
        icon: GarageIcon,
      },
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
  ],
  codeMessages: scheduleCodeMessages,
  actionDescriptions: scheduleActionDescriptions,
} satisfies ModuleManifest;
