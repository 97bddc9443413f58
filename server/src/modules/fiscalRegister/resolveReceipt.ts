import type { ReceiptQrFields } from '@domkrat/core/fiscal/receiptQr';
import { eq } from 'drizzle-orm';
import type { WriteContext } from '../../context';
import {
  fiscalDocuments,
  type FiscalDocumentRow,
  type UnmatchedReceiptRow,
} from '../../database/schema/fiscal';
import { ConflictError, ForbiddenError, ValidationError } from '../../errors';
import { markFiscalised, requeueFailedDocuments } from '../fiscal/documentQueue';
import { getUnresolvedReceipt, isReceiptRecorded } from '../fiscal/queries';
import { enqueueFiscalQueueJob } from '../fiscal/queueJob';
import { saveUnmatchedStatus } from './recovery/unmatchedReceiptWrites';
import { scheduleFollowUp } from './worker/attempts';
import { getDocumentOperationType } from './worker/receiptTaskType';

function assertQrMatches(document: FiscalDocumentRow, qr: ReceiptQrFields): void {
  if (qr.amount !== document.amount) {
    throw new ValidationError(
      'receipt_amount_mismatch',
      `QR amount ${qr.amount} differs from document amount ${document.amount}`,
      { amount: qr.amount, expected_amount: document.amount },
    );
  }

  const expectedOperationType = getDocumentOperationType(document);
  if (qr.operation_type !== expectedOperationType) {
    throw new ValidationError(
      'receipt_operation_mismatch',
      `QR operation type ${qr.operation_type} differs from expected ${expectedOperationType}`,
      { expected_operation_type: expectedOperationType },
    );
  }
}

/** Makes an already issued receipt that of `document`, which stops its sending. */
export async function recordIssuedReceipt(
  context: WriteContext,
  document: FiscalDocumentRow,
  receipt: Pick<UnmatchedReceiptRow, 'fn_number' | 'document_number' | 'fiscal_details'>,
): Promise<void> {
  const { fn_number, document_number, fiscal_details } = receipt;
  if (fiscal_details) {
    assertQrMatches(document, fiscal_details);
  }
  if (await isReceiptRecorded(context, fn_number, document_number)) {
    throw new ConflictError(
      'receipt_already_recorded',
      `Document ${document_number} of fiscal storage ${fn_number} is already recorded`,
    );
  }

  await markFiscalised(context, document, {
    receipt_ref: document_number,
    fiscal_details,
    resolved_by: context.employee.id,
  });
  await saveUnmatchedStatus(context, receipt, 'attached');
  await requeueFailedDocuments(context, eq(fiscalDocuments.failure_reason, 'possible_duplicate'));

  // The register may still issue its own receipt, so an attempt in flight stays polled.
  await scheduleFollowUp(context);
  await enqueueFiscalQueueJob(context.database, context.organisation.id);
}

/** Records a receipt issued elsewhere, by its QR data. */
export async function resolveReceipt(
  context: WriteContext,
  documentId: string,
  qr: ReceiptQrFields,
): Promise<string> {
  const { employee } = context;
  if (employee.role !== 'director') {
    throw new ForbiddenError('permission_denied', `Employee ${employee.id} is not a director`);
  }

  const document = await getUnresolvedReceipt(context, documentId);
  await recordIssuedReceipt(context, document, { ...qr, fiscal_details: qr });

  context.auditEvents.push({
    action: 'receipt.resolved',
    entity_id: document.id,
    order_id: document.order_id ?? undefined,
    details: { amount: qr.amount, fn_number: qr.fn_number, document_number: qr.document_number },
  });
  return document.id;
}
