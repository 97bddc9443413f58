import { removePositionCodes } from '@domkrat/core/fiscal/markedPositions';
import { RECEIPT_KINDS, receiptContentSchema } from '@domkrat/core/fiscal/schemas';
import { findTenderMethodViolation } from '@domkrat/core/payments/clientTerms';
import {
  getCorrectableAmount,
  getCurrentReceiptId,
  isCorrectable,
} from '@domkrat/core/payments/refunds/corrections';
import type { CorrectPaymentInput } from '@domkrat/core/payments/requestSchemas';
import { z } from 'zod';
import type { WriteContext } from '../../../context';
import { getRowById } from '../../../database/rowsById';
import { fiscalDocuments } from '../../../database/schema/fiscal';
import { payments } from '../../../database/schema/payments';
import { ConflictError, ValidationError } from '../../../errors';
import { getOrderRow, listOrderLineRows } from '../../orders/queries';
import { assertCashAvailable } from '../../shifts/cashBalance';
import { getOpenShift } from '../../shifts/queries';
import { assertNoViolation } from '../assertNoViolation';
import { recordCorrection } from '../paymentLedger';
import { findOrderClient, listOrderPaymentRows } from '../queries';

const receiptRowSchema = z.object({
  kind: z.enum(RECEIPT_KINDS),
  amount: z.number(),
  content: receiptContentSchema,
});

/** Moves the unrefunded part of a payment to another method. Returns the id of the order. */
export async function correctPayment(
  context: WriteContext,
  paymentId: string,
  { method }: CorrectPaymentInput,
): Promise<string> {
  const payment = await getRowById(context, payments, paymentId);
  const orderId = payment.order_id;
  const orderPayments = await listOrderPaymentRows(context, orderId);
  const shift = await getOpenShift(context);

  if (!isCorrectable(orderPayments, payment)) {
    throw new ConflictError(
      'payment_not_correctable',
      `Payment ${paymentId} is a refund, a credit entry, an allocation, refunded or already corrected`,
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

  const client = await findOrderClient(context, await getOrderRow(context, orderId));
  assertNoViolation(findTenderMethodViolation(client, [method]));

  const amount = getCorrectableAmount(orderPayments, payment);
  if (payment.method === 'cash') {
    await assertCashAvailable(context, shift, amount);
  }

  const receiptId = getCurrentReceiptId(orderPayments, payment);
  const receipt = receiptRowSchema.parse(await getRowById(context, fiscalDocuments, receiptId));
  // Reissuing the code of a refunded unit would report that unit as sold again.
  const lines = await listOrderLineRows(context, orderId);
  const returnedCodes = lines.flatMap((line) => line.returned_marking_codes);
  const content = removePositionCodes(receipt.content, returnedCodes);

  await recordCorrection(
    context,
    { ...payment, amount, shift_id: shift.id },
    { ...receipt, content, corrected_document_id: receiptId },
    method,
  );
  return orderId;
}
