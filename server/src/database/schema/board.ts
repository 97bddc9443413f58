import { SYSTEM_STATUSES } from '@domkrat/core/board/schemas';
import { integer, pgTable, text } from 'drizzle-orm/pg-core';
import { defineEnumCheck } from '../checks';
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
  (table) => [definePrimaryKey(table), defineEnumCheck(table.system_status, SYSTEM_STATUSES)],
);
export type BoardColumnRow = typeof boardColumns.$inferSelect;
