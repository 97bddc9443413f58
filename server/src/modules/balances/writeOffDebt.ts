import { calculateAmountDue } from '@domkrat/core/orders/totals';
import type { WriteContext } from '../../context';
import { ConflictError } from '../../errors';
import { reopenPlan } from '../instalments/reopenPlan';
import { shrinkOpenPlan } from '../instalments/shrinkOpenPlan';
import { getOrderRow } from '../orders/queries';
import { recordDebtWriteOff } from './recordDebtWriteOff';

/** Writes the whole debt of a closed order off and closes its plan. */
export async function writeOffDebt(
  context: WriteContext,
  orderId: string,
  reason: string,
): Promise<string> {
  const order = await getOrderRow(context, orderId);
  const amount = calculateAmountDue(order);
  if (order.status !== 'closed' || amount <= 0) {
    throw new ConflictError(
      'order_without_debt',
      `Order ${orderId} has status ${order.status} and amount_due ${amount}`,
    );
  }

  await recordDebtWriteOff(context, order, amount, reason);
  await shrinkOpenPlan(context, orderId, 0);

  context.auditEvents.push({
    action: 'debt.written_off',
    entity_id: orderId,
    order_id: orderId,
    details: { amount, reason },
  });
  return orderId;
}

/** Makes the written-off amount a debt again, due today. */
export async function reverseDebtWriteOff(context: WriteContext, orderId: string): Promise<string> {
  const order = await getOrderRow(context, orderId);
  const amount = order.written_off_amount;
  if (amount === 0) {
    throw new ConflictError('debt_not_written_off', `Order ${orderId} has written_off_amount 0`);
  }

  await recordDebtWriteOff(context, order, -amount, '');
  await reopenPlan(context, { ...order, written_off_amount: 0 }, 0);

  context.auditEvents.push({
    action: 'debt.restored',
    entity_id: orderId,
    order_id: orderId,
    details: { amount },
  });
  return orderId;
}
