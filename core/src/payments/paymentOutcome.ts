import type { Client } from '../clients/schemas';
import type { OrderKind, OrderStatus } from '../orders/schemas';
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
import { sumAllocations, sumMoney, type LedgerAmount } from './tenders';

export interface PayableOrder extends OrderBalance {
  status: OrderStatus;
  kind?: OrderKind;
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
): Receipt {
  const payment = { tenders: terms.tenders, contact: terms.receipt_contact };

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
    ? buildCreditPaymentReceipt('credit_payment', order.number, payment)
    : buildPrepaymentReceipt('prepayment', order.number, payment);
}

interface ReceiptState {
  order: OrderBalance;
  client?: Pick<Client, 'kind'> | null;
  payments: readonly LedgerAmount[];
}

/**
 * Money at the till always has a receipt. A handover without it has one for a person, and for a
 * company only when it offsets a prepayment that had one. An order with total 0 has none.
 */
export function isReceiptRequired(
  { order, client, payments }: ReceiptState,
  terms: { tenders: readonly unknown[]; hand_over: boolean },
): boolean {
  if (terms.tenders.length > 0) {
    return true;
  }

  const hasTillPrepayment = order.paid > sumAllocations(payments);
  return terms.hand_over && order.total > 0 && (client?.kind !== 'company' || hasTillPrepayment);
}
