import { formatMoney, formatNumber, formatQuantity } from '@domkrat/core/common/numberFormat';
import { getUnitLabel } from '@domkrat/core/common/quantity';
import type { Item } from '@domkrat/core/stock/schemas';
import { isLowStock } from '@domkrat/core/stock/stockBalance';
import type { ReactNode } from 'react';
import { useRow, useRows } from '../../../sync/useCache';
import type { ColorName } from '../../../theme';
import { Card, Column, FigureTile, Row, Text, ValueRow } from '../../../ui';
import { formatItemDetails } from '../model/stockLabels';
import { isItemAwaited, sumOpenOrderQuantities } from '../model/stockSelectors';
import { ItemThumbnail } from './ItemThumbnail';

function describeStockLevel(
  item: Item,
  isAwaited: boolean,
): { caption: string; valueColor?: ColorName } {
  const minimumText = formatQuantity(item.min_qty, item.unit);

  if (isAwaited) return { caption: 'ждём для заказа' };
  if (item.qty < 0) return { caption: 'оформите приход', valueColor: 'error' };
  if (isLowStock(item)) return { caption: `мало, нужно ${minimumText}`, valueColor: 'warning' };
  return { caption: item.min_qty > 0 ? `минимум ${minimumText}` : 'без минимума' };
}

export function ItemSummary({ item }: { item: Item }): ReactNode {
  const category = useRow('categories', item.category_id);
  const orders = useRows('work_orders');
  const openOrderQty = sumOpenOrderQuantities(orders).get(item.id);
  const details = formatItemDetails(item);

  return (
    <Column gap={12}>
      <Row gap={12}>
        <ItemThumbnail item={item} size={56} />
        <Column fill gap={2}>
          <Text variant="heading">{item.name}</Text>
          {!!details && (
            <Text variant="detail" color="secondary" selectable>
              {details}
            </Text>
          )}
        </Column>
      </Row>
      <Row gap={10} align="stretch">
        <FigureTile
          label="Остаток"
          value={formatQuantity(item.qty, item.unit)}
          {...describeStockLevel(item, isItemAwaited(item, orders))}
        />
        <FigureTile
          label="Цена"
          value={formatMoney(item.price)}
          caption={`за 1 ${getUnitLabel(item.unit)}`}
        />
      </Row>
      <Card>
        <ValueRow label="Категория" value={category?.name ?? 'Без категории'} />
        {!!item.storage_location && (
          <ValueRow label="Место хранения" value={item.storage_location} />
        )}
        {item.alternative_skus.length > 0 && (
          <ValueRow label="Другие артикулы" value={item.alternative_skus.join('\n')} />
        )}
        {!!item.barcode && <ValueRow label="Штрихкод" value={item.barcode} />}
        {item.cost !== undefined && (
          <ValueRow
            label="Себестоимость"
            value={item.is_cost_unknown ? 'Не указана' : formatMoney(item.cost)}
            valueColor={item.is_cost_unknown ? 'warning' : undefined}
          />
        )}
        {!!item.promo_pct && (
          <ValueRow label="Механику с продажи" value={`${formatNumber(item.promo_pct)}%`} />
        )}
        {!!openOrderQty && (
          <ValueRow label="В открытых заказах" value={formatQuantity(openOrderQty, item.unit)} />
        )}
      </Card>
    </Column>
  );
}
