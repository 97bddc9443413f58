import { addDays, getLocalDate } from '@domkrat/core/common/localTime';
import { findConflictingBooking, getDurationMinutes } from '@domkrat/core/schedule/bookings';
import { hasSameResources } from '@domkrat/core/schedule/jobs';
import {
  MAX_BOOKING_MINUTES,
  slotSchema,
  type OverlapDetails,
  type Slot,
} from '@domkrat/core/schedule/schemas';
import { findFreeSlots } from '@domkrat/core/schedule/slotSearch';
import { isBookableEmployee, isWithinWorkingHours } from '@domkrat/core/schedule/workingHours';
import { isEqual } from 'es-toolkit';
import type { TenantContext, TenantWriteContext } from '../../context';
import { getRowById } from '../../database/rowsById';
import { clients } from '../../database/schema/clients';
import { employees } from '../../database/schema/employees';
import type { BookingRow } from '../../database/schema/schedule';
import { ValidationError } from '../../errors';
import { DeferredConflictError } from '../../writes/DeferredConflictError';
import { getBay, listOverlappingBookings, loadSchedule, loadWorkCalendar } from './queries';

const ALTERNATIVE_SLOT_COUNT = 3;
const ALTERNATIVE_DAY_COUNT = 7;

export function assertValidInterval(slot: Slot): void {
  const durationMinutes = getDurationMinutes(slot);

  if (durationMinutes <= 0) {
    throw new ValidationError(
      'booking_interval_invalid',
      `end ${slot.end} is not after start ${slot.start}`,
    );
  }
  if (durationMinutes > MAX_BOOKING_MINUTES) {
    throw new ValidationError(
      'booking_too_long',
      `The duration of ${durationMinutes} minutes exceeds ${MAX_BOOKING_MINUTES}`,
    );
  }
}

async function findAlternativeSlots(context: TenantContext, booking: BookingRow): Promise<Slot[]> {
  const earliestStart = Math.max(Date.parse(booking.start), Date.parse(context.now));
  const firstDate = getLocalDate(earliestStart, context.organisation.time_zone);
  const lastDate = addDays(firstDate, ALTERNATIVE_DAY_COUNT - 1);

  return findFreeSlots(await loadSchedule(context, firstDate, lastDate), {
    durationMinutes: getDurationMinutes(booking),
    earliestStart,
    mechanicIds: [booking.mechanic_id],
    bayIds: booking.bay_id ? [booking.bay_id] : [],
    limit: ALTERNATIVE_SLOT_COUNT,
    dayCount: ALTERNATIVE_DAY_COUNT,
    ignoredBookingId: booking.id,
  });
}

async function describeOverlap(
  context: TenantContext,
  booking: BookingRow,
  conflictingBooking: BookingRow,
): Promise<OverlapDetails> {
  const { id, mechanic_id, client_id, contact_name } = conflictingBooking;
  const clientName = client_id
    ? (await getRowById(context, clients, client_id)).name
    : contact_name;
  const resource =
    booking.bay_id && mechanic_id !== booking.mechanic_id
      ? await getBay(context, booking.bay_id)
      : await getRowById(context, employees, mechanic_id);

  return {
    conflicting_booking: { ...slotSchema.parse(conflictingBooking), id, client_name: clientName },
    resource_name: resource.name,
    free_slots: await findAlternativeSlots(context, booking),
    time_zone: context.organisation.time_zone,
  };
}

async function checkResources(context: TenantWriteContext, booking: BookingRow): Promise<void> {
  const date = getLocalDate(booking.start, context.organisation.time_zone);
  const calendar = await loadWorkCalendar(context, date, date);
  const mechanic = await getRowById(context, employees, booking.mechanic_id);
  if (!isBookableEmployee(calendar, mechanic)) {
    throw new ValidationError(
      'booking_mechanic_inactive',
      `Employee ${mechanic.id} is inactive, or has role ${mechanic.role} and no working hours`,
      { name: mechanic.name },
    );
  }

  if (booking.bay_id && (await getBay(context, booking.bay_id)).archived) {
    throw new ValidationError('booking_bay_archived', `Bay ${booking.bay_id} is archived`);
  }

  const warning = { code: 'outside_working_hours', details: { name: mechanic.name } } as const;
  const isReported = context.warnings.some((other) => isEqual(other, warning));
  if (!isReported && !isWithinWorkingHours(calendar, booking)) {
    context.warnings.push(warning);
  }
}

/**
 * Throws unless `booking` may occupy its interval, mechanic and bay, and warns when it is outside
 * working hours. Time within `heldSlots`, which its job already had, is checked only for overlaps.
 * The organisation's write lock keeps the result valid until the commit.
 */
export async function checkSlot(
  context: TenantWriteContext,
  booking: BookingRow,
  heldSlots: readonly Slot[],
): Promise<void> {
  assertValidInterval(booking);

  const isHeld = heldSlots.some(
    (slot) =>
      hasSameResources(slot, booking) && slot.start <= booking.start && booking.end <= slot.end,
  );
  if (!isHeld) {
    await checkResources(context, booking);
  }

  const overlappingBookings = await listOverlappingBookings(context, booking);
  const conflictingBooking = findConflictingBooking(overlappingBookings, booking, booking.id);
  if (conflictingBooking) {
    throw new DeferredConflictError(
      'booking_overlap',
      `The interval from ${booking.start} to ${booking.end} overlaps booking ${conflictingBooking.id}`,
      (readContext) => describeOverlap(readContext, booking, conflictingBooking),
    );
  }
}
