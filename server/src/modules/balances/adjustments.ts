import { isOpeningDebtCancellable } from '@domkrat/core/balances/debtRules';
import type { OpeningBalanceInput, PointsAdjustmentInput } from '@domkrat/core/balances/schemas';
import type { WriteContext } from '../../context';
import { ConflictError, ValidationError } from '../../errors';
import { getClient } from '../clients/queries';
import { recordLoyaltyEntries } from '../clients/recordLoyaltyEntries';
import { shrinkOpenPlan } from '../instalments/shrinkOpenPlan';
import { saveOrderChanges } from '../orders/orderWrites';
import { getOrderRow } from '../orders/queries';
import { recordOpeningBalances } from './openingBalances';
import { removePastOrders } from './removePastOrders';

export async function createOpeningBalance(
  context: WriteContext,
  clientId: string,
  { kind, amount, due_date }: OpeningBalanceInput,
): Promise<string> {
  const { name } = await getClient(context, clientId);

  await recordOpeningBalances(context, [{ client_id: clientId, [kind]: amount, due_date }]);

  context.auditEvents.push({
    action: 'opening_balance.created',
    entity_id: clientId,
    details: { name, kind, amount },
  });
  return clientId;
}

/** Removes a mistaken opening debt or past order. Unlike a write-off, it does not change profit. */
export async function cancelImportedOrder(
  context: WriteContext,
  orderId: string,
  reason: string,
): Promise<string> {
  const order = await getOrderRow(context, orderId);
  if (order.import_key !== null) {
    await removePastOrders(context, [order.import_key], reason);
    return orderId;
  }
  if (!isOpeningDebtCancellable(order)) {
    throw new ConflictError(
      'opening_debt_not_cancellable',
      `Order ${orderId} is neither a past order nor a wholly unpaid opening debt`,
    );
  }

  await saveOrderChanges(context, orderId, {
    status: 'cancelled',
    cancellation_reason: reason,
    closed_at: context.now,
  });
  await shrinkOpenPlan(context, orderId, 0);

  context.auditEvents.push({
    action: 'opening_debt.cancelled',
    entity_id: orderId,
    order_id: orderId,
    details: { amount: order.total, reason },
  });
  return orderId;
}

export async function adjustPoints(
  context: WriteContext,
  clientId: string,
  { points, reason }: PointsAdjustmentInput,
): Promise<string> {
  const { name, loyalty_points } = await getClient(context, clientId);
  if (points < 0 && loyalty_points + points < 0) {
    throw new ValidationError(
      'points_below_zero',
      `points ${points} exceeds loyalty_points ${loyalty_points}`,
    );
  }

  await recordLoyaltyEntries(context, [
    { client_id: clientId, order_id: null, kind: 'adjusted', points, reason },
  ]);

  context.auditEvents.push({
    action: 'points.adjusted',
    entity_id: clientId,
    details: { name, points, reason },
  });
  return clientId;
}
