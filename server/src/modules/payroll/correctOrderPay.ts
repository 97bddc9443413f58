import {
  correctOrderPaySchema,
  type CorrectOrderPayInput,
} from '@domkrat/core/payroll/corrections';
import type { WriteContext } from '../../context';
import { ValidationError } from '../../errors';
import { freezePrintedTerms } from '../orders/handoverSnapshots';
import { auditFieldChanges } from '../orders/orderAudit';
import { saveOrderChanges } from '../orders/orderWrites';
import { getAccruedOrder } from './getAccruedOrder';
import { repostOrderPay } from './orderPay';

const AUDITED_FIELDS = correctOrderPaySchema.keyof().options;

/** Corrects the advisor or the fault of a handed-over order, and moves the pay that depends on it. */
export async function correctOrderPay(
  context: WriteContext,
  orderId: string,
  input: CorrectOrderPayInput,
): Promise<string> {
  const before = await getAccruedOrder(context, orderId);
  const { advisor_id = before.advisor_id, is_mechanic_fault = before.is_mechanic_fault } = input;
  const isWarranty = before.kind === 'warranty';
  if (is_mechanic_fault && !isWarranty) {
    throw new ValidationError(
      'order_not_warranty',
      `is_mechanic_fault needs kind warranty, but order ${orderId} has kind ${before.kind}`,
    );
  }

  const after = { ...before, advisor_id, is_mechanic_fault };
  await freezePrintedTerms(context, before);
  await saveOrderChanges(context, orderId, { advisor_id, is_mechanic_fault });
  await repostOrderPay(context, after, isWarranty ? 'fault_change' : 'reassignment');

  const event = { action: 'order.pay_corrected', entity_id: orderId, order_id: orderId };
  auditFieldChanges(context, event, AUDITED_FIELDS, { before, after });
  return orderId;
}
