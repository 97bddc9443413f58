import { randomUUID } from 'node:crypto';
import type { SessionTokens, VerifyCodeInput } from '@domkrat/core/auth/schemas';
import { runTransaction } from '../../database/connection';
import { deviceSessions } from '../../database/schema/auth';
import type { EmployeeRow } from '../../database/schema/employees';
import type { Services } from '../../services';
import { issueTokenPair } from './credentials';

export function createDeviceSession(
  services: Services,
  employee: Pick<EmployeeRow, 'org_id' | 'id'>,
  device: Pick<VerifyCodeInput, 'device_name' | 'app_version'>,
): Promise<SessionTokens> {
  return runTransaction(services.pool, 'write', async (database) => {
    const sessionId = randomUUID();
    const now = services.clock.now().toISOString();

    await database.insert(deviceSessions).values({
      ...device,
      org_id: employee.org_id,
      id: sessionId,
      employee_id: employee.id,
      created_at: now,
      refreshed_at: now,
    });
    const tokens = await issueTokenPair(database, {
      org_id: employee.org_id,
      session_id: sessionId,
      issued_at: now,
    });

    return { ...tokens, employee_id: employee.id };
  });
}
