import { eq, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { AnyPgColumn } from 'drizzle-orm/pg-core';
import type { TenantKeyColumns } from './columns';

/** The length that PostgreSQL's planner assumes for an array whose value it does not know. */
const ASSUMED_ARRAY_LENGTH = 10;

interface TenantScope {
  organisation: { id: string };
}

export function matchTenant(context: TenantScope, table: { org_id: AnyPgColumn }): SQL {
  return eq(table.org_id, context.organisation.id);
}

export function matchRow(context: TenantScope, table: TenantKeyColumns, id: string): SQL {
  return sql`${matchTenant(context, table)} and ${eq(table.id, id)}`;
}

/** The subquery hides the count of `ids`, or PostgreSQL would plan again for every short list. */
export function matchIds(column: AnyPgColumn, ids: SQLWrapper): SQL {
  return sql`${column} = any((select ${ids}::uuid[])::uuid[])`;
}

/** Unlike `inArray`, binds `values` as one parameter, so one statement serves many counts. */
export function matchAny(column: AnyPgColumn, values: readonly string[]): SQL {
  // Values such as statuses stay visible to the planner, because they select partial indexes.
  const isShortIdList = column.getSQLType() === 'uuid' && values.length < ASSUMED_ARRAY_LENGTH;

  return isShortIdList
    ? matchIds(column, sql.param(values))
    : sql`${column} = any(${sql.param(values)})`;
}

export function matchRows(
  context: TenantScope,
  table: TenantKeyColumns,
  ids: readonly string[],
): SQL {
  return sql`${matchTenant(context, table)} and ${matchAny(table.id, ids)}`;
}

/** `matchRows` for a prepared query with the placeholders `orgId` and `ids`. */
export function matchRowPlaceholders(table: TenantKeyColumns): SQL {
  return sql`${eq(table.org_id, sql.placeholder('orgId'))} and ${matchIds(table.id, sql.placeholder('ids'))}`;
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
