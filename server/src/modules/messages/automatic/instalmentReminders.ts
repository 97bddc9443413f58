import { addDays, getDayStart, MINUTE_MS } from '@domkrat/core/common/localTime';
import { buildDebtReminderValues } from '@domkrat/core/messages/placeholderValues';
import { REMINDER_INTERVAL_DAYS } from '@domkrat/core/messages/sendingRules';
import { and, eq, gte, lt, notExists, or } from 'drizzle-orm';
import { uniqBy } from 'es-toolkit';
import { getToday, type TenantContext } from '../../../context';
import { matchReference } from '../../../database/conditions';
import { clients } from '../../../database/schema/clients';
import { messageLogs } from '../../../database/schema/messages';
import { workOrders } from '../../../database/schema/orders';
import { instalmentPlans } from '../../../database/schema/payments';
import { queueMessages } from '../queueMessage';
import { getReminderKey, listRemindableDebts, type RemindableDebt } from '../remindableDebts';
import { defineAutomaticMessageTask } from './automaticMessageTask';

/** A failed reminder counts here too, or an unreachable client would get a log entry at every run. */
function listPlansToRemind(context: TenantContext): Promise<RemindableDebt[]> {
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
        matchReference(messageLogs, messageLogs.client_id, clients),
        or(eq(clients.kind, 'company'), eq(messageLogs.order_id, workOrders.id)),
        eq(messageLogs.template, 'instalment_reminder'),
        gte(messageLogs.at, intervalStart.toISOString()),
      ),
    );

  return listRemindableDebts(
    context,
    and(lt(instalmentPlans.next_due, today), notExists(recentReminder)),
  );
}

export const instalmentReminderTask = defineAutomaticMessageTask({
  template: 'instalment_reminder',
  intervalMs: MINUTE_MS,
  listDueSubjects: listPlansToRemind,
  queueSubjectMessages: (context, subjects) =>
    queueMessages(
      context,
      uniqBy(subjects, getReminderKey).map((debt) => ({
        template: 'instalment_reminder',
        origin: 'automatic',
        client_id: debt.client.id,
        order_id: debt.plan.order_id,
        values: buildDebtReminderValues(
          subjects.filter((subject) => getReminderKey(subject) === getReminderKey(debt)),
          getToday(context),
        ),
      })),
    ),
});
