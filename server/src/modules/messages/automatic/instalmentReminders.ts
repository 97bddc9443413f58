import { addDays, getDayStart, MINUTE_MS } from '@domkrat/core/common/localTime';
import { buildInstalmentValues } from '@domkrat/core/messages/placeholderValues';
import { REMINDER_INTERVAL_DAYS } from '@domkrat/core/messages/sendingRules';
import { and, eq, gte, lt, notExists, sql } from 'drizzle-orm';
import { getToday, type TenantContext } from '../../../context';
import { matchReference, matchTenant } from '../../../database/conditions';
import { clients } from '../../../database/schema/clients';
import { messageLogs } from '../../../database/schema/messages';
import { workOrders } from '../../../database/schema/orders';
import { instalmentPlans, type InstalmentPlanRow } from '../../../database/schema/payments';
import { queueMessages } from '../queueMessage';
import { defineAutomaticMessageTask } from './automaticMessageTask';

/** A failed reminder counts here too, or an unreachable client would get a log entry at every run. */
function listPlansToRemind(
  context: TenantContext,
): Promise<{ plan: InstalmentPlanRow; clientId: string }[]> {
  const today = getToday(context);
  const intervalStart = getDayStart(
    addDays(today, 1 - REMINDER_INTERVAL_DAYS),
    context.organisation.time_zone,
  );
  const recentReminder = context.database
    .select()
    .from(messageLogs)
    .where(
      and(
        matchReference(messageLogs, messageLogs.order_id, workOrders),
        eq(messageLogs.template, 'instalment_reminder'),
        gte(messageLogs.at, intervalStart.toISOString()),
      ),
    );

  return context.database
    .select({ plan: instalmentPlans, clientId: clients.id })
    .from(instalmentPlans)
    .innerJoin(workOrders, matchReference(instalmentPlans, instalmentPlans.order_id, workOrders))
    .innerJoin(clients, matchReference(workOrders, workOrders.client_id, clients))
    .where(
      and(
        matchTenant(context, instalmentPlans),
        sql`${instalmentPlans.status} <> 'closed'`,
        lt(instalmentPlans.next_due, today),
        notExists(recentReminder),
      ),
    );
}

export const instalmentReminderTask = defineAutomaticMessageTask({
  template: 'instalment_reminder',
  intervalMs: MINUTE_MS,
  listDueSubjects: listPlansToRemind,
  queueSubjectMessages: (context, subjects) =>
    queueMessages(
      context,
      subjects.map(({ plan, clientId }) => ({
        template: 'instalment_reminder',
        origin: 'automatic',
        client_id: clientId,
        order_id: plan.order_id,
        values: buildInstalmentValues(plan, getToday(context)),
      })),
    ),
});
