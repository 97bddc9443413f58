// A restored database lacks the outcomes of everything that was sent after its backup. The register
// still holds those receipts, so they are read before anything is sent.
import { addDays, getLocalDate } from '@domkrat/core/common/localTime';
import { isDocumentUnresolved } from '@domkrat/core/fiscal/schemas';
import type { TenantContext, TenantWriteContext } from '../../../context';
import { findRowById } from '../../../database/rowsById';
import { fiscalDocuments, type FiscalAttemptRow } from '../../../database/schema/fiscal';
import type { RegisterClient } from '../../../integrations/fiscalRegister/registerClient';
import type { RegisterState } from '../../../integrations/fiscalRegister/registerState';
import {
  mayBeReceipt,
  readStoredDocument,
  type StoredDocument,
} from '../../../integrations/fiscalRegister/storedDocuments';
import { runTenantWrite } from '../../../writes/runTenantWrite';
import { listQueuedDocuments, markFiscalised } from '../../fiscal/documentQueue';
import { isReceiptRecorded } from '../../fiscal/queries';
import { findLastAttempt } from '../worker/attempts';
import { findCursor, saveCursor } from './registerCursor';
import { insertUnmatchedReceipt } from './unmatchedReceiptWrites';

/** The number of documents that one step reads and commits. */
const BATCH_SIZE = 20;
/** Document 1 of a fiscal storage is its registration report. */
const FIRST_RECEIPT_NUMBER = 2;

/**
 * Returns the cursor of a fiscal storage that has none. Its history belongs to other software, so
 * only receipts that may be ours and are no older than the queue are left to read.
 */
async function findInitialCursor(
  context: TenantContext,
  register: RegisterClient,
  { fnNumber, lastDocumentNumber }: RegisterState,
): Promise<number> {
  const [oldestDocument] = await listQueuedDocuments(context);
  const queueStart = oldestDocument?.created_at ?? context.now;
  // One more day allows for a register with a wrong clock or time zone.
  const minDate = addDays(getLocalDate(queueStart, context.organisation.time_zone), -1);
  let cursor = lastDocumentNumber;

  for (let number = lastDocumentNumber; number >= FIRST_RECEIPT_NUMBER; number--) {
    const document = await readStoredDocument(register, number);
    if (!mayBeReceipt(document)) {
      continue;
    }

    const { fiscalDetails, documentId, isComplete } = document;
    const isRecent = fiscalDetails ? fiscalDetails.issued_at >= minDate : !!documentId;
    if (!isRecent || (await isReceiptRecorded(context, fnNumber, String(number)))) {
      break;
    }
    if (documentId || !isComplete) {
      cursor = number - 1;
    }
  }
  return cursor;
}

/** Adopts the receipt of a queued document, and lists a receipt that belongs to no document. */
async function accountForReceipt(
  context: TenantWriteContext,
  fn_number: string,
  { number, type, documentId, fiscalDetails: fiscal_details }: StoredDocument,
): Promise<void> {
  const document_number = String(number);
  const document = documentId && (await findRowById(context, fiscalDocuments, documentId));

  if (document && isDocumentUnresolved(document)) {
    await markFiscalised(context, document, {
      receipt_ref: document_number,
      fiscal_details,
      is_correction: type === 'receiptCorrection',
    });
  } else if (!document && !(await isReceiptRecorded(context, fn_number, document_number))) {
    await insertUnmatchedReceipt(context, { fn_number, document_number, fiscal_details });
  }
}

/**
 * Accounts for the next batch of documents that the register stored without the database knowing.
 * Returns false when there were none, which is the condition for sending.
 */
export async function readUnknownDocuments(
  context: TenantContext,
  register: RegisterClient,
  state: RegisterState,
  lastAttempt: FiscalAttemptRow | undefined,
): Promise<boolean> {
  const storedCursor = await findCursor(context, state.fnNumber);
  if (storedCursor !== undefined && storedCursor >= state.lastDocumentNumber) {
    return false;
  }

  const cursor = storedCursor ?? (await findInitialCursor(context, register, state));
  const nextCursor = Math.min(cursor + BATCH_SIZE, state.lastDocumentNumber);
  const documents: StoredDocument[] = [];
  for (let number = cursor + 1; number <= nextCursor; number++) {
    documents.push(await readStoredDocument(register, number));
  }

  await runTenantWrite(context.services, context.organisation.id, async (writeContext) => {
    // Another worker has sent a task meanwhile, and will record its document itself.
    if ((await findLastAttempt(writeContext))?.id !== lastAttempt?.id) {
      return;
    }

    for (const document of documents.filter(mayBeReceipt)) {
      await accountForReceipt(writeContext, state.fnNumber, document);
    }
    await saveCursor(writeContext, state.fnNumber, nextCursor);
  });
  return true;
}
