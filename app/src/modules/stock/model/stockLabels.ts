import { joinDetails } from '@domkrat/core/common/joinDetails';
import { formatCount, formatQuantity } from '@domkrat/core/common/numberFormat';
import { UNIT_LABELS, UNITS, type Unit } from '@domkrat/core/common/quantity';
import type { StockLot } from '@domkrat/core/stock/lots/schemas';
import type { Item, MovementSource, StockMovement } from '@domkrat/core/stock/schemas';
import { getEnumEntry } from '../../../common/getEnumEntry';

export const ITEM_UNIT_OPTIONS = UNITS.filter((unit) => unit !== 'hour').map((value) => ({
  value,
  label: UNIT_LABELS[value],
}));

const MOVEMENT_SOURCE_LABELS: Record<MovementSource, string> = {
  order: 'Заказ-наряд',
  refund: 'Возврат по заказу',
  goods_receipt: 'Приход',
  supplier_return: 'Возврат поставщику',
  stocktake: 'Инвентаризация',
  opening_stock: 'Начальный остаток',
  write_off: 'Списание',
  adjustment: 'Корректировка',
};

/** Formats as `MANN · W712/95`. */
export function formatItemDetails({ manufacturer, sku }: Item): string {
  return joinDetails([manufacturer, sku]);
}

export function formatItemCount(count: number): string {
  return formatCount(count, ['товар', 'товара', 'товаров']);
}

export function formatLowStockCount(count: number): string {
  return formatCount(count, [
    'товар заканчивается',
    'товара заканчиваются',
    'товаров заканчиваются',
  ]);
}

export function formatMovementTitle({
  source,
  document_number,
}: Pick<StockMovement, 'source' | 'document_number'>): string {
  const label = getEnumEntry(MOVEMENT_SOURCE_LABELS, source, 'Движение товара');
  return document_number === null ? label : `${label} №\u00A0${document_number}`;
}

export function formatLotTitle({ source, supplier_name }: StockLot): string {
  const labels = { ...MOVEMENT_SOURCE_LABELS, order: 'Возврат из заказа', stocktake: 'Излишек' };
  return supplier_name ?? getEnumEntry(labels, source, 'Партия');
}

/** Formats as `+2 шт` or `−1 шт`. */
export function formatQuantityChange(qty: number, unit: Unit): string {
  return (qty > 0 ? '+' : '') + formatQuantity(qty, unit);
}
