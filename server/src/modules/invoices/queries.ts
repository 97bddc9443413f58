import type { Invoice, InvoiceLine } from '@domkrat/core/invoices/schemas';
import { and, eq, exists, getTableColumns, gt, isNull, sql, type SQL } from 'drizzle-orm';
import { groupBy, pick, sortBy, sumBy } from 'es-toolkit';
import type { TenantContext } from '../../context';
import { matchAny, matchReference, matchTenant } from '../../database/conditions';
import { ORDER_AMOUNT_DUE } from '../../database/orderConditions';
import { getRowById, listRowsByIds } from '../../database/rowsById';
import { invoiceLines, invoices, type InvoiceRow } from '../../database/schema/invoices';
import { workOrders, type WorkOrderRow } from '../../database/schema/orders';
import { ConflictError } from '../../errors';

const LATER_PAYMENTS = sql`(${workOrders.paid} - ${invoiceLines.paid_at_issue})`;

/** The billed amount less later payments, between 0 and the order's current `amount_due`. */
const LINE_AMOUNT_DUE = sql`case
  when ${invoices.cancellation_reason} is not null or ${workOrders.status} = 'cancelled' then 0
  else greatest(0, least(${invoiceLines.amount} - greatest(${LATER_PAYMENTS}, 0), ${ORDER_AMOUNT_DUE}))
end`.mapWith(Number);

/** For a query of `workOrders`: the order has an unpaid remainder on an invoice. */
export function matchInvoicedOrder({ database }: TenantContext): SQL {
  return exists(
    database
      .select({ id: invoiceLines.id })
      .from(invoiceLines)
      .innerJoin(invoices, matchReference(invoiceLines, invoiceLines.invoice_id, invoices))
      .where(
        and(
          matchReference(invoiceLines, invoiceLines.order_id, workOrders),
          gt(LINE_AMOUNT_DUE, 0),
        ),
      ),
  );
}

function buildInvoice(row: InvoiceRow, lines: InvoiceLine[]): Invoice {
  const amount_due = sumBy(lines, (line) => line.amount_due);
  const paymentStatus = amount_due > 0 ? 'unpaid' : 'paid';

  return {
    ...row,
    status: row.cancellation_reason === null ? paymentStatus : 'cancelled',
    amount_due,
    order_ids: lines.map((line) => line.order_id),
    lines,
  };
}

function listInvoiceLines(
  context: TenantContext,
  invoiceIds: string[],
): Promise<(InvoiceLine & { invoice_id: string })[]> {
  return context.database
    .select({
      ...pick(getTableColumns(invoiceLines), [
        'invoice_id',
        'order_id',
        'description',
        'vat_rate',
        'amount',
      ]),
      order_number: workOrders.number,
      amount_due: LINE_AMOUNT_DUE,
    })
    .from(invoiceLines)
    .innerJoin(invoices, matchReference(invoiceLines, invoiceLines.invoice_id, invoices))
    .innerJoin(workOrders, matchReference(invoiceLines, invoiceLines.order_id, workOrders))
    .where(and(matchTenant(context, invoiceLines), matchAny(invoiceLines.invoice_id, invoiceIds)))
    .orderBy(invoiceLines.sequence);
}

export async function getInvoice(context: TenantContext, id: string): Promise<Invoice> {
  return buildInvoice(
    await getRowById(context, invoices, id),
    await listInvoiceLines(context, [id]),
  );
}

/** Returns the invoices by ascending number. */
export async function listInvoicesByIds(context: TenantContext, ids: string[]): Promise<Invoice[]> {
  if (ids.length === 0) {
    return [];
  }

  const rows = await listRowsByIds(context, invoices, ids);
  const linesByInvoiceId = groupBy(await listInvoiceLines(context, ids), (line) => line.invoice_id);
  return sortBy(rows, ['number']).map((row) => buildInvoice(row, linesByInvoiceId[row.id] ?? []));
}

export async function listUnpaidInvoiceIds(
  context: TenantContext,
  clientIds: string[],
): Promise<string[]> {
  const rows = await context.database
    .selectDistinct({ id: invoices.id })
    .from(workOrders)
    .innerJoin(invoiceLines, matchReference(invoiceLines, invoiceLines.order_id, workOrders))
    .innerJoin(invoices, matchReference(invoiceLines, invoiceLines.invoice_id, invoices))
    .where(
      and(
        matchTenant(context, workOrders),
        matchAny(workOrders.client_id, clientIds),
        // The next condition implies this one, which drops the paid orders before the joins.
        sql`${ORDER_AMOUNT_DUE} > 0`,
        sql`${LINE_AMOUNT_DUE} > 0`,
      ),
    );

  return rows.map(({ id }) => id);
}

export async function listUnpaidInvoices(
  context: TenantContext,
  clientIds: string[],
): Promise<Invoice[]> {
  return listInvoicesByIds(context, await listUnpaidInvoiceIds(context, clientIds));
}

/** An invoice names its buyer, so its orders keep their client until it is cancelled. */
export async function assertOrderNotInvoiced(
  context: TenantContext,
  order: WorkOrderRow,
): Promise<void> {
  const [invoice] = await context.database
    .select({ number: invoices.number })
    .from(invoiceLines)
    .innerJoin(invoices, matchReference(invoiceLines, invoiceLines.invoice_id, invoices))
    .where(
      and(
        matchTenant(context, invoiceLines),
        eq(invoiceLines.order_id, order.id),
        isNull(invoices.cancellation_reason),
      ),
    )
    .limit(1);

  if (invoice) {
    throw createOrderInvoicedError(order, invoice.number);
  }
}

export function createOrderInvoicedError(
  order: WorkOrderRow,
  invoiceNumber: number,
): ConflictError {
  return new ConflictError('order_invoiced', `Order ${order.id} is on invoice ${invoiceNumber}`, {
    order_number: order.number,
    invoice_number: invoiceNumber,
  });
}
