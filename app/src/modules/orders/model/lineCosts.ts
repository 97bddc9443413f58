import { formatCount, formatMoney } from '@domkrat/core/common/numberFormat';
import {
  calculateOrderMargin,
  estimateLineCost,
  isPurchasedPart,
  type LineCost,
} from '@domkrat/core/orders/lineCosts';
import type { OrderLine, WorkOrder } from '@domkrat/core/orders/schemas';
import type { Item } from '@domkrat/core/stock/schemas';
import { omit } from 'es-toolkit';

/** Removes the `total_cost` of each line whose cost an edit changes, until the server sends it. */
export function clearOutdatedCosts(previousLines: OrderLine[], lines: OrderLine[]): OrderLine[] {
  return lines.map((line) => {
    const { qty, expected_cost } = previousLines.find(({ id }) => id === line.id) ?? line;
    return qty === line.qty && expected_cost === line.expected_cost
      ? line
      : omit(line, ['total_cost']);
  });
}

/** Returns the server's cost, or an estimate for an edit that it has not received. */
export function getLineCost(line: OrderLine, item: Item | undefined): LineCost {
  const { cost = 0, total_cost, is_cost_unknown = false } = line;

  return total_cost === undefined
    ? estimateLineCost(line, item)
    : { cost, total_cost, is_cost_unknown };
}

/** False when the cost comes from stock, where a goods receipt or the item corrects it. */
export function isLineCostEditable(line: Partial<OrderLine> & Pick<OrderLine, 'kind'>): boolean {
  const { item_id, is_cost_unknown = false, expected_cost = null, cost = expected_cost } = line;
  const hasExpectedCost = expected_cost !== null && cost === expected_cost;

  return isPurchasedPart(line) && (!item_id || is_cost_unknown || hasExpectedCost);
}

export function formatLineCost({ cost, is_cost_unknown }: LineCost): string {
  return is_cost_unknown ? 'закупка не указана' : `закупка\u00A0${formatMoney(cost)}`;
}

export function describeMargin(
  order: Pick<WorkOrder, 'status' | 'total' | 'points_spent' | 'returned_amount'>,
  lineCosts: readonly LineCost[],
): { text: string; isWarning: boolean } {
  const margin = calculateOrderMargin({ ...order, lines: lineCosts });
  const unknownCount = lineCosts.filter((line) => line.is_cost_unknown).length;
  const amountText = formatMoney(Math.abs(margin));
  const verb = order.status === 'closed' ? 'Заработали' : 'Заработаем';

  if (unknownCount > 0) {
    const limitText = margin < 0 ? 'Убыток не меньше' : `${verb} не больше`;
    const partsText = formatCount(unknownCount, ['запчасти', 'запчастей', 'запчастей']);
    return {
      text: `${limitText} ${amountText}: у ${partsText} не указана закупка`,
      isWarning: true,
    };
  }
  return {
    text: `${margin < 0 ? 'Убыток' : verb} ${amountText} без учёта зарплаты`,
    isWarning: margin < 0,
  };
}
