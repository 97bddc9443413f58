import {
  FISCAL_DOCUMENT_KINDS,
  FISCAL_DOCUMENT_STATUSES,
  type ReceiptContent,
} from '@domkrat/core/fiscal/schemas';
import { index, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import {
  defineForeignKey,
  definePrimaryKey,
  instant,
  kopecks,
  sequenceColumns,
  tenantColumns,
} from '../../database/columns';
import { workOrders } from '../orders/tables';
import { cashShifts } from '../shifts/tables';

export const fiscalDocuments = pgTable(
  'fiscal_documents',
  {
    ...tenantColumns,
    ...sequenceColumns,
    kind: text({ enum: FISCAL_DOCUMENT_KINDS }).notNull(),
    status: text({ enum: FISCAL_DOCUMENT_STATUSES }).notNull(),
    order_id: uuid(),
    shift_id: uuid().notNull(),
    amount: kopecks().notNull(),
    /** Null for a document that is not a receipt. */
    content: jsonb().$type<ReceiptContent>(),
    receipt_ref: text(),
    failure_reason: text(),
    next_attempt_at: instant(),
    created_by: uuid().notNull(),
    created_at: instant().notNull(),
  },
  (table) => [
    definePrimaryKey(table),
    defineForeignKey(table, table.order_id, workOrders),
    defineForeignKey(table, table.shift_id, cashShifts),
    index().on(table.org_id, table.order_id),
    index().on(table.org_id, table.shift_id),
  ],
);
export type FiscalDocumentRow = typeof fiscalDocuments.$inferSelect;
