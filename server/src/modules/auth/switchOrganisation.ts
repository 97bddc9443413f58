import type { SessionTokens } from '@domkrat/core/auth/schemas';
import type { EmployeeContext } from '../../context';
import { runTransaction } from '../../database/connection';
import { getRowById } from '../../database/rowsById';
import { deviceSessions } from '../../database/schema/auth';
import { NotFoundError } from '../../errors';
import { assertOrganisationActive } from '../../http/authenticateRequest';
import { issueTokenPair } from './credentials';
import { ensureDeviceSession, getSignIn } from './deviceSessions';
import { listSwitchableMemberships, saveLastUsedOrganisation } from './memberships';
import { enforceRequestRate } from './signInLimits';

/**
 * Issues tokens for the employee of `orgId` who has the login that the caller verified. The
 * caller's tokens stay valid, so a lost response signs nobody out.
 */
export async function switchOrganisation(
  context: EmployeeContext,
  orgId: string,
): Promise<SessionTokens> {
  const { services, now } = context;
  const currentSession = await getRowById(context, deviceSessions, context.sessionId);
  await enforceRequestRate(services, 'switch-organisation', currentSession.sign_in_id);

  return runTransaction(services.pool, 'write', async (database) => {
    const signIn = await getSignIn({ ...context, database });
    const memberships = await listSwitchableMemberships(database, signIn);
    const membership = memberships.find(({ organisation }) => organisation.id === orgId);
    if (signIn.login === null || !membership) {
      throw new NotFoundError('Organisation', orgId);
    }
    assertOrganisationActive(membership.organisation);

    await saveLastUsedOrganisation(database, signIn.login, orgId);
    const session = await ensureDeviceSession(database, membership.employee, currentSession, now);
    return issueTokenPair(database, session, { issued_at: now });
  });
}
