import type { WorkOrder } from '../orders/schemas';
import { calculateAmountDue, type OrderBalance } from '../orders/totals';

type DebtOrder = OrderBalance & Pick<WorkOrder, 'kind' | 'status'>;

export function isOrderBillable(order: DebtOrder): boolean {
  return order.status !== 'draft' && order.status !== 'cancelled' && calculateAmountDue(order) > 0;
}

export function isOpeningDebtCancellable(order: DebtOrder): boolean {
  return (
    order.kind === 'imported' && isOrderBillable(order) && calculateAmountDue(order) === order.total
  );
}

/** Imported history. An opening debt is also an imported order, but it has a plan. */
export function isPastOrder(
  order: Pick<WorkOrder, 'kind' | 'status' | 'instalment_plan'>,
): boolean {
  return order.kind === 'imported' && order.status === 'closed' && !order.instalment_plan;
}
