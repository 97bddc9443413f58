import { transferShare, type MechanicShare } from '@domkrat/core/orders/mechanicShares';
import { isOrderFinished } from '@domkrat/core/orders/orderStatus';
import type { OrderLine } from '@domkrat/core/orders/schemas';
import type { JobChange } from '@domkrat/core/schedule/jobs';
import { groupBy } from 'es-toolkit';
import { useSession } from '../../../session/SessionContext';
import { requestConfirmation } from '../../../stores/confirmationStore';
import { usePermissions } from '../../../sync/useCache';
import { useEnqueueOperation } from '../../../sync/useEnqueueOperation';
import { updateLineOperation } from '../../orders/services/lineOperations';

interface LineTransfer {
  /** Holds the previous shares. */
  line: OrderLine;
  shares: MechanicShare[];
  mechanicId: string;
}

interface LineReassignment {
  /** Offers to pass the order lines to each job's new mechanic. Resolves to a function that undoes it. */
  offerReassignment: (changes: JobChange[]) => Promise<() => Promise<void>>;
}

export function useLineReassignment(): LineReassignment {
  const { store } = useSession().sync;
  const enqueueOperation = useEnqueueOperation();
  const permissions = usePermissions();
  const canReassign = permissions.has('orders.edit') && permissions.has('orders.manage');

  async function assignLines(transfers: Pick<LineTransfer, 'line' | 'shares'>[]): Promise<void> {
    for (const { line, shares } of transfers) {
      await enqueueOperation(updateLineOperation, {
        orderId: line.order_id,
        lineId: line.id,
        changed_fields: { mechanic_shares: shares },
        base_revision: store.getState().tables.work_orders.get(line.order_id)?.revision,
      });
    }
  }

  function listTransfers({ booking_id, expected_slots, slots }: JobChange): LineTransfer[] {
    const { bookings, work_orders } = store.getState().tables;
    const order = work_orders.get(bookings.get(booking_id)?.order_id ?? '');
    const previousId = expected_slots.at(-1)?.mechanic_id;
    const mechanicId = slots.at(-1)?.mechanic_id;
    if (
      !order ||
      isOrderFinished(order) ||
      !previousId ||
      !mechanicId ||
      mechanicId === previousId
    ) {
      return [];
    }

    return order.lines
      .filter((line) => line.mechanic_shares.some((share) => share.employee_id === previousId))
      .map((line) => ({
        line,
        shares: transferShare(line.mechanic_shares, previousId, mechanicId),
        mechanicId,
      }));
  }

  function describeTransfers(transfers: LineTransfer[]): string {
    const { employees } = store.getState().tables;

    return Object.entries(groupBy(transfers, ({ mechanicId }) => mechanicId))
      .map(
        ([id, rows]) =>
          `${rows.map(({ line }) => line.name).join(', ')}. Исполнителем станет ${employees.get(id)?.name}.`,
      )
      .join('\n');
  }

  async function offerReassignment(changes: JobChange[]): Promise<() => Promise<void>> {
    const transfers = canReassign ? changes.flatMap(listTransfers) : [];
    const isConfirmed =
      transfers.length > 0 &&
      (await requestConfirmation({
        title: 'Передать и работы в заказе?',
        message: describeTransfers(transfers),
        confirmLabel: 'Передать',
        cancelLabel: 'Оставить как есть',
      }));

    const confirmedTransfers = isConfirmed ? transfers : [];
    await assignLines(confirmedTransfers);
    return () =>
      assignLines(confirmedTransfers.map(({ line }) => ({ line, shares: line.mechanic_shares })));
  }

  return { offerReassignment };
}
