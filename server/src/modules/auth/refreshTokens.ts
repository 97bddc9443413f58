import type { SessionTokens } from '@domkrat/core/auth/schemas';
import { addMilliseconds } from '@domkrat/core/common/localTime';
import { and, eq, gt, ne, sql } from 'drizzle-orm';
import { matchReference } from '../../database/conditions';
import { runTransaction } from '../../database/connection';
import { deviceSessions, sessionTokens } from '../../database/schema/auth';
import { employees } from '../../database/schema/employees';
import { hashText } from '../../encryption';
import { AuthenticationError } from '../../errors';
import type { Services } from '../../services';
import { issueTokenPair, REFRESH_TOKEN_LIFETIME_MS } from './credentials';

/**
 * Issues a successor of `refreshToken`. The token stays valid until a successor is used, so a lost
 * response does not sign the phone out.
 */
export function refreshTokens(services: Services, refreshToken: string): Promise<SessionTokens> {
  const tokenHash = hashText(refreshToken);
  const now = services.clock.now().toISOString();

  return runTransaction(services.pool, 'write', async (database) => {
    const [session] = await database
      .select({ org_id: deviceSessions.org_id, id: deviceSessions.id, employee_id: employees.id })
      .from(sessionTokens)
      .innerJoin(
        deviceSessions,
        matchReference(sessionTokens, sessionTokens.session_id, deviceSessions),
      )
      .innerJoin(employees, matchReference(deviceSessions, deviceSessions.employee_id, employees))
      .where(
        and(
          eq(sessionTokens.refresh_token_hash, tokenHash),
          gt(sessionTokens.issued_at, addMilliseconds(now, -REFRESH_TOKEN_LIFETIME_MS)),
          employees.active,
        ),
      )
      .for('no key update', { of: deviceSessions });
    if (!session) {
      throw new AuthenticationError('unauthenticated', 'refresh_token is invalid or expired');
    }

    await database
      .update(deviceSessions)
      .set({ refreshed_at: now })
      .where(and(eq(deviceSessions.org_id, session.org_id), eq(deviceSessions.id, session.id)));
    await database
      .delete(sessionTokens)
      .where(
        and(
          eq(sessionTokens.org_id, session.org_id),
          eq(sessionTokens.session_id, session.id),
          ne(sessionTokens.refresh_token_hash, tokenHash),
          sql`${sessionTokens.predecessor_hash} is distinct from ${tokenHash}`,
        ),
      );
    const tokens = await issueTokenPair(database, {
      org_id: session.org_id,
      session_id: session.id,
      predecessor_hash: tokenHash,
      issued_at: now,
    });

    return { ...tokens, employee_id: session.employee_id };
  });
}
