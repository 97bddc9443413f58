import { RECEIPT_KINDS, receiptContentSchema } from '@domkrat/core/fiscal/schemas';
import { getCurrentReceiptId, isCorrectable } from '@domkrat/core/payments/refunds/corrections';
import { findMethodLimitViolation } from '@domkrat/core/payments/refunds/refundRules';
import type { CorrectPaymentInput } from '@domkrat/core/payments/requestSchemas';
import { z } from 'zod';
import type { WriteContext } from '../../../context';
import { getRowById } from '../../../database/rowsById';
import { fiscalDocuments } from '../../../database/schema/fiscal';
import { payments } from '../../../database/schema/payments';
import { ConflictError, ValidationError } from '../../../errors';
import { assertCashAvailable } from '../../shifts/cashBalance';
import { getOpenShift } from '../../shifts/queries';
import { assertNoViolation } from '../assertNoViolation';
import { recordCorrection } from '../paymentLedger';
import { listOrderPaymentRows } from '../queries';

const receiptRowSchema = z.object({
  kind: z.enum(RECEIPT_KINDS),
  amount: z.number(),
  content: receiptContentSchema,
});

/** Replaces a payment's method with a reversing and a new payment. Returns the id of the order. */
export async function correctPayment(
  context: WriteContext,
  paymentId: string,
  { method }: CorrectPaymentInput,
): Promise<string> {
  const payment = await getRowById(context, payments, paymentId);
  const { order_id: orderId, amount } = payment;
  const orderPayments = await listOrderPaymentRows(context, orderId);
  const shift = await getOpenShift(context);

  if (!isCorrectable(orderPayments, payment)) {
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
  assertNoViolation(findMethodLimitViolation(orderPayments, [payment]));
  if (payment.method === 'cash') {
    await assertCashAvailable(context, shift, amount);
  }

  const receiptId = getCurrentReceiptId(orderPayments, payment);
  const receipt = receiptRowSchema.parse(await getRowById(context, fiscalDocuments, receiptId));
  await recordCorrection(context, payment, receipt, method);
  return orderId;
}
