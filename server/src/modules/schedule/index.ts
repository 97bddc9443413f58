import { DAY_MS } from '@domkrat/core/common/localTime';
import { sql } from 'drizzle-orm';
import { listRowsByIds } from '../../database/rowsById';
import { absences, bays, bookings, workingHours } from '../../database/schema/schedule';
import type { ServerModule } from '../../serverModule';
import { addRetentionPeriod } from '../../syncSource';
import { redactCallerPhone } from './redactCallerPhone';
import { retainUnstaffedBookings } from './retainUnstaffedBookings';
import { scheduleRoutes } from './routes';

export const scheduleModule: ServerModule = {
  routes: scheduleRoutes,
  periodicTasks: [
    { name: 'retain_unstaffed_bookings', intervalMs: DAY_MS, run: retainUnstaffedBookings },
  ],
  syncSources: [
    {
      name: 'bays',
      keyColumns: bays,
      loadRows: (context, ids) => listRowsByIds(context, bays, ids),
    },
    {
      name: 'working_hours',
      keyColumns: workingHours,
      loadRows: (context, ids) => listRowsByIds(context, workingHours, ids),
    },
    {
      name: 'absences',
      keyColumns: absences,
      loadRows: (context, ids) => listRowsByIds(context, absences, ids),
    },
    {
      name: 'bookings',
      keyColumns: bookings,
      selectCacheExpiry: () => sql`case
        when ${bookings.is_retained} and ${bookings.status} = 'booked' then null
        else ${addRetentionPeriod(bookings.end)}
      end`,
      loadRows: async (context, ids) =>
        (await listRowsByIds(context, bookings, ids)).map((row) => redactCallerPhone(context, row)),
    },
  ],
  mergeReferences: [
    { entity: 'client', table: bookings, column: bookings.client_id },
    { entity: 'vehicle', table: bookings, column: bookings.vehicle_id },
  ],
};
