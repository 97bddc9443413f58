import type { PayableOrder } from '../paymentOutcome';
import { findOrderStatusViolation } from '../paymentRules';
import type { ReceiptLine } from '../receipts/positions';
import type { CreateRefundInput, Tender } from '../requestSchemas';
import { TENDER_METHODS } from '../schemas';
import { sumMethodAmounts, sumMoney, type MethodAmount } from '../tenders';
import type { Violation } from '../violation';
import { calculateLineRefund, getReturnableQty } from './lineRefund';
import { findReturnedCodesViolation } from './returnedCodes';
import { findWholeUnitViolation } from './wholeUnits';

export interface RefundableOrder extends PayableOrder {
  lines: readonly ReceiptLine[];
  payments: readonly MethodAmount[];
}

type RefundTerms = Pick<CreateRefundInput, 'tenders' | 'lines'>;

/** A sold order is refunded by lines. Any other order, also an opening debt, by an amount. */
export function isRefundedByLines({
  status,
  kind,
}: Pick<PayableOrder, 'status' | 'kind'>): boolean {
  return status === 'closed' && kind !== 'imported';
}

/** Returns the net amount paid by each method that has one. It limits a refund by that method. */
export function listRefundableTenders(payments: readonly MethodAmount[]): Tender[] {
  return TENDER_METHODS.map((method) => ({
    method,
    amount: sumMethodAmounts(payments, method),
  })).filter(({ amount }) => amount > 0);
}

/** Splits `amount` over the methods that the order was paid by, using cash last. */
export function suggestRefundTenders(payments: readonly MethodAmount[], amount: number): Tender[] {
  const tenders: Tender[] = [];

  for (const refundable of listRefundableTenders(payments).reverse()) {
    const share = Math.min(refundable.amount, amount - sumMoney(tenders));
    if (share > 0) {
      tenders.push({ method: refundable.method, amount: share });
    }
  }
  return tenders;
}

export function findMethodLimitViolation(
  payments: readonly MethodAmount[],
  tenders: readonly Tender[],
): Violation | null {
  for (const method of TENDER_METHODS) {
    const amount = sumMethodAmounts(tenders, method);
    const paidAmount = sumMethodAmounts(payments, method);

    if (amount > paidAmount) {
      return {
        type: 'validation',
        code: 'refund_exceeds_paid',
        message: `Refund amount ${amount} exceeds the net amount ${paidAmount} paid by ${method}`,
        details: { method, max_amount: paidAmount },
      };
    }
  }
  return null;
}

function findPrepaymentRefundViolation({ lines }: RefundTerms): Violation | null {
  if (lines.length === 0) {
    return null;
  }
  return {
    type: 'validation',
    code: 'refund_lines_before_handover',
    message: 'lines must be empty for an order that is imported or not closed',
  };
}

function findLineRefundViolation(order: RefundableOrder, terms: RefundTerms): Violation | null {
  if (terms.lines.length === 0) {
    return {
      type: 'validation',
      code: 'refund_lines_required',
      message: 'lines must not be empty for a closed order',
    };
  }

  for (const returnedLine of terms.lines) {
    const { line_id, qty } = returnedLine;
    const line = order.lines.find(({ id }) => id === line_id);
    const maxQty = line ? getReturnableQty(line) : 0;

    if (qty > maxQty) {
      return {
        type: 'validation',
        code: 'refund_qty_exceeds_sold',
        message: `qty ${qty} exceeds the returnable quantity ${maxQty} of line ${line_id}`,
        details: { line_id, max_qty: maxQty },
      };
    }

    const unitViolation =
      line &&
      (findWholeUnitViolation(line, returnedLine) ??
        findReturnedCodesViolation(line, returnedLine));
    if (unitViolation) {
      return unitViolation;
    }
  }

  const { moneyAmount } = calculateLineRefund(order, order.lines, terms.lines);
  if (sumMoney(terms.tenders) !== moneyAmount) {
    return {
      type: 'validation',
      code: 'refund_amount_mismatch',
      message: `tenders sum to ${sumMoney(terms.tenders)}, but the lines refund ${moneyAmount}`,
      details: { expected_amount: moneyAmount },
    };
  }
  return null;
}

/** Returns the first rule that a refund breaks. */
export function findRefundViolation(order: RefundableOrder, terms: RefundTerms): Violation | null {
  return (
    findOrderStatusViolation(order) ??
    (isRefundedByLines(order)
      ? findLineRefundViolation(order, terms)
      : findPrepaymentRefundViolation(terms)) ??
    findMethodLimitViolation(order.payments, terms.tenders)
  );
}
