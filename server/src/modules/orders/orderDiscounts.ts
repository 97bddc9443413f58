import { applyDiscountChange, type Discounts } from '@domkrat/core/orders/discounts';
import { difference, pick, sumBy } from 'es-toolkit';
import type { TenantWriteContext } from '../../context';
import type { OrderLineRow, WorkOrderRow } from '../../database/schema/orders';
import { ConflictError } from '../../errors';
import { saveManyLineChanges } from '../orderLines/lineWrites';
import { propagateLineChange } from './orderEffects';
import { listOrderLineRows } from './queries';

/** Every percentage of a warranty order is 100. An undefined `percent` is one that does not change. */
export function assertDiscountChangeable(order: WorkOrderRow, percent: number | undefined): void {
  if (order.kind === 'warranty' && percent !== undefined && percent !== 100) {
    throw new ConflictError(
      'warranty_discount_fixed',
      `Order ${order.id} has kind warranty, so its discount must be 100, not ${percent}`,
    );
  }
}

export function warnAboutClearedRounding(
  context: TenantWriteContext,
  previousLines: OrderLineRow[],
  nextLines: OrderLineRow[],
): void {
  const sumRounding = (lines: OrderLineRow[]): number =>
    sumBy(lines, (line) => line.discount_amount);
  const amount = sumRounding(previousLines) - sumRounding(nextLines);

  if (amount > 0) {
    context.warnings.push({ code: 'rounding_cleared', details: { amount } });
  }
}

export async function saveLineDiscounts(
  context: TenantWriteContext,
  order: WorkOrderRow,
  previousLines: OrderLineRow[],
  nextLines: OrderLineRow[],
): Promise<void> {
  const changes = difference(nextLines, previousLines).map(
    (line) => [line.id, pick(line, ['discount_pct', 'discount_amount', 'total'])] as const,
  );

  await saveManyLineChanges(context, Object.fromEntries(changes));
  await propagateLineChange(context, order, { previousLines, nextLines });
}

/** Applies the new percentages of `order` to the lines that had its `previousDiscounts`. */
export async function propagateOrderDiscounts(
  context: TenantWriteContext,
  order: WorkOrderRow,
  previousDiscounts: Discounts,
): Promise<void> {
  const lines = await listOrderLineRows(context, order.id);
  const nextLines = lines.map((line) => applyDiscountChange(line, previousDiscounts, order));

  await saveLineDiscounts(context, order, lines, nextLines);
  warnAboutClearedRounding(context, lines, nextLines);
}
