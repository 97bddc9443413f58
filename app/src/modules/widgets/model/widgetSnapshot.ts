import { formatDayAndMonth, formatTime } from '@domkrat/core/common/dateFormat';
import { joinDetails } from '@domkrat/core/common/joinDetails';
import { addDays, getDayStart, getLocalDate, type LocalDate } from '@domkrat/core/common/localTime';
import { formatMoney, formatNumber } from '@domkrat/core/common/numberFormat';
import { sortBy } from 'es-toolkit';
import type { OrderActivity, WidgetContent, WidgetSnapshot } from '../../../device/widgetAdapter';
import { formatOpenOrderCount, formatOrderNumber } from '../../orders/model/orderLabels';
import type { OpenOrder, WidgetSource } from './widgetSource';

const MAX_ACTIVITY_ORDER_COUNT = 3;

const FORBIDDEN_REVENUE: WidgetContent = {
  value: '—',
  detail: 'Нет доступа',
  speech: 'У вас нет доступа к выручке.',
};

const EXPIRED_REVENUE: WidgetContent = {
  value: '—',
  detail: 'Откройте приложение',
  speech: 'За сегодня данных ещё нет. Откройте приложение.',
};

function countReadyOrders(orders: OpenOrder[]): number {
  return orders.filter(({ status }) => status === 'ready').length;
}

function describeRevenue({ revenueByDate }: WidgetSource, date: LocalDate): WidgetContent {
  if (!revenueByDate) return FORBIDDEN_REVENUE;

  const value = formatMoney(revenueByDate[date] ?? 0);
  // The system can delay the update at midnight, so the text names the date instead of "today".
  return { value, detail: `за ${formatDayAndMonth(date)}`, speech: `Выручка сегодня: ${value}.` };
}

function describeOrders({ openOrders }: WidgetSource): WidgetContent {
  if (openOrders.length === 0) {
    return { value: '0', detail: 'Заказов нет', speech: 'Открытых заказов нет.' };
  }

  const detail = `К выдаче: ${formatNumber(countReadyOrders(openOrders))}`;
  const speech = `${formatOpenOrderCount(openOrders.length)}. ${detail}.`;
  return { value: formatNumber(openOrders.length), detail, speech };
}

function describeTill({ openShift }: WidgetSource, isCashVisible: boolean): WidgetContent {
  if (!openShift) {
    return { value: 'Закрыта', detail: 'Смена не открыта', speech: 'Касса закрыта.' };
  }

  const detail =
    isCashVisible && openShift.expected_cash !== undefined
      ? `В кассе ${formatMoney(openShift.expected_cash)}`
      : `Смена № ${openShift.number}`;
  return { value: 'Открыта', detail, speech: `Касса открыта. ${detail}.` };
}

/** `syncedAt` is the server's time of the last successful sync, in epoch milliseconds. */
export function buildWidgetSnapshot(source: WidgetSource, syncedAt: number): WidgetSnapshot {
  const date = getLocalDate(syncedAt, source.timeZone);
  const time = formatTime(syncedAt, source.timeZone);
  const canViewRevenue = source.revenueByDate !== null;
  const orders = describeOrders(source);

  return {
    expiresAt: getDayStart(addDays(date, 1), source.timeZone).getTime() - source.clockOffsetMs,
    beforeExpiry: {
      revenue: describeRevenue(source, date),
      orders,
      till: describeTill(source, canViewRevenue),
      updateLabel: `Обновлено в ${time}`,
    },
    afterExpiry: {
      revenue: canViewRevenue ? EXPIRED_REVENUE : FORBIDDEN_REVENUE,
      orders,
      till: describeTill(source, false),
      updateLabel: `На ${formatDayAndMonth(date)}, ${time}`,
    },
  };
}

/** Lists ready orders first, then the oldest. Returns null when no order is open. */
export function buildOrderActivity(
  { openOrders, timeZone }: WidgetSource,
  syncedAt: number,
): OrderActivity | null {
  if (openOrders.length === 0) return null;

  const sortedOrders = sortBy(openOrders, [
    ({ status }) => (status === 'ready' ? 0 : 1),
    'created_at',
  ]);

  return {
    title: formatOpenOrderCount(openOrders.length),
    orderCount: openOrders.length,
    orders: sortedOrders.slice(0, MAX_ACTIVITY_ORDER_COUNT).map((order) => ({
      title: joinDetails([formatOrderNumber(order), order.getVehicleName()]),
      status: order.columnTitle,
      link: `domkrat://order/${order.id}`,
    })),
    updateLabel: `Обновлено в ${formatTime(syncedAt, timeZone)}`,
  };
}
