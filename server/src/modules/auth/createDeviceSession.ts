import { randomUUID } from 'node:crypto';
import type { SessionTokens, VerifyCodeInput } from '@domkrat/core/auth/schemas';
import { runTransaction } from '../../database/connection';
import { signIns } from '../../database/schema/auth';
import type { EmployeeRow } from '../../database/schema/employees';
import type { Services } from '../../services';
import { issueTokenPair } from './credentials';
import { ensureDeviceSession } from './deviceSessions';
import { saveLastUsedOrganisation } from './memberships';

/** Starts a sign-in for the verified `login`, with a session of `employee`. */
export function createDeviceSession(
  services: Services,
  employee: Pick<EmployeeRow, 'org_id' | 'id'>,
  { login, ...device }: Pick<VerifyCodeInput, 'login' | 'device_name' | 'app_version'>,
): Promise<SessionTokens> {
  return runTransaction(services.pool, 'write', async (database) => {
    const sign_in_id = randomUUID();
    const now = services.clock.now().toISOString();

    await database.insert(signIns).values({ id: sign_in_id, login });
    await saveLastUsedOrganisation(database, login, employee.org_id);
    const session = await ensureDeviceSession(database, employee, { ...device, sign_in_id }, now);

    return issueTokenPair(database, session, { issued_at: now });
  });
}
