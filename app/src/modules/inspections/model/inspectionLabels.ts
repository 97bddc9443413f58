import type { LocalDate } from '@domkrat/core/common/localTime';
import { formatCount } from '@domkrat/core/common/numberFormat';
import { isFinding } from '@domkrat/core/inspections/checks';
import { formatMeasurement } from '@domkrat/core/inspections/report';
import type { CheckResult } from '@domkrat/core/inspections/schemas';

const PREPOSITIONAL_MONTH_NAMES =
  'январе феврале марте апреле мае июне июле августе сентябре октябре ноябре декабре'.split(' ');

export function formatCheckCount(checkCount: number): string {
  return formatCount(checkCount, ['пункт', 'пункта', 'пунктов']);
}

/** Formats as `в июне было 6 мм`. The year appears once the month has come round again. */
export function formatPreviousResult(
  result: CheckResult,
  date: LocalDate,
  today: LocalDate,
): string {
  const [year = 0, month = 0] = date.split('-').map(Number);
  const [currentYear = 0, currentMonth = 0] = today.split('-').map(Number);
  const monthCount = (currentYear - year) * 12 + currentMonth - month;

  const period = `${PREPOSITIONAL_MONTH_NAMES[month - 1]}${monthCount >= 12 ? ` ${year}` : ''}`;
  const value = formatMeasurement(result) ?? (isFinding(result) ? 'замечание' : 'в норме');
  return `в\u00A0${period} было ${value}`;
}
