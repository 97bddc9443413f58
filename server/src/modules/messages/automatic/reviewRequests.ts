import { addMilliseconds, DAY_MS, SECOND_MS } from '@domkrat/core/common/localTime';
import { REVIEW_REQUEST_INTERVAL_MS } from '@domkrat/core/messages/sendingRules';
import { and, eq, gt, notExists } from 'drizzle-orm';
import type { TenantContext } from '../../../context';
import { matchReference, matchTenant } from '../../../database/conditions';
import { clients } from '../../../database/schema/clients';
import { reviews } from '../../../database/schema/marketing';
import { messageLogs } from '../../../database/schema/messages';
import { workOrders } from '../../../database/schema/orders';
import { issueOrderLink } from '../../orderLinks/orderLinks';
import { IS_COUNTED_MESSAGE } from '../queries';
import { queueMessages, type NewMessage } from '../queueMessage';
import { defineAutomaticMessageTask } from './automaticMessageTask';

/** The 24-hour bound covers a handover at night, and excludes old orders when the switch is turned on. */
function listOrdersToReview(context: TenantContext): Promise<{ id: string; client_id: string }[]> {
  const { database, now } = context;
  const review = database
    .select({ id: reviews.id })
    .from(reviews)
    .where(matchReference(reviews, reviews.order_id, workOrders));
  const request = database
    .select({ id: messageLogs.id })
    .from(messageLogs)
    .where(
      and(
        matchReference(messageLogs, messageLogs.order_id, workOrders),
        eq(messageLogs.template, 'review_request'),
      ),
    );

  const recentClientRequest = database
    .select({ id: messageLogs.id })
    .from(messageLogs)
    .where(
      and(
        matchReference(messageLogs, messageLogs.client_id, clients),
        eq(messageLogs.template, 'review_request'),
        gt(messageLogs.at, addMilliseconds(now, -REVIEW_REQUEST_INTERVAL_MS)),
        IS_COUNTED_MESSAGE,
      ),
    );

  return database
    .selectDistinctOn([clients.id], { id: workOrders.id, client_id: clients.id })
    .from(workOrders)
    .innerJoin(clients, matchReference(workOrders, workOrders.client_id, clients))
    .where(
      and(
        matchTenant(context, workOrders),
        eq(workOrders.status, 'closed'),
        eq(workOrders.kind, 'repair'),
        eq(clients.kind, 'person'),
        gt(workOrders.closed_at, addMilliseconds(now, -DAY_MS)),
        notExists(request),
        notExists(recentClientRequest),
        notExists(review),
      ),
    );
}

/** A periodic task finds the orders, so that a handover runs no statement for its review request. */
export const reviewRequestTask = defineAutomaticMessageTask({
  template: 'review_request',
  intervalMs: 10 * SECOND_MS,
  listDueSubjects: listOrdersToReview,
  async queueSubjectMessages(context, orders) {
    const messages: NewMessage[] = [];
    for (const { id, client_id } of orders) {
      const values = { link: await issueOrderLink(context, id, { acceptsFeedback: true }) };
      messages.push({
        template: 'review_request',
        origin: 'automatic',
        client_id,
        order_id: id,
        values,
      });
    }

    return queueMessages(context, messages);
  },
});
