import { addMilliseconds, MINUTE_MS } from '@domkrat/core/common/localTime';
import { formatAmountDue } from '@domkrat/core/messages/placeholderValues';
import type { WriteContext } from '../../context';
import { requireClientId } from '../../database/requireClientId';
import { getRowById } from '../../database/rowsById';
import { workOrders } from '../../database/schema/orders';
import { ConflictError } from '../../errors';
import { findLastOrderMessage } from './queries';
import { queueMessage } from './queueMessage';

const DEDUPLICATION_PERIOD_MS = 10 * MINUTE_MS;

/** Returns the message's id. A repeat within 10 minutes gets the same message, unless the amount changed. */
export async function notifyCarReady(context: WriteContext, orderId: string): Promise<string> {
  const order = await getRowById(context, workOrders, orderId);
  if (order.status !== 'ready') {
    throw new ConflictError('order_not_ready', `Order ${orderId} has status ${order.status}`);
  }

  const lastMessage = await findLastOrderMessage(context, order, 'car_ready');
  if (
    lastMessage?.placeholder_values.amount === formatAmountDue(order) &&
    context.now < addMilliseconds(lastMessage.at, DEDUPLICATION_PERIOD_MS)
  ) {
    return lastMessage.id;
  }

  context.auditEvents.push({
    action: 'ready_message.requested',
    entity_id: orderId,
    order_id: orderId,
  });
  return queueMessage(context, {
    template: 'car_ready',
    client_id: requireClientId(order),
    order_id: orderId,
  });
}
