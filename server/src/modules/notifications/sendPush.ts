import { and, eq } from 'drizzle-orm';
import { compact } from 'es-toolkit';
import { z } from 'zod';
import type { TenantContext } from '../../context';
import { matchReference, matchRow, matchTenant } from '../../database/conditions';
import { deviceSessions } from '../../database/schema/auth';
import { employees } from '../../database/schema/employees';
import { notifications } from '../../database/schema/notifications';
import { defineJobHandler } from '../../jobs/job';

export const sendPushJob = {
  name: 'send_push',
  payloadSchema: z.object({ notification_id: z.string() }),
};

/** Lists the tokens of the phones on which the employee is signed in now. */
async function listPushTokens(context: TenantContext, employeeId: string): Promise<string[]> {
  const sessions = await context.database
    .select({ token: deviceSessions.push_token })
    .from(deviceSessions)
    .where(and(matchTenant(context, deviceSessions), eq(deviceSessions.employee_id, employeeId)));

  return compact(sessions.map(({ token }) => token));
}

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
