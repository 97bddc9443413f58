import type { OpenContainerInput } from '@domkrat/core/marking/schemas';
import { and, not } from 'drizzle-orm';
import type { TenantWriteContext } from '../../context';
import { matchRow } from '../../database/conditions';
import { items, type ItemRow } from '../../database/schema/stock';
import { mergePatch } from '../../writes/mergePatch';

export async function setItemMarked(context: TenantWriteContext, id: string): Promise<void> {
  await context.database
    .update(items)
    .set({ is_marked: true })
    .where(and(matchRow(context, items, id), not(items.is_marked)));
}

/** Merged as a field, so a late offline scan does not replace a container that was opened after it. */
export async function saveOpenContainer(
  context: TenantWriteContext,
  item: ItemRow,
  { marking_code, edited_at }: OpenContainerInput,
): Promise<void> {
  const patch = { changed_fields: { open_container_code: marking_code }, edited_at };

  await context.database
    .update(items)
    .set(mergePatch(context, 'items', item, patch))
    .where(matchRow(context, items, item.id));
}
