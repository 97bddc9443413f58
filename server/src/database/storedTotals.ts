import { sql, type SQL } from 'drizzle-orm';
import type { AnyPgColumn } from 'drizzle-orm/pg-core';
import type { TenantContext } from '../context';

/** Stored totals depend only on the ledger's rows, and not on the clock or the employee. */
export type TotalsContext = Pick<TenantContext, 'database' | 'organisation'>;

/** For `onConflictDoUpdate`: the stored value of `column` plus the value that was to be inserted. */
export function addInsertedValue(column: AnyPgColumn): SQL {
  return sql`${column} + excluded.${sql.identifier(column.name)}`;
}

/** For an UPDATE of several rows: the stored value of `column` plus the amount of the row's id. */
export function addRowAmount(
  column: AnyPgColumn,
  idColumn: AnyPgColumn,
  amountsById: Record<string, number>,
): SQL {
  return sql`${column} + (${JSON.stringify(amountsById)}::jsonb ->> ${idColumn}::text)::bigint`;
}
