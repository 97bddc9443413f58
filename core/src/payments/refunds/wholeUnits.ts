import type { ReceiptLine } from '../receipts/positions';
import type { ReturnedLine } from '../requestSchemas';
import type { Violation } from '../violation';
import { getReturnableQty } from './lineRefund';

/** Pieces and sets return whole, unless the client holds a fraction of one. */
export function findWholeUnitViolation(line: ReceiptLine, { qty }: ReturnedLine): Violation | null {
  const isCountable = line.unit === 'piece' || line.unit === 'set';
  if (!isCountable || Number.isInteger(qty) || !Number.isInteger(getReturnableQty(line))) {
    return null;
  }

  return {
    type: 'validation',
    code: 'refund_qty_not_whole',
    message: `qty ${qty} is not an integer, but line ${line.id} was sold in whole units`,
    details: { line_id: line.id },
  };
}
