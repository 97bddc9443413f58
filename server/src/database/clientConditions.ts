import { sql, type SQL } from 'drizzle-orm';
import type { AnyPgColumn } from 'drizzle-orm/pg-core';
import { matchAny } from './conditions';
import { clients } from './schema/clients';

/** Matches a jsonb array that holds any of `values`. The first term selects the partial index. */
export function matchAnyElement(column: AnyPgColumn, values: readonly string[]): SQL {
  return sql`(${column} <> '[]' and ${column} ?| ${sql.param(values)})`;
}

/** Matches a client whose main or extra phone is one of `phones`. */
export function matchClientPhones(phones: readonly string[]): SQL {
  return sql`(${matchAny(clients.phone, phones)} or ${matchAnyElement(clients.extra_phones, phones)})`;
}
