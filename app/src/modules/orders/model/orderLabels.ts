import { joinDetails } from '@domkrat/core/common/joinDetails';
import {
  formatCount,
  formatMoney,
  formatNumber,
  formatQuantity,
} from '@domkrat/core/common/numberFormat';
import type { Discounts } from '@domkrat/core/orders/discounts';
import type {
  OrderKind,
  OrderLine,
  OrderStatus,
  OrderSummary,
  WorkOrder,
} from '@domkrat/core/orders/schemas';
import { compact } from 'es-toolkit';
import { getEnumEntry } from '../../../common/getEnumEntry';
import type { Tone } from '../../../theme/colors';

const ORDER_STATUS_LABELS: Record<OrderStatus, string> = {
  draft: 'Расчёт',
  open: 'В работе',
  ready: 'Готов',
  closed: 'Выдан',
  cancelled: 'Отменён',
};

const ORDER_STATUS_TONES: Record<OrderStatus, Tone> = {
  draft: 'warning',
  open: 'brand',
  ready: 'success',
  closed: 'neutral',
  cancelled: 'error',
};

export const MECHANIC_FAULT_TEXTS = {
  label: 'По вине механика',
  hint: 'Механики исходного заказа переделывают работу без оплаты',
};

export function getOrderStatusLabel(status: OrderStatus): string {
  return getEnumEntry(ORDER_STATUS_LABELS, status, 'Другой статус');
}

export function getOrderStatusTone(status: OrderStatus): Tone {
  return getEnumEntry(ORDER_STATUS_TONES, status, 'neutral');
}

const ORDER_KIND_LABELS: Partial<Record<OrderKind, string>> = {
  counter_sale: 'Продажа',
  warranty: 'Гарантия',
  imported: 'Из импорта',
};

/** Returns null for the usual order: a repair of a vehicle. */
export function getOrderKindLabel({ kind, vehicle_id }: OrderSummary): string | null {
  return ORDER_KIND_LABELS[kind] ?? (vehicle_id ? null : 'Без автомобиля');
}

/** Formats as `Скидка 5% на работы`. Returns null when there is no discount. */
export function formatDiscounts({
  service_discount_pct,
  goods_discount_pct,
}: Discounts): string | null {
  if (service_discount_pct === goods_discount_pct) {
    return service_discount_pct > 0 ? `Скидка ${formatNumber(service_discount_pct)}%` : null;
  }

  const parts = compact([
    service_discount_pct > 0 && `${formatNumber(service_discount_pct)}% на работы`,
    goods_discount_pct > 0 && `${formatNumber(goods_discount_pct)}% на запчасти`,
  ]);
  return `Скидка ${parts.join(', ')}`;
}

/** Formats as `№ 1042`, or `Новый` until the server has assigned the number. */
export function formatOrderNumber({ number }: Pick<WorkOrder, 'number'>): string {
  return number === null ? 'Новый' : `№\u00A0${number}`;
}

/** Formats as `Заказ-наряд № 1042`, `Расчёт № 1043`, `Продажа № 1044` or `Новый заказ`. */
export function formatOrderTitle(order: Pick<WorkOrder, 'number' | 'status' | 'kind'>): string {
  if (order.kind === 'counter_sale') {
    return `Продажа ${formatOrderNumber(order)}`;
  }

  const isDraft = order.status === 'draft';
  if (order.number === null) {
    return isDraft ? 'Новый расчёт' : 'Новый заказ';
  }
  return `${isDraft ? 'Расчёт' : 'Заказ-наряд'} ${formatOrderNumber(order)}`;
}

export function formatOpenOrderCount(orderCount: number): string {
  return formatCount(orderCount, ['открытый заказ', 'открытых заказа', 'открытых заказов']);
}

/** Returns the complaint, or else the names of the services, or else those of the goods. */
export function summarizeOrder({ complaint, lines }: OrderSummary): string {
  const serviceLines = lines.filter((line) => line.kind === 'service');
  const namedLines = serviceLines.length > 0 ? serviceLines : lines;

  return complaint || namedLines.map((line) => line.name).join(', ');
}

/** Formats as `1,5 ч × 1 850 ₽ · −7%`. */
export function formatLinePricing(line: OrderLine): string {
  const quantity = formatQuantity(line.qty, line.unit);
  if (line.is_client_part) {
    return joinDetails([quantity, 'запчасть клиента']);
  }

  return joinDetails([
    `${quantity} × ${formatMoney(line.price)}`,
    line.discount_pct > 0 && `−${formatNumber(line.discount_pct)}%`,
    line.discount_amount > 0 && formatMoney(-line.discount_amount),
  ]);
}
