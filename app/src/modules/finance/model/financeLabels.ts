import type { LocalDate } from '@domkrat/core/common/localTime';
import { formatMoney, formatNumber } from '@domkrat/core/common/numberFormat';
import { formatDateRange, type DateRange } from '@domkrat/core/finance/dateRanges';
import type { Expense } from '@domkrat/core/finance/expenseSchemas';

const MAX_SHOWN_PERCENT = 300;

/** Uses roubles where a percentage misleads: across zero, below 1% and for a very large ratio. */
function formatDifference(amount: number, previousAmount: number): string {
  const difference = Math.abs(amount - previousAmount);
  if (amount <= 0 || previousAmount <= 0) {
    return formatMoney(difference);
  }

  const percent = Math.round((difference / previousAmount) * 100);
  return percent >= 1 && percent <= MAX_SHOWN_PERCENT
    ? `${formatNumber(percent)}%`
    : formatMoney(difference);
}

/** Formats as `На 8% больше, чем за 1–15 декабря`. */
export function describeChange(
  amount: number,
  previousAmount: number,
  previousRange: DateRange,
  today: LocalDate,
): string {
  const rangeText = formatDateRange(previousRange, today);

  if (previousAmount === 0) return `За ${rangeText}: ${formatMoney(0)}`;
  if (amount === previousAmount) return `Столько же, сколько за ${rangeText}`;

  const direction = amount > previousAmount ? 'больше' : 'меньше';
  return `На ${formatDifference(amount, previousAmount)} ${direction}, чем за ${rangeText}`;
}

/** Formats as `«Аренда»: 40 000 ₽`. */
export function describeExpense({
  category,
  amount,
}: Pick<Expense, 'category' | 'amount'>): string {
  return `«${category}»: ${formatMoney(amount)}`;
}
