import { addMilliseconds } from '@domkrat/core/common/localTime';
import { lt } from 'drizzle-orm';
import { deviceSessions, rateLimits, verificationCodes } from '../../database/schema/auth';
import type { Services } from '../../services';
import { REFRESH_TOKEN_LIFETIME_MS } from './credentials';

export async function deleteExpiredCredentials({ database, clock }: Services): Promise<void> {
  const now = clock.now().toISOString();
  const minRefreshTime = addMilliseconds(now, -REFRESH_TOKEN_LIFETIME_MS);

  await database.delete(verificationCodes).where(lt(verificationCodes.expires_at, now));
  await database.delete(deviceSessions).where(lt(deviceSessions.refreshed_at, minRefreshTime));
  // rate-limiter-flexible reads the system clock.
  await database.delete(rateLimits).where(lt(rateLimits.expire, Date.now()));
}
