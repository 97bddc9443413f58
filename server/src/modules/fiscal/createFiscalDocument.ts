import { randomUUID } from 'node:crypto';
import type { FiscalDocumentKind, ReceiptContent } from '@domkrat/core/fiscal/schemas';
import { sql } from 'drizzle-orm';
import type { WriteContext } from '../../context';
import { awaitStatements } from '../../database/awaitStatements';
import { definePreparedQuery } from '../../database/connection';
import { fiscalDocuments } from '../../database/schema/fiscal';
import { enqueueFiscalQueueJob } from './queueJob';

export interface NewFiscalDocument {
  kind: FiscalDocumentKind;
  shift_id: string;
  order_id?: string;
  /** Never negative. For an opening report, the float. */
  amount: number;
  /** Required for a receipt. */
  content?: ReceiptContent;
}

const prepareDocumentInsert = definePreparedQuery((database) =>
  database
    .insert(fiscalDocuments)
    .values({
      org_id: sql.placeholder('orgId'),
      id: sql.placeholder('id'),
      kind: sql.placeholder('kind'),
      status: 'pending',
      order_id: sql.placeholder('orderId'),
      shift_id: sql.placeholder('shiftId'),
      amount: sql.placeholder('amount'),
      // A bare placeholder would store null as the JSON value null.
      content: sql`${sql.placeholder('contentJson')}::jsonb`,
      next_attempt_at: sql.placeholder('now'),
      created_by: sql.placeholder('employeeId'),
      created_at: sql.placeholder('now'),
    })
    .prepare('insert_fiscal_document'),
);

/** Stores a pending document and returns its id. The worker sends it after the commit. */
export async function createFiscalDocument(
  context: WriteContext,
  document: NewFiscalDocument,
): Promise<string> {
  const id = randomUUID();
  const values = {
    orgId: context.organisation.id,
    id,
    kind: document.kind,
    orderId: document.order_id ?? null,
    shiftId: document.shift_id,
    amount: document.amount,
    contentJson: document.content ? JSON.stringify(document.content) : null,
    employeeId: context.employee.id,
    now: context.now,
  };

  await awaitStatements(
    prepareDocumentInsert(context.database).execute(values),
    enqueueFiscalQueueJob(context.database, context.organisation.id),
  );
  return id;
}
