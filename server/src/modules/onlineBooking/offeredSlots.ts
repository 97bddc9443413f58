import { addDays, addMilliseconds, getLocalDate, MINUTE_MS } from '@domkrat/core/common/localTime';
import type { Slot } from '@domkrat/core/schedule/schemas';
import { GRID_STEP_MS } from '@domkrat/core/schedule/slotSearch';
import type { TenantContext } from '../../context';
import { findFreeSlotAt, listFreeSlots } from '../schedule/freeSlots';
import { calculateWorkMinutes, type WorkOption } from './bookingPage';

export const OFFERED_DAY_COUNT = 14;

/** Gives the shop time to confirm a request. */
const OFFERED_LEAD_MS = 60 * MINUTE_MS;

/** Shorter than `OFFERED_LEAD_MS` by the time that a visitor may spend on the form. */
const ACCEPTED_LEAD_MS = 30 * MINUTE_MS;

export async function listOfferedStarts(
  context: TenantContext,
  work: readonly WorkOption[],
): Promise<string[]> {
  const slots = await listFreeSlots(context, {
    earliestStart: addMilliseconds(context.now, OFFERED_LEAD_MS),
    durationMinutes: calculateWorkMinutes(work),
    dayCount: OFFERED_DAY_COUNT,
  });

  return slots.map(({ start }) => start);
}

/** Returns undefined when `start` is occupied, off the grid or outside the offered period. */
export async function findOfferedSlot(
  context: TenantContext,
  work: readonly WorkOption[],
  start: string,
): Promise<Slot | undefined> {
  const timeZone = context.organisation.time_zone;
  const firstDate = getLocalDate(addMilliseconds(context.now, OFFERED_LEAD_MS), timeZone);
  const isOffered =
    start >= addMilliseconds(context.now, ACCEPTED_LEAD_MS) &&
    getLocalDate(start, timeZone) < addDays(firstDate, OFFERED_DAY_COUNT) &&
    Date.parse(start) % GRID_STEP_MS === 0;

  return isOffered ? findFreeSlotAt(context, start, calculateWorkMinutes(work)) : undefined;
}
