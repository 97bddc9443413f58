import { bigint, index, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';

/** The last insert, update or deletion of each synced row. Only triggers write to this table. */
export const rowChanges = pgTable(
  'row_changes',
  {
    org_id: uuid().notNull(),
    table_name: text().notNull(),
    row_id: uuid().notNull(),
    change_revision: bigint({ mode: 'number' }).notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.org_id, table.row_id, table.table_name] }),
    index('row_changes_cursor_index').on(
      table.org_id,
      table.change_revision,
      table.row_id,
      table.table_name,
    ),
  ],
);
