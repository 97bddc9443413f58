import type { ListResponse, PageQuery } from '@domkrat/core/api/envelope';
import type { ShiftPayment } from '@domkrat/core/shifts/schemas';
import { and, eq, getTableColumns, sql } from 'drizzle-orm';
import { omit } from 'es-toolkit';
import type { EmployeeContext } from '../../context';
import { matchReference, matchTenant } from '../../database/conditions';
import { createPagination } from '../../database/pagination';
import { getRowById } from '../../database/rowsById';
import { fiscalDocuments } from '../../database/schema/fiscal';
import { workOrders } from '../../database/schema/orders';
import { payments } from '../../database/schema/payments';
import { cashShifts } from '../../database/schema/shifts';
import { canViewAmounts } from './shiftDetails';

export async function listShiftPayments(
  context: EmployeeContext,
  shiftId: string,
  query: PageQuery,
): Promise<ListResponse<ShiftPayment>> {
  const shift = await getRowById(context, cashShifts, shiftId);
  const pagination = createPagination(query, payments.sequence, payments.id);

  const rows = await context.database
    .select({
      ...getTableColumns(payments),
      order_number: workOrders.number,
      order_kind: workOrders.kind,
      receipt_status: sql<ShiftPayment['receipt_status']>`${fiscalDocuments.status}`,
      receipt_ref: fiscalDocuments.receipt_ref,
    })
    .from(payments)
    .innerJoin(workOrders, matchReference(payments, payments.order_id, workOrders))
    .innerJoin(
      fiscalDocuments,
      matchReference(payments, payments.fiscal_document_id, fiscalDocuments),
    )
    .where(
      and(matchTenant(context, payments), eq(payments.shift_id, shift.id), pagination.condition),
    )
    .orderBy(...pagination.order)
    .limit(pagination.rowLimit);

  return pagination.buildPage(
    canViewAmounts(context, shift) ? rows : rows.map((row) => omit(row, ['amount'])),
  );
}
