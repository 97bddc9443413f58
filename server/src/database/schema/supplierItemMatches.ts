import { pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import { defineForeignKey, definePrimaryKey, quantity, tenantColumns } from '../columns';
import { items } from './stock';
import { suppliers } from './suppliers';

/** The item that was last received for a line of a supplier's delivery notes. */
export const supplierItemMatches = pgTable(
  'supplier_item_matches',
  {
    ...tenantColumns,
    supplier_id: uuid().notNull(),
    /** The printed article and name as search keys. */
    sku_key: text().notNull(),
    name_key: text().notNull(),
    item_id: uuid().notNull(),
    /** The item's units in one printed unit. Null counts as 1. */
    pack_size: quantity(),
  },
  (table) => [
    definePrimaryKey(table),
    defineForeignKey(table, table.supplier_id, suppliers),
    defineForeignKey(table, table.item_id, items),
    unique('supplier_item_matches_line_unique').on(
      table.org_id,
      table.supplier_id,
      table.sku_key,
      table.name_key,
    ),
  ],
);
export type SupplierItemMatchRow = typeof supplierItemMatches.$inferSelect;
