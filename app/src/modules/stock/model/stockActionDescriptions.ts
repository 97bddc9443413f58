import type { Details } from '@domkrat/core/api/envelope';
import { formatSignedNumber } from '@domkrat/core/common/numberFormat';
import { getUnitLabel } from '@domkrat/core/common/quantity';
import type { ActionDescriptions } from '../../../common/actionDescriptions';
import { describeName, formatKopecks } from '../../../common/detailValues';
import { formatItemCount } from './stockLabels';

function describeStockChange({ name, qty, unit, comment }: Details): (string | false)[] {
  const signedQty = formatSignedNumber(Number(qty));

  return [
    `${String(name)}: ${signedQty}\u00A0${getUnitLabel(String(unit))}`,
    Boolean(comment) && `Причина: ${String(comment)}`,
  ];
}

function describePriceChange({ name, previous_price, price }: Details): string[] {
  return [String(name), `${formatKopecks(previous_price)} → ${formatKopecks(price)}`];
}

export const stockActionDescriptions: ActionDescriptions = {
  'stock.adjusted': ['Исправлен остаток', describeStockChange],
  'stock.written_off': ['Списан товар', describeStockChange],
  'stocktake.posted': [
    'Проведена инвентаризация',
    ({ number, line_count }) => [`№ ${String(number)}: ${formatItemCount(Number(line_count))}`],
  ],
  'order_line.cost_changed': ['Изменена закупочная цена запчасти', describeName],
  'item.cost_corrected': ['Исправлена себестоимость', describeName],
  'item.promo_changed': ['Изменён процент за товар', describeName],
  'item.price_changed': ['Изменена цена товара', describePriceChange],
};
