import type { ImportResult } from '@domkrat/core/imports/schemas';
import { integer, json, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';

/** The progress and the result of an import that was sent with an `Idempotency-Key`. */
export const importRuns = pgTable(
  'import_runs',
  {
    org_id: uuid().notNull(),
    employee_id: uuid().notNull(),
    key: text().notNull(),
    request_hash: text().notNull(),
    written_count: integer().notNull().default(0),
    total_count: integer().notNull().default(0),
    /** Not jsonb, which refuses the invalid characters that a row error can quote. */
    result: json().$type<ImportResult>(),
  },
  (table) => [primaryKey({ columns: [table.org_id, table.employee_id, table.key] })],
);
export type ImportRunRow = typeof importRuns.$inferSelect;
