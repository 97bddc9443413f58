import { formatDuration } from '@domkrat/core/common/dateFormat';
import { instantSchema, localDateSchema, phoneSchema } from '@domkrat/core/common/fieldSchemas';
import {
  addMilliseconds,
  getDayStart,
  getInstant,
  getLocalDate,
  getLocalMinutes,
  MINUTE_MS,
  type LocalDate,
} from '@domkrat/core/common/localTime';
import { formatPhone } from '@domkrat/core/common/phone';
import { getDurationMinutes } from '@domkrat/core/schedule/bookings';
import {
  bookingFieldsSchema,
  GRID_STEP_MINUTES,
  type Booking,
  type BookingChanges,
  type BookingFields,
  type Slot,
} from '@domkrat/core/schedule/schemas';
import { findFreeSlots, roundUpToGrid } from '@domkrat/core/schedule/slotSearch';
import { omit, range, union } from 'es-toolkit';
import { z } from 'zod';
import { allowBlank, pickChangedFields } from '../../../common/formValues';
import { listRows, type Tables } from '../../../sync/tables';
import type { CachedSchedule } from '../hooks/useSchedule';
import { calculateUnscheduledMinutes } from './bookingSelectors';

export const DEFAULT_DURATION_MINUTES = 60;

/** Longer work is split into several bookings. */
export const MAX_SUGGESTED_MINUTES = 8 * 60;

/** Every value is a string, since it can come from a link. */
export interface BookingFormParams {
  bookingId?: string;
  orderId?: string;
  clientId?: string;
  vehicleId?: string;
  /** The caller's number in E.164. */
  phone?: string;
  mechanicId?: string;
  bayId?: string;
  start?: string;
  end?: string;
  /** Without `start`, the form opens on the first free slot from this date or from now. */
  date?: LocalDate;
}

const timeParamsSchema = z
  .object({ start: instantSchema, end: instantSchema, date: localDateSchema })
  .partial()
  .catch({});

export const bookingFormSchema = bookingFieldsSchema
  .omit({ start: true, end: true })
  .extend({
    contact_phone: allowBlank(phoneSchema),
    date: localDateSchema,
    start_minutes: z.number(),
    duration_minutes: z.number().positive('Выберите длительность'),
  })
  .refine(({ client_id, contact_name }) => client_id !== null || contact_name !== '', {
    path: ['contact_name'],
    error: 'Выберите клиента или введите имя нового',
  });
export type BookingFormValues = z.input<typeof bookingFormSchema>;
export type BookingFormOutput = z.output<typeof bookingFormSchema>;

type SlotValues = Pick<
  BookingFormValues,
  'mechanic_id' | 'bay_id' | 'date' | 'start_minutes' | 'duration_minutes'
>;

export function getSuggestedDuration(labourMinutes: number): number {
  return Math.min(labourMinutes || DEFAULT_DURATION_MINUTES, MAX_SUGGESTED_MINUTES);
}

/** Returns quarter hours up to two hours, half hours up to twelve, and `currentMinutes`. */
export function listDurationOptions(currentMinutes: number): { value: number; label: string }[] {
  const presets = [...range(GRID_STEP_MINUTES, 120, GRID_STEP_MINUTES), ...range(120, 750, 30)];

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
    ...omit(values, ['date', 'start_minutes', 'duration_minutes']),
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

export function convertBookingToValues(booking: Booking, timeZone: string): BookingFormValues {
  return {
    ...omit(booking, ['id', 'status', 'booking_group_id', 'start', 'end', 'revision']),
    ...convertSlotToValues(booking, timeZone),
    contact_phone: booking.contact_phone ? formatPhone(booking.contact_phone) : '',
  };
}

/** Finds the client by the caller's phone, and selects a client's only vehicle. */
function getInitialSubject(
  params: BookingFormParams,
  tables: Tables,
): Pick<BookingFields, 'order_id' | 'client_id' | 'vehicle_id'> {
  const order = tables.work_orders.get(params.orderId ?? '');
  if (order) {
    return { order_id: order.id, client_id: order.client_id, vehicle_id: order.vehicle_id };
  }

  const vehicle = tables.vehicles.get(params.vehicleId ?? '');
  if (vehicle) {
    return { order_id: null, client_id: vehicle.client_id, vehicle_id: vehicle.id };
  }

  const client =
    tables.clients.get(params.clientId ?? '') ??
    listRows(tables.clients).find(({ phone, archived }) => phone === params.phone && !archived);
  const [firstVehicle, secondVehicle] = listRows(tables.vehicles).filter(
    ({ client_id, archived }) => client_id === client?.id && !archived,
  );

  return {
    order_id: null,
    client_id: client?.id ?? null,
    vehicle_id: firstVehicle && !secondVehicle ? firstVehicle.id : null,
  };
}

/** Keeps a requested `start` even when it is occupied; the form then shows the conflict. */
function getInitialSlot(
  params: BookingFormParams,
  schedule: CachedSchedule,
  tables: Tables,
  now: number,
): Slot {
  const { start, end, date } = timeParamsSchema.parse(params);
  const order = tables.work_orders.get(params.orderId ?? '');
  const labourMinutes = order
    ? calculateUnscheduledMinutes(order, tables.services, schedule.bookings)
    : 0;
  const durationMinutes =
    start && end ? getDurationMinutes({ start, end }) : getSuggestedDuration(labourMinutes);

  const preferredIds = schedule.mechanicIds.filter((id) =>
    params.mechanicId
      ? id === params.mechanicId
      : order?.lines.some((line) => line.mechanic_id === id),
  );
  const mechanicIds = preferredIds.length > 0 ? preferredIds : schedule.mechanicIds;

  const dayStart = date ? getDayStart(date, schedule.timeZone).getTime() : now;
  const earliestStart = start ? Date.parse(start) : roundUpToGrid(Math.max(now, dayStart));
  const bayIds = params.bayId ? [params.bayId] : [];
  const [freeSlot] = findFreeSlots(schedule, {
    durationMinutes,
    earliestStart,
    mechanicIds,
    bayIds,
    limit: 1,
  });
  if (freeSlot && (!start || freeSlot.start === start)) {
    return freeSlot;
  }

  return {
    mechanic_id: mechanicIds[0] ?? '',
    bay_id: params.bayId ?? null,
    start: new Date(earliestStart).toISOString(),
    end: addMilliseconds(earliestStart, durationMinutes * MINUTE_MS),
  };
}

export function getNewBookingValues(
  params: BookingFormParams,
  schedule: CachedSchedule,
  tables: Tables,
  now: number,
): BookingFormValues {
  const subject = getInitialSubject(params, tables);

  return {
    ...subject,
    ...convertSlotToValues(getInitialSlot(params, schedule, tables, now), schedule.timeZone),
    contact_name: '',
    contact_phone: params.phone && !subject.client_id ? formatPhone(params.phone) : '',
    vehicle_name: '',
    service_ids: [],
    notes: '',
  };
}
