import {
  countDaysBetween,
  getLocalDate,
  getLocalMinutes,
  getWeekdayIndex,
  type Instant,
  type LocalDate,
} from './localTime';
import { formatCount } from './numberFormat';

export const WEEKDAY_NAMES = 'Понедельник Вторник Среда Четверг Пятница Суббота Воскресенье'.split(
  ' ',
);
export const SHORT_WEEKDAY_NAMES = 'Пн Вт Ср Чт Пт Сб Вс'.split(' ');
export const MONTH_NAMES =
  'Январь Февраль Март Апрель Май Июнь Июль Август Сентябрь Октябрь Ноябрь Декабрь'.split(' ');
const GENITIVE_MONTH_NAMES =
  'января февраля марта апреля мая июня июля августа сентября октября ноября декабря'.split(' ');

const RELATIVE_DAY_NAMES = new Map([
  [-1, 'вчера'],
  [0, 'сегодня'],
  [1, 'завтра'],
]);

function getMonthIndex(dateOrMonth: string): number {
  return Number(dateOrMonth.slice(5, 7)) - 1;
}

/** Formats as `Пн`. */
export function formatWeekday(date: LocalDate): string {
  return SHORT_WEEKDAY_NAMES[getWeekdayIndex(date)] ?? '';
}

/** Formats as `15 января`. */
export function formatDayAndMonth(date: LocalDate): string {
  return `${Number(date.slice(8, 10))} ${GENITIVE_MONTH_NAMES[getMonthIndex(date)]}`;
}

/** Formats as `15 января 2027`. */
export function formatFullDate(date: LocalDate): string {
  return `${formatDayAndMonth(date)} ${date.slice(0, 4)}`;
}

/** Formats as `15 января`, with the year when it differs from that of `today`. */
export function formatDate(date: LocalDate, today: LocalDate): string {
  return date.slice(0, 4) === today.slice(0, 4) ? formatDayAndMonth(date) : formatFullDate(date);
}

/** Formats as `вчера`, `сегодня`, `завтра` or `15 января`. */
export function formatRelativeDate(date: LocalDate, today: LocalDate): string {
  return RELATIVE_DAY_NAMES.get(countDaysBetween(today, date)) ?? formatDate(date, today);
}

/** Formats as `15.01.2027`. */
export function formatNumericDate(date: LocalDate): string {
  return date.split('-').reverse().join('.');
}

/** Formats `YYYY-MM` as `Январь 2027`. */
export function formatMonth(month: string): string {
  return `${MONTH_NAMES[getMonthIndex(month)]} ${month.slice(0, 4)}`;
}

/** Formats minutes after midnight as `08:05`. */
export function formatTimeOfDay(minutes: number): string {
  const hours = Math.floor(minutes / 60);
  return `${String(hours).padStart(2, '0')}:${String(minutes % 60).padStart(2, '0')}`;
}

/** Formats as `14:30`. */
export function formatTime(instant: Instant, timeZone: string): string {
  return formatTimeOfDay(getLocalMinutes(instant, timeZone));
}

/** Formats as `15 января, 14:30` or `сегодня, 14:30`. */
export function formatDateTime(instant: Instant, timeZone: string, today: LocalDate): string {
  const date = formatRelativeDate(getLocalDate(instant, timeZone), today);
  return `${date}, ${formatTime(instant, timeZone)}`;
}

/** Formats as `15.01.2027 14:30`, for printed documents. */
export function formatNumericDateTime(instant: Instant, timeZone: string): string {
  return `${formatNumericDate(getLocalDate(instant, timeZone))} ${formatTime(instant, timeZone)}`;
}

/** Formats as `40 мин`, `2 ч` or `1 ч 30 мин`. */
export function formatDuration(totalMinutes: number): string {
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;

  if (hours === 0) return `${minutes} мин`;
  return minutes === 0 ? `${hours} ч` : `${hours} ч ${minutes} мин`;
}

/** Formats as `21 день`. */
export function formatDayCount(dayCount: number): string {
  return formatCount(dayCount, ['день', 'дня', 'дней']);
}
