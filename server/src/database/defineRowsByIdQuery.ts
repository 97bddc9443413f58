import { and, eq, getTableName, sql } from 'drizzle-orm';
import type { PgTable } from 'drizzle-orm/pg-core';
import type { TenantContext } from '../context';
import type { TenantKeyColumns } from './columns';
import { matchIdsPlaceholder } from './conditions';
import { definePreparedQuery } from './connection';

/** Returns a prepared query for the organisation's rows of `table` that have one of `ids`. */
export function defineRowsByIdQuery<Row>(
  table: PgTable & TenantKeyColumns & { $inferSelect: Row },
): (context: TenantContext, ids: readonly string[]) => Promise<Row[]> {
  const prepareSelect = definePreparedQuery((database) =>
    database
      .select()
      .from(table)
      .where(and(eq(table.org_id, sql.placeholder('orgId')), matchIdsPlaceholder(table.id)))
      .prepare(`select_${getTableName(table)}_rows_by_id`),
  );

  return async ({ database, organisation }, ids) => {
    if (ids.length === 0) {
      return [];
    }
    return (await prepareSelect(database).execute({ orgId: organisation.id, ids })) as Row[];
  };
}
