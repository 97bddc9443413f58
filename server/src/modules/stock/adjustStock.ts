import { randomUUID } from 'node:crypto';
import type { AdjustmentInput } from '@domkrat/core/stock/schemas';
import type { TenantWriteContext } from '../../context';
import { resolveEditTime } from '../../writes/mergePatch';
import { recordStockMovements } from './recordStockMovements';

const MOVEMENT_TYPES_BY_SOURCE = { write_off: 'out', adjustment: 'adjust' } as const;

/** Posts a movement that has a reason instead of a document. `qty` is signed. */
export async function adjustStock(
  context: TenantWriteContext,
  itemId: string,
  source: keyof typeof MOVEMENT_TYPES_BY_SOURCE,
  { qty, comment, edited_at }: AdjustmentInput,
): Promise<string> {
  const type = MOVEMENT_TYPES_BY_SOURCE[source];
  const at = resolveEditTime(context, edited_at);

  await recordStockMovements(context, [
    { item_id: itemId, type, source, origin_id: randomUUID(), ref_id: null, qty, comment, at },
  ]);
  return itemId;
}
