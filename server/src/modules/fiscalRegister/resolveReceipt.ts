import { isSameReceipt, type ReceiptQrFields } from '@domkrat/core/fiscal/receiptQr';
import { isDocumentUnresolved } from '@domkrat/core/fiscal/schemas';
import { and, eq } from 'drizzle-orm';
import type { WriteContext } from '../../context';
import { matchTenant } from '../../database/conditions';
import { fiscalDocuments } from '../../database/schema/fiscal';
import { ConflictError, ForbiddenError, NotFoundError, ValidationError } from '../../errors';
import { getOperationType } from '../../integrations/fiscalRegister/taskExecution';
import { markFiscalised } from '../fiscal/documentQueue';
import { getFiscalDocument, type FiscalDocumentDetail } from '../fiscal/queries';
import { enqueueFiscalQueueJob } from '../fiscal/queueJob';
import { scheduleFollowUp } from './worker/attempts';
import { getReceiptTaskType } from './worker/buildReceiptTask';

function assertQrMatches(document: FiscalDocumentDetail, qr: ReceiptQrFields, now: string): void {
  if (qr.amount !== document.amount) {
    throw new ValidationError(
      'receipt_amount_mismatch',
      `QR amount ${qr.amount} differs from document amount ${document.amount}`,
      { amount: qr.amount, expected_amount: document.amount },
    );
  }

  const expectedOperationType = getOperationType(getReceiptTaskType(document, now));
  if (qr.operation_type !== expectedOperationType) {
    throw new ValidationError(
      'receipt_operation_mismatch',
      `QR operation type ${qr.operation_type} differs from expected ${expectedOperationType}`,
      { expected_operation_type: expectedOperationType },
    );
  }
}

async function assertNotRecorded(context: WriteContext, qr: ReceiptQrFields): Promise<void> {
  const documents = await context.database
    .select({ details: fiscalDocuments.fiscal_details })
    .from(fiscalDocuments)
    .where(
      and(
        matchTenant(context, fiscalDocuments),
        eq(fiscalDocuments.receipt_ref, qr.document_number),
      ),
    );

  if (documents.some(({ details }) => details && isSameReceipt(details, qr))) {
    throw new ConflictError(
      'receipt_already_recorded',
      `Document ${qr.document_number} of fiscal storage ${qr.fn_number} is already recorded`,
    );
  }
}

/** Records a receipt issued elsewhere as the document's receipt, which stops its sending. */
export async function resolveReceipt(
  context: WriteContext,
  documentId: string,
  qr: ReceiptQrFields,
): Promise<string> {
  const { employee } = context;
  if (employee.role !== 'director') {
    throw new ForbiddenError('permission_denied', `Employee ${employee.id} is not a director`);
  }

  const document = await getFiscalDocument(context, documentId);
  if (!document.content) {
    throw new NotFoundError('Receipt', documentId);
  }
  if (!isDocumentUnresolved(document)) {
    throw new ConflictError(
      'receipt_already_resolved',
      `Receipt ${document.id} has status ${document.status}`,
    );
  }
  assertQrMatches(document, qr, context.now);
  await assertNotRecorded(context, qr);

  await markFiscalised(context, document, {
    receipt_ref: qr.document_number,
    fiscal_details: qr,
    resolved_by: employee.id,
  });

  // The register may still issue its own receipt, so an attempt in flight stays polled.
  await scheduleFollowUp(context);
  await enqueueFiscalQueueJob(context.database, context.organisation.id);

  context.auditEvents.push({
    action: 'receipt.resolved',
    entity_id: document.id,
    order_id: document.order_id ?? undefined,
    details: { amount: qr.amount, fn_number: qr.fn_number, document_number: qr.document_number },
  });
  return document.id;
}
