import { partition, pick } from 'es-toolkit';
import { divideAmount, multiplyAmount } from '../../common/money';
import { allocateOutflow, coverShortfalls, releaseOutflow, valueShortfalls } from './allocations';
import { addLot, calculateItemCost, type ItemStock, type NewLot, type Origin } from './itemStock';
import { repriceLots, type LotCost } from './lotCosts';

export interface LotMovement extends Origin {
  ref_id: string | null;
  /** Signed: negative when stock decreases. */
  qty: number;
  /** The total of a supplier entry's line, with the sign of `qty`. */
  supplier_amount?: number;
  /** The `expected_cost` of the order line that causes the movement. */
  expected_cost?: number | null;
  /** The order line for which goods are received. */
  order_line_id?: string | null;
  /** The received line that a supplier return names. */
  goods_receipt_line_id?: string | null;
  /** The inflow reverses an outflow that the same write posts again, so it covers no shortfall. */
  is_replaced?: boolean;
}

function buildNewLot(movement: LotMovement, qty: number, value: number): NewLot {
  return {
    ...pick(movement, ['source', 'origin_id', 'ref_id', 'at']),
    order_line_id: movement.order_line_id ?? null,
    qty,
    value,
    is_cost_unknown: false,
  };
}

function calculateReceivedCost(lot: NewLot): LotCost {
  return { cost: divideAmount(lot.value, lot.qty), cost_origin_id: lot.origin_id };
}

/** Lots of an unknown cost take the received price. */
function applyReceipt(stock: ItemStock, movement: LotMovement): ItemStock {
  const lot = buildNewLot(movement, movement.qty, movement.supplier_amount ?? 0);
  const receivedCost = calculateReceivedCost(lot);
  const pricedStock = repriceLots(stock, (other) => other.is_cost_unknown, receivedCost);

  return { ...addLot(pricedStock, lot), last_cost: receivedCost.cost };
}

/** Replaces each cost that came from the reversed line `originId`, whose lots are already removed. */
function restoreCosts(stock: ItemStock, originId: string): ItemStock {
  const receivedCosts = stock.lots
    .filter((lot) => lot.source === 'goods_receipt' && lot.number > stock.entered_cost_lot_number)
    .map(calculateReceivedCost);
  const enteredCost = { cost: stock.entered_cost, cost_origin_id: null };
  const firstCost = receivedCosts.at(0) ?? enteredCost;
  const lastCost = receivedCosts.at(-1) ?? enteredCost;

  const repricedStock = repriceLots(stock, (lot) => lot.cost_origin_id === originId, firstCost);
  return { ...repricedStock, last_cost: lastCost.cost };
}

function applyOutflow(stock: ItemStock, movement: LotMovement): ItemStock {
  const outflow = {
    ...pick(movement, ['source', 'origin_id', 'at']),
    qty: -movement.qty,
    expected_cost: movement.expected_cost ?? null,
  };

  return allocateOutflow(stock, outflow, movement.goods_receipt_line_id ?? movement.origin_id);
}

/** Removes the lots of a received line and allocates their outflows again. */
function applyReceiptReversal(stock: ItemStock, movement: LotMovement): ItemStock {
  const [removedLots, lots] = partition(stock.lots, (lot) => lot.origin_id === movement.origin_id);
  // A receipt of release 1.0.0 has no lots of its own.
  if (removedLots.length === 0) {
    return applyOutflow(stock, movement);
  }

  const [outflows, allocations] = partition(stock.allocations, ({ lot_number }) =>
    removedLots.some((lot) => lot.number === lot_number),
  );
  return outflows.reduce(
    (nextStock, outflow) => allocateOutflow(nextStock, outflow),
    restoreCosts({ ...stock, lots, allocations }, movement.origin_id),
  );
}

/** Returns the outflow of the same origin to its lots. Any excess is a new lot at the item's cost. */
function applyInflow(stock: ItemStock, movement: LotMovement): ItemStock {
  const { stock: nextStock, excessQty } = releaseOutflow(stock, movement.origin_id, movement.qty);
  if (excessQty === 0) {
    return nextStock;
  }
  // A supplier return of release 1.0.0 has no allocations, so its reversal is a lot at its price.
  if (movement.supplier_amount !== undefined) {
    return addLot(nextStock, buildNewLot(movement, excessQty, movement.supplier_amount));
  }

  const { cost, is_cost_unknown } = calculateItemCost(stock);
  const lot = buildNewLot(movement, excessQty, multiplyAmount(cost, excessQty));
  return addLot(nextStock, { ...lot, is_cost_unknown });
}

function moveQuantity(stock: ItemStock, movement: LotMovement): ItemStock {
  if (movement.source === 'goods_receipt') {
    return movement.qty > 0 ? applyReceipt(stock, movement) : applyReceiptReversal(stock, movement);
  }
  return movement.qty > 0 ? applyInflow(stock, movement) : applyOutflow(stock, movement);
}

/** Except after `is_replaced`, the result never has both a lot on hand and a shortfall. */
export function applyMovement(stock: ItemStock, movement: LotMovement): ItemStock {
  const nextStock = moveQuantity(stock, movement);

  return valueShortfalls(movement.is_replaced ? nextStock : coverShortfalls(nextStock));
}
