import { and, eq } from 'drizzle-orm';
import { compact } from 'es-toolkit';
import type { EmployeeContext, TenantContext } from '../../context';
import { matchRow, matchTenant } from '../../database/conditions';
import { deviceSessions } from '../../database/schema/auth';
import { RequestError } from '../../errors';
import type { PushToken } from '../../integrations/push/pushGateway';

/**
 * Binds the token to the caller's session. An earlier session of the same phone loses it, so the
 * phone does not receive the pushes of its previous user.
 */
export async function registerPushToken(
  context: EmployeeContext,
  token: Omit<PushToken, 'user_id'>,
): Promise<void> {
  const { database, services, employee } = context;

  await database
    .update(deviceSessions)
    .set({ push_token: null })
    .where(and(matchTenant(context, deviceSessions), eq(deviceSessions.push_token, token.value)));
  await database
    .update(deviceSessions)
    .set({ push_token: token.value })
    .where(matchRow(context, deviceSessions, context.sessionId));

  try {
    await services.pushGateway?.register({ ...token, user_id: employee.auth_user_id });
  } catch (error) {
    services.logger.warn({ error }, 'Push token registration failed');
    throw new RequestError(503, 'service_unavailable', 'The push gateway is unavailable');
  }
}

/** Lists the tokens of the phones on which the employee is signed in now. */
export async function listPushTokens(
  context: TenantContext,
  employeeId: string,
): Promise<string[]> {
  const sessions = await context.database
    .select({ token: deviceSessions.push_token })
    .from(deviceSessions)
    .where(and(matchTenant(context, deviceSessions), eq(deviceSessions.employee_id, employeeId)));

  return compact(sessions.map(({ token }) => token));
}
