import { and, eq } from 'drizzle-orm';
import type { TenantWriteContext } from '../../../context';
import { matchAny, matchTenant } from '../../../database/conditions';
import { stockLots } from '../../../database/schema/stockLots';
import type { SupplierEntryRow } from '../../../database/schema/suppliers';

/** Links the lots that the reversal of `replacedEntry` left to the entry `entryId`. */
export async function reassignLots(
  context: TenantWriteContext,
  replacedEntry: SupplierEntryRow,
  entryId: string,
): Promise<void> {
  const itemIds = replacedEntry.lines.map((line) => line.item_id);

  await context.database
    .update(stockLots)
    .set({ ref_id: entryId })
    .where(
      and(
        matchTenant(context, stockLots),
        matchAny(stockLots.item_id, itemIds),
        eq(stockLots.ref_id, replacedEntry.id),
      ),
    );
}
