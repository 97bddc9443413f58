import Big from 'big.js';
import { multiplyAmount, roundToKopecks } from '../common/money';
import { sumQuantities } from '../common/quantity';
import type { Item, MovementSource } from './schemas';

const LOSS_SOURCES: readonly MovementSource[] = ['write_off', 'adjustment', 'stocktake'];

export interface StockBalance {
  qty: number;
  /** The cost of one unit. */
  cost: number;
}

interface ValuedMovement extends StockBalance {
  source: MovementSource;
}

/** True below the minimum. A negative quantity is below any minimum. */
export function isLowStock(item: Pick<Item, 'qty' | 'min_qty' | 'archived'>): boolean {
  return !item.archived && item.qty < item.min_qty;
}

function calculateValue({ qty, cost }: StockBalance): number {
  return multiplyAmount(cost, qty);
}

/** Returns the value that a write-off, an adjustment or a count removes; negative for a surplus. */
export function calculateStockLoss({ source, qty, cost }: ValuedMovement): number {
  return LOSS_SOURCES.includes(source) ? multiplyAmount(cost, -qty) : 0;
}

function calculateAverageCost(balance: StockBalance, movement: ValuedMovement): number {
  // A stocktake corrects the quantity of stock whose price is already in the average.
  if (movement.source === 'stocktake') return balance.cost;
  // The only outflow that changes the average is the reversal of a goods receipt.
  if (movement.qty <= 0 && movement.source !== 'goods_receipt') return balance.cost;
  if (movement.qty > 0 && balance.qty <= 0) return movement.cost;

  const balanceValue = new Big(balance.qty).times(balance.cost);
  const totalValue = balanceValue.plus(new Big(movement.qty).times(movement.cost));
  const totalQty = sumQuantities([balance.qty, movement.qty]);
  return totalQty > 0 && totalValue.gte(0)
    ? roundToKopecks(totalValue.div(totalQty))
    : balance.cost;
}

/** `costVariance` is the value that the new balance does not hold. It counts in cost of goods. */
export function applyMovement(
  previousBalance: StockBalance,
  movement: ValuedMovement,
): { balance: StockBalance; costVariance: number } {
  const balance = {
    qty: sumQuantities([previousBalance.qty, movement.qty]),
    cost: calculateAverageCost(previousBalance, movement),
  };
  const costVariance =
    calculateValue(previousBalance) + calculateValue(movement) - calculateValue(balance);

  return { balance, costVariance };
}
