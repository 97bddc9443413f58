import { eq, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { AnyPgColumn } from 'drizzle-orm/pg-core';
import type { TenantKeyColumns } from './columns';

interface TenantScope {
  organisation: { id: string };
}

export function matchTenant(context: TenantScope, table: { org_id: AnyPgColumn }): SQL {
  return eq(table.org_id, context.organisation.id);
}

export function matchRow(context: TenantScope, table: TenantKeyColumns, id: string): SQL {
  return sql`${matchTenant(context, table)} and ${eq(table.id, id)}`;
}

/** Unlike `inArray`, binds `values` as one parameter, so the SQL does not depend on their count. */
export function matchAny(column: AnyPgColumn, values: readonly string[]): SQL {
  return sql`${column} = any(${sql.param(values)})`;
}

export function matchRows(
  context: TenantScope,
  table: TenantKeyColumns,
  ids: readonly string[],
): SQL {
  return sql`${matchTenant(context, table)} and ${matchAny(table.id, ids)}`;
}

/** Sums `expression` as a number, over the rows that satisfy `filter`; 0 when there are none. */
export function sumValues(expression: SQLWrapper, filter: SQL = sql`true`): SQL<number> {
  return sql`coalesce(sum(${expression}) filter (where ${filter}), 0)`.mapWith(Number);
}

/** The join condition of a foreign key made by `defineForeignKey`. */
export function matchReference(
  table: { org_id: AnyPgColumn },
  column: AnyPgColumn,
  target: TenantKeyColumns,
): SQL {
  return sql`${eq(target.org_id, table.org_id)} and ${eq(target.id, column)}`;
}
