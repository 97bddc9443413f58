import { getTableName, sql, type SQL } from 'drizzle-orm';
import { check, type CheckBuilder, type PgColumn } from 'drizzle-orm/pg-core';

/** Names the constraint `<table>_<column>_check`. `condition` cannot have bound parameters. */
export function defineCheck(column: PgColumn, condition: SQL): CheckBuilder {
  return check(`${getTableName(column.table)}_${column.name}_check`, condition);
}

/** A new member of `values` changes the constraint, so it needs a generated migration. */
export function defineEnumCheck(column: PgColumn, values: readonly string[]): CheckBuilder {
  return defineCheck(column, sql`${column} in ${values}`.inlineParams());
}

export function defineNonNegativeCheck(column: PgColumn): CheckBuilder {
  return defineCheck(column, sql`${column} >= 0`);
}
