import { scheduleEndpoints } from '@domkrat/core/schedule/endpoints';
import { defineListRoute, defineReadRoute, defineWriteRoute } from '../../http/defineRoute';
import { createBay, updateBay } from './bayWrites';
import { createBooking } from './createBooking';
import { getBay, listBookingsByDates, listClientBookings } from './queries';
import { getVisibleBooking, keepHiddenPhones, redactCallerPhone } from './redactCallerPhone';
import { rescheduleBookings } from './rescheduleBookings';
import { searchBookings } from './searchBookings';
import { updateBooking } from './updateBooking';
import {
  deleteAbsence,
  deleteWorkingHours,
  setAbsence,
  setWorkingHours,
} from './workCalendarWrites';

export const scheduleRoutes = [
  defineReadRoute({
    ...scheduleEndpoints.listBookings,
    summary: 'List the bookings of up to 31 days',
    permission: 'authenticated',
    async read(context, { query }) {
      const rows = await listBookingsByDates(context, query.start_date, query.end_date);
      return rows.map((row) => redactCallerPhone(context, row));
    },
  }),

  defineWriteRoute({
    ...scheduleEndpoints.createBooking,
    summary: 'Create a booking',
    permission: 'schedule.edit',
    write: (context, { body }) => createBooking(context, body),
    read: getVisibleBooking,
  }),

  defineReadRoute({
    ...scheduleEndpoints.getBooking,
    summary: 'Get a booking',
    permission: 'authenticated',
    read: (context, { params }) => getVisibleBooking(context, params.id),
  }),

  defineWriteRoute({
    ...scheduleEndpoints.updateBooking,
    summary: 'Move, change, cancel or restore a booking, or mark a no-show',
    permission: 'schedule.edit',
    async write(context, { params, body }) {
      const changes = await keepHiddenPhones(context, params.id, body.changed_fields);
      return updateBooking(context, params.id, changes, body.plan);
    },
    read: getVisibleBooking,
  }),

  defineWriteRoute({
    ...scheduleEndpoints.rescheduleBookings,
    summary: 'Replace the slots of several bookings or groups in one transaction',
    permission: 'schedule.edit',
    write: (context, { body }) => rescheduleBookings(context, body),
    read: (_context, id) => ({ id }),
  }),

  defineListRoute({
    ...scheduleEndpoints.searchBookings,
    summary: 'Search the bookings of every status, latest first',
    permission: 'authenticated',
    list: (context, { query }) => searchBookings(context, query),
  }),

  defineListRoute({
    ...scheduleEndpoints.listClientBookings,
    summary: "List a client's bookings, latest first",
    permission: 'authenticated',
    async list(context, { params, query }) {
      const page = await listClientBookings(context, params.id, query);
      return { ...page, data: page.data.map((row) => redactCallerPhone(context, row)) };
    },
  }),

  defineWriteRoute({
    ...scheduleEndpoints.createBay,
    summary: 'Create a bay',
    permission: ['schedule.edit', 'settings.manage'],
    write: (context, { body }) => createBay(context, body),
    read: getBay,
  }),

  defineWriteRoute({
    ...scheduleEndpoints.updateBay,
    summary: 'Rename, archive or restore a bay',
    permission: ['schedule.edit', 'settings.manage'],
    write: (context, { params, body }) => updateBay(context, params.id, body.changed_fields),
    read: getBay,
  }),

  defineWriteRoute({
    ...scheduleEndpoints.setWorkingHours,
    summary: "Set an employee's working hours",
    permission: 'schedule.edit',
    write: (context, { params, body }) => setWorkingHours(context, params.employee_id, body),
    read: (_context, id) => ({ id }),
  }),

  defineWriteRoute({
    ...scheduleEndpoints.deleteWorkingHours,
    summary: "Delete an employee's working hours",
    permission: 'schedule.edit',
    write: (context, { params }) => deleteWorkingHours(context, params.employee_id),
    read: (_context, id) => ({ id }),
  }),

  defineWriteRoute({
    ...scheduleEndpoints.setAbsence,
    summary: 'Create or replace an absence',
    permission: 'schedule.edit',
    write: (context, { params, body }) => setAbsence(context, params.id, body),
    read: (_context, id) => ({ id }),
  }),

  defineWriteRoute({
    ...scheduleEndpoints.deleteAbsence,
    summary: 'Delete an absence',
    permission: 'schedule.edit',
    write: (context, { params }) => deleteAbsence(context, params.id),
    read: (_context, id) => ({ id }),
  }),
];
