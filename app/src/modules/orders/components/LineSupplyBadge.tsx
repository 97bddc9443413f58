import { isOrderFinished } from '@domkrat/core/orders/orderStatus';
import type { OrderLine } from '@domkrat/core/orders/schemas';
import { isPartUnpriced } from '@domkrat/core/parts/partRules';
import type { ReactNode } from 'react';
import { useNow } from '../../../common/useNow';
import { useOrganisation, useRow } from '../../../sync/useCache';
import { Badge } from '../../../ui';
import { getLineSupplyBadge } from '../model/supplyLabels';

/** Renders nothing in a finished order. */
export function LineSupplyBadge({ line }: { line: OrderLine }): ReactNode {
  const order = useRow('work_orders', line.order_id);
  const item = useRow('items', line.item_id);
  const badge = getLineSupplyBadge(line, useNow(), useOrganisation().time_zone);

  if (!order || isOrderFinished(order)) return null;
  if (isPartUnpriced(line, item)) return <Badge label="Нужна цена" tone="error" />;
  return badge && <Badge {...badge} />;
}
