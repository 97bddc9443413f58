import { and, ne, sql } from 'drizzle-orm';
import type { TenantWriteContext } from '../../context';
import { matchTenant } from '../../database/conditions';
import { boardColumns } from '../../database/schema/board';

/** Sets the `position` of each column to the index of its id in `columnIds`. */
export async function saveColumnOrder(
  context: TenantWriteContext,
  columnIds: string[],
): Promise<void> {
  const position = sql`array_position(${sql.param(columnIds)}::uuid[], ${boardColumns.id}) - 1`;

  await context.database
    .update(boardColumns)
    .set({ position })
    .where(and(matchTenant(context, boardColumns), ne(boardColumns.position, position)));
}
