import { CALL_DIRECTIONS, CALL_STATUSES } from '@domkrat/core/telephony/schemas';
import { index, integer, pgTable, text, unique } from 'drizzle-orm/pg-core';
import { defineEnumCheck } from '../checks';
import { definePrimaryKey, instant, syncColumns, tenantColumns } from '../columns';

export const calls = pgTable(
  'calls',
  {
    ...tenantColumns,
    ...syncColumns,
    pbx_call_id: text().notNull(),
    direction: text({ enum: CALL_DIRECTIONS }).notNull(),
    phone: text(),
    status: text({ enum: CALL_STATUSES }).notNull(),
    started_at: instant().notNull(),
    duration_seconds: integer().notNull().default(0),
    returned_at: instant(),
  },
  (table) => [
    definePrimaryKey(table),
    unique().on(table.org_id, table.pbx_call_id),
    index().on(table.org_id, table.started_at, table.id),
    defineEnumCheck(table.status, CALL_STATUSES),
  ],
);
export type CallRow = typeof calls.$inferSelect;
