import { completeAssignment, type MechanicShare } from '@domkrat/core/orders/mechanicShares';
import { listSoldAmounts, type LineAmount } from '@domkrat/core/payments/receipts/positions';
import { listMatchingLines, type ReassignLineInput } from '@domkrat/core/payroll/corrections';
import { calculateUnreturnedAmount } from '@domkrat/core/payroll/orderPay';
import { and, eq } from 'drizzle-orm';
import { isEqual } from 'es-toolkit';
import { getToday, type WriteContext } from '../../context';
import { matchTenant } from '../../database/conditions';
import { insertRows } from '../../database/insertRows';
import { workOrders, type OrderLineRow } from '../../database/schema/orders';
import { lineReassignments } from '../../database/schema/payroll';
import { NotFoundError } from '../../errors';
import { addReassignmentsToDailyTotals } from '../dailyTotals/ledgerTotals';
import { saveLineChanges } from '../orderLines/lineWrites';
import { freezePrintedTerms } from '../orders/handoverSnapshots';
import { assertSharesValid } from '../orders/lineAssignment';
import { listOrderLineRows } from '../orders/queries';
import { refreshReviewMechanics } from '../reviews/reviewMechanics';
import { getAccruedOrder } from './getAccruedOrder';
import { repostOrderPay } from './orderPay';

async function saveShares(
  context: WriteContext,
  line: OrderLineRow,
  mechanic_shares: MechanicShare[],
): Promise<void> {
  await saveLineChanges(context, line.id, completeAssignment({ mechanic_shares }));

  context.auditEvents.push({
    action: 'order_line.reassigned',
    entity_id: line.id,
    order_id: line.order_id,
    details: {
      name: line.name,
      before: { mechanic_shares: line.mechanic_shares },
      after: { mechanic_shares },
    },
  });
}

/** Moves the output of the unreturned quantities. Each `line` has its previous shares. */
async function moveOutput(
  context: WriteContext,
  sales: readonly LineAmount<OrderLineRow>[],
  mechanic_shares: MechanicShare[],
): Promise<void> {
  const rows = sales
    .filter(({ line }) => line.returned_qty < line.qty)
    .map(({ line, amount }) => ({
      date: getToday(context),
      line_id: line.id,
      kind: line.kind,
      amount: calculateUnreturnedAmount(amount, line),
      previous_shares: line.mechanic_shares,
      mechanic_shares,
    }));

  await insertRows(context, lineReassignments, rows);
  await addReassignmentsToDailyTotals(context, rows);
}

/** The mechanics of the original order decide who goes unpaid for its rework. */
async function repostReworkPay(context: WriteContext, originalOrderId: string): Promise<void> {
  const warrantyOrders = await context.database
    .select()
    .from(workOrders)
    .where(
      and(
        matchTenant(context, workOrders),
        eq(workOrders.original_order_id, originalOrderId),
        eq(workOrders.status, 'closed'),
        workOrders.is_mechanic_fault,
      ),
    );

  for (const warrantyOrder of warrantyOrders) {
    await repostOrderPay(context, warrantyOrder, 'fault_change');
  }
}

/** Changes the mechanics of a handed-over line. Its receipts, totals and documents stay. */
export async function reassignLine(
  context: WriteContext,
  orderId: string,
  lineId: string,
  { mechanic_shares, includes_matching_lines }: ReassignLineInput,
): Promise<string> {
  const order = await getAccruedOrder(context, orderId);
  const lines = await listOrderLineRows(context, orderId);
  const namedLine = lines.find(({ id }) => id === lineId);
  if (!namedLine) {
    throw new NotFoundError('OrderLine', lineId);
  }
  await assertSharesValid(context, { ...namedLine, mechanic_shares });
  if (isEqual(namedLine.mechanic_shares, mechanic_shares)) {
    return orderId;
  }

  const movedLines = includes_matching_lines
    ? [namedLine, ...listMatchingLines(lines, namedLine, mechanic_shares.length)]
    : [namedLine];
  const movedSales = listSoldAmounts(lines, order.points_spent).filter(({ line }) =>
    movedLines.includes(line),
  );

  await freezePrintedTerms(context, order);
  for (const line of movedLines) {
    await saveShares(context, line, mechanic_shares);
  }
  await moveOutput(context, movedSales, mechanic_shares);
  await repostOrderPay(context, order, 'reassignment');
  await repostReworkPay(context, orderId);
  await refreshReviewMechanics(context, orderId);
  return orderId;
}
