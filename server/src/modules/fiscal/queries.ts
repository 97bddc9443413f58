import type { Role } from '@domkrat/core/employees/permissions';
import {
  isDocumentUnresolved,
  RECEIPT_KINDS,
  type FiscalDocumentSummary,
  type ReceiptContent,
} from '@domkrat/core/fiscal/schemas';
import { and, eq, getTableColumns } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { pick } from 'es-toolkit';
import type { TenantContext } from '../../context';
import { matchAny, matchReference, matchRow, matchTenant } from '../../database/conditions';
import { getRowById } from '../../database/rowsById';
import { employees } from '../../database/schema/employees';
import {
  fiscalDocuments,
  IS_SHIFT_DOCUMENT,
  IS_UNRESOLVED,
  type FiscalDocumentRow,
} from '../../database/schema/fiscal';
import { workOrders } from '../../database/schema/orders';
import { ConflictError, NotFoundError } from '../../errors';

const correctedDocuments = alias(fiscalDocuments, 'corrected_documents');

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
  operator_role: Role;
  corrected_document: Pick<FiscalDocumentRow, 'created_at' | 'fiscal_details'> | null;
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
      operator_role: employees.role,
      corrected_document: {
        created_at: correctedDocuments.created_at,
        fiscal_details: correctedDocuments.fiscal_details,
      },
      order_number: workOrders.number,
    })
    .from(fiscalDocuments)
    .innerJoin(employees, matchReference(fiscalDocuments, fiscalDocuments.created_by, employees))
    .leftJoin(workOrders, matchReference(fiscalDocuments, fiscalDocuments.order_id, workOrders))
    .leftJoin(
      correctedDocuments,
      matchReference(fiscalDocuments, fiscalDocuments.corrected_document_id, correctedDocuments),
    )
    .where(matchRow(context, fiscalDocuments, documentId));

  if (!document) {
    throw new NotFoundError('Fiscal document', documentId);
  }
  return document;
}

/** Throws for a document that is not a pending or failed receipt. */
export async function getUnresolvedReceipt(
  context: TenantContext,
  documentId: string,
): Promise<FiscalDocumentRow & { content: ReceiptContent }> {
  const { content, ...document } = await getRowById(context, fiscalDocuments, documentId);

  if (!content) {
    throw new NotFoundError('Receipt', documentId);
  }
  if (!isDocumentUnresolved(document)) {
    throw new ConflictError(
      'receipt_already_resolved',
      `Receipt ${document.id} has status ${document.status}`,
    );
  }
  return { ...document, content };
}

/** A receipt that is known only by its number counts as one of any fiscal storage. */
export async function isReceiptRecorded(
  context: TenantContext,
  fnNumber: string,
  documentNumber: string,
): Promise<boolean> {
  const receipts = await context.database
    .select({ details: fiscalDocuments.fiscal_details })
    .from(fiscalDocuments)
    .where(
      and(
        matchTenant(context, fiscalDocuments),
        eq(fiscalDocuments.receipt_ref, documentNumber),
        matchAny(fiscalDocuments.kind, RECEIPT_KINDS),
      ),
    );

  return receipts.some(({ details }) => !details || details.fn_number === fnNumber);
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

/** Returns the shifts' Z reports, and their receipts that belong to no order. */
export function listShiftDocuments(
  context: TenantContext,
  shiftIds: readonly string[],
): Promise<FiscalDocumentSummary[]> {
  return context.database
    .select(summaryColumns)
    .from(fiscalDocuments)
    .where(
      and(
        matchTenant(context, fiscalDocuments),
        IS_SHIFT_DOCUMENT,
        matchAny(fiscalDocuments.shift_id, shiftIds),
      ),
    );
}
