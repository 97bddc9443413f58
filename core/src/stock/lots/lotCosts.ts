// How the cost of an existing lot changes.
import { multiplyAmount, prorateAmount } from '../../common/money';
import { subtractQuantity, sumQuantities } from '../../common/quantity';
import { valueShortfalls } from './allocations';
import { addLot, listLotsOnHand, type ItemStock, type Lot } from './itemStock';

export interface LotCost {
  /** Null when the cost is unknown. */
  cost: number | null;
  cost_origin_id: string | null;
}

function repriceLot(stock: ItemStock, lot: Lot, { cost, cost_origin_id }: LotCost): ItemStock {
  const value = multiplyAmount(cost ?? 0, lot.qty);
  const is_cost_unknown = cost === null;
  let allocatedQty = 0;
  let allocatedValue = 0;

  const allocations = stock.allocations.map((allocation) => {
    if (allocation.lot_number !== lot.number) return allocation;

    const previouslyAllocatedValue = allocatedValue;
    allocatedQty = sumQuantities([allocatedQty, allocation.qty]);
    allocatedValue = prorateAmount(value, allocatedQty, lot.qty);
    return { ...allocation, value: allocatedValue - previouslyAllocatedValue, is_cost_unknown };
  });

  const remaining_value = value - allocatedValue;
  const repricedLot = { ...lot, value, remaining_value, is_cost_unknown, cost_origin_id };
  const lots = stock.lots.map((other) => (other.number === lot.number ? repricedLot : other));
  return { ...stock, lots, allocations };
}

/** Sets the cost of each matching lot as a whole, including the units that have left it. */
export function repriceLots(
  stock: ItemStock,
  isRepriced: (lot: Lot) => boolean,
  lotCost: LotCost,
): ItemStock {
  return stock.lots
    .filter(isRepriced)
    .reduce((nextStock, lot) => repriceLot(nextStock, lot, lotCost), stock);
}

/** Moves the remainder of `lot` to a new lot at `cost`. Units that have left keep their cost. */
function revalueRemainder(stock: ItemStock, lot: Lot, cost: number): ItemStock {
  const usedPart = {
    ...lot,
    qty: subtractQuantity(lot.qty, lot.remaining_qty),
    value: lot.value - lot.remaining_value,
    remaining_qty: 0,
    remaining_value: 0,
  };
  const lots = stock.lots
    .map((other) => (other.number === lot.number ? usedPart : other))
    .filter(({ qty }) => qty > 0);

  const value = multiplyAmount(cost, lot.remaining_qty);
  return addLot({ ...stock, lots }, { ...lot, qty: lot.remaining_qty, value });
}

function isRepricedByEntry(lot: Lot): boolean {
  return lot.source === 'opening_stock' || lot.is_cost_unknown;
}

/** An entered or imported cost reprices opening stock, unknown costs and shortfalls, but no received lot. */
export function applyEnteredCost(stock: ItemStock, cost: number): ItemStock {
  return valueShortfalls({
    ...repriceLots(stock, isRepricedByEntry, { cost, cost_origin_id: null }),
    last_cost: cost,
    entered_cost: cost,
    entered_cost_lot_number: stock.last_lot_number,
  });
}

/** An edit of the item also revalues the other lots on hand. */
export function applyEditedCost(stock: ItemStock, cost: number): ItemStock {
  const revaluedStock = listLotsOnHand(stock)
    .filter((lot) => !isRepricedByEntry(lot))
    .reduce((nextStock, lot) => revalueRemainder(nextStock, lot, cost), stock);

  return applyEnteredCost(revaluedStock, cost);
}
