import Big from 'big.js';
import { formatMonth } from '../common/dateFormat';
import { roundToKopecks } from '../common/money';
import type { PayrollResponseCode } from './contract';
import { PAY_ENTRY_TYPE_LABELS, type PayEntry, type PayEntryType } from './schemas';

/** Formats as `Аванс за январь 2027`. */
export function formatPayEntryPurpose({ type, period }: Pick<PayEntry, 'type' | 'period'>): string {
  return `${PAY_ENTRY_TYPE_LABELS[type]} за ${formatMonth(period).toLowerCase()}`;
}

export function isPayout(type: PayEntryType): boolean {
  return type === 'advance' || type === 'salary';
}

/** A reversed payout keeps the status `pending`, but can no longer be confirmed. */
export function isAwaitingConfirmation(entry: PayEntry): boolean {
  return entry.status === 'pending' && entry.reversed_at === null;
}

/** Returns null when `entry` can be reversed. */
export function getReversalErrorCode(entry: PayEntry): PayrollResponseCode | null {
  if (entry.reversed_at !== null) return 'pay_entry_reversed';
  if (entry.order_id !== null || entry.reversed_entry_id !== null) {
    return 'pay_entry_not_reversible';
  }
  return isPayout(entry.type) && entry.status === 'confirmed' ? 'payout_confirmed' : null;
}

/**
 * Returns the part of a line's `amount` that falls on a refund of `qty`. Rounding is cumulative, so
 * the shares of partial refunds sum to `amount`. `line.returned_qty` excludes this refund.
 */
export function calculateRefundShare(
  amount: number,
  line: { qty: number; returned_qty: number },
  qty: number,
): number {
  const previousQty = new Big(line.returned_qty);
  const previousShare = roundToKopecks(previousQty.times(amount).div(line.qty));

  return roundToKopecks(previousQty.plus(qty).times(amount).div(line.qty)) - previousShare;
}
