import { sumBy } from 'es-toolkit';
import { KOPECKS_PER_ROUBLE, prorateAmount } from '../../common/money';
import { subtractQuantity, sumQuantities } from '../../common/quantity';
import { calculateAmountDue, type OrderBalance } from '../../orders/totals';
import { distributePoints } from '../loyalty/points';
import type { LineAmount, ReceiptLine } from '../receipts/positions';
import type { ReturnedLine } from '../requestSchemas';
import { selectReturnedCodes } from './returnedCodes';

type LineQuantities = Pick<ReceiptLine, 'qty' | 'returned_qty'>;

export interface ReturnedAmount<Line> extends LineAmount<Line> {
  restock: boolean;
}

export interface LineRefund<Line> {
  returnedAmounts: ReturnedAmount<Line>[];
  /** The settlement receipt value of the returned quantities: the sum of the next three. */
  amount: number;
  /** The part that reduces unpaid credit. */
  creditAmount: number;
  /** The part that reduces a written-off debt. */
  writtenOffAmount: number;
  moneyAmount: number;
  restoredPoints: number;
}

export function getReturnableQty(line: ReceiptLine): number {
  return line.is_client_part ? 0 : subtractQuantity(line.qty, line.returned_qty);
}

/**
 * Returns the share of a whole line's `amount` for returning `qty` more. It is the difference of two
 * cumulative shares, so the shares of successive returns sum exactly to `amount`.
 */
export function calculateReturnShare(amount: number, line: LineQuantities, qty: number): number {
  const cumulativeQty = sumQuantities([line.returned_qty, qty]);
  return (
    prorateAmount(amount, cumulativeQty, line.qty) -
    prorateAmount(amount, line.returned_qty, line.qty)
  );
}

/** Values a return after handover. `lines` are all lines of the order, before this return. */
export function calculateLineRefund<Line extends ReceiptLine>(
  order: OrderBalance,
  lines: readonly Line[],
  returnedLines: readonly ReturnedLine[],
): LineRefund<Line> {
  const returnedAmounts: ReturnedAmount<Line>[] = [];
  let earlierPointsAmount = 0;
  let addedPointsAmount = 0;

  for (const { line, amount, pointsAmount } of distributePoints(lines, order.points_spent)) {
    earlierPointsAmount += prorateAmount(pointsAmount, line.returned_qty, line.qty);

    const returnedLine = returnedLines.find(({ line_id }) => line_id === line.id);
    if (returnedLine) {
      const { qty, restock } = returnedLine;
      addedPointsAmount += calculateReturnShare(pointsAmount, line, qty);
      returnedAmounts.push({
        line,
        qty,
        restock,
        amount: calculateReturnShare(amount, line, qty),
        markingCodes: selectReturnedCodes(line, returnedLine),
      });
    }
  }

  const amount = sumBy(returnedAmounts, (returnedAmount) => returnedAmount.amount);
  const creditAmount = Math.min(amount, calculateAmountDue(order));
  const writtenOffAmount = Math.min(amount - creditAmount, order.written_off_amount ?? 0);
  // Rounding the cumulative amount carries a fraction of a point over to the next return.
  const restoredPoints =
    Math.floor((earlierPointsAmount + addedPointsAmount) / KOPECKS_PER_ROUBLE) -
    Math.floor(earlierPointsAmount / KOPECKS_PER_ROUBLE);

  return {
    returnedAmounts,
    amount,
    creditAmount,
    writtenOffAmount,
    moneyAmount: amount - creditAmount - writtenOffAmount,
    restoredPoints,
  };
}
