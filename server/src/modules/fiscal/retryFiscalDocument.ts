import { SECOND_MS } from '@domkrat/core/common/localTime';
import { isDocumentUnresolved, type PaymentReceipt } from '@domkrat/core/fiscal/schemas';
import { eq } from 'drizzle-orm';
import type { TenantContext, WriteContext } from '../../context';
import { getRowById } from '../../database/rowsById';
import { fiscalDocuments } from '../../database/schema/fiscal';
import { payments, type PaymentRow } from '../../database/schema/payments';
import { NotFoundError } from '../../errors';
import { waitUntil } from '../../writes/waitUntil';
import { requeueFailedDocuments } from './documentQueue';
import { getFiscalDocument, type FiscalDocumentDetail } from './queries';
import { enqueueFiscalQueueJob } from './queueJob';

const OUTCOME_TIMEOUT_MS = 5 * SECOND_MS;

/** Makes an unresolved document due at once. Does nothing for any other. */
export async function retryFiscalDocument(
  context: WriteContext,
  documentId: string,
): Promise<string> {
  const document = await getFiscalDocument(context, documentId);

  if (isDocumentUnresolved(document)) {
    await requeueFailedDocuments(context, eq(fiscalDocuments.id, document.id));
    await enqueueFiscalQueueJob(context.database, context.organisation.id);
  }
  return document.id;
}

/** Returns the document once it is no longer pending, or after the timeout. */
export async function waitForDocumentOutcome(
  context: TenantContext,
  documentId: string,
): Promise<FiscalDocumentDetail> {
  await waitUntil(
    context,
    OUTCOME_TIMEOUT_MS,
    async () => (await getFiscalDocument(context, documentId)).status !== 'pending',
  );
  return getFiscalDocument(context, documentId);
}

function getReceiptId({ id, fiscal_document_id }: PaymentRow): string {
  if (fiscal_document_id === null) {
    throw new NotFoundError('The receipt of payment', id);
  }
  return fiscal_document_id;
}

export async function retryPaymentReceipt(
  context: WriteContext,
  paymentId: string,
): Promise<string> {
  const payment = await getRowById(context, payments, paymentId);
  await retryFiscalDocument(context, getReceiptId(payment));
  return payment.id;
}

export async function waitForPaymentReceipt(
  context: TenantContext,
  paymentId: string,
): Promise<PaymentReceipt> {
  const payment = await getRowById(context, payments, paymentId);
  const receipt = await waitForDocumentOutcome(context, getReceiptId(payment));
  if (receipt.status === 'skipped') {
    throw new Error(`Receipt ${receipt.id} has status skipped`);
  }

  return {
    ...payment,
    receipt_status: receipt.status,
    receipt_ref: receipt.receipt_ref,
    receipt_error: receipt.failure_reason ?? undefined,
  };
}
