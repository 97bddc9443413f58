import { formatDuration } from '@domkrat/core/common/dateFormat';
import { localDateSchema, phoneSchema } from '@domkrat/core/common/fieldSchemas';
import {
  addMilliseconds,
  getInstant,
  getLocalDate,
  getLocalMinutes,
  MINUTE_MS,
} from '@domkrat/core/common/localTime';
import { formatPhone } from '@domkrat/core/common/phone';
import { getDurationMinutes } from '@domkrat/core/schedule/bookings';
import { sumDurationMinutes } from '@domkrat/core/schedule/jobs';
import {
  bookingFieldsSchema,
  GRID_STEP_MINUTES,
  type Booking,
  type BookingChanges,
  type BookingFields,
  type Slot,
} from '@domkrat/core/schedule/schemas';
import { isWithinWorkingHours, type WorkCalendar } from '@domkrat/core/schedule/workingHours';
import { omit, range, union } from 'es-toolkit';
import { z } from 'zod';
import { allowBlank, pickChangedFields } from '../../../common/formValues';

export const DEFAULT_DURATION_MINUTES = 60;

export const bookingFormSchema = bookingFieldsSchema
  .omit({ start: true, end: true })
  .extend({
    contact_phone: allowBlank(phoneSchema),
    date: localDateSchema,
    start_minutes: z.number(),
    duration_minutes: z.number().positive('Выберите длительность'),
    /** The duration that the user chose or saved, which services never shorten; otherwise 0. */
    chosen_minutes: z.number(),
    /** While these are false, the form keeps the time and the bay free by itself. */
    is_time_chosen: z.boolean(),
    is_bay_chosen: z.boolean(),
    /** Null spreads the job only when it passes the end of the working day. */
    is_spread: z.boolean().nullable(),
  })
  .refine(({ client_id, contact_name }) => client_id !== null || contact_name !== '', {
    path: ['contact_name'],
    error: 'Выберите клиента или введите имя нового',
  });
export type BookingFormValues = z.input<typeof bookingFormSchema>;
export type BookingFormOutput = z.output<typeof bookingFormSchema>;

export type SlotValues = Pick<
  BookingFormValues,
  'mechanic_id' | 'bay_id' | 'date' | 'start_minutes' | 'duration_minutes'
>;

/** Returns durations in steps that grow from a quarter of an hour, and `currentMinutes`. */
export function listDurationOptions(currentMinutes: number): { value: number; label: string }[] {
  const presets = [
    ...range(GRID_STEP_MINUTES, 2 * 60, GRID_STEP_MINUTES),
    ...range(2 * 60, 12 * 60, 30),
    ...range(12 * 60, 20 * 60, 60),
    ...range(20 * 60, 61 * 60, 4 * 60),
  ];

  return union(presets, [currentMinutes])
    .sort((first, second) => first - second)
    .map((value) => ({ value, label: formatDuration(Math.round(value)) }));
}

export function convertSlotToValues(slot: Slot, timeZone: string): SlotValues {
  return {
    mechanic_id: slot.mechanic_id,
    bay_id: slot.bay_id,
    date: getLocalDate(slot.start, timeZone),
    start_minutes: getLocalMinutes(slot.start, timeZone),
    duration_minutes: getDurationMinutes(slot),
  };
}

export function convertValuesToSlot(values: SlotValues, timeZone: string): Slot {
  const start = getInstant(values.date, values.start_minutes, timeZone).toISOString();
  const end = addMilliseconds(start, values.duration_minutes * MINUTE_MS);

  return { mechanic_id: values.mechanic_id, bay_id: values.bay_id, start, end };
}

export function convertValuesToFields(values: BookingFormOutput, timeZone: string): BookingFields {
  return {
    ...omit(values, [
      'date',
      'start_minutes',
      'duration_minutes',
      'chosen_minutes',
      'is_time_chosen',
      'is_bay_chosen',
      'is_spread',
    ]),
    ...convertValuesToSlot(values, timeZone),
  };
}

/** `start` and `end` change together, since another device may have moved the booking. */
export function pickBookingChanges(fields: BookingFields, booking: Booking): BookingChanges {
  const changes = pickChangedFields(fields, booking);
  return changes.start || changes.end
    ? { ...changes, start: fields.start, end: fields.end }
    : changes;
}

/** The form shows a group as one job that starts with `booking` and includes `laterParts`. */
export function convertJobToValues(
  booking: Booking,
  laterParts: Booking[],
  calendar: WorkCalendar,
): BookingFormValues {
  const durationMinutes = sumDurationMinutes([booking, ...laterParts]);
  const isGroup = laterParts.length > 0;

  return {
    ...omit(booking, ['id', 'status', 'booking_group_id', 'start', 'end', 'revision']),
    ...convertSlotToValues(booking, calendar.timeZone),
    contact_phone: booking.contact_phone ? formatPhone(booking.contact_phone) : '',
    duration_minutes: durationMinutes,
    chosen_minutes: durationMinutes,
    is_time_chosen: true,
    is_bay_chosen: booking.bay_id === null,
    // A booking that was saved with overtime stays whole.
    is_spread: !isGroup && isWithinWorkingHours(calendar, booking) ? null : isGroup,
  };
}
