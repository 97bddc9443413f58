// The server and the app's prediction of an offline scan both use these rules.
import { difference, union } from 'es-toolkit';
import { subtractQuantity, type Unit } from '../common/quantity';
import type { OrderLine } from '../orders/schemas';
import type { Item } from '../stock/schemas';
import { isRestrictedGtin, parseGtin } from './gtin';

export const MEASURED_UNITS: readonly Unit[] = ['liter', 'kilogram', 'meter'];

export type MarkedLine = Pick<OrderLine, 'unit' | 'qty' | 'marking_codes'>;

/** Measured goods share the code of their container. Any other unit has a code of its own. */
export function isMeasuredUnit(unit: Unit): boolean {
  return MEASURED_UNITS.includes(unit);
}

export function canHaveMarkingCodes(line: Pick<OrderLine, 'kind' | 'is_client_part'>): boolean {
  return line.kind === 'goods' && !line.is_client_part;
}

/** Returns the quantity that the line's codes do not cover. */
export function calculateUncodedQty({ unit, qty, marking_codes }: MarkedLine): number {
  if (isMeasuredUnit(unit)) {
    return marking_codes.length > 0 ? 0 : qty;
  }
  return Math.max(0, subtractQuantity(qty, marking_codes.length));
}

/** Returns how many codes must still be scanned before the line can be sold. */
export function countMissingCodes(
  line: MarkedLine & Pick<OrderLine, 'marking_exempt_qty'>,
  item: Pick<Item, 'is_marked' | 'open_container_code'> | undefined,
): number {
  const missingQty = subtractQuantity(calculateUncodedQty(line), line.marking_exempt_qty);
  if (!item?.is_marked || missingQty <= 0) {
    return 0;
  }
  if (isMeasuredUnit(line.unit)) {
    return item.open_container_code ? 0 : 1;
  }
  return Math.ceil(missingQty);
}

/** Lowering `qty` keeps the codes, because only an employee knows which unit was taken back. */
export function countExcessCodes({ unit, qty, marking_codes }: MarkedLine): number {
  return Math.max(0, marking_codes.length - (isMeasuredUnit(unit) ? 1 : Math.floor(qty)));
}

/** Returns the line's values after a scan. A unit beyond its quantity raises the quantity. */
export function addMarkingCode(line: MarkedLine, code: string): Omit<MarkedLine, 'unit'> {
  if (isMeasuredUnit(line.unit)) {
    return { qty: line.qty, marking_codes: [code] };
  }

  const marking_codes = union(line.marking_codes, [code]);
  return { qty: Math.max(line.qty, marking_codes.length), marking_codes };
}

/** Returns the codes of a sold line that the client still holds. */
export function listReturnableCodes(
  line: Partial<Pick<OrderLine, 'marking_codes' | 'returned_marking_codes'>>,
): string[] {
  return difference(line.marking_codes ?? [], line.returned_marking_codes ?? []);
}

/** True when the item's barcode shows that `gtin` is another product. */
export function isOtherProduct({ barcode }: Pick<Item, 'barcode'>, gtin: string): boolean {
  const itemGtin = parseGtin(barcode);
  return !!itemGtin && itemGtin !== gtin && ![itemGtin, gtin].some(isRestrictedGtin);
}
