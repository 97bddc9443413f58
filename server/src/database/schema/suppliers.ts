import { PAYMENT_SOURCES } from '@domkrat/core/shifts/schemas';
import {
  SUPPLIER_ENTRY_TYPES,
  SUPPLIER_ORDER_STATUSES,
  type SupplierEntryLine,
  type SupplierOrderLine,
} from '@domkrat/core/suppliers/schemas';
import { sql } from 'drizzle-orm';
import {
  boolean,
  date,
  index,
  integer,
  jsonb,
  pgTable,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import { defineCheck, defineEnumCheck } from '../checks';
import {
  defineForeignKey,
  definePrimaryKey,
  instant,
  kopecks,
  mergeColumns,
  sequenceColumns,
  syncColumns,
  tenantColumns,
} from '../columns';

export const suppliers = pgTable(
  'suppliers',
  {
    ...tenantColumns,
    ...syncColumns,
    ...mergeColumns,
    name: text().notNull(),
    phone: text(),
    tax_id: text().notNull().default(''),
    notes: text().notNull().default(''),
    debt: kopecks().notNull().default(0),
    archived: boolean().notNull().default(false),
  },
  (table) => [definePrimaryKey(table)],
);
export type SupplierRow = typeof suppliers.$inferSelect;

export const supplierOrders = pgTable(
  'supplier_orders',
  {
    ...tenantColumns,
    number: integer().notNull(),
    supplier_id: uuid().notNull(),
    status: text({ enum: SUPPLIER_ORDER_STATUSES }).notNull().default('draft'),
    lines: jsonb().$type<SupplierOrderLine[]>().notNull(),
    expected_at: instant(),
    invoice_no: text().notNull().default(''),
    comment: text().notNull().default(''),
    /** A deleted order keeps its row, so that its number is never issued again. */
    archived: boolean().notNull().default(false),
    created_at: instant().notNull(),
  },
  (table) => [
    definePrimaryKey(table),
    defineForeignKey(table, table.supplier_id, suppliers),
    unique().on(table.org_id, table.number),
    index().on(table.org_id, table.supplier_id, table.number),
    index().on(table.org_id, table.status),
    defineEnumCheck(table.status, SUPPLIER_ORDER_STATUSES),
  ],
);
export type SupplierOrderRow = typeof supplierOrders.$inferSelect;

/** The ledger of supplier debt. A goods receipt or a return is an entry with `lines`. */
export const supplierEntries = pgTable(
  'supplier_entries',
  {
    ...tenantColumns,
    ...sequenceColumns,
    supplier_id: uuid().notNull(),
    supplier_order_id: uuid(),
    type: text({ enum: SUPPLIER_ENTRY_TYPES }).notNull(),
    /** Negative in a reversal, so the sum over type `payment` is the money paid to suppliers. */
    amount: kopecks().notNull(),
    debt_after: kopecks().notNull(),
    lines: jsonb().$type<SupplierEntryLine[]>().notNull().default([]),
    invoice_no: text().notNull().default(''),
    /** `invoice_no` without case, punctuation and the alphabet of lookalike letters. */
    invoice_key: text().notNull().default(''),
    invoice_date: date(),
    payment_source: text({ enum: PAYMENT_SOURCES }),
    comment: text().notNull().default(''),
    reversed_entry_id: uuid(),
    reversed_at: instant(),
    created_by: uuid().notNull(),
    at: instant().notNull(),
    /** The date of `at` in the organisation's time zone. */
    local_date: date().notNull(),
  },
  (table) => [
    definePrimaryKey(table),
    defineForeignKey(table, table.supplier_id, suppliers),
    defineForeignKey(table, table.supplier_order_id, supplierOrders),
    index().on(table.org_id, table.supplier_id, table.sequence),
    index().on(table.org_id, table.invoice_key),
    index()
      .on(table.org_id, table.supplier_order_id)
      .where(sql`supplier_order_id is not null`),
    index().on(table.org_id, table.type, table.local_date),
    index().using('gin', table.lines.op('jsonb_path_ops')),
    defineEnumCheck(table.type, SUPPLIER_ENTRY_TYPES),
    defineEnumCheck(table.payment_source, PAYMENT_SOURCES),
    defineCheck(
      table.amount,
      sql`case when reversed_entry_id is null then amount >= 0 else amount <= 0 end`,
    ),
  ],
);
export type SupplierEntryRow = typeof supplierEntries.$inferSelect;
