// The server and the app's prediction of an offline edit both use these rules.
import { sumQuantities, type Unit } from '../common/quantity';
import { calculateUncodedQty } from '../marking/lineMarking';
import type { LineFields, NewLine } from './inputSchemas';
import { completeAssignment, hasAssignment } from './mechanicShares';
import type { OrderLine } from './schemas';
import { calculateLineTotal, type PricedLine } from './totals';

/** The item or the service from which a line is added. */
export interface LineSource {
  unit: Unit;
  sku?: string;
  manufacturer?: string;
}

export function buildLine(
  orderId: string,
  input: NewLine & { id: string },
  source: LineSource | undefined,
): OrderLine {
  const pricedLine = { qty: input.qty, price: input.price, discount_pct: input.discount_pct ?? 0 };
  const unit = input.unit ?? source?.unit ?? 'piece';
  const { qty, marking_codes = [], marking_exemption_reason } = input;

  return {
    ...pricedLine,
    id: input.id,
    order_id: orderId,
    kind: input.kind,
    item_id: input.item_id ?? null,
    service_id: input.service_id ?? null,
    name: input.name,
    unit,
    sku: source?.sku ?? '',
    manufacturer: source?.manufacturer ?? '',
    discount_amount: 0,
    total: calculateLineTotal(pricedLine),
    shortfall_qty: 0,
    ordered_qty: 0,
    received_qty: 0,
    expected_at: null,
    supplier_order_id: null,
    ...completeAssignment(input),
    is_client_part: input.is_client_part ?? false,
    returned_qty: 0,
    marking_codes,
    returned_marking_codes: [],
    marking_exempt_qty: marking_exemption_reason
      ? calculateUncodedQty({ unit, qty, marking_codes })
      : 0,
    is_excisable: false,
  };
}

export function hasSamePricing(first: Partial<PricedLine>, second: PricedLine): boolean {
  return (
    first.qty === second.qty &&
    first.price === second.price &&
    first.discount_pct === second.discount_pct
  );
}

/**
 * Recalculates the total. A new quantity, price or percentage clears `discount_amount`. The price
 * of a client's own part stays 0.
 */
export function applyLineChanges<Line extends OrderLine>(
  line: Line,
  changes: Partial<LineFields>,
): Line {
  const price = line.is_client_part ? 0 : (changes.price ?? line.price);
  const assignment = completeAssignment(hasAssignment(changes) ? changes : line);
  const changedLine = { ...line, ...changes, ...assignment, price };

  if (!hasSamePricing(line, changedLine)) {
    changedLine.discount_amount = 0;
  }
  return { ...changedLine, total: calculateLineTotal(changedLine) };
}

export interface StockChange<Line> {
  line: Line;
  item_id: string;
  /** Negative when stock decreases. */
  qty: number;
}

/** Returns the stock changes that replace the posted `previousLines` with `nextLines`. */
export function calculateStockChanges<Line extends Pick<OrderLine, 'id' | 'item_id' | 'qty'>>(
  previousLines: readonly Line[],
  nextLines: readonly Line[],
): StockChange<Line>[] {
  const changesByLineId = new Map<string, StockChange<Line>>();

  function addChange(line: Line, qty: number): void {
    if (line.item_id) {
      const totalQty = sumQuantities([changesByLineId.get(line.id)?.qty ?? 0, qty]);
      changesByLineId.set(line.id, { line, item_id: line.item_id, qty: totalQty });
    }
  }

  previousLines.forEach((line) => addChange(line, line.qty));
  nextLines.forEach((line) => addChange(line, -line.qty));

  return Array.from(changesByLineId.values()).filter((change) => change.qty !== 0);
}
