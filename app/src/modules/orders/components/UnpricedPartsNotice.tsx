import { isOrderFinished } from '@domkrat/core/orders/orderStatus';
import type { WorkOrder } from '@domkrat/core/orders/schemas';
import { isPartUnpriced } from '@domkrat/core/parts/partRules';
import type { ReactNode } from 'react';
import { findRow } from '../../../sync/findRow';
import { useTable } from '../../../sync/useCache';
import { Notice } from '../../../ui';

export function UnpricedPartsNotice({ order }: { order: WorkOrder }): ReactNode {
  const items = useTable('items');
  const names = order.lines
    .filter((line) => isPartUnpriced(line, findRow(items, line.item_id)))
    .map((line) => line.name);

  return (
    names.length > 0 &&
    !isOrderFinished(order) && (
      <Notice
        tone="error"
        title="В сумму не вошли запчасти без цены"
        message={`${names.join(', ')}. Укажите цену до выдачи автомобиля.`}
      />
    )
  );
}
