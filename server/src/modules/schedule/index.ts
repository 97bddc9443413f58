import { listRowsByIds } from '../../database/rowsById';
import { absences, bays, bookings, workingHours } from '../../database/schema/schedule';
import type { ServerModule } from '../../serverModule';
import { addRetentionPeriod } from '../../syncSource';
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
      loadRows: (context, ids) => listRowsByIds(context, bookings, ids),
    },
  ],
};
