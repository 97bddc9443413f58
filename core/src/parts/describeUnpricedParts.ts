import type { OrderLine } from '../orders/schemas';

/** The note that the client reads below a total which omits `lines`. */
export function describeUnpricedParts(lines: readonly Pick<OrderLine, 'name'>[]): string {
  const names = lines.map(({ name }) => name).join(', ');
  return `В сумму не вошли запчасти, цена которых уточняется: ${names}.`;
}
