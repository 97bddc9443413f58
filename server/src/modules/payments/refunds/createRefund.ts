import {
  buildItemisedReceipt,
  buildPrepaymentReceipt,
  type Receipt,
} from '@domkrat/core/payments/receipts/receipts';
import { calculateLineRefund } from '@domkrat/core/payments/refunds/lineRefund';
import { findRefundViolation } from '@domkrat/core/payments/refunds/refundRules';
import type { CreateRefundInput } from '@domkrat/core/payments/requestSchemas';
import { sumMethodAmounts } from '@domkrat/core/payments/tenders';
import type { WriteContext } from '../../../context';
import { NotFoundError } from '../../../errors';
import { getOrderRow, listOrderLineRows } from '../../orders/queries';
import { assertCashAvailable } from '../../shifts/cashBalance';
import { getOpenShift } from '../../shifts/queries';
import { assertNoViolation } from '../assertNoViolation';
import { recordRefund } from '../paymentLedger';
import { listOrderPaymentRows } from '../queries';
import { returnLines } from './returnLines';

/** Returns an amount of prepayment before handover, or quantities of lines after it. */
export async function createRefund(
  context: WriteContext,
  orderId: string,
  input: CreateRefundInput,
): Promise<string> {
  const { tenders, reason } = input;
  const order = await getOrderRow(context, orderId);
  const lines = await listOrderLineRows(context, orderId);
  const payments = await listOrderPaymentRows(context, orderId);
  const shift = await getOpenShift(context);

  const unknownLine = input.lines.find(({ line_id }) => !lines.some(({ id }) => id === line_id));
  if (unknownLine) {
    throw new NotFoundError('Order line', unknownLine.line_id);
  }
  assertNoViolation(findRefundViolation({ ...order, lines, payments }, input));
  await assertCashAvailable(context, shift, sumMethodAmounts(tenders, 'cash'));

  const lineRefund =
    order.status === 'closed' ? calculateLineRefund(order, lines, input.lines) : null;
  const credit = lineRefund?.creditAmount ?? 0;
  const receipt: Receipt = lineRefund
    ? buildItemisedReceipt('return', lineRefund.returnedAmounts, { tenders, credit })
    : buildPrepaymentReceipt('return', order.number, { tenders });

  await recordRefund(context, {
    order_id: orderId,
    shift_id: shift.id,
    receipt,
    tenders,
    reason,
    lines: lineRefund?.returnedAmounts.map(({ line, qty }) => ({ name: line.name, qty })) ?? [],
  });
  if (lineRefund) {
    await returnLines(context, order, lineRefund);
  }
  return orderId;
}
