import { calculateAmountDue } from '@domkrat/core/orders/totals';
import type { CreatePaymentInput } from '@domkrat/core/payments/requestSchemas';
import type { WriteContext } from '../../context';
import { ConflictError } from '../../errors';
import { getOrderRow } from '../orders/queries';
import { applyPaymentTerms } from './applyPaymentTerms';

/** Records a payment and queues its receipt, without waiting for the register. */
export async function createPayment(
  context: WriteContext,
  { order_id, expected_amount_due, ...terms }: CreatePaymentInput,
): Promise<string> {
  const order = await getOrderRow(context, order_id);

  const amountDue = calculateAmountDue(order);
  if (expected_amount_due !== amountDue) {
    throw new ConflictError(
      'amount_due_changed',
      `expected_amount_due ${expected_amount_due} differs from amount_due ${amountDue}`,
      { amount_due: amountDue },
    );
  }

  await applyPaymentTerms(context, order, terms);
  return order.id;
}
