import { buildRequest, type ListRequest, type ReadRequest } from '@domkrat/core/api/buildRequest';
import { balanceEndpoints } from '@domkrat/core/balances/endpoints';
import type {
  AccountEntry,
  ClientBalance,
  OpeningBalanceInput,
  Reconciliation,
} from '@domkrat/core/balances/schemas';
import {
  dispatcherEndpoints,
  type DispatcherLink,
} from '@domkrat/core/clientPage/dispatcherEndpoints';
import type { DateRange } from '@domkrat/core/finance/dateRanges';
import { invoiceEndpoints } from '@domkrat/core/invoices/endpoints';
import type { CreateInvoiceInput, Invoice } from '@domkrat/core/invoices/schemas';
import type { OnlineWriteRequest } from '../../../sync/onlineWrites';

export function buildGetBalanceRequest(clientId: string): ReadRequest<ClientBalance> {
  return buildRequest(balanceEndpoints.getClientBalance, { params: { id: clientId } });
}

export function buildListAccountEntriesRequest(clientId: string): ListRequest<AccountEntry> {
  return buildRequest(balanceEndpoints.listAccountEntries, { params: { id: clientId }, query: {} });
}

export function buildGetReconciliationRequest(
  clientId: string,
  query: DateRange,
): ReadRequest<Reconciliation> {
  return buildRequest(balanceEndpoints.getReconciliation, { params: { id: clientId }, query });
}

export function buildOpeningBalanceRequest(
  clientId: string,
  body: OpeningBalanceInput,
): OnlineWriteRequest {
  return buildRequest(balanceEndpoints.createOpeningBalance, { params: { id: clientId }, body });
}

export function buildGetInvoiceRequest(id: string): ReadRequest<Invoice> {
  return buildRequest(invoiceEndpoints.getInvoice, { params: { id } });
}

export function buildCreateInvoiceRequest(body: CreateInvoiceInput): OnlineWriteRequest<Invoice> {
  return buildRequest(invoiceEndpoints.createInvoice, { body });
}

export function buildCancelInvoiceRequest(id: string, reason: string): OnlineWriteRequest {
  return buildRequest(invoiceEndpoints.cancelInvoice, { params: { id }, body: { reason } });
}

export function buildGetDispatcherLinkRequest(clientId: string): ReadRequest<DispatcherLink> {
  return buildRequest(dispatcherEndpoints.getDispatcherLink, { params: { id: clientId } });
}

export function buildIssueDispatcherLinkRequest(
  clientId: string,
): OnlineWriteRequest<DispatcherLink> {
  return buildRequest(dispatcherEndpoints.issueDispatcherLink, { params: { id: clientId } });
}

export function buildRevokeDispatcherLinkRequest(clientId: string): OnlineWriteRequest {
  return buildRequest(dispatcherEndpoints.revokeDispatcherLink, { params: { id: clientId } });
}
