// A job is a single booking, or the parts that share a `booking_group_id`.
import { isEqual, sumBy, union } from 'es-toolkit';
import { compareByStart, getDurationMinutes, isActiveBooking, type BookedSlot } from './bookings';
import type { Booking, JobPlan, Slot } from './schemas';
import type { BookableSchedule } from './workingHours';

export type JobPart = BookedSlot & Pick<Booking, 'booking_group_id'>;

/** An element of `changes` in `POST /bookings/reschedule`. */
export interface JobChange extends Required<JobPlan> {
  booking_id: string;
}

/** A group's id is the id of its first part. */
export function getJobId({ id, booking_group_id }: JobPart): string {
  return booking_group_id ?? id;
}

/** Returns the active parts of the job of `booking`, or else those with its status, by `start`. */
export function listJobParts<Row extends JobPart>(bookings: readonly Row[], booking: Row): Row[] {
  if (!booking.booking_group_id) {
    return [booking];
  }

  const otherParts = bookings
    .filter((row) => row.booking_group_id === booking.booking_group_id && row.id !== booking.id)
    .filter((row) =>
      isActiveBooking(booking) ? isActiveBooking(row) : row.status === booking.status,
    );
  return [booking, ...otherParts].sort(compareByStart);
}

export function pickSlot({ mechanic_id, bay_id, start, end }: Slot): Slot {
  return { mechanic_id, bay_id, start, end };
}

export function sortSlots(slots: readonly Slot[]): Slot[] {
  return slots.map(pickSlot).sort(compareByStart);
}

export function areSlotListsEqual(first: readonly Slot[], second: readonly Slot[]): boolean {
  return isEqual(sortSlots(first), sortSlots(second));
}

export function sumDurationMinutes(slots: readonly Slot[]): number {
  return sumBy(slots, getDurationMinutes);
}

export function hasSameResources(first: Slot, second: Slot): boolean {
  return first.mechanic_id === second.mechanic_id && first.bay_id === second.bay_id;
}

/** Cuts the slots at `epochMs`. */
export function splitSlots(
  slots: readonly Slot[],
  epochMs: number,
): { elapsedSlots: Slot[]; remainingSlots: Slot[] } {
  const instant = new Date(epochMs).toISOString();
  const sortedSlots = sortSlots(slots);

  return {
    elapsedSlots: sortedSlots
      .filter(({ start }) => start < instant)
      .map((slot) => (slot.end > instant ? { ...slot, end: instant } : slot)),
    remainingSlots: sortedSlots
      .filter(({ end }) => end > instant)
      .map((slot) => (slot.start < instant ? { ...slot, start: instant } : slot)),
  };
}

export function buildJobChange(
  bookings: readonly JobPart[],
  booking: JobPart,
  slots: readonly Slot[],
): JobChange {
  return {
    booking_id: getJobId(booking),
    expected_slots: sortSlots(listJobParts(bookings, booking)),
    slots: sortSlots(slots),
  };
}

export function isChangeApplied(
  bookings: readonly JobPart[],
  { booking_id, slots }: JobChange,
): boolean {
  const parts = bookings.filter((row) => getJobId(row) === booking_id && isActiveBooking(row));
  return areSlotListsEqual(parts, slots);
}

export function reverseJobChange({ booking_id, expected_slots, slots }: JobChange): JobChange {
  return { booking_id, expected_slots: slots, slots: expected_slots };
}

/** True when the job starts or ends at another time, which its client has to be told. */
export function hasNewTime({ expected_slots, slots }: JobChange): boolean {
  return (
    slots[0]?.start !== expected_slots[0]?.start || slots.at(-1)?.end !== expected_slots.at(-1)?.end
  );
}

/** Returns `schedule` with the time of `bookings` free. */
export function omitBookings<Row extends BookedSlot>(
  schedule: BookableSchedule<Row>,
  bookings: readonly { id: string }[],
): BookableSchedule<Row> {
  if (bookings.length === 0) {
    return schedule;
  }

  const omittedIds = new Set(bookings.map(({ id }) => id));
  return { ...schedule, bookings: schedule.bookings.filter(({ id }) => !omittedIds.has(id)) };
}

/** Returns every bay, starting with `bayId`. A job without a bay needs none. */
export function listCandidateBayIds({ bayIds }: BookableSchedule, bayId: string | null): string[] {
  return bayId === null
    ? []
    : union(
        bayIds.filter((id) => id === bayId),
        bayIds,
      );
}
