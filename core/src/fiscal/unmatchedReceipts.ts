import { z } from 'zod';
import { pageQuerySchema } from '../api/envelope';
import { idSchema, shortTextSchema } from '../common/fieldSchemas';
import { fiscalDetailsSchema } from './schemas';

export const UNMATCHED_RECEIPT_STATUSES = ['open', 'attached', 'dismissed'] as const;
export type UnmatchedReceiptStatus = (typeof UNMATCHED_RECEIPT_STATUSES)[number];

/** A receipt that the register holds and that no fiscal document accounts for. */
export const unmatchedReceiptSchema = z
  .object({
    id: z.string(),
    status: z.enum(UNMATCHED_RECEIPT_STATUSES),
    document_number: z.string(),
    /** Null when the register did not return the content of the document. */
    fiscal_details: fiscalDetailsSchema.nullable(),
    dismissal_reason: z.string().nullable(),
    /** When the worker found it. */
    created_at: z.string(),
    /** The unsent receipts to which it can be attached. */
    candidates: z.array(
      z.object({
        fiscal_document_id: z.string(),
        /** Null for the receipt of a repaid advance. */
        order_number: z.number().nullable(),
        amount: z.number(),
        created_at: z.string(),
      }),
    ),
  })
  .meta({ id: 'UnmatchedReceipt' });
export type UnmatchedReceipt = z.output<typeof unmatchedReceiptSchema>;
export type ReceiptCandidate = UnmatchedReceipt['candidates'][number];

export const unmatchedReceiptQuerySchema = pageQuerySchema.extend({
  status: z.enum(UNMATCHED_RECEIPT_STATUSES).default('open'),
});
export type UnmatchedReceiptQuery = z.output<typeof unmatchedReceiptQuerySchema>;

export const attachReceiptSchema = z.object({ fiscal_document_id: idSchema });

export const dismissReceiptSchema = z.object({ reason: shortTextSchema.min(1, 'Укажите причину') });
