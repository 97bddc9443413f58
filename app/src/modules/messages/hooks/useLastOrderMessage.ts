import type { MessageLog } from '@domkrat/core/messages/schemas';
import type { WorkOrder } from '@domkrat/core/orders/schemas';
import { maxBy } from 'es-toolkit';
import { useRow, useRows } from '../../../sync/useCache';

/** Returns the newest cached message of `template` to the order's current client. */
export function useLastOrderMessage(
  order: WorkOrder,
  template: 'car_ready' | 'instalment_reminder',
): MessageLog | undefined {
  const isCompany = useRow('clients', order.client_id)?.kind === 'company';
  const coversAllOrders = isCompany && template === 'instalment_reminder';
  const messages = useRows('message_logs').filter(
    (message) =>
      (coversAllOrders || message.order_id === order.id) &&
      message.client_id === order.client_id &&
      message.template === template &&
      message.failure_reason !== 'outdated',
  );

  return maxBy(messages, (message) => Date.parse(message.at));
}
