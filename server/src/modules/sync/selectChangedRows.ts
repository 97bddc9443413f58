import { and, eq, sql } from 'drizzle-orm';
import { groupBy, mapValues } from 'es-toolkit';
import type { EmployeeContext } from '../../context';
import { definePreparedQuery } from '../../database/connection';
import { rowChanges } from '../../database/schema/sync';
import type { RowSelection, SyncCursor } from './syncCursor';

const NIL_UUID = '00000000-0000-0000-0000-000000000000';

const prepareChangeSelect = definePreparedQuery((database) =>
  database
    .select({
      revision: rowChanges.change_revision,
      id: rowChanges.row_id,
      table: rowChanges.table_name,
    })
    .from(rowChanges)
    .where(
      and(
        eq(rowChanges.org_id, sql.placeholder('orgId')),
        sql`(change_revision, row_id, table_name) >
          (${sql.placeholder('revision')}, ${sql.placeholder('id')}, ${sql.placeholder('table')})`,
      ),
    )
    .orderBy(rowChanges.change_revision, rowChanges.row_id, rowChanges.table_name)
    .limit(sql.placeholder('limit'))
    .prepare('select_row_changes'),
);

/** Selects up to `limit` rows that changed after `cursor`, in commit order. */
export async function selectChangedRows(
  context: EmployeeContext,
  cursor: SyncCursor,
  currentRevision: number,
  limit: number,
): Promise<RowSelection> {
  const lastKey = cursor.changeKey ?? { revision: cursor.revision + 1, id: NIL_UUID, table: '' };
  const changes = await prepareChangeSelect(context.database).execute({
    orgId: context.organisation.id,
    ...lastKey,
    limit,
  });

  const hasMore = changes.length === limit;
  const changesByTable = groupBy(changes, (change) => change.table);

  return {
    idsByTable: mapValues(changesByTable, (tableChanges) => tableChanges.map(({ id }) => id)),
    nextCursor: hasMore
      ? { ...cursor, changeKey: changes.at(-1) }
      : { scope: cursor.scope, revision: currentRevision },
    hasMore,
  };
}
