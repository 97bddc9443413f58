import type { WorkOrder } from '@domkrat/core/orders/schemas';
import type { ReactNode } from 'react';
import { useHasPermission, useRows } from '../../../sync/useCache';
import { Button, Row } from '../../../ui';
import { useMoveOrder } from '../../board/hooks/useMoveOrder';
import { OrderPaymentButton } from '../../payments/components/OrderPaymentButton';

function getNextMove({ status, lines }: WorkOrder): { label: string; systemStatus: string } | null {
  if (status === 'draft') return { label: 'Принять в работу', systemStatus: 'intake' };
  if (status === 'open' && lines.length > 0)
    return { label: 'Готов, сообщить', systemStatus: 'ready' };
  return null;
}

/** The main button leads an order on: from an estimate to work, to ready, to the payment. */
export function NextStepButtons({ order }: { order: WorkOrder }): ReactNode {
  const { moveOrder, moveSheets } = useMoveOrder();
  const move = useHasPermission('orders.edit') ? getNextMove(order) : null;
  const column = useRows('board_columns').find(
    ({ system_status }) => system_status === move?.systemStatus,
  );

  return (
    <>
      <Row>
        <OrderPaymentButton order={order} isSecondary={column !== undefined} />
        {move && column && (
          <Button fill label={move.label} size="large" onPress={() => moveOrder(order, column)} />
        )}
      </Row>
      {moveSheets}
    </>
  );
}
