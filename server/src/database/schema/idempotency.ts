import type { Conflict, Warning } from '@domkrat/core/api/envelope';
import { bigint, jsonb, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';

export const idempotencyRecords = pgTable(
  'idempotency_records',
  {
    org_id: uuid().notNull(),
    employee_id: uuid().notNull(),
    key: text().notNull(),
    request_hash: text().notNull(),
    resource_id: text().notNull(),
    write_revision: bigint({ mode: 'number' }).notNull(),
    warnings: jsonb().$type<Warning[]>().notNull(),
    conflicts: jsonb().$type<Conflict[]>().notNull(),
  },
  (table) => [primaryKey({ columns: [table.org_id, table.employee_id, table.key] })],
);
