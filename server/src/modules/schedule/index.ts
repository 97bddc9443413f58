import { getMinOverlappingStart } from '@domkrat/core/schedule/bookings';
import { gt } from 'drizzle-orm';
import { absences, bays, bookings, workingHours } from '../../database/schema/schedule';
import type { ServerModule } from '../../serverModule';
import { getRetentionStart } from '../../syncSource';
import {
  listAbsencesByIds,
  listBaysByIds,
  listBookingsByIds,
  listWorkingHoursByIds,
} from './queries';
import { scheduleRoutes } from './routes';

export const scheduleModule: ServerModule = {
  routes: scheduleRoutes,
  syncSources: [
    { name: 'bays', keyColumns: bays, loadRows: listBaysByIds },
    { name: 'working_hours', keyColumns: workingHours, loadRows: listWorkingHoursByIds },
    { name: 'absences', keyColumns: absences, loadRows: listAbsencesByIds },
    {
      name: 'bookings',
      keyColumns: bookings,
      matchCachedRows: (context) =>
        gt(bookings.start, getMinOverlappingStart(getRetentionStart(context))),
      loadRows: listBookingsByIds,
    },
  ],
};
