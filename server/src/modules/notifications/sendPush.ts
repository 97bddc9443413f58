import { z } from 'zod';
import { matchReference, matchRow } from '../../database/conditions';
import { employees } from '../../database/schema/employees';
import { notifications } from '../../database/schema/notifications';
import { defineJobHandler } from '../../jobs/job';
import { listPushTokens } from './pushTokens';

export const sendPushJob = {
  name: 'send_push',
  payloadSchema: z.object({ notification_id: z.string() }),
};

export const sendPushHandler = defineJobHandler(sendPushJob, async (context, payload) => {
  const [row] = await context.database
    .select({ notification: notifications, userId: employees.auth_user_id })
    .from(notifications)
    .innerJoin(employees, matchReference(notifications, notifications.employee_id, employees))
    .where(matchRow(context, notifications, payload.notification_id));
  if (!row || row.notification.is_read) {
    return;
  }

  const { id, employee_id, title, body, screen_path } = row.notification;
  await context.services.pushGateway?.send(row.userId, {
    type: 'notification',
    tokens: await listPushTokens(context, employee_id),
    id,
    title,
    body,
    link: `domkrat://${screen_path}`,
  });
});
