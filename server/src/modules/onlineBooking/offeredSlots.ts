import {
  addDays,
  addMilliseconds,
  getLocalDate,
  MINUTE_MS,
  type LocalDate,
} from '@domkrat/core/common/localTime';
import type { Slot } from '@domkrat/core/schedule/schemas';
import { GRID_STEP_MS } from '@domkrat/core/schedule/slotSearch';
import { listHourlySlots } from '@domkrat/core/schedule/slotSuggestions';
import type { BookableSchedule, MechanicCalendar } from '@domkrat/core/schedule/workingHours';
import { range } from 'es-toolkit';
import { getToday, type TenantContext } from '../../context';
import { findFreeSlotAt, loadBookableSchedule, loadMechanicCalendar } from '../schedule/freeSlots';
import { calculateWorkMinutes, type WorkOption } from './bookingPage';

export const OFFERED_DAY_COUNT = 14;

/** Gives the shop time to confirm a request. */
const OFFERED_LEAD_MS = 60 * MINUTE_MS;

/** Shorter than `OFFERED_LEAD_MS` by the time that a visitor may spend on the form. */
const ACCEPTED_LEAD_MS = 30 * MINUTE_MS;

function getFirstOfferedDate({ now, organisation }: TenantContext): LocalDate {
  return getLocalDate(addMilliseconds(now, OFFERED_LEAD_MS), organisation.time_zone);
}

function getLastOfferedDate(context: TenantContext): LocalDate {
  return addDays(getFirstOfferedDate(context), OFFERED_DAY_COUNT - 1);
}

/** Loads the schedule from today through the offered period. */
export function loadOfferedSchedule(context: TenantContext): Promise<BookableSchedule> {
  return loadBookableSchedule(context, getToday(context), getLastOfferedDate(context));
}

/** `loadOfferedSchedule` without the bookings and the bays. */
export function loadOfferedCalendar(context: TenantContext): Promise<MechanicCalendar> {
  return loadMechanicCalendar(context, getToday(context), getLastOfferedDate(context));
}

/** Returns the earliest start of each hour with a free mechanic and, if there are bays, a free bay. */
export function listOfferedStarts(
  context: TenantContext,
  schedule: BookableSchedule,
  work: readonly WorkOption[],
): string[] {
  const firstDate = getFirstOfferedDate(context);
  const query = {
    durationMinutes: calculateWorkMinutes(work),
    earliestStart: Date.parse(context.now) + OFFERED_LEAD_MS,
    mechanicIds: schedule.mechanicIds,
    bayIds: schedule.bayIds,
  };

  return range(OFFERED_DAY_COUNT)
    .flatMap((dayIndex) => listHourlySlots(schedule, addDays(firstDate, dayIndex), query))
    .map(({ start }) => start);
}

/** Returns undefined when `start` is occupied, off the grid or outside the offered period. */
export async function findOfferedSlot(
  context: TenantContext,
  work: readonly WorkOption[],
  start: string,
): Promise<Slot | undefined> {
  const isOffered =
    start >= addMilliseconds(context.now, ACCEPTED_LEAD_MS) &&
    getLocalDate(start, context.organisation.time_zone) <= getLastOfferedDate(context) &&
    Date.parse(start) % GRID_STEP_MS === 0;

  return isOffered ? findFreeSlotAt(context, start, calculateWorkMinutes(work)) : undefined;
}
