import { BANK_TRANSFER_KINDS } from '@domkrat/core/bankTransfers/schemas';
import { sql } from 'drizzle-orm';
import { date, index, jsonb, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { defineCheck, defineEnumCheck } from '../checks';
import {
  defineForeignKey,
  definePrimaryKey,
  instant,
  kopecks,
  sequenceColumns,
  tenantColumns,
} from '../columns';
import { clients } from './clients';
import { invoices } from './invoices';

/** A part of one transfer. */
export interface TransferPart {
  bank_transfer_id: string;
  amount: number;
}

/** Append-only, except for `unallocated_amount`, which sums to the client's `advance_balance`. */
export const bankTransfers = pgTable(
  'bank_transfers',
  {
    ...tenantColumns,
    ...sequenceColumns,
    client_id: uuid().notNull(),
    kind: text({ enum: BANK_TRANSFER_KINDS }).notNull(),
    amount: kopecks().notNull(),
    unallocated_amount: kopecks().notNull(),
    date: date().notNull(),
    number: text().notNull(),
    payer_account: text().notNull(),
    purpose: text().notNull(),
    invoice_id: uuid(),
    reversed_transfer_id: uuid(),
    /** The advance that a repayment has paid back. */
    repaid_parts: jsonb().$type<TransferPart[]>().notNull(),
    created_at: instant().notNull(),
  },
  (table) => [
    definePrimaryKey(table),
    defineForeignKey(table, table.client_id, clients),
    defineForeignKey(table, table.invoice_id, invoices),
    defineForeignKey(table, table.reversed_transfer_id, table),
    index().on(table.org_id, table.client_id, table.date),
    index().on(table.org_id, table.date),
    uniqueIndex()
      .on(table.org_id, table.reversed_transfer_id)
      .where(sql`reversed_transfer_id is not null`),
    defineEnumCheck(table.kind, BANK_TRANSFER_KINDS),
    defineCheck(
      table.amount,
      sql`case when (kind = 'repayment') = (reversed_transfer_id is null) then amount < 0 else amount > 0 end`,
    ),
    defineCheck(
      table.unallocated_amount,
      sql`unallocated_amount between 0 and greatest(amount, 0)`,
    ),
  ],
);
export type BankTransferRow = typeof bankTransfers.$inferSelect;
