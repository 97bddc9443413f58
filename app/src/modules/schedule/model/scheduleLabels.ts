import {
  formatDayAndMonth,
  formatRelativeDate,
  formatTime,
  formatTimeOfDay,
  formatWeekday,
  SHORT_WEEKDAY_NAMES,
} from '@domkrat/core/common/dateFormat';
import type { LocalDate } from '@domkrat/core/common/localTime';
import { formatCount } from '@domkrat/core/common/numberFormat';
import type {
  AbsenceReason,
  Slot,
  TimeRange,
  WeeklyPattern,
  WorkingPattern,
} from '@domkrat/core/schedule/schemas';
import { getWorkingPattern, type WorkCalendar } from '@domkrat/core/schedule/workingHours';
import { upperFirst } from 'es-toolkit';
import { getEnumEntry } from '../../../common/getEnumEntry';

/** A workload from this value is drawn in the warning colour. */
export const HIGH_WORKLOAD_PERCENT = 85;

export const NO_FREE_TIME_MESSAGE =
  'У этого механика нет столько свободного времени в ближайший месяц.';

export const ABSENCE_REASON_LABELS: Record<AbsenceReason, string> = {
  vacation: 'Отпуск',
  sick_leave: 'Больничный',
  day_off: 'Отгул',
};

export function getAbsenceReasonLabel(reason: AbsenceReason): string {
  return getEnumEntry(ABSENCE_REASON_LABELS, reason, 'Отсутствие');
}

export function formatBookingCount(count: number): string {
  return formatCount(count, ['запись', 'записи', 'записей']);
}

export function formatUnstaffedCount(count: number): string {
  return `${formatBookingCount(count)} без механика`;
}

/** Formats as `09:00–18:00`. */
export function formatTimeRange({ start, end }: TimeRange): string {
  return `${formatTimeOfDay(start)}–${formatTimeOfDay(end)}`;
}

export function formatSlotTimes({ start, end }: Slot, timeZone: string): string {
  return `${formatTime(start, timeZone)}–${formatTime(end, timeZone)}`;
}

/** Formats as `Сегодня, пт` or `18 января, пн`. */
export function formatDayTitle(date: LocalDate, today: LocalDate): string {
  return `${upperFirst(formatRelativeDate(date, today))}, ${formatWeekday(date).toLowerCase()}`;
}

function formatWeeklyPattern({ days }: WeeklyPattern): string {
  const hourTexts = days.map((hours) => hours && formatTimeRange(hours));
  const dayRangesByHours = new Map<string, string[]>();

  let firstIndex = 0;
  hourTexts.forEach((hourText, index) => {
    if (hourText === hourTexts[index + 1]) {
      return;
    }
    if (hourText) {
      const prefix = firstIndex < index ? `${SHORT_WEEKDAY_NAMES[firstIndex]}–` : '';
      const dayRanges = dayRangesByHours.get(hourText) ?? [];
      dayRangesByHours.set(hourText, [...dayRanges, `${prefix}${SHORT_WEEKDAY_NAMES[index]}`]);
    }
    firstIndex = index + 1;
  });

  const lines = [...dayRangesByHours].map(([hours, ranges]) => `${ranges.join(', ')} ${hours}`);
  return lines.join('\n') || 'Нет рабочих дней';
}

/** Formats as `Пн–Чт, Вс 09:00–18:00`, one line per time range, or as `2 через 2, 09:00–21:00`. */
export function formatPattern(pattern: WorkingPattern): string {
  return pattern.kind === 'weekly'
    ? formatWeeklyPattern(pattern)
    : `${pattern.work_day_count} через ${pattern.rest_day_count}, ${formatTimeRange(pattern.hours)}`;
}

/** Formats today's pattern, followed by one that starts later. */
export function formatWorkingHours(
  calendar: WorkCalendar,
  employeeId: string,
  today: LocalDate,
): string {
  const currentText = formatPattern(getWorkingPattern(calendar, employeeId, today));
  const hours = calendar.workingHours.find(({ id }) => id === employeeId);

  return hours?.start_date && hours.start_date > today
    ? `${currentText}\nС ${formatDayAndMonth(hours.start_date)}: ${formatPattern(hours.pattern)}`
    : currentText;
}
