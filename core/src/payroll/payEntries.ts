import { formatMonth } from '../common/dateFormat';
import type { PayrollResponseCode } from './contract';
import { PAY_ENTRY_TYPE_LABELS, type PayEntry, type PayEntryType } from './schemas';

export const PAYOUT_TYPES: readonly PayEntryType[] = ['advance', 'salary'];

/** Formats as `Аванс за январь 2027`. `type` can be one that only a newer server knows. */
export function formatPayEntryPurpose({ type, period }: Pick<PayEntry, 'type' | 'period'>): string {
  const labels: Partial<Record<string, string>> = PAY_ENTRY_TYPE_LABELS;

  return `${labels[type] ?? 'Выплата'} за ${formatMonth(period).toLowerCase()}`;
}

export function isPayout(type: PayEntryType): boolean {
  return PAYOUT_TYPES.includes(type);
}

/** A reversed payout keeps the status `pending`, but can no longer be confirmed. */
export function isAwaitingConfirmation(entry: PayEntry): boolean {
  return entry.status === 'pending' && entry.reversed_at === null;
}

/** Returns null when `entry` can be reversed. */
export function getReversalErrorCode(entry: PayEntry): PayrollResponseCode | null {
  if (entry.reversed_at !== null) return 'pay_entry_reversed';
  if (entry.type === 'accrual' || entry.reversed_entry_id !== null) {
    return 'pay_entry_not_reversible';
  }
  return isPayout(entry.type) && entry.status === 'confirmed' ? 'payout_confirmed' : null;
}
