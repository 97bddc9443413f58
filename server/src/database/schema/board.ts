import { SYSTEM_STATUSES } from '@domkrat/core/board/schemas';
import { integer, pgTable, text } from 'drizzle-orm/pg-core';
import { definePrimaryKey, syncColumns, tenantColumns } from '../columns';

export const boardColumns = pgTable(
  'board_columns',
  {
    ...tenantColumns,
    ...syncColumns,
    title: text().notNull(),
    position: integer().notNull(),
    system_status: text({ enum: SYSTEM_STATUSES }).notNull(),
  },
  (table) => [definePrimaryKey(table)],
);
export type BoardColumnRow = typeof boardColumns.$inferSelect;
