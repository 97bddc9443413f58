import { sumBy } from 'es-toolkit';
import { z } from 'zod';
import { pageQuerySchema } from '../api/envelope';
import {
  idSchema,
  instantSchema,
  localDateSchema,
  nameSchema,
  notesSchema,
  phoneSchema,
  shortTextSchema,
} from '../common/fieldSchemas';
import { countDaysBetween } from '../common/localTime';
import { idListSchema } from '../orders/inputSchemas';

export const DAY_MINUTES = 24 * 60;
export const GRID_STEP_MINUTES = 15;
export const MAX_BOOKING_MINUTES = DAY_MINUTES;
export const MAX_JOB_SLOT_COUNT = 60;
export const MAX_JOB_CHANGE_COUNT = 100;
const MAX_RESCHEDULED_SLOT_COUNT = 300;
const MAX_QUERY_DAY_COUNT = 31;

export const BOOKING_STATUSES = ['requested', 'booked', 'arrived', 'no_show', 'cancelled'] as const;
export type BookingStatus = (typeof BOOKING_STATUSES)[number];

/** A booking with one of these statuses occupies its mechanic and its bay. */
export const ACTIVE_BOOKING_STATUSES: readonly BookingStatus[] = ['requested', 'booked', 'arrived'];

export const bookingSchema = z
  .object({
    id: z.string(),
    mechanic_id: z.string(),
    bay_id: z.string().nullable(),
    start: z.string(),
    /** Exclusive. */
    end: z.string(),
    status: z.enum(BOOKING_STATUSES),
    /** Shared by the parts of a job that is spread over several intervals. */
    booking_group_id: z.string().nullable(),
    order_id: z.string().nullable(),
    client_id: z.string().nullable(),
    vehicle_id: z.string().nullable(),
    /** The contact fields and `vehicle_name` describe a caller who has no client record yet. */
    contact_name: z.string(),
    contact_phone: z.string().nullable(),
    vehicle_name: z.string(),
    service_ids: z.array(z.string()),
    notes: z.string(),
    revision: z.number(),
  })
  .meta({ id: 'Booking' });
export type Booking = z.output<typeof bookingSchema>;

export const slotSchema = bookingSchema.pick({
  mechanic_id: true,
  bay_id: true,
  start: true,
  end: true,
});
export type Slot = z.output<typeof slotSchema>;

const slotFieldsSchema = z.object({
  mechanic_id: idSchema,
  bay_id: idSchema.nullable(),
  start: instantSchema,
  end: instantSchema,
});
const slotListSchema = z.array(slotFieldsSchema).max(MAX_JOB_SLOT_COUNT);

export const bookingFieldsSchema = slotFieldsSchema.extend({
  order_id: idSchema.nullable(),
  client_id: idSchema.nullable(),
  vehicle_id: idSchema.nullable(),
  contact_name: shortTextSchema,
  contact_phone: phoneSchema.nullable(),
  vehicle_name: shortTextSchema,
  service_ids: z.array(idSchema).max(50, 'Не больше 50 работ'),
  notes: notesSchema,
});
export type BookingFields = z.output<typeof bookingFieldsSchema>;

export const createBookingSchema = bookingFieldsSchema
  .partial()
  .required({ mechanic_id: true, start: true, end: true })
  .extend({
    id: idSchema.optional(),
    /** The further parts of a long job, which form one group with this booking. */
    additional_slots: slotListSchema.optional(),
  });
export type CreateBookingInput = z.output<typeof createBookingSchema>;

/** Replaces the slots of a job: a single booking, or the active parts of a group. */
const jobPlanSchema = z.object({
  /** The slots that the caller saw. The request is refused when the job now has others. */
  expected_slots: slotListSchema.optional(),
  slots: slotListSchema.min(1),
});
export type JobPlan = z.output<typeof jobPlanSchema>;

export const rescheduleSchema = z.object({
  changes: z
    .array(jobPlanSchema.extend({ booking_id: idSchema }))
    .min(1)
    .max(MAX_JOB_CHANGE_COUNT)
    .refine(
      (changes) => sumBy(changes, ({ slots }) => slots.length) <= MAX_RESCHEDULED_SLOT_COUNT,
      'Слишком много записей за один раз',
    ),
  /** Refuses a new slot outside working hours instead of saving it with a warning. */
  requires_working_hours: z.boolean().optional(),
});
export type RescheduleInput = z.output<typeof rescheduleSchema>;

export const updateBookingSchema = z.object({
  changed_fields: bookingFieldsSchema
    .extend({ status: z.enum(BOOKING_STATUSES).exclude(['requested', 'arrived']) })
    .partial()
    .strict(),
  /** Takes precedence over the slot fields of `changed_fields`. */
  plan: jobPlanSchema.optional(),
});
export type BookingChanges = z.output<typeof updateBookingSchema>['changed_fields'];

/** `vehicle_id` is required when the booking has neither a vehicle nor an order. */
export const arrivalSchema = z.object({
  vehicle_id: idSchema.optional(),
  plan: jobPlanSchema.optional(),
});
export type ArrivalInput = z.output<typeof arrivalSchema>;

