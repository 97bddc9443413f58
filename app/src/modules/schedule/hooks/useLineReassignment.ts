import { isOrderFinished } from '@domkrat/core/orders/orderStatus';
import type { OrderLine } from '@domkrat/core/orders/schemas';
import type { Booking } from '@domkrat/core/schedule/schemas';
import { useSession } from '../../../session/SessionContext';
import { requestConfirmation } from '../../../stores/confirmationStore';
import { usePermissions } from '../../../sync/useCache';
import { useEnqueueOperation } from '../../../sync/useEnqueueOperation';
import { updateLineOperation } from '../../orders/services/lineOperations';

interface LineReassignment {
  /** `booking` holds the previous mechanic. Resolves to the lines that were reassigned. */
  offerReassignment: (booking: Booking, mechanicId: string) => Promise<OrderLine[]>;
  assignLines: (lines: OrderLine[], mechanicId: string) => Promise<void>;
}

export function useLineReassignment(): LineReassignment {
  const { store } = useSession().sync;
  const enqueueOperation = useEnqueueOperation();
  const permissions = usePermissions();
  const canReassign = permissions.has('orders.edit') && permissions.has('orders.manage');

  async function assignLines(lines: OrderLine[], mechanicId: string): Promise<void> {
    for (const { id, order_id } of lines) {
      await enqueueOperation(updateLineOperation, {
        orderId: order_id,
        lineId: id,
        changed_fields: { mechanic_id: mechanicId },
        base_revision: store.getState().tables.work_orders.get(order_id)?.revision,
      });
    }
  }

  async function offerReassignment(booking: Booking, mechanicId: string): Promise<OrderLine[]> {
    const { work_orders, employees } = store.getState().tables;
    const order = work_orders.get(booking.order_id ?? '');
    if (!canReassign || !order || isOrderFinished(order) || mechanicId === booking.mechanic_id) {
      return [];
    }

    const lines = order.lines.filter((line) => line.mechanic_id === booking.mechanic_id);
    const lineNames = lines.map((line) => line.name).join(', ');
    const isConfirmed =
      lines.length > 0 &&
      (await requestConfirmation({
        title: 'Передать и работы в заказе?',
        message: `${lineNames}. Исполнителем станет ${employees.get(mechanicId)?.name}.`,
        confirmLabel: 'Передать',
        cancelLabel: 'Оставить как есть',
      }));
    if (!isConfirmed) {
      return [];
    }

    await assignLines(lines, mechanicId);
    return lines;
  }

  return { offerReassignment, assignLines };
}
