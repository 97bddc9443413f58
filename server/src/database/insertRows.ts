import { getTableColumns, getTableName } from 'drizzle-orm';
import type { PgTable } from 'drizzle-orm/pg-core';
import { escapeIdentifier } from 'pg';
import type { TenantWriteContext } from '../context';

/**
 * Inserts rows of the organisation with a statement that binds them as one JSON parameter.
 * Drizzle's multi-row insert binds every value separately, which takes longer to build than the
 * statement takes to run. A column that only some rows set is null in the others.
 */
export async function insertRows<Table extends PgTable>(
  context: TenantWriteContext,
  table: Table,
  rows: readonly Omit<Table['$inferInsert'], 'org_id'>[],
): Promise<void> {
  if (rows.length === 0) {
    return;
  }

  const tableName = escapeIdentifier(getTableName(table));
  const columnNames = Object.keys(getTableColumns(table))
    .filter((name) => name !== 'org_id' && rows.some((row) => Reflect.get(row, name) !== undefined))
    .map(escapeIdentifier)
    .join(', ');
  const text = `
    insert into ${tableName} (org_id, ${columnNames})
    select $1, ${columnNames} from jsonb_populate_recordset(null::${tableName}, $2)`;

  await context.database.$client.query({ text }, [context.organisation.id, JSON.stringify(rows)]);
}
