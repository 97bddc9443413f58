import type { TenantWriteContext } from '../../context';
import { getRowById } from '../../database/rowsById';
import { orderLines, type CostedLine } from '../../database/schema/orders';
import { refreshLineCosts } from '../orderLines/refreshLineCosts';
import { enterItemCosts, revalueShortfalls } from '../stock/lots/changeCosts';

/**
 * Recalculates a line whose new `expected_cost` is saved. Lots of an unknown cost that the line came
 * from take that cost. Any other lot keeps its own, with a warning.
 */
export async function applyExpectedCost(
  context: TenantWriteContext,
  { id, item_id, expected_cost }: CostedLine,
): Promise<void> {
  if (item_id) {
    await revalueShortfalls(context, [item_id]);
  }
  await refreshLineCosts(context, [id]);
  if (!item_id || expected_cost === null) {
    return;
  }

  const line = await getRowById(context, orderLines, id);
  if (line.is_cost_unknown) {
    await enterItemCosts(context, new Map([[item_id, expected_cost]]));
  } else if (line.shortfall_qty === 0 && line.cost !== expected_cost) {
    context.warnings.push({ code: 'cost_from_lots', details: { name: line.name } });
  }
}
