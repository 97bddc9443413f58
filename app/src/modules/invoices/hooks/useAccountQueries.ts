import { isOrderBillable } from '@domkrat/core/balances/debtRules';
import type { AccountEntry, ClientBalance, Reconciliation } from '@domkrat/core/balances/schemas';
import type { BankTransfer } from '@domkrat/core/bankTransfers/schemas';
import type { DateRange } from '@domkrat/core/finance/dateRanges';
import type { Invoice } from '@domkrat/core/invoices/schemas';
import type { WorkOrder } from '@domkrat/core/orders/schemas';
import type { UseQueryResult } from '@tanstack/react-query';
import { sortBy } from 'es-toolkit';
import { useServerList, useServerQuery, type ServerList } from '../../../api/useServerQuery';
import { useRows } from '../../../sync/useCache';
import {
  buildGetBalanceRequest,
  buildGetInvoiceRequest,
  buildGetReconciliationRequest,
  buildListAccountEntriesRequest,
} from '../services/accountRequests';
import { buildGetTransferRequest } from '../services/transferRequests';

export function useClientBalance(clientId: string): UseQueryResult<ClientBalance> {
  return useServerQuery(buildGetBalanceRequest(clientId));
}

export function useAccountEntries(clientId: string): ServerList<AccountEntry> {
  return useServerList(buildListAccountEntriesRequest(clientId));
}

export function useReconciliation(
  clientId: string,
  dateRange: DateRange,
): UseQueryResult<Reconciliation> {
  return useServerQuery(buildGetReconciliationRequest(clientId, dateRange));
}

export function useInvoice(id: string): UseQueryResult<Invoice> {
  return useServerQuery(buildGetInvoiceRequest(id));
}

export function useBankTransfer(id: string): UseQueryResult<BankTransfer> {
  return useServerQuery(buildGetTransferRequest(id));
}

/** Returns the client's orders that a new invoice can bill, by number. */
export function useUninvoicedOrders(
  clientId: string,
  { unpaid_invoices }: ClientBalance,
): WorkOrder[] {
  const invoicedIds = new Set(unpaid_invoices.flatMap((invoice) => invoice.order_ids));
  const orders = useRows('work_orders').filter(
    (order) =>
      order.client_id === clientId &&
      order.number !== null &&
      isOrderBillable(order) &&
      !invoicedIds.has(order.id),
  );

  return sortBy(orders, ['number']);
}
