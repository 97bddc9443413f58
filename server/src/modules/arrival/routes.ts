import { scheduleEndpoints } from '@domkrat/core/schedule/endpoints';
import { defineWriteRoute } from '../../http/defineRoute';
import { getVisibleBooking } from '../schedule/redactCallerPhone';
import { recordArrival } from './recordArrival';

export const arrivalRoutes = [
  defineWriteRoute({
    ...scheduleEndpoints.recordArrival,
    summary: 'Record the arrival and open the order',
    permission: 'orders.edit',
    write: (context, { params, body }) => recordArrival(context, params.id, body),
    read: getVisibleBooking,
  }),
];
