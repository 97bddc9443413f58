import type { OrderStatus } from '../orders/schemas';
import { calculateAmountDue, type OrderBalance } from '../orders/totals';
import {
  addSchedulePayment,
  createSchedule,
  shrinkSchedule,
  type Schedule,
} from './instalments/schedule';
import { listSoldAmounts, type ReceiptLine } from './receipts/positions';
import {
  buildCreditPaymentReceipt,
  buildItemisedReceipt,
  buildPrepaymentReceipt,
  type Receipt,
} from './receipts/receipts';
import type { PaymentTerms } from './requestSchemas';
import { sumMoney } from './tenders';

export interface PayableOrder extends OrderBalance {
  status: OrderStatus;
}

/** Returns `order` with the points and the tenders of `terms` added. */
export function addPaymentToOrder<Order extends OrderBalance>(
  order: Order,
  terms: PaymentTerms,
): Order {
  return {
    ...order,
    paid: order.paid + sumMoney(terms.tenders),
    points_spent: order.points_spent + terms.points_spent,
  };
}

/** Returns the order's `amount_due` after the payment. */
export function calculateRemainingAmount(order: OrderBalance, terms: PaymentTerms): number {
  return calculateAmountDue(addPaymentToOrder(order, terms));
}

/** Returns the schedule after the payment, of the plan that `terms` creates or of `openPlan`. */
export function calculatePaymentSchedule(
  order: OrderBalance,
  openPlan: Schedule | null,
  terms: PaymentTerms,
): Schedule | null {
  const moneyAmount = sumMoney(terms.tenders);
  const remainingAmount = calculateRemainingAmount(order, terms);
  const schedule = terms.instalment_plan
    ? createSchedule(remainingAmount + moneyAmount, terms.instalment_plan)
    : openPlan;

  return schedule && shrinkSchedule(addSchedulePayment(schedule, moneyAmount), remainingAmount);
}

/** `order` is the state before the payment. Only a handover reads `lines`. */
export function buildPaymentReceipt(
  order: PayableOrder & { number: number },
  lines: readonly ReceiptLine[],
  terms: PaymentTerms,
): Receipt | null {
  const payment = { tenders: terms.tenders, contact: terms.receipt_contact };

  if (!isReceiptRequired(order, terms)) {
    return null;
  }
  if (terms.hand_over) {
    const soldAmounts = listSoldAmounts(lines, order.points_spent + terms.points_spent);
    const credit = calculateRemainingAmount(order, terms);
    return buildItemisedReceipt('settlement', soldAmounts, {
      ...payment,
      prepaid: order.paid,
      credit,
    });
  }
  return order.status === 'closed'
    ? buildCreditPaymentReceipt(order.number, payment)
    : buildPrepaymentReceipt('prepayment', order.number, payment);
}

/** A handover needs a receipt even when no money moves, unless the order's total is 0. */
function isReceiptRequired(order: OrderBalance, terms: PaymentTerms): boolean {
  return terms.hand_over ? order.total > 0 : terms.tenders.length > 0;
}
