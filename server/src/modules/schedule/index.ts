import { listRowsByIds } from '../../database/rowsById';
import { absences, bays, bookings, workingHours } from '../../database/schema/schedule';
import type { ServerModule } from '../../serverModule';
import { addRetentionPeriod } from '../../syncSource';
import { redactCallerPhone } from './redactCallerPhone';
import { scheduleRoutes } from './routes';

export const scheduleModule: ServerModule = {
  routes: scheduleRoutes,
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
      selectCacheExpiry: () => addRetentionPeriod(bookings.end),
      loadRows: async (context, ids) =>
        (await listRowsByIds(context, bookings, ids)).map((row) => redactCallerPhone(context, row)),
    },
  ],
  mergeReferences: [
    { entity: 'client', table: bookings, column: bookings.client_id },
    { entity: 'vehicle', table: bookings, column: bookings.vehicle_id },
  ],
};
