import { addDays } from '@domkrat/core/common/localTime';
import type { TimeRange } from '@domkrat/core/schedule/schemas';
import { getWorkingRange, type MechanicCalendar } from '@domkrat/core/schedule/workingHours';
import { range } from 'es-toolkit';
import { getToday, type TenantContext } from '../../context';
import { OFFERED_DAY_COUNT } from './offeredSlots';

/** Returns the mechanics' earliest start and latest end in the offered period, or null when none works. */
export function findOpeningHours(
  context: TenantContext,
  calendar: MechanicCalendar,
): TimeRange | null {
  const today = getToday(context);
  const { mechanicIds } = calendar;

  const workingRanges = range(OFFERED_DAY_COUNT)
    .map((dayIndex) => addDays(today, dayIndex))
    .flatMap((date) => mechanicIds.flatMap((id) => getWorkingRange(calendar, id, date) ?? []));
  if (workingRanges.length === 0) {
    return null;
  }

  return {
    start: Math.min(...workingRanges.map(({ start }) => start)),
    end: Math.max(...workingRanges.map(({ end }) => end)),
  };
}
