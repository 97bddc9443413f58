import type { ListResponse, PageQuery } from '@domkrat/core/api/envelope';
import type { AccountEntry, ClientBalance } from '@domkrat/core/balances/schemas';
import { idSchema, instantSchema, localDateSchema } from '@domkrat/core/common/fieldSchemas';
import { and, eq, ne, sql, type SQL } from 'drizzle-orm';
import { unionAll } from 'drizzle-orm/pg-core';
import { sortBy } from 'es-toolkit';
import { z } from 'zod';
import type { TenantContext } from '../../context';
import {
  matchAny,
  matchReference,
  matchRow,
  matchTenant,
  sumValues,
} from '../../database/conditions';
import { ORDER_AMOUNT_DUE } from '../../database/orderConditions';
import { decodeCursor, encodeCursor } from '../../database/pagination';
import { bankTransfers } from '../../database/schema/bankTransfers';
import { clients } from '../../database/schema/clients';
import { invoices } from '../../database/schema/invoices';
import { workOrders } from '../../database/schema/orders';
import { NotFoundError } from '../../errors';
import { getClient } from '../clients/queries';
import { listBankTransfers } from '../clients/transferQueries';
import { listInvoicesByIds, listUnpaidInvoices } from '../invoices/queries';

export type BalanceAmounts = Omit<ClientBalance, 'unpaid_invoices'>;

export async function getBalanceAmounts(
  context: TenantContext,
  clientId: string,
): Promise<BalanceAmounts> {
  const [amounts] = await context.database
    .select({
      debt: sumValues(ORDER_AMOUNT_DUE, eq(workOrders.status, 'closed')),
      advance_balance: clients.advance_balance,
      prepaid_amount: sumValues(workOrders.paid, ne(workOrders.status, 'closed')),
    })
    .from(clients)
    .leftJoin(workOrders, matchReference(workOrders, workOrders.client_id, clients))
    .where(matchRow(context, clients, clientId))
    .groupBy(clients.advance_balance);
  if (!amounts) {
    throw new NotFoundError('Client', clientId);
  }
  return amounts;
}

export async function getClientBalance(
  context: TenantContext,
  clientId: string,
): Promise<ClientBalance> {
  return {
    ...(await getBalanceAmounts(context, clientId)),
    unpaid_invoices: await listUnpaidInvoices(context, [clientId]),
  };
}

const entryKeySchema = z.tuple([localDateSchema, instantSchema, idSchema]);

/** Returns the client's invoices and transfers, newest first. */
export async function listAccountEntries(
  context: TenantContext,
  clientId: string,
  query: PageQuery,
): Promise<ListResponse<AccountEntry>> {
  const client = await getClient(context, clientId);
  const lastKey = query.cursor ? decodeCursor(query.cursor, entryKeySchema) : undefined;

  function matchEntries(table: typeof invoices | typeof bankTransfers): SQL | undefined {
    return and(
      matchTenant(context, table),
      eq(table.client_id, client.id),
      lastKey && sql`(${table.date}, ${table.created_at}, ${table.id}) < ${lastKey}`,
    );
  }

  const keys = await unionAll(
    context.database
      .select({ date: invoices.date, created_at: invoices.created_at, id: invoices.id })
      .from(invoices)
      .where(matchEntries(invoices)),
    context.database
      .select({
        date: bankTransfers.date,
        created_at: bankTransfers.created_at,
        id: bankTransfers.id,
      })
      .from(bankTransfers)
      .where(matchEntries(bankTransfers)),
  )
    .orderBy(sql`date desc, created_at desc, id desc`)
    .limit(query.limit + 1);
  const ids = keys.slice(0, query.limit).map(({ id }) => id);

  const pageInvoices = await listInvoicesByIds(context, ids);
  const pageTransfers = await listBankTransfers(context, matchAny(bankTransfers.id, ids));
  const data = sortBy<AccountEntry>(
    [
      ...pageInvoices.map((invoice) => ({ ...invoice, type: 'invoice' as const })),
      ...pageTransfers.map((transfer) => ({ ...transfer, type: 'bank_transfer' as const })),
    ],
    [({ id }) => ids.indexOf(id)],
  );

  const lastEntry = keys.length > query.limit ? data.at(-1) : undefined;
  return {
    data,
    next_cursor: lastEntry
      ? encodeCursor([lastEntry.date, lastEntry.created_at, lastEntry.id])
      : null,
  };
}
