import { addMilliseconds } from '@domkrat/core/common/localTime';
import { eq, lt, notExists } from 'drizzle-orm';
import { deleteInBatches } from '../../database/deleteInBatches';
import {
  deviceSessions,
  rateLimits,
  sessionTokens,
  signIns,
  verificationCodes,
} from '../../database/schema/auth';
import type { Services } from '../../services';
import { REFRESH_TOKEN_LIFETIME_MS } from './credentials';

export async function deleteExpiredCredentials({ database, clock }: Services): Promise<void> {
  const now = clock.now().toISOString();
  const minIssueTime = addMilliseconds(now, -REFRESH_TOKEN_LIFETIME_MS);
  const signInSessions = database
    .select()
    .from(deviceSessions)
    .where(eq(deviceSessions.sign_in_id, signIns.id));

  await deleteInBatches(database, verificationCodes, lt(verificationCodes.expires_at, now));
  await deleteInBatches(database, deviceSessions, lt(deviceSessions.refreshed_at, minIssueTime));
  await deleteInBatches(database, sessionTokens, lt(sessionTokens.issued_at, minIssueTime));
  await deleteInBatches(database, signIns, notExists(signInSessions));
  // rate-limiter-flexible reads the system clock.
  await deleteInBatches(database, rateLimits, lt(rateLimits.expire, Date.now()));
}
