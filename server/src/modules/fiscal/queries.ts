import { RECEIPT_KINDS, type FiscalDocumentSummary } from '@domkrat/core/fiscal/schemas';
import { and, eq, getTableColumns, sql } from 'drizzle-orm';
import { pick } from 'es-toolkit';
import type { TenantContext } from '../../context';
import { matchAny, matchReference, matchRow, matchTenant } from '../../database/conditions';
import { employees } from '../../database/schema/employees';
import { fiscalDocuments, type FiscalDocumentRow } from '../../database/schema/fiscal';
import { workOrders } from '../../database/schema/orders';
import { NotFoundError } from '../../errors';

/** Written with literals, so that PostgreSQL can use the partial index with the same condition. */
export const IS_UNRESOLVED = sql`${fiscalDocuments.status} in ('pending', 'failed')`;

const summaryColumns = pick(getTableColumns(fiscalDocuments), [
  'id',
  'kind',
  'status',
  'order_id',
  'shift_id',
  'amount',
  'receipt_ref',
  'failure_reason',
  'next_attempt_at',
  'created_at',
]);

export interface FiscalDocumentDetail extends FiscalDocumentRow {
  operator_name: string;
  order_number: number | null;
}

export async function getFiscalDocument(
  context: TenantContext,
  documentId: string,
): Promise<FiscalDocumentDetail> {
  const [document] = await context.database
    .select({
      ...getTableColumns(fiscalDocuments),
      operator_name: employees.name,
      order_number: workOrders.number,
    })
    .from(fiscalDocuments)
    .innerJoin(employees, matchReference(fiscalDocuments, fiscalDocuments.created_by, employees))
    .leftJoin(workOrders, matchReference(fiscalDocuments, fiscalDocuments.order_id, workOrders))
    .where(matchRow(context, fiscalDocuments, documentId));

  if (!document) {
    throw new NotFoundError('Fiscal document', documentId);
  }
  return document;
}

/** Returns the shift's pending and failed receipts, oldest first. */
export function listUnresolvedReceipts(
  context: TenantContext,
  shiftId: string,
): Promise<FiscalDocumentSummary[]> {
  return context.database
    .select(summaryColumns)
    .from(fiscalDocuments)
    .where(
      and(
        matchTenant(context, fiscalDocuments),
        IS_UNRESOLVED,
        eq(fiscalDocuments.shift_id, shiftId),
        matchAny(fiscalDocuments.kind, RECEIPT_KINDS),
      ),
    )
    .orderBy(fiscalDocuments.sequence);
}

export function listZReports(
  context: TenantContext,
  shiftIds: readonly string[],
): Promise<FiscalDocumentSummary[]> {
  return context.database
    .select(summaryColumns)
    .from(fiscalDocuments)
    .where(
      and(
        matchTenant(context, fiscalDocuments),
        sql`${fiscalDocuments.kind} = 'z_report'`,
        matchAny(fiscalDocuments.shift_id, shiftIds),
      ),
    );
}
