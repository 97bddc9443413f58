// Which lots an outflow takes, and how its units return to them.
import { partition } from 'es-toolkit';
import { multiplyAmount, prorateAmount } from '../../common/money';
import { subtractQuantity, sumQuantities } from '../../common/quantity';
import {
  listLotsOnHand,
  listShortfalls,
  sumQtyOnHand,
  type Allocation,
  type ItemStock,
  type Lot,
  type Outflow,
} from './itemStock';

/** An outflow has at most one allocation for each lot, and one shortfall. */
function findAllocation(
  stock: ItemStock,
  originId: string | null,
  lotNumber: number | null,
): Allocation | undefined {
  return stock.allocations.find(
    ({ origin_id, lot_number }) => origin_id === originId && lot_number === lotNumber,
  );
}

/** Moves the signed `qty` and `value` of `change` from its lot to its outflow. */
function applyAllocationChange(stock: ItemStock, change: Allocation): ItemStock {
  const lots = stock.lots.map((lot) =>
    lot.number === change.lot_number
      ? {
          ...lot,
          remaining_qty: subtractQuantity(lot.remaining_qty, change.qty),
          remaining_value: lot.remaining_value - change.value,
        }
      : lot,
  );

  const previous = findAllocation(stock, change.origin_id, change.lot_number);
  if (!previous) {
    return { ...stock, lots, allocations: [...stock.allocations, change] };
  }

  const qty = sumQuantities([previous.qty, change.qty]);
  const allocations = stock.allocations
    .map((other) =>
      other === previous ? { ...other, qty, value: other.value + change.value } : other,
    )
    .filter((allocation) => allocation.qty > 0);
  return { ...stock, lots, allocations };
}

/** Rounds cumulatively, so the last unit of a lot takes exactly its remaining value. */
function calculateAllocationValue(lot: Lot, qty: number): number {
  const allocatedQty = sumQuantities([lot.qty, -lot.remaining_qty, qty]);
  const previouslyAllocatedValue = lot.value - lot.remaining_value;

  return Math.max(prorateAmount(lot.value, allocatedQty, lot.qty) - previouslyAllocatedValue, 0);
}

/** Puts the lots that were received for `preferredId`, or created by it, before the oldest. */
function sortLotsByPriority(lots: readonly Lot[], preferredId: string): Lot[] {
  return partition(lots, (lot) => [lot.order_line_id, lot.origin_id].includes(preferredId)).flat();
}

/** The quantity that no lot covers becomes a shortfall, which `valueShortfalls` then values. */
export function allocateOutflow(
  stock: ItemStock,
  outflow: Outflow,
  preferredId = outflow.origin_id,
): ItemStock {
  let nextStock = stock;
  let uncoveredQty = outflow.qty;

  for (const lot of sortLotsByPriority(listLotsOnHand(stock), preferredId)) {
    const qty = Math.min(uncoveredQty, lot.remaining_qty);
    nextStock = applyAllocationChange(nextStock, {
      ...outflow,
      lot_number: lot.number,
      qty,
      value: calculateAllocationValue(lot, qty),
      is_cost_unknown: lot.is_cost_unknown,
    });

    uncoveredQty = subtractQuantity(uncoveredQty, qty);
    if (uncoveredQty === 0) return nextStock;
  }

  const shortfall = { lot_number: null, qty: uncoveredQty, value: 0, is_cost_unknown: true };
  return applyAllocationChange(nextStock, { ...outflow, ...shortfall });
}

function releaseAllocation(stock: ItemStock, allocation: Allocation, qty: number): ItemStock {
  const value = prorateAmount(allocation.value, qty, allocation.qty);

  return applyAllocationChange(stock, { ...allocation, qty: -qty, value: -value });
}

/**
 * Undoes `qty` of an outflow in the reverse order of `allocateOutflow`, starting with its shortfall.
 * `excessQty` is the part of `qty` that the outflow did not hold.
 */
export function releaseOutflow(
  stock: ItemStock,
  originId: string,
  qty: number,
): { stock: ItemStock; excessQty: number } {
  const lotNumbers = sortLotsByPriority(stock.lots, originId).map((lot) => lot.number);
  let nextStock = stock;
  let excessQty = qty;

  for (const lotNumber of [...lotNumbers, null].reverse()) {
    const allocation = findAllocation(stock, originId, lotNumber);
    if (allocation && excessQty > 0) {
      const releasedQty = Math.min(excessQty, allocation.qty);
      nextStock = releaseAllocation(nextStock, allocation, releasedQty);
      excessQty = subtractQuantity(excessQty, releasedQty);
    }
  }
  return { stock: nextStock, excessQty };
}

function coverShortfall(stock: ItemStock, shortfall: Allocation, availableQty: number): ItemStock {
  const qty = Math.min(shortfall.qty, availableQty);

  return qty > 0
    ? allocateOutflow(releaseAllocation(stock, shortfall, qty), { ...shortfall, qty })
    : stock;
}

/** Each lot on hand covers the shortfall of the line that it was received for, then the oldest. */
export function coverShortfalls(stock: ItemStock): ItemStock {
  let nextStock = stock;

  for (const lot of listLotsOnHand(stock)) {
    const shortfall = findAllocation(nextStock, lot.order_line_id, null);
    if (shortfall) nextStock = coverShortfall(nextStock, shortfall, lot.remaining_qty);
  }
  for (const shortfall of listShortfalls(nextStock)) {
    nextStock = coverShortfall(nextStock, shortfall, sumQtyOnHand(nextStock));
  }
  return nextStock;
}

/** Values each shortfall at its line's `expected_cost`, or else at the item's cost. */
export function valueShortfalls(stock: ItemStock): ItemStock {
  const allocations = stock.allocations.map((allocation) => {
    if (allocation.lot_number !== null) return allocation;

    const cost = allocation.expected_cost ?? stock.last_cost;
    const value = multiplyAmount(cost ?? 0, allocation.qty);
    return { ...allocation, value, is_cost_unknown: cost === null };
  });

  return { ...stock, allocations };
}
