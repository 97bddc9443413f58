import { uniqBy } from 'es-toolkit';
import { addMilliseconds, getLocalDate, MINUTE_MS } from '../common/localTime';
import { areSlotsConflicting, getDurationMinutes, listDayBookings } from './bookings';
import { FULL_DAY, getDateInterval } from './intervals';
import {
  buildJobChange,
  getJobId,
  hasSameResources,
  listCandidateBayIds,
  listJobParts,
  omitBookings,
  type JobChange,
  type JobPart,
} from './jobs';
import type { Slot } from './schemas';
import { roundUpToGrid } from './slotSearch';
import { findReplacementSlots, spreadJob } from './spreadJob';
import type { BookableSchedule } from './workingHours';

export interface Extension {
  booking: JobPart;
  /** Counted from the end of `booking`, or from now when that has passed. */
  extraMinutes: number;
  now: number;
}

/** A booking that has ended, or on which another mechanic is working, cannot be delayed. */
function isFixed(other: JobPart, { booking, now }: Extension): boolean {
  const isInProgress = other.status === 'arrived' && Date.parse(other.start) <= now;
  return (
    Date.parse(other.end) <= now || (isInProgress && other.mechanic_id !== booking.mechanic_id)
  );
}

function buildChanges(
  bookings: readonly JobPart[],
  slotsByPart: Map<JobPart, Slot[]>,
): JobChange[] {
  const slotsByPartId = new Map([...slotsByPart].map(([{ id }, slots]) => [id, slots]));

  return uniqBy([...slotsByPart.keys()], getJobId).map((booking) => {
    const parts = listJobParts(bookings, booking);
    return buildJobChange(
      parts,
      booking,
      parts.flatMap((part) => slotsByPartId.get(part.id) ?? part),
    );
  });
}

/**
 * Extends the booking without a break and delays each booking of that day that is then in the way.
 * The first change is the extension. Returns null when a booking in the way cannot move, or when
 * the extension would pass midnight.
 */
export function planExtension(
  schedule: BookableSchedule<JobPart>,
  extension: Extension,
): JobChange[] | null {
  const { booking, extraMinutes, now } = extension;
  const date = getLocalDate(booking.start, schedule.timeZone);
  const end = addMilliseconds(
    Math.max(Date.parse(booking.end), roundUpToGrid(now)),
    extraMinutes * MINUTE_MS,
  );
  if (Date.parse(end) > getDateInterval(date, FULL_DAY, schedule.timeZone).end) {
    return null;
  }

  const dayBookings = listDayBookings(schedule.bookings, date, schedule.timeZone).filter(
    ({ id }) => id !== booking.id,
  );
  const slotsByPart = new Map<JobPart, Slot[]>([[booking, [{ ...booking, end }]]]);

  for (const other of dayBookings) {
    const plannedParts = [...slotsByPart].flatMap(([part, slots]) =>
      slots.map((slot) => ({ ...part, ...slot })),
    );
    if (!plannedParts.some((part) => areSlotsConflicting(part, other))) continue;
    if (isFixed(other, extension)) return null;

    // The mechanic's later bookings give way in their turn, which keeps the order of the clients.
    const laterBookings = dayBookings.filter(
      (row) => row.mechanic_id === other.mechanic_id && row.start >= other.start,
    );
    const { bookings } = omitBookings(schedule, [...slotsByPart.keys(), ...laterBookings]);
    const slots = findReplacementSlots(
      { ...schedule, bookings: [...bookings, ...plannedParts] },
      other,
      [other.mechanic_id],
      {
        durationMinutes: getDurationMinutes(other),
        earliestStart: Date.parse(other.start),
      },
    );
    if (!slots) return null;

    slotsByPart.set(other, slots);
  }
  return buildChanges(schedule.bookings, slotsByPart);
}

/** Adds the time in the mechanic's next free working time after the job, which delays nobody. */
export function planContinuation(
  schedule: BookableSchedule<JobPart>,
  { booking, extraMinutes, now }: Extension,
): JobChange | null {
  const parts = listJobParts(schedule.bookings, booking);
  const lastPart = parts.at(-1) ?? booking;

  const [firstSlot, ...laterSlots] =
    spreadJob(schedule, lastPart.mechanic_id, {
      durationMinutes: extraMinutes,
      earliestStart: Math.max(Date.parse(lastPart.end), roundUpToGrid(now)),
      bayIds: listCandidateBayIds(schedule, lastPart.bay_id),
    }) ?? [];
  if (!firstSlot) {
    return null;
  }

  const isAdjacent = firstSlot.start === lastPart.end && hasSameResources(firstSlot, lastPart);
  const joinedSlots = isAdjacent ? [{ ...lastPart, end: firstSlot.end }] : [lastPart, firstSlot];
  return buildJobChange(parts, booking, [...parts.slice(0, -1), ...joinedSlots, ...laterSlots]);
}
