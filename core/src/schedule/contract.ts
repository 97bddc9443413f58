import type { ModuleContract } from '../api/moduleContract';
import { absenceSchema, baySchema, bookingSchema, workingHoursSchema } from './schemas';

export const scheduleContract = {
  responseCodes: [
    'booking_overlap',
    'booking_interval_invalid',
    'booking_too_long',
    'booking_mechanic_inactive',
    'booking_bay_archived',
    'booking_order_finished',
    'booking_vehicle_mismatch',
    'booking_vehicle_required',
    'booking_already_arrived',
    'booking_not_active',
    'booking_plan_outdated',
    'booking_no_free_time',
    'booking_request_closed',
    'booking_request_confirmed',
    'bay_name_taken',
    'outside_working_hours',
  ],
  syncedTables: {
    bookings: bookingSchema,
    bays: baySchema,
    working_hours: workingHoursSchema,
    absences: absenceSchema,
  },
} as const satisfies ModuleContract;

export type ScheduleResponseCode = (typeof scheduleContract.responseCodes)[number];
