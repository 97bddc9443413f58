import type { WorkOrder } from '@domkrat/core/orders/schemas';
import type { ReactNode } from 'react';
import { useHasPermission, useRows } from '../../../sync/useCache';
import { Button } from '../../../ui';
import { useMoveOrder } from '../../board/hooks/useMoveOrder';

export function OpenDraftButton({ order }: { order: WorkOrder }): ReactNode {
  const { moveOrder, moveSheets } = useMoveOrder();
  const intakeColumn = useRows('board_columns').find((column) => column.system_status === 'intake');
  const canOpen = useHasPermission('orders.edit');

  if (!canOpen || !intakeColumn) {
    return null;
  }

  return (
    <>
      <Button
        label="Принять в работу"
        size="large"
        onPress={() => moveOrder(order, intakeColumn)}
      />
      {moveSheets}
    </>
  );
}
