import { getTableName, sql } from 'drizzle-orm';
import type { PgTable } from 'drizzle-orm/pg-core';
import { keyBy, uniq } from 'es-toolkit';
import type { TenantWriteContext } from '../context';
import type { TenantKeyColumns } from '../database/columns';
import { matchRows } from '../database/conditions';
import { listRowsByIds } from '../database/rowsById';
import { NotFoundError } from '../errors';

/** Updates all rows in one statement. A column that a row's changes omit keeps its value. */
export async function updateRows(
  context: TenantWriteContext,
  table: PgTable & TenantKeyColumns,
  changesById: Record<string, object>,
): Promise<void> {
  const columnNames = uniq(Object.values(changesById).flatMap((changes) => Object.keys(changes)));
  if (columnNames.length === 0) {
    return;
  }

  const columns = sql.join(
    columnNames.map((name) => sql.identifier(name)),
    sql`, `,
  );
  const rowChanges = sql`${JSON.stringify(changesById)}::jsonb -> ${table.id}::text`;
  await context.database.execute(sql`
    update ${table}
    set (${columns}) = (select ${columns} from jsonb_populate_record(${table}, ${rowChanges}))
    where ${matchRows(context, table, Object.keys(changesById))}
  `);
}

/**
 * Applies `patches` in order, with two statements for any number of them. `buildChanges` receives
 * the row as the earlier patches left it. Throws a 404 for an unknown `id`.
 */
export async function patchRows<Row extends { id: string }, Patch extends { id: string }>(
  context: TenantWriteContext,
  table: PgTable & TenantKeyColumns & { $inferSelect: Row },
  patches: readonly Patch[],
  buildChanges: (context: TenantWriteContext, row: Row, patch: Patch) => Partial<Row>,
): Promise<void> {
  const ids = patches.map((patch) => patch.id);
  const rowsById = keyBy(await listRowsByIds<Row>(context, table, ids), (row): string => row.id);
  const changesById: Record<string, Partial<Row>> = {};

  for (const patch of patches) {
    const row = rowsById[patch.id];
    if (!row) {
      throw new NotFoundError(`Row of ${getTableName(table)}`, patch.id);
    }

    const earlierChanges = changesById[patch.id];
    const changes = buildChanges(context, { ...row, ...earlierChanges }, patch);
    changesById[patch.id] = { ...earlierChanges, ...changes };
  }

  await updateRows(context, table, changesById);
}
