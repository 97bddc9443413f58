import { z } from 'zod';
import {
  createTextSchema,
  idSchema,
  localDateSchema,
  positiveAmountSchema,
} from '../common/fieldSchemas';

/** `repayment` pays an advance back. `opening` is an advance from before the shop used the app. */
export const BANK_TRANSFER_KINDS = ['incoming', 'repayment', 'opening'] as const;
export type BankTransferKind = (typeof BANK_TRANSFER_KINDS)[number];

export const MAX_TRANSFER_NUMBER_LENGTH = 30;
export const MAX_PAYER_ACCOUNT_LENGTH = 34;
export const MAX_PURPOSE_LENGTH = 500;

export const bankTransferSummarySchema = z
  .object({
    id: z.string(),
    client_id: z.string(),
    kind: z.enum(BANK_TRANSFER_KINDS),
    /** Positive when the client's balance grows. */
    amount: z.number(),
    date: z.string(),
    number: z.string(),
    invoice_id: z.string().nullable(),
    invoice_number: z.number().nullable(),
    /** Set on a reversal, which has the kind of its original and the opposite amount. */
    reversed_transfer_id: z.string().nullable(),
    is_reversed: z.boolean(),
    created_at: z.string(),
  })
  .meta({ id: 'BankTransferSummary' });
export type BankTransferSummary = z.output<typeof bankTransferSummarySchema>;

export const bankTransferSchema = bankTransferSummarySchema
  .extend({
    purpose: z.string(),
    /** The part that is in the client's advance. */
    unallocated_amount: z.number(),
    /** The net amount that each order holds now. */
    allocations: z.array(
      z.object({ order_id: z.string(), order_number: z.number(), amount: z.number() }),
    ),
  })
  .meta({ id: 'BankTransfer' });
export type BankTransfer = z.output<typeof bankTransferSchema>;

export const transferFieldsSchema = z.object({
  amount: positiveAmountSchema,
  date: localDateSchema,
  number: createTextSchema(MAX_TRANSFER_NUMBER_LENGTH).nullish(),
});
export type TransferFields = z.output<typeof transferFieldsSchema>;

export const createBankTransferSchema = transferFieldsSchema.extend({
  id: idSchema.optional(),
  client_id: idSchema,
  invoice_id: idSchema.nullish(),
  payer_account: createTextSchema(MAX_PAYER_ACCOUNT_LENGTH).optional(),
  purpose: createTextSchema(MAX_PURPOSE_LENGTH).optional(),
});
export type CreateBankTransferInput = z.output<typeof createBankTransferSchema>;

const statementTransferSchema = z.object({
  number: z.string(),
  /** The date on which the money reached the shop's account. */
  date: z.string(),
  amount: z.number(),
  payer_name: z.string(),
  payer_tax_id: z.string(),
  payer_account: z.string(),
  purpose: z.string(),
  client_id: z.string().nullable(),
  invoice_id: z.string().nullable(),
  invoice_number: z.number().nullable(),
  is_recorded: z.boolean(),
});
export type StatementTransfer = z.output<typeof statementTransferSchema>;

export const bankStatementSchema = z
  .object({ transfers: z.array(statementTransferSchema) })
  .meta({ id: 'BankStatement' });
export type BankStatement = z.output<typeof bankStatementSchema>;
