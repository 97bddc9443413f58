import { formatWeekday } from '@domkrat/core/common/dateFormat';
import type { LocalDate } from '@domkrat/core/common/localTime';
import { KOPECKS_PER_ROUBLE } from '@domkrat/core/common/money';
import { getUnitStart, type DateRange } from '@domkrat/core/finance/dateRanges';

const MAX_DAY_COUNTS = { weekdayLabels: 7, dailyBars: 31, weeklyBars: 120 };
const SHORT_MONTH_NAMES = 'янв фев мар апр май июн июл авг сен окт ноя дек'.split(' ');

export type BarUnit = 'day' | 'week' | 'month';

export interface ChartBar {
  range: DateRange;
  axisLabel: string;
  amount: number;
}

export interface AxisScale {
  /** Kopecks in one unit of the axis. */
  divisor: number;
  label: string;
}

export function getBarUnit(dayCount: number): BarUnit {
  if (dayCount <= MAX_DAY_COUNTS.dailyBars) return 'day';
  return dayCount <= MAX_DAY_COUNTS.weeklyBars ? 'week' : 'month';
}

function formatAxisLabel(date: LocalDate, dayCount: number): string {
  if (dayCount <= MAX_DAY_COUNTS.weekdayLabels) {
    return formatWeekday(date);
  }

  const day = String(Number(date.slice(8)));
  const month = SHORT_MONTH_NAMES[Number(date.slice(5, 7)) - 1] ?? '';
  return { day, week: `${day} ${month}`, month }[getBarUnit(dayCount)];
}

/** Groups consecutive `days` into bars of the unit that `getBarUnit` selects. */
export function buildChartBars(days: readonly { date: LocalDate; amount: number }[]): ChartBar[] {
  const unit = getBarUnit(days.length);
  const bars: ChartBar[] = [];

  for (const { date, amount } of days) {
    const lastBar = bars.at(-1);

    if (lastBar && date !== getUnitStart(unit, date)) {
      lastBar.range.end_date = date;
      lastBar.amount += amount;
    } else {
      const range = { start_date: date, end_date: date };
      bars.push({ range, axisLabel: formatAxisLabel(date, days.length), amount });
    }
  }
  return bars;
}

export function getAxisScale(bars: readonly ChartBar[]): AxisScale {
  const maxRoubles = Math.max(...bars.map(({ amount }) => Math.abs(amount))) / KOPECKS_PER_ROUBLE;

  if (maxRoubles >= 1_000_000) return { divisor: 1_000_000 * KOPECKS_PER_ROUBLE, label: 'млн ₽' };
  if (maxRoubles >= 1000) return { divisor: 1000 * KOPECKS_PER_ROUBLE, label: 'тыс. ₽' };
  return { divisor: KOPECKS_PER_ROUBLE, label: '₽' };
}
