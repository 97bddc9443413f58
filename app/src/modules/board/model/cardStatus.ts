import {
  formatDateTime,
  formatDayCount,
  formatDuration,
  formatTime,
} from '@domkrat/core/common/dateFormat';
import { DAY_MS, getLocalDate, HOUR_MS, MINUTE_MS } from '@domkrat/core/common/localTime';
import type { WorkOrder } from '@domkrat/core/orders/schemas';
import { compact } from 'es-toolkit';
import type { ColorName, Tone } from '../../../theme/colors';

export type CardOrder = Pick<
  WorkOrder,
  'status' | 'promised_at' | 'closed_at' | 'total' | 'amount_due'
>;

export interface CardBadge {
  label: string;
  tone: Tone;
}

/** Returns 0 unless the order is still being worked on after its promised time. */
function calculateDelayMs({ status, promised_at }: CardOrder, now: number): number {
  return status === 'open' && promised_at ? Math.max(0, now - Date.parse(promised_at)) : 0;
}

function formatDelay(delayMs: number): string {
  if (delayMs >= DAY_MS) return formatDayCount(Math.floor(delayMs / DAY_MS));
  if (delayMs >= HOUR_MS) return `${Math.floor(delayMs / HOUR_MS)} ч`;
  return formatDuration(Math.ceil(delayMs / MINUTE_MS));
}

export function getTimeBadge(order: CardOrder, now: number, timeZone: string): CardBadge | null {
  const { status, promised_at, closed_at } = order;
  const today = getLocalDate(now, timeZone);
  if (closed_at) {
    return { tone: 'neutral', label: formatDateTime(closed_at, timeZone, today) };
  }
  if (status !== 'open' || !promised_at) {
    return null;
  }

  const delayMs = calculateDelayMs(order, now);
  if (delayMs > 0) {
    return { tone: 'warning', label: `опаздываем на ${formatDelay(delayMs)}` };
  }

  const label =
    getLocalDate(promised_at, timeZone) === today
      ? `до ${formatTime(promised_at, timeZone)}`
      : formatDateTime(promised_at, timeZone, today);
  return { tone: 'brand', label };
}

function getPaymentBadge({ status, total, amount_due }: CardOrder): CardBadge | null {
  if (status === 'closed') return amount_due > 0 ? { tone: 'warning', label: 'Рассрочка' } : null;
  if (amount_due < 0) return { tone: 'warning', label: 'Переплата' };
  return total > 0 && amount_due === 0 ? { tone: 'success', label: 'Оплачен' } : null;
}

export function listCardBadges(order: CardOrder, now: number, timeZone: string): CardBadge[] {
  return compact([getPaymentBadge(order), getTimeBadge(order, now, timeZone)]);
}

export function getStripeColor(order: CardOrder, now: number): ColorName {
  if (order.status === 'closed') return 'secondary';
  if (order.status === 'ready') return 'success';
  return calculateDelayMs(order, now) > 0 ? 'warning' : 'accent';
}
