import { compact, sortBy, uniqBy } from 'es-toolkit';
import { getDurationMinutes, type BookedSlot } from './bookings';
import {
  buildJobChange,
  getJobId,
  listCandidateBayIds,
  listJobParts,
  omitBookings,
  splitSlots,
  sumDurationMinutes,
  type JobChange,
  type JobPart,
} from './jobs';
import type { Slot } from './schemas';
import { roundDownToGrid, roundUpToGrid } from './slotSearch';
import { findExactSlot } from './slotSuggestions';
import { findReplacementSlots } from './spreadJob';
import type { BookableSchedule } from './workingHours';

type SlotFinder = (
  schedule: BookableSchedule,
  booking: JobPart,
  parts: JobPart[],
  now: number,
) => Slot[] | undefined;

const findSameTime: SlotFinder = (schedule, booking, parts, now) => {
  if (parts.length > 1 || Date.parse(booking.start) < roundDownToGrid(now)) {
    return undefined;
  }

  const slot = findExactSlot(schedule, {
    durationMinutes: getDurationMinutes(booking),
    earliestStart: Date.parse(booking.start),
    mechanicIds: schedule.mechanicIds,
    bayIds: listCandidateBayIds(schedule, booking.bay_id),
  });
  return slot && [slot];
};

/** Keeps the parts before `booking`, and the time already worked on a car that has arrived. */
const findNearestTime: SlotFinder = (schedule, booking, parts, now) => {
  const start = Date.parse(booking.start);
  const splitTime = booking.status === 'arrived' ? Math.max(start, roundDownToGrid(now)) : start;
  const { elapsedSlots, remainingSlots } = splitSlots(parts, splitTime);

  const slots = findReplacementSlots(schedule, booking, schedule.mechanicIds, {
    durationMinutes: sumDurationMinutes(remainingSlots),
    earliestStart: Math.max(start, roundUpToGrid(now)),
  });
  return slots && [...elapsedSlots, ...slots];
};

/**
 * Plans new slots for the jobs of `bookings`, which are sorted by `start`. Clients who can keep
 * their time are placed first. No change takes a slot that another one frees, so each can also be
 * applied or undone alone. A job for which there is no time gets no change.
 */
export function planReassignment(
  schedule: BookableSchedule<JobPart>,
  bookings: readonly JobPart[],
  now: number,
): JobChange[] {
  const changesByJobId = new Map<string, JobChange>();
  const occupiedSlots: BookedSlot[] = schedule.bookings.filter(
    ({ end }) => Date.parse(end) > roundDownToGrid(now),
  );

  for (const findSlots of [findSameTime, findNearestTime]) {
    const unplannedBookings = uniqBy(bookings, getJobId).filter(
      (booking) => !changesByJobId.has(getJobId(booking)),
    );

    for (const booking of unplannedBookings) {
      const parts = listJobParts(schedule.bookings, booking);
      const slots = findSlots(
        omitBookings({ ...schedule, bookings: occupiedSlots }, parts),
        booking,
        parts,
        now,
      );

      if (slots) {
        changesByJobId.set(getJobId(booking), buildJobChange(parts, booking, slots));
        occupiedSlots.push(...slots.map((slot) => ({ ...booking, ...slot })));
      }
    }
  }
  return [...changesByJobId.values()];
}

/** Returns each mechanic's nearest time for the whole job, earliest first. Its own mechanic wins a tie. */
export function listArrivalPlans(
  schedule: BookableSchedule<JobPart>,
  booking: JobPart,
  now: number,
): Slot[][] {
  const parts = listJobParts(schedule.bookings, booking);
  const freeSchedule = omitBookings(schedule, parts);
  const timing = {
    durationMinutes: sumDurationMinutes(parts),
    earliestStart: roundDownToGrid(now),
  };

  const plans = compact(
    schedule.mechanicIds.map((id) => findReplacementSlots(freeSchedule, booking, [id], timing)),
  );
  return sortBy(plans, [
    ([slot]) => slot?.start,
    ([slot]) => slot?.mechanic_id !== booking.mechanic_id,
  ]);
}
