import { MOVEMENT_SOURCES } from '@domkrat/core/stock/schemas';
import { and, eq, sql } from 'drizzle-orm';
import {
  boolean,
  date,
  foreignKey,
  index,
  integer,
  pgTable,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import { defineCheck, defineEnumCheck, defineNonNegativeCheck } from '../checks';
import {
  defineForeignKey,
  definePrimaryKey,
  instant,
  kopecks,
  quantity,
  sequenceColumns,
  tenantColumns,
} from '../columns';
import { items } from './stock';

const valuedQuantityColumns = {
  ...tenantColumns,
  item_id: uuid('item_id').notNull(),
  source: text('source', { enum: MOVEMENT_SOURCES }).notNull(),
  origin_id: uuid('origin_id').notNull(),
  qty: quantity('qty').notNull(),
  value: kopecks('value').notNull(),
  is_cost_unknown: boolean('is_cost_unknown').notNull(),
  at: instant('at').notNull(),
};

/** See `Lot` in core/src/stock/lots/itemStock.ts. */
export const stockLots = pgTable(
  'stock_lots',
  {
    ...valuedQuantityColumns,
    number: integer().notNull(),
    ref_id: uuid(),
    /** Not a foreign key: it outlives the line, so that an unfitted part can be found. */
    order_line_id: uuid(),
    remaining_qty: quantity().notNull(),
    remaining_value: kopecks().notNull(),
    cost_origin_id: uuid(),
  },
  (table) => [
    definePrimaryKey(table),
    defineForeignKey(table, table.item_id, items),
    unique().on(table.org_id, table.item_id, table.number),
    index('stock_lots_on_hand_index')
      .on(table.org_id, table.item_id)
      .where(sql`remaining_qty > 0`),
    index('stock_lots_unfitted_index')
      .on(table.org_id, table.at)
      .where(sql`remaining_qty > 0 and order_line_id is not null`),
    index('stock_lots_unknown_cost_index')
      .on(table.org_id, table.item_id)
      .where(sql`is_cost_unknown`),
    defineEnumCheck(table.source, MOVEMENT_SOURCES),
    defineCheck(table.remaining_qty, sql`qty > 0 and remaining_qty between 0 and qty`),
    defineCheck(table.remaining_value, sql`remaining_value between 0 and value`),
  ],
);
export type StockLotRow = typeof stockLots.$inferSelect;

/** See `Allocation` in core/src/stock/lots/itemStock.ts. A row without a lot is a shortfall. */
export const stockAllocations = pgTable(
  'stock_allocations',
  { ...valuedQuantityColumns, ...sequenceColumns, lot_number: integer() },
  (table) => [
    definePrimaryKey(table),
    foreignKey({
      name: 'stock_allocations_lot_fk',
      columns: [table.org_id, table.item_id, table.lot_number],
      foreignColumns: [stockLots.org_id, stockLots.item_id, stockLots.number],
    }),
    index().on(table.org_id, table.item_id, table.lot_number),
    index('stock_allocations_unknown_cost_index')
      .on(table.org_id, table.item_id)
      .where(sql`is_cost_unknown`),
    unique('stock_allocations_origin_lot_unique')
      .on(table.org_id, table.origin_id, table.item_id, table.lot_number)
      .nullsNotDistinct(),
    defineEnumCheck(table.source, MOVEMENT_SOURCES),
    defineCheck(table.qty, sql`qty > 0`),
    defineNonNegativeCheck(table.value),
  ],
);

/** Joins an allocation with its lot. */
export const allocatedLotCondition = and(
  eq(stockLots.org_id, stockAllocations.org_id),
  eq(stockLots.item_id, stockAllocations.item_id),
  eq(stockLots.number, stockAllocations.lot_number),
);

/** A ledger of the effects on profit that neither a movement nor a sale entry holds. */
export const costCorrections = pgTable(
  'cost_corrections',
  {
    ...tenantColumns,
    item_id: uuid().notNull(),
    date: date().notNull(),
    stock_losses: kopecks().notNull(),
    cost_of_goods: kopecks().notNull(),
    created_by: uuid(),
  },
  (table) => [definePrimaryKey(table), defineForeignKey(table, table.item_id, items)],
);
