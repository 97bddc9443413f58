import type { Reconciliation, ReconciliationEntry } from '@domkrat/core/balances/schemas';
import { formatTransferTitle } from '@domkrat/core/bankTransfers/transferLabels';
import { getLocalDate } from '@domkrat/core/common/localTime';
import { KOPECKS_PER_ROUBLE } from '@domkrat/core/common/money';
import type { DateRange } from '@domkrat/core/finance/dateRanges';
import { TENDER_METHODS } from '@domkrat/core/payments/schemas';
import { and, eq, inArray, isNull, ne, type SQL } from 'drizzle-orm';
import { compact, partition, sortBy, sumBy } from 'es-toolkit';
import type { TenantContext } from '../../context';
import { matchReference, matchTenant, sumValues } from '../../database/conditions';
import { runTransaction } from '../../database/connection';
import { bankTransfers } from '../../database/schema/bankTransfers';
import { debtWriteOffs } from '../../database/schema/debtWriteOffs';
import { workOrders } from '../../database/schema/orders';
import { payments, saleEntries } from '../../database/schema/payments';
import { getClient } from '../clients/queries';
import { listBankTransfers } from '../clients/transferQueries';
import { matchOpeningDebt, OPENING_DEBT_NAME } from './openingBalances';

function matchClientOrders(context: TenantContext, clientId: string): SQL | undefined {
  return and(matchTenant(context, workOrders), eq(workOrders.client_id, clientId));
}

async function listOpeningDebts(
  context: TenantContext,
  clientId: string,
): Promise<ReconciliationEntry[]> {
  const { time_zone } = context.organisation;
  const orders = await context.database
    .select()
    .from(workOrders)
    .where(and(matchClientOrders(context, clientId), matchOpeningDebt(context)));

  return orders.flatMap(({ status, total, created_at, closed_at }) =>
    compact([
      { date: getLocalDate(created_at, time_zone), description: OPENING_DEBT_NAME, amount: total },
      status === 'cancelled' && {
        date: getLocalDate(closed_at ?? created_at, time_zone),
        description: 'Отмена начального долга',
        amount: -total,
      },
    ]),
  );
}

/** A day's sale entries are netted, so a change of cost or mechanic adds no row. */
async function listSales(context: TenantContext, clientId: string): Promise<ReconciliationEntry[]> {
  const { number, total, points_spent } = workOrders;
  const rows = await context.database
    .select({
      number,
      total,
      points_spent,
      date: saleEntries.date,
      amount: sumValues(saleEntries.amount),
    })
    .from(saleEntries)
    .innerJoin(workOrders, matchReference(saleEntries, saleEntries.order_id, workOrders))
    .where(and(matchTenant(context, saleEntries), eq(saleEntries.client_id, clientId)))
    .groupBy(number, total, points_spent, saleEntries.date)
    .orderBy(number, saleEntries.date);

  return rows.flatMap((row, index) => {
    const isHandoverDate = rows[index - 1]?.number !== row.number;
    const soldAmount = isHandoverDate ? row.total - row.points_spent * KOPECKS_PER_ROUBLE : 0;

    return [
      { date: row.date, description: `Акт выполненных работ № ${row.number}`, amount: soldAmount },
      {
        date: row.date,
        description: `Возврат по заказу № ${row.number}`,
        amount: row.amount - soldAmount,
      },
    ];
  });
}

/** The two entries of a method correction cancel out and are left out. */
async function listTillPayments(
  context: TenantContext,
  clientId: string,
): Promise<ReconciliationEntry[]> {
  const rows = await context.database
    .select({ number: workOrders.number, date: payments.date, amount: payments.amount })
    .from(payments)
    .innerJoin(workOrders, matchReference(payments, payments.order_id, workOrders))
    .where(
      and(
        matchClientOrders(context, clientId),
        isNull(payments.bank_transfer_id),
        ne(payments.kind, 'correction'),
        inArray(payments.method, TENDER_METHODS),
      ),
    )
    .orderBy(payments.sequence);

  return rows.map(({ number, date, amount }) => ({
    date,
    description: `${amount > 0 ? 'Оплата в кассу' : 'Возврат денег из кассы'} по заказу № ${number}`,
    amount: -amount,
  }));
}

async function listTransfers(
  context: TenantContext,
  clientId: string,
): Promise<ReconciliationEntry[]> {
  const transfers = await listBankTransfers(context, eq(bankTransfers.client_id, clientId));

  return transfers.map((transfer) => ({
    date: transfer.date,
    description: formatTransferTitle(transfer),
    amount: -transfer.amount,
  }));
}

async function listWriteOffs(
  context: TenantContext,
  clientId: string,
): Promise<ReconciliationEntry[]> {
  const rows = await context.database
    .select({ number: workOrders.number, date: debtWriteOffs.date, amount: debtWriteOffs.amount })
    .from(debtWriteOffs)
    .innerJoin(workOrders, matchReference(debtWriteOffs, debtWriteOffs.order_id, workOrders))
    .where(matchClientOrders(context, clientId))
    .orderBy(debtWriteOffs.created_at);

  return rows.map(({ number, date, amount }) => ({
    date,
    description: `${amount > 0 ? 'Списание' : 'Отмена списания'} долга по заказу № ${number}`,
    amount: -amount,
  }));
}

const ENTRY_SOURCES = [listOpeningDebts, listSales, listTillPayments, listTransfers, listWriteOffs];

/** Through today, `closing_balance` is the client's debt less the advance and the prepayments. */
export async function getReconciliation(
  context: TenantContext,
  clientId: string,
  range: DateRange,
): Promise<Reconciliation> {
  const client = await getClient(context, clientId);

  // One snapshot keeps a handover together with its payment during a concurrent write.
  const entryLists = await runTransaction(context.services.pool, 'snapshot', async (database) => {
    const lists: ReconciliationEntry[][] = [];
    for (const listEntries of ENTRY_SOURCES) {
      lists.push(await listEntries({ ...context, database }, client.id));
    }
    return lists;
  });

  const pastEntries = entryLists
    .flat()
    .filter(({ date, amount }) => amount !== 0 && date <= range.end_date);
  const [earlierEntries, entries] = partition(
    sortBy(pastEntries, ['date']),
    ({ date }) => date < range.start_date,
  );
  return {
    ...range,
    opening_balance: sumBy(earlierEntries, ({ amount }) => amount),
    closing_balance: sumBy(pastEntries, ({ amount }) => amount),
    entries,
  };
}