export const bookingRangeQuerySchema = z
  .object({ start_date: localDateSchema, end_date: localDateSchema })
  .refine(
    ({ start_date, end_date }) =>
      start_date <= end_date && countDaysBetween(start_date, end_date) < MAX_QUERY_DAY_COUNT,
    { path: ['end_date'], error: `Выберите период от 1 до ${MAX_QUERY_DAY_COUNT} дня` },
  );

/** The app resolves the text to cached clients and vehicles; `search_text` matches callers. */
export const bookingSearchQuerySchema = pageQuerySchema.extend({
  search_text: shortTextSchema,
  search_client_ids: idListSchema.optional(),
  search_vehicle_ids: idListSchema.optional(),
});
export type BookingSearchQuery = z.output<typeof bookingSearchQuerySchema>;

/** The `details` of a `booking_overlap` error. */
export const overlapDetailsSchema = z.object({
  conflicting_booking: slotSchema.extend({ id: z.string(), client_name: z.string() }),
  /** The name of the occupied mechanic or bay. */
  resource_name: z.string(),
  free_slots: z.array(slotSchema),
  time_zone: z.string(),
});
export type OverlapDetails = z.output<typeof overlapDetailsSchema>;

export const baySchema = z
  .object({ id: z.string(), name: z.string(), archived: z.boolean(), revision: z.number() })
  .meta({ id: 'Bay' });
export type Bay = z.output<typeof baySchema>;

export const bayFieldsSchema = z.object({ name: nameSchema });
export const createBaySchema = bayFieldsSchema.extend({ id: idSchema.optional() });
export type CreateBayInput = z.output<typeof createBaySchema>;

export const updateBaySchema = z.object({
  changed_fields: bayFieldsSchema.extend({ archived: z.boolean() }).partial().strict(),
});
export type BayChanges = z.output<typeof updateBaySchema>['changed_fields'];

const timeOfDaySchema = z.int('Укажите время').min(0).max(DAY_MINUTES);

/** Minutes after midnight in the organisation's time zone. An `end` of 0 is the next midnight. */
export const timeRangeSchema = z
  .object({ start: timeOfDaySchema, end: timeOfDaySchema.overwrite((end) => end || DAY_MINUTES) })
  .refine(({ start, end }) => start < end, {
    path: ['end'],
    error: 'Конец должен быть позже начала',
  });
export type TimeRange = z.output<typeof timeRangeSchema>;

const rotationDayCountSchema = z.int('От 1 до 30').min(1, 'От 1 до 30').max(30, 'От 1 до 30');

export const weeklyPatternSchema = z.object({
  kind: z.literal('weekly'),
  /** Monday through Sunday; null is a day off. */
  days: z.array(timeRangeSchema.nullable()).length(7),
});
export type WeeklyPattern = z.output<typeof weeklyPatternSchema>;

export const rotationPatternSchema = z.object({
  kind: z.literal('rotation'),
  /** The first working day of any one cycle. */
  start_date: localDateSchema,
  work_day_count: rotationDayCountSchema,
  rest_day_count: rotationDayCountSchema,
  hours: timeRangeSchema,
});
export type RotationPattern = z.output<typeof rotationPatternSchema>;

export const workingPatternSchema = z.discriminatedUnion('kind', [
  weeklyPatternSchema,
  rotationPatternSchema,
]);
export type WorkingPattern = z.output<typeof workingPatternSchema>;

const workingPeriodSchema = z.object({
  pattern: workingPatternSchema,
  /** Both dates are inclusive, and null is unbounded. */
  start_date: z.string().nullable(),
  end_date: z.string().nullable(),
});
export type WorkingPeriod = z.output<typeof workingPeriodSchema>;

/** An employee's latest period, whose `end_date` is set once the hours are deleted. */
export const workingHoursSchema = workingPeriodSchema
  .extend({
    /** The employee's id. */
    id: z.string(),
    /** Oldest first. */
    previous_periods: z.array(workingPeriodSchema),
    revision: z.number(),
  })
  .meta({ id: 'WorkingHours' });
export type WorkingHours = z.output<typeof workingHoursSchema>;

export const setWorkingHoursSchema = z.object({
  pattern: workingPatternSchema,
  /** The first date of `pattern`. The default is today. */
  start_date: localDateSchema.optional(),
});
export type WorkingHoursInput = z.output<typeof setWorkingHoursSchema>;

export const ABSENCE_REASONS = ['vacation', 'sick_leave', 'day_off'] as const;
export type AbsenceReason = (typeof ABSENCE_REASONS)[number];

export const absenceSchema = z
  .object({
    id: z.string(),
    employee_id: z.string(),
    start_date: z.string(),
    /** Inclusive. */
    end_date: z.string(),
    reason: z.enum(ABSENCE_REASONS),
    revision: z.number(),
  })
  .meta({ id: 'Absence' });
export type Absence = z.output<typeof absenceSchema>;

export const absenceFieldsSchema = z
  .object({
    employee_id: idSchema,
    start_date: localDateSchema,
    end_date: localDateSchema,
    reason: z.enum(ABSENCE_REASONS, 'Выберите причину'),
  })
  .refine(({ start_date, end_date }) => start_date <= end_date, {
    path: ['end_date'],
    error: 'Последний день не может быть раньше первого',
  });
export type AbsenceFields = z.output<typeof absenceFieldsSchema>;
