import { isPurchasedPart } from '@domkrat/core/orders/lineCosts';
import type { WorkOrder } from '@domkrat/core/orders/schemas';
import type { ReactNode } from 'react';
import { findRow } from '../../../sync/findRow';
import { useHasPermission, useTable } from '../../../sync/useCache';
import { Text } from '../../../ui';
import { describeMargin, getLineCost } from '../model/lineCosts';

/** Renders nothing without `cost.view`, or without a part, when the margin is the total. */
export function OrderMarginText({ order }: { order: WorkOrder }): ReactNode {
  const canViewCost = useHasPermission('cost.view');
  const items = useTable('items');
  const isSale = order.status !== 'cancelled' && order.kind !== 'imported';
  if (!canViewCost || !isSale || !order.lines.some(isPurchasedPart)) {
    return null;
  }

  const lineCosts = order.lines.map((line) => getLineCost(line, findRow(items, line.item_id)));
  const { text, isWarning } = describeMargin(order, lineCosts);

  return (
    <Text variant="detail" color={isWarning ? 'warning' : 'secondary'}>
      {text}
    </Text>
  );
}
