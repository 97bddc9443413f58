import { and, eq, or } from 'drizzle-orm';
import type { EmployeeContext } from '../../context';
import { matchRow, matchTenant } from '../../database/conditions';
import { deviceSessions } from '../../database/schema/auth';
import { RequestError } from '../../errors';
import type { PushToken } from '../../integrations/push/pushGateway';
import { getSignIn } from './deviceSessions';

/**
 * Binds the token to the caller's session. An earlier session of the same phone loses it, so the
 * phone does not receive the pushes of its previous user or organisation.
 */
export async function registerPushToken(
  context: EmployeeContext,
  token: Omit<PushToken, 'user_id'>,
): Promise<void> {
  const { database, services, employee } = context;
  const signIn = await getSignIn(context);

  await database
    .update(deviceSessions)
    .set({ push_token: null })
    .where(
      or(
        eq(deviceSessions.sign_in_id, signIn.id),
        and(matchTenant(context, deviceSessions), eq(deviceSessions.push_token, token.value)),
      ),
    );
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
