import Big from 'big.js';
import { multiplyAmount, roundToKopecks } from '../../common/money';
import { subtractQuantity } from '../../common/quantity';
import type { ReceiptPosition } from '../../fiscal/schemas';
import { isMeasuredUnit } from '../../marking/lineMarking';
import type { OrderLine } from '../../orders/schemas';
import { distributePoints } from '../loyalty/points';

export type ReceiptLine = Pick<
  OrderLine,
  'id' | 'kind' | 'name' | 'unit' | 'qty' | 'price' | 'total' | 'is_client_part' | 'returned_qty'
> &
  Partial<
    Pick<
      OrderLine,
      'marking_codes' | 'returned_marking_codes' | 'marking_exempt_qty' | 'is_excisable'
    >
  >;

/** A sold or returned quantity of a line, with its settlement receipt value. */
export interface LineAmount<Line = ReceiptLine> {
  line: Line;
  qty: number;
  amount: number;
  markingCodes?: readonly string[];
}

export function listSoldAmounts<Line extends ReceiptLine>(
  lines: readonly Line[],
  pointsSpent: number,
): LineAmount<Line>[] {
  return distributePoints(lines, pointsSpent).map(({ line, amount }) => ({
    line,
    qty: line.qty,
    amount,
    markingCodes: line.marking_codes,
  }));
}

function getPaymentObject(line: ReceiptLine, hasCode: boolean): ReceiptPosition['payment_object'] {
  const goodsType = line.is_excisable ? 'excise' : 'commodity';

  if (line.kind === 'service') return 'service';
  if (hasCode) return `${goodsType}WithMarking`;
  return line.marking_exempt_qty ? `${goodsType}WithoutMarking` : 'commodity';
}

/**
 * Returns positions that sum to `amount` and each satisfy round(price × quantity) = amount.
 * When no unit price does, the price is rounded down and one unit carries the remainder.
 */
function buildPricedPositions(
  { line, qty, amount }: LineAmount,
  marking_code?: string,
): ReceiptPosition[] {
  function buildPosition(price: number, quantity: number): ReceiptPosition {
    return {
      line_id: line.id,
      name: line.name,
      unit: line.unit,
      price,
      quantity,
      amount: multiplyAmount(price, quantity),
      payment_object: getPaymentObject(line, !!marking_code),
      marking_code,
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

/** Returns the positions of a line. Each unit with a marking code is a position of its own. */
export function buildLinePositions(lineAmount: LineAmount): ReceiptPosition[] {
  const { line, qty, amount, markingCodes = [] } = lineAmount;
  if (markingCodes.length === 0 || isMeasuredUnit(line.unit)) {
    return buildPricedPositions(lineAmount, markingCodes[0]);
  }

  // A unit's amount is a difference of cumulative amounts, so the units sum exactly to `amount`.
  function sumFirstUnits(unitCount: number): number {
    return roundToKopecks(new Big(amount).times(unitCount).div(qty));
  }

  const positions = markingCodes.flatMap((code, index) => {
    const unitAmount = sumFirstUnits(index + 1) - sumFirstUnits(index);
    return buildPricedPositions({ line, qty: 1, amount: unitAmount }, code);
  });
  const uncodedPart = {
    line,
    qty: subtractQuantity(qty, markingCodes.length),
    amount: amount - sumFirstUnits(markingCodes.length),
  };
  return uncodedPart.qty > 0 ? [...positions, ...buildPricedPositions(uncodedPart)] : positions;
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
