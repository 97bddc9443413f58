import { randomUUID } from 'node:crypto';
import type { FiscalDocumentKind, ReceiptContent, TaxSettings } from '@domkrat/core/fiscal/schemas';
import { pick } from 'es-toolkit';
import type { TenantWriteContext, WriteContext } from '../../context';
import { fiscalDocuments, type FiscalDocumentRow } from '../../database/schema/fiscal';
import type { ReceiptTaskType } from '../../integrations/fiscalRegister/tasks';
import { enqueueFiscalQueueJob } from './queueJob';
import { loadReceiptAttributes } from './receiptAttributes';

export interface NewFiscalDocument {
  id?: string;
  kind: FiscalDocumentKind;
  shift_id: string;
  order_id?: string;
  /** Never negative. For an opening report, the float. */
  amount: number;
  /** Required for a receipt. */
  content?: ReceiptContent;
  /** Required for a receipt without `order_id`. */
  tax_settings?: TaxSettings | null;
  corrected_document_id?: string;
}

/** Stores a pending document and returns its id. The worker sends it after the commit. */
export async function createFiscalDocument(
  context: WriteContext,
  document: NewFiscalDocument,
): Promise<string> {
  const { id = randomUUID(), order_id, content } = document;
  const receiptAttributes =
    order_id && content
      ? await loadReceiptAttributes(context, { ...document, order_id, content })
      : {};

  await context.database.insert(fiscalDocuments).values({
    ...document,
    ...receiptAttributes,
    org_id: context.organisation.id,
    id,
    status: 'pending',
    next_attempt_at: context.now,
    created_by: context.employee.id,
    created_at: context.now,
  });
  await enqueueFiscalQueueJob(context.database, context.organisation.id);
  return id;
}

/** Stores the pending opposite of a duplicate of `document`, and returns its id. */
export async function createReversalDocument(
  context: TenantWriteContext,
  document: FiscalDocumentRow,
  duplicateTaskType: ReceiptTaskType,
): Promise<string> {
  const id = randomUUID();

  await context.database.insert(fiscalDocuments).values({
    ...pick(document, ['org_id', 'order_id', 'shift_id', 'amount', 'content', 'created_by']),
    id,
    kind: 'reversal',
    tax_settings: document.tax_settings,
    status: 'pending',
    reversed_task_type: duplicateTaskType,
    next_attempt_at: context.now,
    created_at: context.now,
  });
  return id;
}
