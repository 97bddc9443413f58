import { formatQuantity } from '@domkrat/core/common/numberFormat';
import type { Item } from '@domkrat/core/stock/schemas';
import { isLowStock } from '@domkrat/core/stock/stockBalance';
import type { ReactNode } from 'react';
import { useRows } from '../../../sync/useCache';
import { Badge } from '../../../ui';
import { isItemAwaited } from '../model/stockSelectors';

function ShortfallBadge({ item }: { item: Item }): ReactNode {
  return isItemAwaited(item, useRows('work_orders')) ? (
    <Badge label={`Ждём ${formatQuantity(-item.qty, item.unit)}`} tone="warning" />
  ) : (
    <Badge label={formatQuantity(item.qty, item.unit)} tone="error" />
  );
}

export function StockBadge({ item }: { item: Item }): ReactNode {
  const quantityText = formatQuantity(item.qty, item.unit);

  if (item.qty < 0) return <ShortfallBadge item={item} />;
  if (isLowStock(item)) return <Badge label={`${quantityText} · мало`} tone="warning" />;
  return <Badge label={quantityText} tone={item.qty === 0 ? 'neutral' : 'brand'} />;
}
