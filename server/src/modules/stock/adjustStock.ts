import type { AdjustmentInput } from '@domkrat/core/stock/schemas';
import type { TenantWriteContext } from '../../context';
import { resolveEditTime } from '../../writes/mergePatch';
import { getItemRow } from './queries';
import { recordStockMovements } from './recordStockMovements';

const ADJUSTMENT_KINDS = {
  write_off: { type: 'out', action: 'stock.written_off' },
  adjustment: { type: 'adjust', action: 'stock.adjusted' },
} as const;

/** Posts a movement that has a reason instead of a document. `qty` is signed. */
export async function adjustStock(
  context: TenantWriteContext,
  itemId: string,
  source: keyof typeof ADJUSTMENT_KINDS,
  { qty, comment, edited_at }: AdjustmentInput,
): Promise<string> {
  const { name, unit } = await getItemRow(context, itemId);
  const { type, action } = ADJUSTMENT_KINDS[source];
  const at = resolveEditTime(context, edited_at);

  await recordStockMovements(context, [
    { item_id: itemId, type, source, ref_id: null, qty, comment, at },
  ]);

  context.auditEvents.push({ action, entity_id: itemId, details: { name, qty, unit, comment } });
  return itemId;
}
