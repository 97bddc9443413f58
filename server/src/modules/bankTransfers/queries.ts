import type { BankTransfer } from '@domkrat/core/bankTransfers/schemas';
import type { LocalDate } from '@domkrat/core/common/localTime';
import { and, eq, isNull, max, sql } from 'drizzle-orm';
import type { TenantContext } from '../../context';
import { matchAny, matchReference, matchTenant, sumValues } from '../../database/conditions';
import { bankTransfers } from '../../database/schema/bankTransfers';
import { workOrders } from '../../database/schema/orders';
import { payments } from '../../database/schema/payments';
import { NotFoundError } from '../../errors';
import { listBankTransfers, type TransferDetailRow } from '../clients/transferQueries';

function listAllocations(
  context: TenantContext,
  transferId: string,
): Promise<BankTransfer['allocations']> {
  return context.database
    .select({
      order_id: payments.order_id,
      order_number: workOrders.number,
      amount: sumValues(payments.amount),
    })
    .from(payments)
    .innerJoin(workOrders, matchReference(payments, payments.order_id, workOrders))
    .where(and(matchTenant(context, payments), eq(payments.bank_transfer_id, transferId)))
    .groupBy(payments.order_id, workOrders.number)
    .having(({ amount }) => sql`${amount} > 0`)
    .orderBy(max(payments.sequence));
}

export async function getBankTransfer(
  context: TenantContext,
  id: string,
): Promise<TransferDetailRow & BankTransfer> {
  const [transfer] = await listBankTransfers(context, eq(bankTransfers.id, id));
  if (!transfer) {
    throw new NotFoundError('Bank transfer', id);
  }

  return { ...transfer, allocations: await listAllocations(context, id) };
}

/** Returns the incoming transfers of `dates` that are not reversed. */
export async function listReceivedTransfers(
  context: TenantContext,
  dates: LocalDate[],
): Promise<TransferDetailRow[]> {
  const transfers = await listBankTransfers(
    context,
    and(
      matchAny(bankTransfers.date, dates),
      eq(bankTransfers.kind, 'incoming'),
      isNull(bankTransfers.reversed_transfer_id),
    ),
  );

  return transfers.filter((transfer) => !transfer.is_reversed);
}
