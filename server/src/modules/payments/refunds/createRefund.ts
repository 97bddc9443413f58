import { calculateLineRefund } from '@domkrat/core/payments/refunds/lineRefund';
import {
  addOmittedAdvanceTender,
  buildRefundReceipt,
  splitRefundMoney,
} from '@domkrat/core/payments/refunds/refundOutcome';
import { findRefundViolation, isRefundedByLines } from '@domkrat/core/payments/refunds/refundRules';
import type { CreateRefundInput } from '@domkrat/core/payments/requestSchemas';
import { sumMethodAmounts, sumMoney } from '@domkrat/core/payments/tenders';
import type { WriteContext } from '../../../context';
import { NotFoundError } from '../../../errors';
import { recordDebtWriteOff } from '../../balances/recordDebtWriteOff';
import { reopenPlan } from '../../instalments/reopenPlan';
import { getOrderRow, listOrderLineRows } from '../../orders/queries';
import { returnToAdvance } from '../../orders/transferAllocations';
import { assertCashAvailable } from '../../shifts/cashBalance';
import { getOpenShift } from '../../shifts/queries';
import { assertNoViolation } from '../assertNoViolation';
import { recordRefund } from '../paymentLedger';
import { listOrderPaymentRows, listReceiptKinds } from '../queries';
import { returnLines } from './returnLines';

/** Returns quantities of lines of a sold order, or an amount that any other order has received. */
export async function createRefund(
  context: WriteContext,
  orderId: string,
  input: CreateRefundInput,
): Promise<string> {
  const order = await getOrderRow(context, orderId);
  const lines = await listOrderLineRows(context, orderId);
  const payments = await listOrderPaymentRows(context, orderId);
  const receipts = await listReceiptKinds(context, orderId);

  const unknownLine = input.lines.find(({ line_id }) => !lines.some(({ id }) => id === line_id));
  if (unknownLine) {
    throw new NotFoundError('Order line', unknownLine.line_id);
  }
  const lineRefund = isRefundedByLines(order)
    ? calculateLineRefund(order, lines, input.lines)
    : null;
  const tenders = addOmittedAdvanceTender(payments, input.tenders, lineRefund?.moneyAmount ?? 0);
  const money = splitRefundMoney(payments, tenders);
  assertNoViolation(findRefundViolation({ ...order, lines, payments }, { ...input, tenders }));

  const receipt = buildRefundReceipt({ ...order, receipts }, lineRefund, money);
  if (receipt) {
    const shift = await getOpenShift(context);
    await assertCashAvailable(context, shift, sumMethodAmounts(tenders, 'cash'));
    await recordRefund(context, {
      order_id: orderId,
      shift_id: shift.id,
      receipt,
      tenders: money.tenders,
    });
  }
  await returnToAdvance(context, order, money.advanceAmount);

  context.auditEvents.push({
    action: 'payment.refunded',
    entity_id: orderId,
    order_id: orderId,
    details: {
      amount: sumMoney(tenders),
      credit_amount: lineRefund?.creditAmount ?? 0,
      tenders,
      reason: input.reason,
      lines: lineRefund?.returnedAmounts.map(({ line, qty }) => ({ name: line.name, qty })) ?? [],
    },
  });

  if (lineRefund) {
    await recordDebtWriteOff(context, order, -lineRefund.writtenOffAmount, input.reason);
    await returnLines(context, order, lineRefund);
  } else {
    await reopenPlan(
      context,
      { ...order, paid: order.paid - sumMoney(tenders) },
      sumMoney(tenders),
    );
  }
  return orderId;
}
