import { bigint, index, jsonb, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { definePrimaryKey, instant, syncColumns, tenantColumns } from '../columns';

/**
 * The last change of each synced row. A table that is not synced has one entry, whose `row_id` is
 * the organisation's id. Only triggers add to this table.
 */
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

export const editConflicts = pgTable(
  'edit_conflicts',
  {
    ...tenantColumns,
    ...syncColumns,
    table_name: text().notNull(),
    row_id: uuid().notNull(),
    row_name: text(),
    order_id: uuid(),
    winner_id: uuid(),
    loser_id: uuid(),
    winning_values: jsonb().$type<Record<string, unknown>>().notNull(),
    losing_values: jsonb().$type<Record<string, unknown>>().notNull(),
    created_at: instant().notNull(),
  },
  (table) => [definePrimaryKey(table)],
);
export type NewEditConflict = Omit<typeof editConflicts.$inferInsert, 'org_id'>;

/** Dates the revisions of an organisation for the pruning of `row_changes`. */
export const syncCheckpoints = pgTable('sync_checkpoints', {
  org_id: uuid().primaryKey(),
  /** The organisation's revision at `recorded_at`. */
  checkpoint_revision: bigint({ mode: 'number' }).notNull(),
  recorded_at: instant().notNull(),
  /** `row_changes` is complete only after this revision. */
  pruned_revision: bigint({ mode: 'number' }).notNull(),
});
