import type { BankTransferSummary } from '@domkrat/core/bankTransfers/schemas';
import { and, getTableColumns, sql, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { TenantContext } from '../../context';
import { matchReference, matchTenant } from '../../database/conditions';
import { bankTransfers, type BankTransferRow } from '../../database/schema/bankTransfers';
import { invoices } from '../../database/schema/invoices';

const reversals = alias(bankTransfers, 'reversals');

export type TransferDetailRow = BankTransferRow &
  Pick<BankTransferSummary, 'invoice_number' | 'is_reversed'>;

/** Returns the transfers that satisfy `condition`, oldest first. */
export function listBankTransfers(
  context: TenantContext,
  condition: SQL | undefined,
): Promise<TransferDetailRow[]> {
  return context.database
    .select({
      ...getTableColumns(bankTransfers),
      invoice_number: invoices.number,
      is_reversed: sql<boolean>`${reversals.id} is not null`,
    })
    .from(bankTransfers)
    .leftJoin(invoices, matchReference(bankTransfers, bankTransfers.invoice_id, invoices))
    .leftJoin(reversals, matchReference(reversals, reversals.reversed_transfer_id, bankTransfers))
    .where(and(matchTenant(context, bankTransfers), condition))
    .orderBy(bankTransfers.date, bankTransfers.sequence);
}
