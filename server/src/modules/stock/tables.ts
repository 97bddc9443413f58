import { UNITS } from '@domkrat/core/common/quantity';
import { MOVEMENT_SOURCES, MOVEMENT_TYPES } from '@domkrat/core/stock/schemas';
import { boolean, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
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
} from '../../database/columns';

export const categories = pgTable(
  'categories',
  { ...tenantColumns, ...syncColumns, name: text().notNull() },
  (table) => [definePrimaryKey(table)],
);

export const items = pgTable(
  'items',
  {
    ...tenantColumns,
    ...syncColumns,
    ...mergeColumns,
    category_id: uuid(),
    name: text().notNull(),
    sku: text().notNull().default(''),
    barcode: text().notNull().default(''),
    manufacturer: text().notNull().default(''),
    storage_location: text().notNull().default(''),
    unit: text({ enum: UNITS }).notNull().default('piece'),
    qty: quantity().notNull().default(0),
    min_qty: quantity().notNull().default(0),
    price: kopecks().notNull(),
    cost: kopecks().notNull().default(0),
    promo_pct: percent(),
    photos: text().array().notNull().default([]),
    archived: boolean().notNull().default(false),
  },
  (table) => [definePrimaryKey(table), defineForeignKey(table, table.category_id, categories)],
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
    /** Stock value before, plus the movement's signed value, minus stock value after. */
    cost_variance: kopecks().notNull(),
    comment: text().notNull().default(''),
    created_by: uuid(),
    at: instant().notNull(),
  },
  (table) => [
    definePrimaryKey(table),
    defineForeignKey(table, table.item_id, items),
    index().on(table.org_id, table.item_id, table.at, table.sequence),
  ],
);
