import { formatRelativeDate, formatTime } from '@domkrat/core/common/dateFormat';
import { getLocalDate } from '@domkrat/core/common/localTime';
import { isPurchasedPart } from '@domkrat/core/orders/lineCosts';
import { isOrderActive } from '@domkrat/core/orders/orderStatus';
import type { OrderLine, WorkOrder } from '@domkrat/core/orders/schemas';
import type { Tone } from '../../../theme/colors';

interface SupplyBadge {
  label: string;
  tone: Tone;
}

type SuppliedLine = Pick<OrderLine, 'supply_status' | 'expected_at'>;

/** Formats as `к 13:00`, `завтра` or `15 января`. */
function formatArrival(expectedAt: string, now: number, timeZone: string): string {
  const date = getLocalDate(expectedAt, timeZone);
  const today = getLocalDate(now, timeZone);

  return date === today ? `к ${formatTime(expectedAt, timeZone)}` : formatRelativeDate(date, today);
}

function isLate({ expected_at }: SuppliedLine, now: number): boolean {
  return expected_at !== null && Date.parse(expected_at) < now;
}

export function getLineSupplyBadge(
  line: SuppliedLine,
  now: number,
  timeZone: string,
): SupplyBadge | null {
  const { supply_status, expected_at } = line;

  if (supply_status === 'in_stock') return { label: 'Со склада', tone: 'success' };
  if (supply_status === 'received') return { label: 'Пришло', tone: 'success' };
  if (supply_status === 'to_order') return { label: 'Нужно заказать', tone: 'error' };
  if (supply_status !== 'ordered') return null;
  if (isLate(line, now)) return { label: 'Опаздывает', tone: 'error' };

  const label = expected_at ? `Будет ${formatArrival(expected_at, now, timeZone)}` : 'Заказано';
  return { label, tone: 'warning' };
}

/** Describes the part that delays the order most. */
export function getOrderSupplyBadge(
  order: Pick<WorkOrder, 'status'> & { lines: readonly SuppliedLine[] },
  now: number,
  timeZone: string,
): SupplyBadge | null {
  const statuses = isOrderActive(order) ? order.lines.map((line) => line.supply_status) : [];
  if (statuses.includes('to_order')) {
    return { label: 'Заказать запчасти', tone: 'error' };
  }
  if (!statuses.includes('ordered')) {
    const hasArrived = order.status === 'open' && statuses.includes('received');
    return hasArrived ? { label: 'Запчасти пришли', tone: 'success' } : null;
  }

  const orderedLines = order.lines.filter((line) => line.supply_status === 'ordered');
  if (orderedLines.some((line) => isLate(line, now))) {
    return { label: 'Запчасти опаздывают', tone: 'error' };
  }

  const times = orderedLines.map((line) => line.expected_at);
  const lastTime = times.includes(null) ? null : times.sort().at(-1);
  const label = lastTime ? `Запчасти ${formatArrival(lastTime, now, timeZone)}` : 'Ждём запчасти';
  return { label, tone: 'warning' };
}

/** Formats as `ждём 2 из 3`. False when the order awaits nothing. */
export function formatAwaitedCount(order: WorkOrder): string | false {
  const parts = order.lines.filter(isPurchasedPart);
  const awaitedCount = parts.filter((line) => line.shortfall_qty > 0).length;

  return isOrderActive(order) && awaitedCount > 0 && `ждём ${awaitedCount} из ${parts.length}`;
}
