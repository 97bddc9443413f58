import { sumQuantities } from '@domkrat/core/common/quantity';
import { isMeasuredUnit } from '@domkrat/core/marking/lineMarking';
import { calculateAmountDue } from '@domkrat/core/orders/totals';
import { calculatePoints } from '@domkrat/core/payments/loyalty/points';
import { type LineRefund, type ReturnedAmount } from '@domkrat/core/payments/refunds/lineRefund';
import type { WriteContext } from '../../../context';
import type { OrderLineRow, WorkOrderRow } from '../../../database/schema/orders';
import { getOrderEarnPercent } from '../../clients/loyaltyQueries';
import { recordLoyaltyEntries } from '../../clients/recordLoyaltyEntries';
import { refreshDueServices } from '../../dueServices/dueServiceWrites';
import { shrinkOpenPlan } from '../../instalments/shrinkOpenPlan';
import { saveLineChanges } from '../../orderLines/lineWrites';
import { recordSaleEntries } from '../../orderLines/recordSaleEntries';
import { saveOrderChanges } from '../../orders/orderWrites';
import { reverseReturnedPay } from '../../payroll/orderPay';
import { getRestockedCosts } from '../../stock/insertMovements';
import { recordStockMovements } from '../../stock/recordStockMovements';

/** Returns the cost of the restocked units by line id. */
async function restockLines(
  context: WriteContext,
  returnedAmounts: ReturnedAmount<OrderLineRow>[],
): Promise<Map<string, number>> {
  const movement = { type: 'return', source: 'refund', at: context.now } as const;

  const { movements } = await recordStockMovements(
    context,
    returnedAmounts.flatMap(({ line: { id, item_id, order_id }, qty, restock }) =>
      restock && item_id ? [{ ...movement, item_id, origin_id: id, ref_id: order_id, qty }] : [],
    ),
  );
  return getRestockedCosts(movements);
}

/** Restores spent points and revokes earned ones. Returns the order's new `points_earned`. */
async function adjustPoints(
  context: WriteContext,
  order: WorkOrderRow,
  { moneyAmount, restoredPoints }: LineRefund<OrderLineRow>,
): Promise<number> {
  const earnPercent = await getOrderEarnPercent(context, order);
  const recalculatedPoints = calculatePoints(order.paid - moneyAmount, earnPercent);
  // Credit payments raise `paid` after the handover, but they earn no points.
  const pointsEarned = Math.min(order.points_earned, recalculatedPoints);

  const references = { client_id: order.client_id, order_id: order.id };
  await recordLoyaltyEntries(context, [
    { ...references, kind: 'restored', points: restoredPoints },
    { ...references, kind: 'revoked', points: pointsEarned - order.points_earned },
  ]);
  return pointsEarned;
}

/** Writes every effect of a return except its money and receipt. `order` is the row before it. */
export async function returnLines(
  context: WriteContext,
  order: WorkOrderRow,
  refund: LineRefund<OrderLineRow>,
): Promise<void> {
  const { returnedAmounts } = refund;

  const points_earned = await adjustPoints(context, order, refund);
  await saveOrderChanges(context, order.id, {
    returned_amount: order.returned_amount + refund.amount,
    points_earned,
  });

  for (const { line, qty, markingCodes = [] } of returnedAmounts) {
    // A container stays open, so its code never becomes that of a whole unit again.
    const returnedCodes = isMeasuredUnit(line.unit) ? [] : markingCodes;
    await saveLineChanges(context, line.id, {
      returned_qty: sumQuantities([line.returned_qty, qty]),
      returned_marking_codes: [...line.returned_marking_codes, ...returnedCodes],
    });
  }

  await shrinkOpenPlan(context, order.id, calculateAmountDue(order) - refund.creditAmount);
  const restockedCosts = await restockLines(context, returnedAmounts);
  await reverseReturnedPay(context, order);
  if (returnedAmounts.some(({ line }) => line.kind === 'service')) {
    await refreshDueServices(context, [order.vehicle_id]);
  }
  await recordSaleEntries(
    context,
    returnedAmounts.map((returned) => ({
      client_id: order.client_id,
      line: returned.line,
      qty: -returned.qty,
      amount: -returned.amount,
      cost: -(restockedCosts.get(returned.line.id) ?? 0),
    })),
  );
}
