import { addMilliseconds } from '@domkrat/core/common/localTime';
import { eq, lt, notExists, type SQL } from 'drizzle-orm';
import { deleteInBatches } from '../../database/deleteInBatches';
import {
  deviceSessions,
  lastUsedOrganisations,
  rateLimits,
  sessionTokens,
  signIns,
  verificationCodes,
} from '../../database/schema/auth';
import { employees } from '../../database/schema/employees';
import type { Services } from '../../services';
import { REFRESH_TOKEN_LIFETIME_MS } from './credentials';

export async function deleteExpiredCredentials({ database, clock }: Services): Promise<void> {
  const now = clock.now().toISOString();
  const minIssueTime = addMilliseconds(now, -REFRESH_TOKEN_LIFETIME_MS);
  const signInSessions = database
    .select()
    .from(deviceSessions)
    .where(eq(deviceSessions.sign_in_id, signIns.id));
  const matchUnusedLogin = (field: 'phone' | 'email'): SQL =>
    notExists(
      database.select().from(employees).where(eq(employees[field], lastUsedOrganisations.login)),
    );

  await deleteInBatches(database, verificationCodes, lt(verificationCodes.expires_at, now));
  await deleteInBatches(database, deviceSessions, lt(deviceSessions.refreshed_at, minIssueTime));
  await deleteInBatches(database, sessionTokens, lt(sessionTokens.issued_at, minIssueTime));
  await deleteInBatches(database, signIns, notExists(signInSessions));
  await deleteInBatches(
    database,
    lastUsedOrganisations,
    matchUnusedLogin('phone'),
    matchUnusedLogin('email'),
  );
  // rate-limiter-flexible reads the system clock.
  await deleteInBatches(database, rateLimits, lt(rateLimits.expire, Date.now()));
}
