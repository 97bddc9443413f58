import { pageQuerySchema } from '@domkrat/core/api/envelope';
import {
  absenceFieldsSchema,
  arrivalSchema,
  baySchema,
  bookingRangeQuerySchema,
  bookingSchema,
  createBaySchema,
  createBookingSchema,
  setWorkingHoursSchema,
  updateBaySchema,
  updateBookingSchema,
} from '@domkrat/core/schedule/schemas';
import { z } from 'zod';
import { defineListRoute, defineReadRoute, defineWriteRoute } from '../../http/defineRoute';
import { createBay, updateBay } from './bayWrites';
import { createBooking } from './createBooking';
import { getBay, getBooking, listBookingsByDates, listClientBookings } from './queries';
import { recordArrival } from './recordArrival';
import { updateBooking } from './updateBooking';
import {
  deleteAbsence,
  deleteWorkingHours,
  setAbsence,
  setWorkingHours,
} from './workCalendarWrites';

const resourceIdSchema = z.object({ id: z.string() });

export const scheduleRoutes = [
  defineReadRoute({
    path: '/bookings',
    summary: 'List the bookings of up to 31 days',
    permission: 'authenticated',
    query: bookingRangeQuerySchema,
    response: bookingSchema.array(),
    read: (context, { query }) => listBookingsByDates(context, query.start_date, query.end_date),
  }),

  defineWriteRoute({
    method: 'post',
    path: '/bookings',
    summary: 'Create a booking',
    permission: 'schedule.edit',
    body: createBookingSchema,
    response: bookingSchema,
    write: (context, { body }) => createBooking(context, body),
    read: getBooking,
  }),

  defineReadRoute({
    path: '/bookings/:id',
    summary: 'Get a booking',
    permission: 'authenticated',
    response: bookingSchema,
    read: (context, { params }) => getBooking(context, params.id),
  }),

  defineWriteRoute({
    method: 'patch',
    path: '/bookings/:id',
    summary: 'Move, change, cancel or restore a booking, or mark a no-show',
    permission: 'schedule.edit',
    body: updateBookingSchema,
    response: bookingSchema,
    write: (context, { params, body }) => updateBooking(context, params.id, body.changed_fields),
    read: getBooking,
  }),

  defineWriteRoute({
    method: 'post',
    path: '/bookings/:id/arrive',
    summary: 'Record the arrival and open the order',
    permission: 'orders.edit',
    body: arrivalSchema,
    response: bookingSchema,
    write: (context, { params, body }) => recordArrival(context, params.id, body),
    read: getBooking,
  }),

  defineListRoute({
    path: '/clients/:id/bookings',
    summary: "List a client's bookings, latest first",
    permission: 'authenticated',
    query: pageQuerySchema,
    response: bookingSchema,
    list: (context, { params, query }) => listClientBookings(context, params.id, query),
  }),

  defineWriteRoute({
    method: 'post',
    path: '/bays',
    summary: 'Create a bay',
    permission: ['schedule.edit', 'settings.manage'],
    body: createBaySchema,
    response: baySchema,
    write: (context, { body }) => createBay(context, body),
    read: getBay,
  }),

  defineWriteRoute({
    method: 'patch',
    path: '/bays/:id',
    summary: 'Rename, archive or restore a bay',
    permission: ['schedule.edit', 'settings.manage'],
    body: updateBaySchema,
    response: baySchema,
    write: (context, { params, body }) => updateBay(context, params.id, body.changed_fields),
    read: getBay,
  }),

  defineWriteRoute({
    method: 'put',
    path: '/working-hours/:employee_id',
    summary: "Set an employee's working hours",
    permission: 'schedule.edit',
    body: setWorkingHoursSchema,
    response: resourceIdSchema,
    write: (context, { params, body }) =>
      setWorkingHours(context, params.employee_id, body.pattern),
    read: (_context, id) => ({ id }),
  }),

  defineWriteRoute({
    method: 'delete',
    path: '/working-hours/:employee_id',
    summary: "Delete an employee's working hours",
    permission: 'schedule.edit',
    response: resourceIdSchema,
    write: (context, { params }) => deleteWorkingHours(context, params.employee_id),
    read: (_context, id) => ({ id }),
  }),

  defineWriteRoute({
    method: 'put',
    path: '/absences/:id',
    summary: 'Create or replace an absence',
    permission: 'schedule.edit',
    body: absenceFieldsSchema,
    response: resourceIdSchema,
    write: (context, { params, body }) => setAbsence(context, params.id, body),
    read: (_context, id) => ({ id }),
  }),

  defineWriteRoute({
    method: 'delete',
    path: '/absences/:id',
    summary: 'Delete an absence',
    permission: 'schedule.edit',
    response: resourceIdSchema,
    write: (context, { params }) => deleteAbsence(context, params.id),
    read: (_context, id) => ({ id }),
  }),
];
