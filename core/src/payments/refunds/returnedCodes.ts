import { difference, uniq } from 'es-toolkit';
import { subtractQuantity } from '../../common/quantity';
import { isMeasuredUnit, listReturnableCodes } from '../../marking/lineMarking';
import type { ReceiptLine } from '../receipts/positions';
import type { ReturnedLine } from '../requestSchemas';
import type { Violation } from '../violation';

/** Without `marking_codes`, the units return in the order in which they were scanned. */
export function selectReturnedCodes(line: ReceiptLine, returnedLine: ReturnedLine): string[] {
  const returnableCodes = listReturnableCodes(line);
  if (isMeasuredUnit(line.unit)) {
    return returnableCodes;
  }
  return returnedLine.marking_codes ?? returnableCodes.slice(0, Math.floor(returnedLine.qty));
}

/** A unit with a code returns whole and with that code. */
export function findReturnedCodesViolation(
  line: ReceiptLine,
  returnedLine: ReturnedLine,
): Violation | null {
  if (isMeasuredUnit(line.unit)) {
    return null;
  }

  const returnableCodes = listReturnableCodes(line);
  const codes = selectReturnedCodes(line, returnedLine);
  const keptQty = subtractQuantity(subtractQuantity(line.qty, line.returned_qty), returnedLine.qty);
  const isValid =
    uniq(codes).length === codes.length &&
    difference(codes, returnableCodes).length === 0 &&
    codes.length <= returnedLine.qty &&
    returnableCodes.length - codes.length <= keptQty;

  if (isValid) {
    return null;
  }
  return {
    type: 'validation',
    code: 'refund_marking_codes_mismatch',
    message: `marking_codes do not name ${returnedLine.qty} unreturned units of line ${line.id}`,
    details: { line_id: line.id },
  };
}
