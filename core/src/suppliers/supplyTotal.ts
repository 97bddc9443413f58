import { sumBy } from 'es-toolkit';
import { multiplyAmount } from '../common/money';

/** Rounds each line to kopecks before adding, as a delivery note does. */
export function calculateSupplyTotal(lines: readonly { qty: number; price: number }[]): number {
  return sumBy(lines, ({ qty, price }) => multiplyAmount(price, qty));
}
