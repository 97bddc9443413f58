import { memoizeByReference } from '@domkrat/core/common/memoizeByReference';
import { getTableColumns, getTableName, sql } from 'drizzle-orm';
import type { PgTable } from 'drizzle-orm/pg-core';
import type { TenantContext } from '../context';
import { NotFoundError } from '../errors';
import type { TenantKeyColumns } from './columns';
import { matchIds, matchTenant } from './conditions';

type TenantTable<Row> = PgTable & TenantKeyColumns & { $inferSelect: Row };

const getSelectList = memoizeByReference((table: PgTable) =>
  sql.raw(
    Object.entries(getTableColumns(table))
      .map(([field, column]) => `"${column.name}" as "${field}"`)
      .join(', '),
  ),
);

/** Converts `rows` in place, as Drizzle's `select()` would at several times the cost. */
function decodeRows(table: PgTable, rows: Record<string, unknown>[]): void {
  for (const [field, column] of Object.entries(getTableColumns(table))) {
    for (const row of rows) {
      const value = row[field];
      if (value !== null) row[field] = column.mapFromDriverValue(value);
    }
  }
}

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

  const { rows } = await context.database.execute(
    sql`select ${getSelectList(table)} from ${table}
      where ${matchTenant(context, table)} and ${matchIds(table.id, sql.param(ids))}`,
  );
  decodeRows(table, rows);

  return rows as Row[];
}
