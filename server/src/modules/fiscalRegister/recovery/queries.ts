import type { ListResponse } from '@domkrat/core/api/envelope';
import type {
  UnmatchedReceipt,
  UnmatchedReceiptQuery,
  UnmatchedReceiptStatus,
} from '@domkrat/core/fiscal/unmatchedReceipts';
import { and, eq, isNotNull, sql, type SQL } from 'drizzle-orm';
import type { TenantContext } from '../../../context';
import { matchReference, matchTenant } from '../../../database/conditions';
import { createPagination } from '../../../database/pagination';
import { getRowById } from '../../../database/rowsById';
import {
  fiscalDocuments,
  unmatchedReceipts,
  type FiscalDocumentRow,
  type UnmatchedReceiptRow,
} from '../../../database/schema/fiscal';
import { workOrders } from '../../../database/schema/orders';
import { matchQueuedDocuments } from '../../fiscal/documentQueue';
import { getDocumentOperationType } from '../worker/receiptTaskType';

interface QueuedReceipt {
  document: FiscalDocumentRow;
  order_number: number | null;
}

export function matchReceiptStatus(
  context: TenantContext,
  status: UnmatchedReceiptStatus,
): SQL | undefined {
  return and(matchTenant(context, unmatchedReceipts), eq(unmatchedReceipts.status, status));
}

/** A receipt whose content is unknown may be that of any document that was queued when it was found. */
export function isPossibleMatch(
  receipt: UnmatchedReceiptRow,
  document: FiscalDocumentRow,
): boolean {
  const details = receipt.fiscal_details;
  if (!details) {
    return document.created_at <= receipt.created_at;
  }
  return (
    details.amount === document.amount &&
    details.operation_type === getDocumentOperationType(document)
  );
}

export async function hasPossibleMatch(
  context: TenantContext,
  document: FiscalDocumentRow,
): Promise<boolean> {
  const amount = sql`(${unmatchedReceipts.fiscal_details} ->> 'amount')::bigint`;
  const receipts = await context.database
    .select()
    .from(unmatchedReceipts)
    .where(
      and(matchReceiptStatus(context, 'open'), sql`coalesce(${amount} = ${document.amount}, true)`),
    );

  return receipts.some((receipt) => isPossibleMatch(receipt, document));
}

function listQueuedReceipts(context: TenantContext): Promise<QueuedReceipt[]> {
  return context.database
    .select({ document: fiscalDocuments, order_number: workOrders.number })
    .from(fiscalDocuments)
    .leftJoin(workOrders, matchReference(fiscalDocuments, fiscalDocuments.order_id, workOrders))
    .where(matchQueuedDocuments(context, isNotNull(fiscalDocuments.content)))
    .orderBy(fiscalDocuments.sequence);
}

function addCandidates(receipt: UnmatchedReceiptRow, queue: QueuedReceipt[]): UnmatchedReceipt {
  const candidates = queue
    .filter(({ document }) => receipt.status === 'open' && isPossibleMatch(receipt, document))
    .map(({ document: { id, amount, created_at }, order_number }) => ({
      fiscal_document_id: id,
      order_number,
      amount,
      created_at,
    }));

  return { ...receipt, candidates };
}

export async function getUnmatchedReceipt(
  context: TenantContext,
  id: string,
): Promise<UnmatchedReceipt> {
  const receipt = await getRowById(context, unmatchedReceipts, id);
  return addCandidates(receipt, await listQueuedReceipts(context));
}

export async function listUnmatchedReceipts(
  context: TenantContext,
  query: UnmatchedReceiptQuery,
): Promise<ListResponse<UnmatchedReceipt>> {
  const pagination = createPagination(query, unmatchedReceipts.sequence, unmatchedReceipts.id);
  const rows = await context.database
    .select()
    .from(unmatchedReceipts)
    .where(and(matchReceiptStatus(context, query.status), pagination.condition))
    .orderBy(...pagination.order)
    .limit(pagination.rowLimit);
  const queue = rows.length > 0 ? await listQueuedReceipts(context) : [];

  const page = pagination.buildPage(rows);
  return { ...page, data: page.data.map((receipt) => addCandidates(receipt, queue)) };
}
