import type { InvoiceBuyer, InvoiceSeller } from '@domkrat/core/invoices/schemas';
import { VAT_RATES } from '@domkrat/core/organisations/schemas';
import { sql } from 'drizzle-orm';
import { date, index, integer, jsonb, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import { defineCheck } from '../checks';
import {
  defineForeignKey,
  definePrimaryKey,
  instant,
  kopecks,
  sequenceColumns,
  tenantColumns,
} from '../columns';
import { clients } from './clients';
import { workOrders } from './orders';

/** The API's `status` and `amount_due` are derived from the orders of the lines. */
export const invoices = pgTable(
  'invoices',
  {
    ...tenantColumns,
    number: integer().notNull(),
    client_id: uuid().notNull(),
    date: date().notNull(),
    total: kopecks().notNull(),
    seller: jsonb().$type<InvoiceSeller>().notNull(),
    buyer: jsonb().$type<InvoiceBuyer>().notNull(),
    /** Set when the invoice is cancelled. */
    cancellation_reason: text(),
    created_at: instant().notNull(),
  },
  (table) => [
    definePrimaryKey(table),
    defineForeignKey(table, table.client_id, clients),
    unique().on(table.org_id, table.number),
    index().on(table.org_id, table.client_id, table.date),
  ],
);
export type InvoiceRow = typeof invoices.$inferSelect;

export const invoiceLines = pgTable(
  'invoice_lines',
  {
    ...tenantColumns,
    ...sequenceColumns,
    invoice_id: uuid().notNull(),
    order_id: uuid().notNull(),
    description: text().notNull(),
    vat_rate: text({ enum: VAT_RATES }).notNull(),
    amount: kopecks().notNull(),
    /** The order's `paid` when the invoice was issued. */
    paid_at_issue: kopecks().notNull(),
  },
  (table) => [
    definePrimaryKey(table),
    defineForeignKey(table, table.invoice_id, invoices),
    defineForeignKey(table, table.order_id, workOrders),
    index().on(table.org_id, table.invoice_id),
    index().on(table.org_id, table.order_id),
    defineCheck(table.amount, sql`amount > 0`),
  ],
);
