import type { PgTable } from 'drizzle-orm/pg-core';
import type { TenantWriteContext } from '../context';
import type { TenantKeyColumns } from './columns';
import { matchRows } from './conditions';

export async function deleteRows(
  context: TenantWriteContext,
  table: PgTable & TenantKeyColumns,
  ids: readonly string[],
): Promise<void> {
  if (ids.length > 0) {
    await context.database.delete(table).where(matchRows(context, table, ids));
  }
}
