import { formatQuantity } from '@domkrat/core/common/numberFormat';
import type { Item } from '@domkrat/core/stock/schemas';
import { isLowStock } from '@domkrat/core/stock/stockBalance';
import type { ReactNode } from 'react';
import { Badge } from '../../../ui';

export function StockBadge({ item }: { item: Item }): ReactNode {
  const quantityText = formatQuantity(item.qty, item.unit);

  if (item.qty < 0) return <Badge label={quantityText} tone="error" />;
  if (isLowStock(item)) return <Badge label={`${quantityText} · мало`} tone="warning" />;
  return <Badge label={quantityText} tone={item.qty === 0 ? 'neutral' : 'brand'} />;
}
