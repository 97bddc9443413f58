import { isContentFailure } from '@domkrat/core/fiscal/failureReasons';
import { parseReceiptQr } from '@domkrat/core/fiscal/receiptQr';
import type { FiscalDetails } from '@domkrat/core/fiscal/schemas';
import { z } from 'zod';
import type { RegisterClient } from './registerClient';
import { RegisterError, UnknownDriverError } from './registerErrors';
import { runRepeatableTask } from './taskPolling';

const UUID_PATTERN = /[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}/;

const resultSchema = z.object({
  documentTLV: z.looseObject({
    fiscalDocumentType: z.string(),
    qr: z.string().catch(''),
    short: z.boolean().catch(false),
  }),
});

/** A document in the register's fiscal storage. */
export interface StoredDocument {
  number: number;
  /** Null when the register could not read the document. */
  type: string | null;
  /** False when tags may be missing, so that a null `documentId` proves nothing. */
  isComplete: boolean;
  /** The id of a fiscal document, from tag 1084. */
  documentId: string | null;
  fiscalDetails: FiscalDetails | null;
}

export function mayBeReceipt({ type }: StoredDocument): boolean {
  return type === null || type.startsWith('receipt');
}

/** Returns null when the register works but refuses to read this document. */
async function requestDocument(register: RegisterClient, number: number): Promise<unknown> {
  try {
    return await runRepeatableTask(register, {
      type: 'getFnDocument',
      fiscalDocumentNumber: number,
    });
  } catch (error) {
    const isRefusal = error instanceof RegisterError && isContentFailure(error.reason);
    if (isRefusal || error instanceof UnknownDriverError) {
      return null;
    }
    throw error;
  }
}

export async function readStoredDocument(
  register: RegisterClient,
  number: number,
): Promise<StoredDocument> {
  const tags = resultSchema.safeParse(await requestDocument(register, number)).data?.documentTLV;
  if (!tags) {
    return { number, type: null, isComplete: false, documentId: null, fiscalDetails: null };
  }

  return {
    number,
    type: tags.fiscalDocumentType,
    isComplete: !tags.short,
    // The protocol does not document how tag 1084 is nested, so its value is searched as text.
    documentId: UUID_PATTERN.exec(JSON.stringify(tags[1084] ?? tags))?.[0] ?? null,
    fiscalDetails: parseReceiptQr(tags.qr),
  };
}
