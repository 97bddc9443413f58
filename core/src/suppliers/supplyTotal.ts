import { sumBy } from 'es-toolkit';
import { multiplyAmount } from '../common/money';

interface PricedLine {
  qty: number;
  price?: number;
  total?: number;
}

/** A stated `total` takes precedence over `price`. */
export function calculateSupplyLineTotal({ qty, price, total }: PricedLine): number {
  return total ?? multiplyAmount(price ?? 0, qty);
}

/** Rounds each line to kopecks before adding, as a delivery note does. */
export function calculateSupplyTotal(lines: readonly PricedLine[]): number {
  return sumBy(lines, calculateSupplyLineTotal);
}
