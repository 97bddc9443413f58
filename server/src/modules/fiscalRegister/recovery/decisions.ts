// What the director can do about a receipt that the register holds without a payment.
import type { UnmatchedReceiptStatus } from '@domkrat/core/fiscal/unmatchedReceipts';
import { eq } from 'drizzle-orm';
import type { WriteContext } from '../../../context';
import { getRowById } from '../../../database/rowsById';
import {
  fiscalDocuments,
  unmatchedReceipts,
  type UnmatchedReceiptRow,
} from '../../../database/schema/fiscal';
import { ConflictError } from '../../../errors';
import { requeueFailedDocuments } from '../../fiscal/documentQueue';
import { getUnresolvedReceipt } from '../../fiscal/queries';
import { enqueueFiscalQueueJob } from '../../fiscal/queueJob';
import { markConfirmedNew } from '../../fiscal/receiptAmendments';
import { retryFiscalDocument } from '../../fiscal/retryFiscalDocument';
import { recordIssuedReceipt } from '../resolveReceipt';
import { saveUnmatchedStatus } from './unmatchedReceiptWrites';

async function getReceiptWithStatus(
  context: WriteContext,
  id: string,
  expectedStatus: UnmatchedReceiptStatus,
): Promise<UnmatchedReceiptRow> {
  const receipt = await getRowById(context, unmatchedReceipts, id);

  if (receipt.status !== expectedStatus) {
    throw new ConflictError(
      'unmatched_receipt_changed',
      `Unmatched receipt ${id} has status ${receipt.status}, expected ${expectedStatus}`,
    );
  }
  return receipt;
}

function auditDecision(
  context: WriteContext,
  action: string,
  { id, fiscal_details, document_number }: UnmatchedReceiptRow,
  { order_id, reason }: { order_id?: string | null; reason?: string } = {},
): void {
  context.auditEvents.push({
    action,
    entity_id: id,
    order_id: order_id ?? undefined,
    details: { amount: fiscal_details?.amount, document_number, reason },
  });
}

/** Makes the register's receipt that of a re-entered payment, whose own receipt is then not sent. */
export async function attachUnmatchedReceipt(
  context: WriteContext,
  id: string,
  documentId: string,
): Promise<string> {
  const receipt = await getReceiptWithStatus(context, id, 'open');
  const document = await getUnresolvedReceipt(context, documentId);

  await recordIssuedReceipt(context, document, receipt);
  auditDecision(context, 'unmatched_receipt.attached', receipt, { order_id: document.order_id });
  return id;
}

/** Also releases the receipts that were held because they resemble this one. */
export async function dismissUnmatchedReceipt(
  context: WriteContext,
  id: string,
  reason: string,
): Promise<string> {
  const receipt = await getReceiptWithStatus(context, id, 'open');

  await saveUnmatchedStatus(context, receipt, 'dismissed', reason);
  await requeueFailedDocuments(context, eq(fiscalDocuments.failure_reason, 'possible_duplicate'));
  await enqueueFiscalQueueJob(context.database, context.organisation.id);
  auditDecision(context, 'unmatched_receipt.dismissed', receipt, { reason });
  return id;
}

export async function reopenUnmatchedReceipt(context: WriteContext, id: string): Promise<string> {
  const receipt = await getReceiptWithStatus(context, id, 'dismissed');

  await saveUnmatchedStatus(context, receipt, 'open');
  auditDecision(context, 'unmatched_receipt.reopened', receipt);
  return id;
}

/** Sends a held receipt: its payment only has the same amount as an unmatched receipt. */
export async function confirmNewReceipt(
  context: WriteContext,
  documentId: string,
): Promise<string> {
  const { id, order_id, amount } = await getUnresolvedReceipt(context, documentId);

  await markConfirmedNew(context, id);
  context.auditEvents.push({
    action: 'receipt.confirmed_new',
    entity_id: id,
    order_id: order_id ?? undefined,
    details: { amount },
  });
  return retryFiscalDocument(context, id);
}
