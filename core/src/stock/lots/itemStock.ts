import { sortBy, sumBy } from 'es-toolkit';
import { divideAmount } from '../../common/money';
import { sumQuantities } from '../../common/quantity';
import type { MovementSource } from '../schemas';

/** The cause of a lot or of an allocation. */
export interface Origin {
  source: MovementSource;
  /** The id of the order line, supplier entry line or stocktake, or else of the movement. */
  origin_id: string;
  at: string;
}

/** One inflow. Its `qty` and `value` equal its remainder plus its allocations. */
export interface Lot extends Origin {
  /** Counts from 1 for each item, so the lowest number is the oldest lot. */
  number: number;
  /** The `ref_id` of the movement that created the lot. */
  ref_id: string | null;
  /** The order line for which the goods were received. */
  order_line_id: string | null;
  qty: number;
  value: number;
  remaining_qty: number;
  remaining_value: number;
  is_cost_unknown: boolean;
  /** The goods receipt line whose price replaced this lot's unknown cost. */
  cost_origin_id: string | null;
}

export interface Outflow extends Origin {
  qty: number;
  /** The `expected_cost` of the order line. */
  expected_cost: number | null;
}

/** The part of an outflow that one lot covers. Without a lot, it is a shortfall. */
export interface Allocation extends Outflow {
  lot_number: number | null;
  value: number;
  is_cost_unknown: boolean;
}

/** The part of an item's valuation that its own row stores. */
export interface LotState {
  last_lot_number: number;
  /** The last unit cost that was entered, or received and not reversed. */
  last_cost: number | null;
  entered_cost: number | null;
  /** The `last_lot_number` at the time when `entered_cost` was set. */
  entered_cost_lot_number: number;
}

export const LOT_STATE_FIELDS = [
  'last_lot_number',
  'last_cost',
  'entered_cost',
  'entered_cost_lot_number',
] as const;

/** The valuation of one item. It can omit the used lots and allocations that a change leaves alone. */
export interface ItemStock extends LotState {
  /** Oldest first. */
  lots: readonly Lot[];
  allocations: readonly Allocation[];
}

export type NewLot = Omit<Lot, 'number' | 'remaining_qty' | 'remaining_value' | 'cost_origin_id'>;

export function buildLot(number: number, lot: NewLot): Lot {
  return {
    ...lot,
    number,
    remaining_qty: lot.qty,
    remaining_value: lot.value,
    cost_origin_id: null,
  };
}

export function addLot(stock: ItemStock, lot: NewLot): ItemStock {
  const number = stock.last_lot_number + 1;

  return { ...stock, lots: [...stock.lots, buildLot(number, lot)], last_lot_number: number };
}

export function listLotsOnHand(stock: ItemStock): Lot[] {
  return stock.lots.filter((lot) => lot.remaining_qty > 0);
}

export function sumQtyOnHand(stock: ItemStock): number {
  return sumQuantities(stock.lots.map((lot) => lot.remaining_qty));
}

/** Returns the oldest first. */
export function listShortfalls(stock: ItemStock): Allocation[] {
  const shortfalls = stock.allocations.filter((allocation) => allocation.lot_number === null);

  return sortBy(shortfalls, ['at']);
}

export function calculateItemQty(stock: ItemStock): number {
  return sumQuantities([sumQtyOnHand(stock), ...listShortfalls(stock).map(({ qty }) => -qty)]);
}

/** The value of the lots on hand per unit, or the last cost when there are none. */
export function calculateItemCost(stock: ItemStock): { cost: number; is_cost_unknown: boolean } {
  const lots = listLotsOnHand(stock);
  if (lots.length === 0) {
    return { cost: stock.last_cost ?? 0, is_cost_unknown: stock.last_cost === null };
  }

  const value = sumBy(lots, (lot) => lot.remaining_value);
  return {
    cost: divideAmount(value, sumQtyOnHand(stock)),
    is_cost_unknown: lots.some((lot) => lot.is_cost_unknown),
  };
}
