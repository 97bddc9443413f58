import { subtractQuantity, sumQuantities } from '../common/quantity';
import type { OrderLine } from '../orders/schemas';
import type { SupplierOrder, SupplierOrderLine } from './schemas';
import { listOutstandingLines } from './supplierRules';

interface ItemQuantity {
  item_id: string | null;
  order_line_id?: string | null;
  qty: number;
}

interface Coverage<Demand, Supply> {
  demand: Demand;
  qty: number;
  /** Each with the quantity that this demand takes. */
  supplies: Supply[];
}

/** A supply covers the demand with the same `order_line_id`, then the earliest of its item. */
export function allocateSupplies<Demand extends ItemQuantity, Supply extends ItemQuantity>(
  demands: readonly Demand[],
  supplies: readonly Supply[],
): Coverage<Demand, Supply>[] {
  const coverages = demands.map((demand): Coverage<Demand, Supply> => ({
    demand,
    qty: 0,
    supplies: [],
  }));
  const remainders = supplies.map((supply) => ({ ...supply }));

  function coverDemands(isMatch: (demand: Demand, supply: Supply) => boolean): void {
    for (const coverage of coverages) {
      const { demand } = coverage;

      for (const supply of remainders.filter(({ item_id }) => item_id === demand.item_id)) {
        const qty = Math.min(supply.qty, subtractQuantity(demand.qty, coverage.qty));
        if (qty <= 0 || !isMatch(demand, supply)) continue;

        supply.qty = subtractQuantity(supply.qty, qty);
        coverage.qty = sumQuantities([coverage.qty, qty]);
        coverage.supplies.push({ ...supply, qty });
      }
    }
  }

  coverDemands(
    (demand, supply) => !!supply.order_line_id && supply.order_line_id === demand.order_line_id,
  );
  coverDemands(() => true);
  return coverages;
}

function sumItemQty(lines: readonly ItemQuantity[], itemId: string): number {
  return sumQuantities(lines.filter((line) => line.item_id === itemId).map(({ qty }) => qty));
}

/** Sets `received_qty`. The last line of an item takes what was delivered in excess. */
export function allocateDeliveries(
  lines: readonly SupplierOrderLine[],
  deliveredLines: readonly ItemQuantity[],
): SupplierOrderLine[] {
  const lastLinesByItemId = new Map(lines.map((line) => [line.item_id, line]));

  return allocateSupplies(lines, deliveredLines).map(({ demand: line, qty }) => {
    const { item_id } = line;
    const excessQty = subtractQuantity(
      sumItemQty(deliveredLines, item_id),
      sumItemQty(lines, item_id),
    );
    const takesExcess = excessQty > 0 && lastLinesByItemId.get(item_id) === line;

    return { ...line, received_qty: takesExcess ? sumQuantities([qty, excessQty]) : qty };
  });
}

export type LineSupply = Pick<OrderLine, 'ordered_qty' | 'expected_at' | 'supplier_order_id'>;

/** An unknown time sorts last. */
function compareExpectedTimes(
  first: Pick<SupplierOrder, 'expected_at'>,
  second: Pick<SupplierOrder, 'expected_at'>,
): number {
  if (first.expected_at === null || second.expected_at === null) {
    return Number(first.expected_at === null) - Number(second.expected_at === null);
  }
  return first.expected_at.localeCompare(second.expected_at);
}

/** Distributes what `sentOrders` have yet to deliver over the shortfalls of `lines`. */
export function allocateSentOrders<
  Line extends Pick<OrderLine, 'id' | 'item_id' | 'shortfall_qty'>,
>(
  lines: readonly Line[],
  sentOrders: readonly Pick<SupplierOrder, 'id' | 'lines' | 'expected_at'>[],
): { line: Line; supply: LineSupply }[] {
  const demands = lines.map((line) => ({
    line,
    item_id: line.item_id,
    order_line_id: line.id,
    qty: line.shortfall_qty,
  }));
  const supplies = [...sentOrders]
    .sort(compareExpectedTimes)
    .flatMap((order) => listOutstandingLines(order).map((line) => ({ ...line, order })));

  return allocateSupplies(demands, supplies).map((coverage) => {
    const lastOrder = coverage.supplies
      .map(({ order }) => order)
      .sort(compareExpectedTimes)
      .at(-1);

    return {
      line: coverage.demand.line,
      supply: {
        ordered_qty: coverage.qty,
        expected_at: lastOrder?.expected_at ?? null,
        supplier_order_id: lastOrder?.id ?? null,
      },
    };
  });
}
