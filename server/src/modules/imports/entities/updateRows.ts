import { sql, type SQL } from 'drizzle-orm';
import type { PgTable } from 'drizzle-orm/pg-core';
import { mapValues, uniq } from 'es-toolkit';
import type { TenantWriteContext } from '../../../context';
import type { TenantKeyColumns } from '../../../database/columns';
import { matchRows } from '../../../database/conditions';

export interface RowPatch<Changes> {
  id: string;
  changes: Changes;
}

function listColumns(rows: object[]): SQL {
  const names = uniq(rows.flatMap((row) => Object.keys(row)));
  return sql.join(
    names.map((name) => sql.identifier(name)),
    sql`, `,
  );
}

/** Sets only the changed fields and records them in `field_edits`, so an older offline edit loses. */
export async function updateRows<Table extends PgTable & TenantKeyColumns>(
  context: TenantWriteContext,
  table: Table,
  patches: RowPatch<Partial<Table['$inferInsert']>>[],
): Promise<void> {
  const changesById = new Map<string, object>();
  for (const { id, changes } of patches) {
    if (Object.keys(changes).length > 0)
      changesById.set(id, { ...changesById.get(id), ...changes });
  }
  if (changesById.size === 0) {
    return;
  }

  const edit = {
    edited_at: context.now,
    revision: context.revision,
    session_id: context.sessionId,
  };
  const changes = Object.fromEntries(changesById);
  const edits = mapValues(changes, (rowChanges) => mapValues(rowChanges, () => edit));
  const columns = listColumns(Object.values(changes));

  await context.database.execute(sql`
    update ${table}
    set (${columns}) = (
        select ${columns}
        from jsonb_populate_record(${table}, ${JSON.stringify(changes)}::jsonb -> ${table.id}::text)
      ),
      field_edits = field_edits || (${JSON.stringify(edits)}::jsonb -> ${table.id}::text)
    where ${matchRows(context, table, Object.keys(changes))}
  `);
}
