import { memoizeByReference } from '@domkrat/core/common/memoizeByReference';
import { getTableName } from 'drizzle-orm';
import type { PgTable } from 'drizzle-orm/pg-core';
import type { TenantContext } from '../context';
import { NotFoundError } from '../errors';
import type { TenantKeyColumns } from './columns';
import { matchRowPlaceholders } from './conditions';
import { definePreparedQuery } from './connection';

type TenantTable<Row> = PgTable & TenantKeyColumns & { $inferSelect: Row };

const getRowSelect = memoizeByReference((table: PgTable & TenantKeyColumns) =>
  definePreparedQuery((database) =>
    database
      .select()
      .from(table)
      .where(matchRowPlaceholders(table))
      .prepare(`select_${getTableName(table)}_by_ids`),
  ),
);

export async function findRowById<Row>(
  context: TenantContext,
  table: TenantTable<Row>,
  id: string,
): Promise<Row | undefined> {
  const [row] = await listRowsByIds(context, table, [id]);
  return row;
}

/** Throws a 404 when the organisation has no such row. */
export async function getRowById<Row>(
  context: TenantContext,
  table: TenantTable<Row>,
  id: string,
): Promise<Row> {
  const row = await findRowById(context, table, id);

  if (!row) {
    throw new NotFoundError(`Row of ${getTableName(table)}`, id);
  }
  return row;
}

/** Returns the rows in no particular order, and omits an id that has none. */
export async function listRowsByIds<Row>(
  context: TenantContext,
  table: TenantTable<Row>,
  ids: readonly string[],
): Promise<Row[]> {
  if (ids.length === 0) {
    return [];
  }

  const prepareSelect = getRowSelect(table);
  const rows = await prepareSelect(context.database).execute({
    orgId: context.organisation.id,
    ids,
  });

  return rows as Row[];
}
