import type { SessionTokens } from '@domkrat/core/auth/schemas';
import { addMilliseconds } from '@domkrat/core/common/localTime';
import { and, eq, ne, sql } from 'drizzle-orm';
import { matchReference } from '../../database/conditions';
import { runTransaction, type Database } from '../../database/connection';
import { deviceSessions, sessionTokens, type DeviceSessionRow } from '../../database/schema/auth';
import { employees } from '../../database/schema/employees';
import { hashText } from '../../encryption';
import { AuthenticationError } from '../../errors';
import type { Services } from '../../services';
import { issueTokenPair, parseRefreshToken, REFRESH_TOKEN_LIFETIME_MS } from './credentials';
import { deleteSignIn } from './deviceSessions';
import { getAddressKey } from './requesters';
import { enforceRequestRate } from './signInLimits';

async function findRefreshToken(
  database: Database,
  tokenHash: string,
): Promise<{ session: DeviceSessionRow; issuedAt: string } | undefined> {
  const [token] = await database
    .select({ session: deviceSessions, issuedAt: sessionTokens.issued_at })
    .from(sessionTokens)
    .innerJoin(
      deviceSessions,
      matchReference(sessionTokens, sessionTokens.session_id, deviceSessions),
    )
    .innerJoin(employees, matchReference(deviceSessions, deviceSessions.employee_id, employees))
    .where(and(eq(sessionTokens.refresh_token_hash, tokenHash), employees.active));
  return token;
}

/** An unknown token of an existing session was superseded, so two parties hold that session. */
async function revokeOnReuse(database: Database, refreshToken: string): Promise<void> {
  const ids = parseRefreshToken(refreshToken);
  if (!ids) return;

  const sessionCount = await database.$count(
    deviceSessions,
    and(eq(deviceSessions.sign_in_id, ids.signInId), eq(deviceSessions.id, ids.sessionId)),
  );
  if (sessionCount > 0) {
    await deleteSignIn(database, ids.signInId);
  }
}

async function deleteSupersededTokens(
  database: Database,
  session: DeviceSessionRow,
  usedTokenHash: string,
): Promise<void> {
  await database
    .delete(sessionTokens)
    .where(
      and(
        eq(sessionTokens.org_id, session.org_id),
        eq(sessionTokens.session_id, session.id),
        ne(sessionTokens.refresh_token_hash, usedTokenHash),
        sql`${sessionTokens.predecessor_hash} is distinct from ${usedTokenHash}`,
      ),
    );
}

/**
 * Issues a successor of `refreshToken`. The token stays valid until a successor is used, so a lost
 * response does not sign the phone out.
 */
export async function refreshTokens(
  services: Services,
  refreshToken: string,
  clientAddress: string,
): Promise<SessionTokens> {
  const tokenHash = hashText(refreshToken);
  const now = services.clock.now().toISOString();

  const token = await findRefreshToken(services.database, tokenHash);
  if (!token) {
    await revokeOnReuse(services.database, refreshToken);
  }

  // Invalid tokens from a shared address must not use up the rate of a valid one.
  await enforceRequestRate(services, 'refresh', token?.session.id ?? getAddressKey(clientAddress));
  if (!token || token.issuedAt <= addMilliseconds(now, -REFRESH_TOKEN_LIFETIME_MS)) {
    throw new AuthenticationError('unauthenticated', 'refresh_token is invalid or expired');
  }

  return runTransaction(services.pool, 'write', async (database) => {
    const fields = { issued_at: now, predecessor_hash: tokenHash };
    const tokens = await issueTokenPair(database, token.session, fields);
    await deleteSupersededTokens(database, token.session, tokenHash);
    return tokens;
  });
}
