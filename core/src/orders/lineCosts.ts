import { sumBy } from 'es-toolkit';
import { KOPECKS_PER_ROUBLE, multiplyAmount } from '../common/money';
import type { Permission } from '../employees/permissions';
import type { OrderLine, WorkOrder } from './schemas';

export const LINE_COST_FIELDS = ['cost', 'total_cost', 'expected_cost', 'is_cost_unknown'] as const;

/** Entering the cost of a sold part needs `cost.view` and one of these. */
export const COST_ENTRY_PERMISSIONS: readonly Permission[] = [
  'orders.manage',
  'stock.edit',
  'finance.view',
];

export interface LineCost {
  cost: number;
  total_cost: number;
  is_cost_unknown: boolean;
}

type EstimatedLine = Pick<OrderLine, 'kind' | 'qty' | 'is_client_part' | 'expected_cost'>;
type CostSource = Partial<Pick<LineCost, 'cost' | 'is_cost_unknown'>>;

export function isPurchasedPart(
  line: Pick<OrderLine, 'kind'> & { is_client_part?: boolean },
): boolean {
  return line.kind === 'goods' && !line.is_client_part;
}

/** The cost of a line that holds no stock: a line of a draft, or one without an item. */
export function estimateLineCost(line: EstimatedLine, item?: CostSource | null): LineCost {
  if (!isPurchasedPart(line)) {
    return { cost: 0, total_cost: 0, is_cost_unknown: false };
  }

  const cost = line.expected_cost ?? (item?.is_cost_unknown ? undefined : item?.cost);
  return {
    cost: cost ?? 0,
    total_cost: multiplyAmount(cost ?? 0, line.qty),
    is_cost_unknown: cost === undefined,
  };
}

/** The total net of points and returns, minus the cost of the parts. It leaves out pay. */
export function calculateOrderMargin(
  order: Pick<WorkOrder, 'total' | 'points_spent' | 'returned_amount'> & {
    lines: readonly LineCost[];
  },
): number {
  const sales = order.total - order.points_spent * KOPECKS_PER_ROUBLE - order.returned_amount;

  return sales - sumBy(order.lines, (line) => line.total_cost);
}
