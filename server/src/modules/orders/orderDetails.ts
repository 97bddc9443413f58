import type { HandoverSnapshot } from '@domkrat/core/orders/handoverSnapshot';
import { LINE_COST_FIELDS } from '@domkrat/core/orders/lineCosts';
import type { OrderLine, WorkOrder } from '@domkrat/core/orders/schemas';
import { getSupplyStatus } from '@domkrat/core/orders/supplyStatus';
import { calculateAmountDue } from '@domkrat/core/orders/totals';
import { desc, getTableColumns, sql } from 'drizzle-orm';
import { omit } from 'es-toolkit';
import type { EmployeeContext } from '../../context';
import { matchRowPlaceholders } from '../../database/conditions';
import { definePreparedQuery } from '../../database/connection';
import { workOrders, type OrderLineRow } from '../../database/schema/orders';
import { NotFoundError } from '../../errors';
import { isLineFree } from '../orderLines/isLineFree';

type DetailRow = Omit<WorkOrder, 'amount_due' | 'lines'> & { lines: OrderLineRow[] };

// One statement reads an order with its parts, so they come from one snapshot.
const detailColumns = {
  ...omit(getTableColumns(workOrders), ['org_id', 'field_edits']),
  lines: sql<OrderLineRow[]>`(
    select coalesce(json_agg(line order by line.sequence), '[]')
    from order_lines line
    where line.org_id = work_orders.org_id and line.order_id = work_orders.id
  )`,
  payments: sql<WorkOrder['payments']>`(
    select coalesce(json_agg(payment order by payment.sequence), '[]')
    from (
      select payments.*, document.status as receipt_status, document.receipt_ref
      from payments
      left join fiscal_documents document
        on document.org_id = payments.org_id and document.id = payments.fiscal_document_id
      where payments.org_id = work_orders.org_id and payments.order_id = work_orders.id
    ) payment
  )`,
  instalment_plan: sql<WorkOrder['instalment_plan']>`(
    select to_json(plan)
    from instalment_plans plan
    where plan.org_id = work_orders.org_id and plan.order_id = work_orders.id
    order by plan.sequence desc
    limit 1
  )`,
  receipts: sql<WorkOrder['receipts']>`(
    select coalesce(json_agg(document order by document.sequence), '[]')
    from (
      select id, sequence, kind, status, order_id, shift_id, amount, receipt_ref, failure_reason,
        next_attempt_at, created_at
      from fiscal_documents
      where fiscal_documents.org_id = work_orders.org_id and order_id = work_orders.id
    ) document
  )`,
};

const prepareDetailSelect = definePreparedQuery((database) =>
  database
    .select(detailColumns)
    .from(workOrders)
    .where(matchRowPlaceholders(workOrders))
    .orderBy(desc(workOrders.number))
    .prepare('select_order_details'),
);

/** PostgreSQL writes an instant in JSON with an offset; the API writes it with `Z`. */
function normalizeInstant(text: string): string {
  return new Date(text).toISOString();
}

function getVisibleSnapshot(
  context: EmployeeContext,
  snapshot: HandoverSnapshot | null,
): HandoverSnapshot | null {
  return snapshot?.client && !context.permissions.has('clients.view_contacts')
    ? { ...snapshot, client: omit(snapshot.client, ['phone', 'address']) }
    : snapshot;
}

function redactLineCosts(line: OrderLine): OrderLine {
  return {
    ...omit(line, LINE_COST_FIELDS),
    ...(typeof line.expected_cost === 'number' && { is_purchase_planned: true }),
  };
}

function buildDetail(context: EmployeeContext, row: DetailRow): WorkOrder {
  const canViewCost = context.permissions.has('cost.view');
  const lines = row.lines.map((line): OrderLine =>
    Object.assign(line, {
      supply_status: getSupplyStatus(line, row.status),
      expected_at: line.expected_at && normalizeInstant(line.expected_at),
      ...(isLineFree(line) && { is_free: true }),
    }),
  );

  return {
    amount_due: calculateAmountDue(row),
    ...row,
    handover_snapshot: getVisibleSnapshot(context, row.handover_snapshot),
    lines: canViewCost ? lines : lines.map(redactLineCosts),
    payments: row.payments.map((payment) => ({
      ...payment,
      created_at: normalizeInstant(payment.created_at),
    })),
    receipts: row.receipts.map((receipt) => ({
      ...receipt,
      created_at: normalizeInstant(receipt.created_at),
      next_attempt_at: receipt.next_attempt_at && normalizeInstant(receipt.next_attempt_at),
    })),
  };
}

export async function getOrderDetail(context: EmployeeContext, id: string): Promise<WorkOrder> {
  const [order] = await listOrderDetails(context, [id]);

  if (!order) {
    throw new NotFoundError('Order', id);
  }
  return order;
}

/** Returns the orders by descending number. */
export async function listOrderDetails(
  context: EmployeeContext,
  ids: string[],
): Promise<WorkOrder[]> {
  const rows = await prepareDetailSelect(context.database).execute({
    orgId: context.organisation.id,
    ids,
  });

  return rows.map((row) => buildDetail(context, row));
}
