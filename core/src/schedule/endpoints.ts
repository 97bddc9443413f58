import type { Endpoints } from '../api/endpoint';
import { pageQuerySchema, resourceIdSchema } from '../api/envelope';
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
} from './schemas';

export const scheduleEndpoints = {
  listBookings: {
    method: 'get',
    path: '/bookings',
    envelope: 'data',
    query: bookingRangeQuerySchema,
    response: bookingSchema.array(),
  },
  createBooking: {
    method: 'post',
    path: '/bookings',
    envelope: 'write',
    body: createBookingSchema,
    response: bookingSchema,
  },
  getBooking: {
    method: 'get',
    path: '/bookings/:id',
    envelope: 'data',
    response: bookingSchema,
  },
  updateBooking: {
    method: 'patch',
    path: '/bookings/:id',
    envelope: 'write',
    body: updateBookingSchema,
    response: bookingSchema,
  },
  recordArrival: {
    method: 'post',
    path: '/bookings/:id/arrive',
    envelope: 'write',
    body: arrivalSchema,
    response: bookingSchema,
  },
  listClientBookings: {
    method: 'get',
    path: '/clients/:id/bookings',
    envelope: 'list',
    query: pageQuerySchema,
    response: bookingSchema,
  },
  createBay: {
    method: 'post',
    path: '/bays',
    envelope: 'write',
    body: createBaySchema,
    response: baySchema,
  },
  updateBay: {
    method: 'patch',
    path: '/bays/:id',
    envelope: 'write',
    body: updateBaySchema,
    response: baySchema,
  },
  setWorkingHours: {
    method: 'put',
    path: '/working-hours/:employee_id',
    envelope: 'write',
    body: setWorkingHoursSchema,
    response: resourceIdSchema,
  },
  deleteWorkingHours: {
    method: 'delete',
    path: '/working-hours/:employee_id',
    envelope: 'write',
    response: resourceIdSchema,
  },
  setAbsence: {
    method: 'put',
    path: '/absences/:id',
    envelope: 'write',
    body: absenceFieldsSchema,
    response: resourceIdSchema,
  },
  deleteAbsence: {
    method: 'delete',
    path: '/absences/:id',
    envelope: 'write',
    response: resourceIdSchema,
  },
} as const satisfies Endpoints;
