import { groupBy } from 'es-toolkit';
import { subtractQuantity } from '../common/quantity';

export interface AwaitedQuantity {
  order_line_id: string;
  item_id: string;
  qty: number;
}

interface DeliveredQuantity {
  item_id: string | null;
  order_line_id?: string | null;
  qty: number;
}

export interface LineAllocation<Line> {
  line: Line;
  portions: { order_line_id: string; qty: number }[];
  /** The quantity that no order awaits. */
  stockQty: number;
}

/** Each line covers the order line that it names, then the others of its item in the given order. */
export function allocateToOrders<Line extends DeliveredQuantity>(
  lines: readonly Line[],
  awaitedQuantities: readonly AwaitedQuantity[],
): LineAllocation<Line>[] {
  const remaindersByItem = groupBy(
    awaitedQuantities.map((awaited) => ({ ...awaited })),
    (awaited) => awaited.item_id,
  );
  const allocations = lines.map(
    (line): LineAllocation<Line> => ({ line, portions: [], stockQty: line.qty }),
  );

  function allocateLines(isEligible: (line: Line, awaited: AwaitedQuantity) => boolean): void {
    for (const allocation of allocations) {
      for (const remainder of remaindersByItem[allocation.line.item_id ?? ''] ?? []) {
        const qty = Math.min(allocation.stockQty, remainder.qty);
        if (qty <= 0 || !isEligible(allocation.line, remainder)) continue;

        allocation.portions.push({ order_line_id: remainder.order_line_id, qty });
        allocation.stockQty = subtractQuantity(allocation.stockQty, qty);
        remainder.qty = subtractQuantity(remainder.qty, qty);
      }
    }
  }

  allocateLines((line, awaited) => line.order_line_id === awaited.order_line_id);
  allocateLines(() => true);
  return allocations;
}
