import { FAILURE_REASONS } from '@domkrat/core/fiscal/failureReasons';
import {
  FISCAL_DOCUMENT_KINDS,
  FISCAL_DOCUMENT_STATUSES,
  type FiscalDetails,
  type ReceiptContent,
  type TaxSettings,
} from '@domkrat/core/fiscal/schemas';
import { UNMATCHED_RECEIPT_STATUSES } from '@domkrat/core/fiscal/unmatchedReceipts';
import { sql } from 'drizzle-orm';
import { boolean, index, integer, jsonb, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import type { DocumentTask, ReceiptTaskType } from '../../integrations/fiscalRegister/tasks';
import { defineEnumCheck } from '../checks';
import {
  defineForeignKey,
  definePrimaryKey,
  instant,
  kopecks,
  sequenceColumns,
  tenantColumns,
} from '../columns';
import { workOrders } from './orders';
import { cashShifts } from './shifts';

/** The documents that are synced with their shift. */
export const IS_SHIFT_DOCUMENT = sql`(kind = 'z_report' or (order_id is null and content is not null))`;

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
    /** Null for a document that is not a receipt. */
    tax_settings: jsonb().$type<TaxSettings>(),
    /** The register rejected `tax_settings`, so the organisation's corrected ones replace them. */
    is_tax_rejected: boolean().notNull().default(false),
    /** The fiscal document number that the register assigned. */
    receipt_ref: text(),
    fiscal_details: jsonb().$type<FiscalDetails>(),
    is_correction: boolean().notNull().default(false),
    /** The receipt with a wrong payment method that this one cancels or reissues. */
    corrected_document_id: uuid(),
    /** The director has confirmed that no unmatched receipt of the register is this one. */
    is_confirmed_new: boolean().notNull().default(false),
    /** For a reversal, the type of the duplicate that it cancels. */
    reversed_task_type: text().$type<ReceiptTaskType>(),
    /** The director who recorded a receipt issued elsewhere. */
    resolved_by: uuid(),
    failure_reason: text({ enum: FAILURE_REASONS }),
    failure_detail: text(),
    rejected_marking_codes: jsonb().$type<string[]>().notNull().default([]),
    failure_count: integer().notNull().default(0),
    /** Set exactly while `status` is pending or failed. */
    next_attempt_at: instant(),
    created_by: uuid().notNull(),
    created_at: instant().notNull(),
  },
  (table) => [
    definePrimaryKey(table),
    defineForeignKey(table, table.order_id, workOrders),
    defineForeignKey(table, table.shift_id, cashShifts),
    defineForeignKey(table, table.corrected_document_id, table),
    index().on(table.org_id, table.order_id),
    index().on(table.org_id, table.shift_id),
    index()
      .on(table.org_id, table.receipt_ref)
      .where(sql`receipt_ref is not null`),
    index('fiscal_documents_shift_documents_index')
      .on(table.org_id, table.shift_id)
      .where(IS_SHIFT_DOCUMENT),
    index('fiscal_documents_queue_index')
      .on(table.org_id, table.sequence)
      .where(sql`status in ('pending', 'failed')`),
    defineEnumCheck(table.kind, FISCAL_DOCUMENT_KINDS),
    defineEnumCheck(table.status, FISCAL_DOCUMENT_STATUSES),
  ],
);
export type FiscalDocumentRow = typeof fiscalDocuments.$inferSelect;

/** Written with literals, so that PostgreSQL can use the partial index with the same condition. */
export const IS_UNRESOLVED = sql`${fiscalDocuments.status} in ('pending', 'failed')`;

const ATTEMPT_STATUSES = ['unknown', 'executed', 'not_executed'] as const;

/** One request to the register, committed before it is sent. `id` is the request's uuid. */
export const fiscalAttempts = pgTable(
  'fiscal_attempts',
  {
    ...tenantColumns,
    /** Consecutive in the organisation. Only the last attempt can have status `unknown`. */
    number: integer().notNull(),
    document_id: uuid().notNull(),
    task: jsonb().$type<DocumentTask>().notNull(),
    /** False for a task that prepares the register, such as closing an expired shift. */
    completes_document: boolean().notNull(),
    /** The register's counters before sending. They reveal an execution whose result was lost. */
    last_document_number: integer().notNull(),
    cash_operation_count: integer().notNull(),
    status: text({ enum: ATTEMPT_STATUSES }).notNull().default('unknown'),
    error_code: integer(),
    is_print_pending: boolean().notNull().default(false),
    /** Set when polling or printing must continue after the document has left the queue. */
    follow_up_at: instant(),
    created_at: instant().notNull(),
  },
  (table) => [
    definePrimaryKey(table),
    defineForeignKey(table, table.document_id, fiscalDocuments),
    unique().on(table.org_id, table.number),
    index()
      .on(table.follow_up_at)
      .where(sql`follow_up_at is not null`),
    defineEnumCheck(table.status, ATTEMPT_STATUSES),
  ],
);
export type FiscalAttemptRow = typeof fiscalAttempts.$inferSelect;

/** Every document of the fiscal storage up to `last_document_number` is accounted for. */
export const registerCursors = pgTable('register_cursors', {
  org_id: uuid().primaryKey(),
  fn_number: text().notNull(),
  last_document_number: integer().notNull(),
});

/** A receipt that the register holds and that no fiscal document accounted for when it was found. */
export const unmatchedReceipts = pgTable(
  'unmatched_receipts',
  {
    ...tenantColumns,
    ...sequenceColumns,
    status: text({ enum: UNMATCHED_RECEIPT_STATUSES }).notNull().default('open'),
    fn_number: text().notNull(),
    document_number: text().notNull(),
    fiscal_details: jsonb().$type<FiscalDetails>(),
    dismissal_reason: text(),
    created_at: instant().notNull(),
  },
  (table) => [
    definePrimaryKey(table),
    unique().on(table.org_id, table.fn_number, table.document_number),
    index().on(table.org_id, table.status, table.sequence),
    defineEnumCheck(table.status, UNMATCHED_RECEIPT_STATUSES),
  ],
);
export type UnmatchedReceiptRow = typeof unmatchedReceipts.$inferSelect;
