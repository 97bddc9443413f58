import { formatRelativeDate, formatTimeOfDay } from '@domkrat/core/common/dateFormat';
import {
  addDays,
  getInstant,
  getLocalDate,
  getLocalMinutes,
  type Instant,
} from '@domkrat/core/common/localTime';
import { uniq, upperFirst } from 'es-toolkit';

export const EVENING_MINUTES = 18 * 60;
const NOON_MINUTES = 12 * 60;
const LATEST_MINUTES = 22 * 60;
const SHORT_JOB_MINUTES = 90;

/** Suggests the first full hour after a short job, this evening, and tomorrow's noon and evening. */
export function suggestDeadlines(
  now: Instant,
  timeZone: string,
): { value: string; label: string }[] {
  const today = getLocalDate(now, timeZone);
  const earliestMinutes = Math.ceil((getLocalMinutes(now, timeZone) + SHORT_JOB_MINUTES) / 60) * 60;
  const todayMinutes = uniq([earliestMinutes, EVENING_MINUTES]).filter(
    (minutes) => minutes >= earliestMinutes && minutes <= LATEST_MINUTES,
  );

  const deadlines = [
    ...todayMinutes.map((minutes) => ({ date: today, minutes })),
    ...[NOON_MINUTES, EVENING_MINUTES].map((minutes) => ({ date: addDays(today, 1), minutes })),
  ];
  return deadlines.map(({ date, minutes }) => ({
    value: getInstant(date, minutes, timeZone).toISOString(),
    label: `${upperFirst(formatRelativeDate(date, today))} ${formatTimeOfDay(minutes)}`,
  }));
}
