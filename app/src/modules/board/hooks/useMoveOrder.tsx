import type { BoardColumn } from '@domkrat/core/board/schemas';
import { isOrderFinished } from '@domkrat/core/orders/orderStatus';
import type { WorkOrder } from '@domkrat/core/orders/schemas';
import { useCallback, useState, type ReactNode } from 'react';
import { useEnqueueOperation } from '../../../sync/useEnqueueOperation';
import { CarReadySheet } from '../../messages/components/CarReadySheet';
import { useDebtConfirmation } from '../../orders/hooks/useClientDebt';
import { updateOrderOperation } from '../../orders/services/orderOperations';
import { PaymentSheet } from '../../payments/components/PaymentSheet';

export type MoveOrder = (order: WorkOrder, column: BoardColumn) => Promise<void>;

interface OrderMove {
  /**
   * A move to the ready column offers to notify the client. A move to the handed_over column opens
   * the payment sheet, which performs the handover.
   */
  moveOrder: MoveOrder;
  /** The caller renders this node. */
  moveSheets: ReactNode;
}

/** The only way in which a screen changes the column of an order. */
export function useMoveOrder(): OrderMove {
  const enqueueOperation = useEnqueueOperation();
  const confirmDebt = useDebtConfirmation('intake');
  const [handoverOrderId, setHandoverOrderId] = useState<string | null>(null);
  const [readyOrderId, setReadyOrderId] = useState<string | null>(null);

  const moveOrder = useCallback<MoveOrder>(
    async (order, column) => {
      if (column.id === order.column_id || isOrderFinished(order)) {
        return;
      }
      if (column.system_status === 'handed_over') {
        setHandoverOrderId(order.id);
        return;
      }
      if (order.status === 'draft' && !(await confirmDebt(order.client_id))) {
        return;
      }

      const isMoved = await enqueueOperation(updateOrderOperation, {
        id: order.id,
        changed_fields: { column_id: column.id },
        base_revision: order.revision,
      });
      if (isMoved && column.system_status === 'ready') {
        setReadyOrderId(order.id);
      }
    },
    [enqueueOperation, confirmDebt],
  );

  const moveSheets = (
    <>
      {handoverOrderId !== null && (
        <PaymentSheet
          orderId={handoverOrderId}
          isHandover
          onClose={() => setHandoverOrderId(null)}
        />
      )}
      {readyOrderId !== null && (
        <CarReadySheet orderId={readyOrderId} onClose={() => setReadyOrderId(null)} />
      )}
    </>
  );

  return { moveOrder, moveSheets };
}
