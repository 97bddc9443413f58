import Big from 'big.js';
import { multiplyAmount, roundToKopecks } from '../../common/money';
import { subtractQuantity } from '../../common/quantity';
import type { ReceiptPosition } from '../../fiscal/schemas';
import type { OrderLine } from '../../orders/schemas';
import { distributePoints } from '../loyalty/points';

export type ReceiptLine = Pick<
  OrderLine,
  'id' | 'kind' | 'name' | 'unit' | 'qty' | 'price' | 'total' | 'is_client_part' | 'returned_qty'
>;

/** A sold or returned quantity of a line, with its settlement receipt value. */
export interface LineAmount<Line = ReceiptLine> {
  line: Line;
  qty: number;
  amount: number;
}

export function listSoldAmounts<Line extends ReceiptLine>(
  lines: readonly Line[],
  pointsSpent: number,
): LineAmount<Line>[] {
  return distributePoints(lines, pointsSpent).map(({ line, amount }) => ({
    line,
    qty: line.qty,
    amount,
  }));
}

/**
 * Returns positions that sum to `amount` and each satisfy round(price × quantity) = amount.
 * When no unit price does, the price is rounded down and one unit carries the remainder.
 */
export function buildLinePositions({ line, qty, amount }: LineAmount): ReceiptPosition[] {
  function buildPosition(price: number, quantity: number): ReceiptPosition {
    return {
      line_id: line.id,
      name: line.name,
      unit: line.unit,
      price,
      quantity,
      amount: multiplyAmount(price, quantity),
      payment_object: line.kind === 'service' ? 'service' : 'commodity',
    };
  }

  // For qty ≤ 1 the rounded average always matches, so only a larger quantity is ever split.
  const averagePrice = new Big(amount).div(qty);
  const matchingPrice = [line.price, roundToKopecks(averagePrice)].find(
    (price) => multiplyAmount(price, qty) === amount,
  );
  if (matchingPrice !== undefined) {
    return [buildPosition(matchingPrice, qty)];
  }

  const roundedDownPrice = averagePrice.round(0, Big.roundDown).toNumber();
  const mainPosition = buildPosition(roundedDownPrice, subtractQuantity(qty, 1));
  return [mainPosition, buildPosition(amount - mainPosition.amount, 1)];
}

/** The only position of a receipt that itemises no lines. */
export function buildPaymentPosition(name: string, amount: number): ReceiptPosition {
  return {
    line_id: null,
    name,
    unit: 'piece',
    price: amount,
    quantity: 1,
    amount,
    payment_object: 'payment',
  };
}
