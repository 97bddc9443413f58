import { compact, partition, sortBy } from 'es-toolkit';
import { addDays, getLocalDate, MINUTE_MS } from '../common/localTime';
import { formatInterval, type Interval } from './intervals';
import {
  listCandidateBayIds,
  omitBookings,
  sortSlots,
  sumDurationMinutes,
  type JobPart,
} from './jobs';
import { MAX_JOB_SLOT_COUNT, type Slot } from './schemas';
import {
  findFreeSlots,
  listDayGaps,
  roundUpToGrid,
  SEARCH_DAY_COUNT,
  type BayGap,
  type SlotQuery,
} from './slotSearch';
import type { BookableSchedule, Schedule } from './workingHours';

/** A shorter gap is used only when it completes the job. */
const MIN_PART_MS = 30 * MINUTE_MS;

export type JobQuery = Pick<SlotQuery, 'durationMinutes' | 'earliestStart' | 'bayIds'>;

/** Returns the earliest interval of `bounds` with a free bay. The longest wins a tie, then `previousBayId`. */
function findNextPart(
  bounds: Interval,
  bayGaps: BayGap[],
  remainingMs: number,
  previousBayId: string | null | undefined,
): BayGap | undefined {
  const parts = bayGaps
    .map((gap) => {
      const start = Math.max(bounds.start, roundUpToGrid(gap.start));
      return { ...gap, start, end: Math.min(bounds.end, gap.end, start + remainingMs) };
    })
    .filter(({ start, end }) => end - start >= Math.min(MIN_PART_MS, remainingMs));

  return sortBy(parts, ['start', ({ end }) => -end, ({ bayId }) => bayId !== previousBayId])[0];
}

/** Fills the mechanic's next free working time. Returns null when the search range has too little. */
export function spreadJob(schedule: Schedule, mechanicId: string, query: JobQuery): Slot[] | null {
  const firstDate = getLocalDate(query.earliestStart, schedule.timeZone);
  const gapQuery = { ...query, durationMinutes: 0, mechanicIds: [mechanicId], limit: 1 };
  const slots: Slot[] = [];
  let remainingMs = query.durationMinutes * MINUTE_MS;

  for (let dayIndex = 0; dayIndex < SEARCH_DAY_COUNT && remainingMs > 0; dayIndex++) {
    const { mechanicGaps, bayGaps } = listDayGaps(schedule, addDays(firstDate, dayIndex), gapQuery);

    for (const gap of mechanicGaps) {
      let start = gap.start === query.earliestStart ? gap.start : roundUpToGrid(gap.start);

      while (remainingMs > 0) {
        const part = findNextPart(
          { start, end: gap.end },
          bayGaps,
          remainingMs,
          slots.at(-1)?.bay_id,
        );
        if (!part) break;

        slots.push({ mechanic_id: mechanicId, bay_id: part.bayId, ...formatInterval(part) });
        remainingMs -= part.end - part.start;
        start = part.end;
      }
    }
  }
  return remainingMs > 0 || slots.length > MAX_JOB_SLOT_COUNT ? null : slots;
}

/** Spreads the job for each mechanic. The plan that ends first comes first. */
export function listSpreadPlans(
  schedule: Schedule,
  mechanicIds: readonly string[],
  query: JobQuery,
): Slot[][] {
  const plans = compact(mechanicIds.map((id) => spreadJob(schedule, id, query)));
  return sortBy(plans, [(slots) => slots.at(-1)?.end, (slots) => slots.length]);
}

/** Returns the nearest uninterrupted slot, and spreads the job only when there is none. */
export function findJobSlots(
  schedule: Schedule,
  mechanicIds: readonly string[],
  query: JobQuery,
): Slot[] | undefined {
  const slots = findFreeSlots(schedule, { ...query, mechanicIds, limit: 1 });
  return slots.length > 0 ? slots : listSpreadPlans(schedule, mechanicIds, query)[0];
}

/** Finds new time for a stored job. A group is spread again; a single booking stays whole if it can. */
export function findReplacementSlots(
  schedule: BookableSchedule,
  booking: JobPart,
  mechanicIds: readonly string[],
  timing: Omit<JobQuery, 'bayIds'>,
): Slot[] | undefined {
  const query = { ...timing, bayIds: listCandidateBayIds(schedule, booking.bay_id) };

  return booking.booking_group_id === null
    ? findJobSlots(schedule, mechanicIds, query)
    : listSpreadPlans(schedule, mechanicIds, query)[0];
}

/**
 * Returns the slots of a job after `part` moves to `slot`. For another mechanic, that part and the
 * later ones are spread again.
 */
export function planMove(
  schedule: BookableSchedule,
  parts: readonly JobPart[],
  part: JobPart,
  slot: Slot,
): Slot[] | null {
  const otherParts = parts.filter(({ id }) => id !== part.id);
  if (otherParts.length === 0 || slot.mechanic_id === part.mechanic_id) {
    return sortSlots([...otherParts, slot]);
  }

  const [earlierParts, laterParts] = partition(otherParts, ({ start }) => start < part.start);
  const slots = spreadJob(omitBookings(schedule, [part, ...laterParts]), slot.mechanic_id, {
    durationMinutes: sumDurationMinutes([slot, ...laterParts]),
    earliestStart: Date.parse(slot.start),
    bayIds: listCandidateBayIds(schedule, slot.bay_id),
  });
  return slots && sortSlots([...earlierParts, ...slots]);
}
