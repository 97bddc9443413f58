import { UNITS } from '@domkrat/core/common/quantity';
import { MOVEMENT_SOURCES, MOVEMENT_TYPES } from '@domkrat/core/stock/schemas';
import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { boolean, index, integer, jsonb, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import { defineCheck, defineEnumCheck, defineNonNegativeCheck } from '../checks';
import {
  defineForeignKey,
  definePrimaryKey,
  instant,
  kopecks,
  mergeColumns,
  percent,
  quantity,
  sequenceColumns,
  syncColumns,
  tenantColumns,
} from '../columns';
import { suppliers } from './suppliers';

export const categories = pgTable(
  'categories',
  {
    ...tenantColumns,
    ...syncColumns,
    name: text().notNull(),
    /** A deleted category keeps its row, because an edit made offline can still refer to it. */
    archived: boolean().notNull().default(false),
  },
  (table) => [definePrimaryKey(table)],
);
export type CategoryRow = typeof categories.$inferSelect;

/** An article without its letter case and separators. */
export function selectSkuKey(sku: SQLWrapper | string): SQL {
  return sql`upper(translate(${sku}, ' -./_', ''))`;
}

export const items = pgTable(
  'items',
  {
    ...tenantColumns,
    ...syncColumns,
    ...mergeColumns,
    category_id: uuid(),
    name: text().notNull(),
    sku: text().notNull().default(''),
    alternative_skus: jsonb().$type<string[]>().notNull().default([]),
    barcode: text().notNull().default(''),
    manufacturer: text().notNull().default(''),
    storage_location: text().notNull().default(''),
    unit: text({ enum: UNITS }).notNull().default('piece'),
    qty: quantity().notNull().default(0),
    min_qty: quantity().notNull().default(0),
    price: kopecks().notNull(),
    cost: kopecks().notNull().default(0),
    is_cost_unknown: boolean().notNull().default(false),
    // See `LotState` in core/src/stock/lots/itemStock.ts for the next four columns.
    last_lot_number: integer().notNull().default(0),
    last_cost: kopecks(),
    entered_cost: kopecks(),
    entered_cost_lot_number: integer().notNull().default(0),
    promo_pct: percent(),
    is_made_to_order: boolean().notNull().default(false),
    supplier_id: uuid(),
    is_marked: boolean().notNull().default(false),
    is_excisable: boolean().notNull().default(false),
    country_code: text().notNull().default(''),
    customs_declaration: text().notNull().default(''),
    open_container_code: text(),
    photos: text().array().notNull().default([]),
    archived: boolean().notNull().default(false),
  },
  (table) => [
    definePrimaryKey(table),
    defineForeignKey(table, table.category_id, categories),
    defineForeignKey(table, table.supplier_id, suppliers),
    index()
      .on(table.org_id, table.barcode)
      .where(sql`barcode <> ''`),
    index()
      .on(table.org_id, table.category_id)
      .where(sql`category_id is not null`),
    index('items_sku_key_index')
      .on(table.org_id, selectSkuKey(table.sku))
      .where(sql`sku <> ''`),
    index()
      .on(table.org_id, table.open_container_code)
      .where(sql`open_container_code is not null`),
    index('items_unknown_cost_index')
      .on(table.org_id, table.price)
      .where(sql`is_cost_unknown`),
    index('items_low_stock_index')
      .on(table.org_id, table.name)
      .where(sql`qty < min_qty`),
    defineNonNegativeCheck(table.price),
    defineNonNegativeCheck(table.cost),
    defineNonNegativeCheck(table.min_qty),
  ],
);
export type ItemRow = typeof items.$inferSelect;

export const stockMovements = pgTable(
  'stock_movements',
  {
    ...tenantColumns,
    ...sequenceColumns,
    item_id: uuid().notNull(),
    type: text({ enum: MOVEMENT_TYPES }).notNull(),
    source: text({ enum: MOVEMENT_SOURCES }).notNull(),
    ref_id: uuid(),
    /** Signed: negative when stock decreases. */
    qty: quantity().notNull(),
    /** The cost of one unit. */
    cost: kopecks().notNull(),
    /** The signed value of `qty` when the movement was recorded. */
    value: kopecks().notNull(),
    comment: text().notNull().default(''),
    created_by: uuid(),
    at: instant().notNull(),
  },
  (table) => [
    definePrimaryKey(table),
    defineForeignKey(table, table.item_id, items),
    index().on(table.org_id, table.item_id, table.at, table.sequence),
    index()
      .on(table.org_id, table.ref_id)
      .where(sql`source = 'stocktake'`),
    defineEnumCheck(table.type, MOVEMENT_TYPES),
    defineEnumCheck(table.source, MOVEMENT_SOURCES),
    defineNonNegativeCheck(table.cost),
    defineCheck(
      table.qty,
      sql`case type when 'adjust' then qty <> 0 when 'out' then qty < 0 else qty > 0 end`,
    ),
  ],
);
export type StockMovementRow = typeof stockMovements.$inferSelect;

/** Every price that an item has had, starting with the one that it was created with. */
export const priceChanges = pgTable(
  'price_changes',
  {
    ...tenantColumns,
    ...sequenceColumns,
    item_id: uuid().notNull(),
    price: kopecks().notNull(),
    created_by: uuid(),
    at: instant().notNull(),
  },
  (table) => [
    definePrimaryKey(table),
    defineForeignKey(table, table.item_id, items),
    index().on(table.org_id, table.item_id, table.at, table.sequence),
  ],
);

export const stocktakes = pgTable(
  'stocktakes',
  {
    ...tenantColumns,
    number: integer().notNull(),
    line_count: integer().notNull(),
    created_by: uuid().notNull(),
    created_at: instant().notNull(),
  },
  (table) => [definePrimaryKey(table), unique().on(table.org_id, table.number)],
);
export type StocktakeRow = typeof stocktakes.$inferSelect;

/** The difference of a line is not stored: it is the sum of the line's movements. */
export const stocktakeLines = pgTable(
  'stocktake_lines',
  {
    ...tenantColumns,
    ...sequenceColumns,
    stocktake_id: uuid().notNull(),
    item_id: uuid().notNull(),
    counted_qty: quantity().notNull(),
    counted_at: instant().notNull(),
    /** The cost of one unit when the stocktake was posted. */
    cost: kopecks().notNull(),
    /** True when the item already had a later count. */
    is_skipped: boolean().notNull(),
  },
  (table) => [
    definePrimaryKey(table),
    defineForeignKey(table, table.stocktake_id, stocktakes),
    defineForeignKey(table, table.item_id, items),
    index().on(table.org_id, table.stocktake_id),
    index().on(table.org_id, table.item_id, table.counted_at),
    defineNonNegativeCheck(table.counted_qty),
  ],
);
