import { getIntakeTime } from '@domkrat/core/orders/acceptance';
import { calculateStockChanges } from '@domkrat/core/orders/lines';
import { listOrderMechanicIds } from '@domkrat/core/orders/listOrderMechanicIds';
import { isOrderActive } from '@domkrat/core/orders/orderStatus';
import { calculateOrderTotal } from '@domkrat/core/orders/totals';
import type { TenantWriteContext } from '../../context';
import type { CostedLine, WorkOrderRow } from '../../database/schema/orders';
import { resolveEditTime } from '../../writes/mergePatch';
import { refreshLineCosts } from '../orderLines/refreshLineCosts';
import { recordStockMovements } from '../stock/recordStockMovements';
import { applyExpectedCost } from './applyExpectedCost';
import { notifyAssignedMechanics, type OrderHeading } from './notifyAssignedMechanics';
import { reconcileOrderBalance } from './orderBalance';
import { assertOrderTotal } from './orderChecks';
import { saveOrderChanges } from './orderWrites';

/** All lines of an order before and after an edit. */
interface LineChange {
  previousLines: CostedLine[];
  nextLines: CostedLine[];
  editedAt?: string;
  /** The mechanic whom the edit assigns to the whole order. */
  assigneeId?: string | null;
}

async function postStockChanges(
  context: TenantWriteContext,
  orderId: string,
  { previousLines, nextLines, editedAt }: LineChange,
): Promise<void> {
  const stockChanges = calculateStockChanges(previousLines, nextLines);
  if (stockChanges.length === 0) {
    return;
  }

  await recordStockMovements(
    context,
    stockChanges.map(({ line, item_id, qty }) => ({
      item_id,
      type: qty < 0 ? 'out' : 'return',
      source: 'order',
      origin_id: line.id,
      isNewOrigin: !previousLines.some(({ id }) => id === line.id),
      ref_id: orderId,
      qty,
      expected_cost: line.expected_cost,
      at: resolveEditTime(context, editedAt),
    })),
  );
}

/** Updates the costs that an edit changes without moving stock. */
async function refreshEditedCosts(
  context: TenantWriteContext,
  order: WorkOrderRow,
  { previousLines, nextLines }: LineChange,
): Promise<void> {
  for (const line of nextLines) {
    const previousLine = previousLines.find(({ id }) => id === line.id) ?? line;
    const hasAllocations = line.item_id !== null && isOrderActive(order);

    if (line.expected_cost !== previousLine.expected_cost) {
      await applyExpectedCost(context, line);
    } else if (line.qty !== previousLine.qty && !hasAllocations) {
      await refreshLineCosts(context, [line.id]);
    }
  }
}

/** Moves stock and notifies mechanics, for lines that enter or leave an active order. */
export async function postLineChange(
  context: TenantWriteContext,
  order: OrderHeading,
  change: LineChange,
): Promise<void> {
  await postStockChanges(context, order.id, change);
  await notifyAssignedMechanics(context, order, {
    previousIds: listOrderMechanicIds({ lines: change.previousLines }),
    nextIds: listOrderMechanicIds({ lines: change.nextLines, mechanic_id: change.assigneeId }),
  });
}

/** Updates all that depends on an order's lines: the total, points, plan, stock and mechanics. */
export async function propagateLineChange(
  context: TenantWriteContext,
  order: WorkOrderRow,
  change: LineChange,
): Promise<void> {
  const total = calculateOrderTotal(change.nextLines);
  assertOrderTotal(total);

  if (total !== order.total) {
    await saveOrderChanges(context, order.id, { total });
    await reconcileOrderBalance(context, { ...order, total });
  }
  if (isOrderActive(order)) {
    // An offline edit of a draft can arrive after a colleague has opened the order.
    const editTime = resolveEditTime(context, change.editedAt);
    const intakeTime = getIntakeTime(order);
    const editedAt = editTime < intakeTime ? intakeTime : editTime;
    await postLineChange(context, order, { ...change, editedAt });
  }
  await refreshEditedCosts(context, order, change);
}
