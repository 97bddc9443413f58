// The only writer of `bank_transfers` and of a client's `advance_balance`.
import { and, eq, gt, sql } from 'drizzle-orm';
import { groupBy, sumBy } from 'es-toolkit';
import type { TenantContext, TenantWriteContext } from '../../context';
import { matchRow, matchTenant } from '../../database/conditions';
import { insertRows } from '../../database/insertRows';
import {
  bankTransfers,
  type BankTransferRow,
  type TransferPart,
} from '../../database/schema/bankTransfers';
import { addBankTransfersToDailyTotals } from '../dailyTotals/ledgerTotals';
import { addToClientBalances } from './clientWrites';

type NewTransfer = Pick<BankTransferRow, 'id' | 'client_id' | 'kind' | 'amount' | 'date'> &
  Partial<
    Pick<
      BankTransferRow,
      'payer_account' | 'purpose' | 'invoice_id' | 'reversed_transfer_id' | 'repaid_parts'
    >
  > & { number?: string | null };

/**
 * Received money enters the advance. A repayment or a reversal holds no advance of its own, so its
 * caller also changes the transfers that it affects.
 */
export async function recordBankTransfers(
  context: TenantWriteContext,
  transfers: readonly NewTransfer[],
): Promise<void> {
  const rows = transfers.map((transfer) => ({
    ...transfer,
    unallocated_amount: transfer.reversed_transfer_id ? 0 : Math.max(transfer.amount, 0),
    number: transfer.number ?? '',
    payer_account: transfer.payer_account ?? '',
    purpose: transfer.purpose ?? '',
    repaid_parts: transfer.repaid_parts ?? [],
    created_at: context.now,
  }));

  await insertRows(context, bankTransfers, rows);
  await addBankTransfersToDailyTotals(context, rows);
  await addToClientBalances(
    context,
    'advance_balance',
    rows.map(({ client_id, unallocated_amount }) => ({ client_id, amount: unallocated_amount })),
  );
}

export function negateParts(parts: readonly TransferPart[]): TransferPart[] {
  return parts.map(({ bank_transfer_id, amount }) => ({ bank_transfer_id, amount: -amount }));
}

/** Returns the leading `parts` that sum to at most `amount`; the last of them may be reduced. */
export function takeParts<Part extends { amount: number }>(
  parts: readonly Part[],
  amount: number,
): Part[] {
  const takenParts: Part[] = [];
  let remainingAmount = amount;

  for (const part of parts) {
    const takenAmount = Math.min(part.amount, remainingAmount);
    if (takenAmount > 0) {
      takenParts.push({ ...part, amount: takenAmount });
      remainingAmount -= takenAmount;
    }
  }
  return takenParts;
}

/** Adds each signed part to the unallocated amount of its transfer. */
export async function addToAdvance(
  context: TenantWriteContext,
  clientId: string,
  parts: readonly TransferPart[],
): Promise<void> {
  const partsByTransferId = groupBy(parts, (part) => part.bank_transfer_id);
  for (const [transferId, transferParts] of Object.entries(partsByTransferId)) {
    const amount = sumBy(transferParts, (part) => part.amount);
    await context.database
      .update(bankTransfers)
      .set({ unallocated_amount: sql`${bankTransfers.unallocated_amount} + ${amount}` })
      .where(matchRow(context, bankTransfers, transferId));
  }
  await addToClientBalances(
    context,
    'advance_balance',
    parts.map(({ amount }) => ({ client_id: clientId, amount })),
  );
}

/** Returns the parts that sum to the client's `advance_balance`, oldest first. */
export function listAdvanceParts(
  context: TenantContext,
  clientId: string,
): Promise<TransferPart[]> {
  return context.database
    .select({ bank_transfer_id: bankTransfers.id, amount: bankTransfers.unallocated_amount })
    .from(bankTransfers)
    .where(
      and(
        matchTenant(context, bankTransfers),
        eq(bankTransfers.client_id, clientId),
        gt(bankTransfers.unallocated_amount, 0),
      ),
    )
    .orderBy(bankTransfers.date, bankTransfers.sequence);
}
