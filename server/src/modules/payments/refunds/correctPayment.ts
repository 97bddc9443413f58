import { RECEIPT_KINDS, receiptContentSchema } from '@domkrat/core/fiscal/schemas';
import { replaceTenderMethod, type Receipt } from '@domkrat/core/payments/receipts/receipts';
import { getCurrentReceiptId, isCorrectable } from '@domkrat/core/payments/refunds/corrections';
import { findMethodLimitViolation } from '@domkrat/core/payments/refunds/refundRules';
import type { CorrectPaymentInput } from '@domkrat/core/payments/requestSchemas';
import { z } from 'zod';
import type { TenantContext, WriteContext } from '../../../context';
import { matchRow } from '../../../database/conditions';
import { fiscalDocuments } from '../../../database/schema/fiscal';
import { ConflictError, ValidationError } from '../../../errors';
import { assertCashAvailable } from '../../shifts/cashBalance';
import { getOpenShift } from '../../shifts/queries';
import { assertNoViolation } from '../assertNoViolation';
import { getPaymentRow, listOrderPaymentRows } from '../queries';
import { recordPayments } from '../recordPayments';

const receiptRowSchema = z.object({
  kind: z.enum(RECEIPT_KINDS),
  amount: z.number(),
  content: receiptContentSchema,
});

async function getReceipt(context: TenantContext, documentId: string): Promise<Receipt> {
  const [document] = await context.database
    .select()
    .from(fiscalDocuments)
    .where(matchRow(context, fiscalDocuments, documentId));

  return receiptRowSchema.parse(document);
}

/**
 * Replaces a payment's method with a reversing and a new payment. The whole receipt is returned
 * and issued again with that one tender changed. Returns the id of the order.
 */
export async function correctPayment(
  context: WriteContext,
  paymentId: string,
  { method }: CorrectPaymentInput,
): Promise<string> {
  const payment = await getPaymentRow(context, paymentId);
  const { order_id: orderId, amount } = payment;
  const payments = await listOrderPaymentRows(context, orderId);
  const shift = await getOpenShift(context);

  if (!isCorrectable(payments, payment)) {
    throw new ConflictError(
      'payment_not_correctable',
      `Payment ${paymentId} is a refund, a credit entry or already corrected`,
    );
  }
  if (payment.shift_id !== shift.id) {
    throw new ConflictError(
      'payment_shift_closed',
      `Payment ${paymentId} belongs to the closed shift ${payment.shift_id}`,
    );
  }
  if (payment.method === method) {
    throw new ValidationError(
      'payment_method_unchanged',
      `Payment ${paymentId} already has method ${method}`,
    );
  }
  assertNoViolation(findMethodLimitViolation(payments, [payment]));
  if (payment.method === 'cash') {
    await assertCashAvailable(context, shift, amount);
  }

  const receipt = await getReceipt(context, getCurrentReceiptId(payments, payment));
  const batch = { orderId, shiftId: shift.id, correctedPaymentId: paymentId };
  await recordPayments(context, {
    ...batch,
    kind: 'correction',
    receipt: { ...receipt, kind: 'return' },
    entries: [{ method: payment.method, amount: -amount }],
  });
  await recordPayments(context, {
    ...batch,
    kind: 'correction',
    receipt: { ...receipt, content: replaceTenderMethod(receipt.content, payment, method) },
    entries: [{ method, amount }],
  });

  context.auditEvents.push({
    action: 'payment.corrected',
    entity_id: paymentId,
    order_id: orderId,
    details: { amount, previous_method: payment.method, method },
  });

  return orderId;
}
