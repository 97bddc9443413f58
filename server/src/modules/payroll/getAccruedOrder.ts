import { hasAccruedPay } from '@domkrat/core/payroll/corrections';
import type { TenantContext } from '../../context';
import type { WorkOrderRow } from '../../database/schema/orders';
import { ConflictError } from '../../errors';
import { getOrderRow } from '../orders/queries';

/** Throws unless a handover has accrued the order's pay. */
export async function getAccruedOrder(context: TenantContext, id: string): Promise<WorkOrderRow> {
  const order = await getOrderRow(context, id);

  if (!hasAccruedPay(order)) {
    throw new ConflictError(
      'order_pay_not_accrued',
      `Order ${id} with status ${order.status} and kind ${order.kind} has accrued no pay`,
    );
  }
  return order;
}
