import { NOTIFICATION_KINDS } from '@domkrat/core/notifications/schemas';
import { boolean, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import {
  defineForeignKey,
  definePrimaryKey,
  instant,
  syncColumns,
  tenantColumns,
} from '../columns';
import { employees } from './employees';

export const notifications = pgTable(
  'notifications',
  {
    ...tenantColumns,
    ...syncColumns,
    employee_id: uuid().notNull(),
    kind: text({ enum: NOTIFICATION_KINDS }).notNull(),
    title: text().notNull(),
    body: text().notNull(),
    screen_path: text().notNull(),
    is_read: boolean().notNull().default(false),
    created_at: instant().notNull(),
  },
  (table) => [
    definePrimaryKey(table),
    defineForeignKey(table, table.employee_id, employees),
    index().on(table.org_id, table.employee_id, table.created_at),
  ],
);
