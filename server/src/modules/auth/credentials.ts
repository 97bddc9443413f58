import { createHmac } from 'node:crypto';
import { DAY_MS, MINUTE_MS } from '@domkrat/core/common/localTime';
import type { Database } from '../../database/connection';
import { sessionTokens } from '../../database/schema/auth';
import { generateToken, hashText } from '../../encryption';
import type { Services } from '../../services';

export const CODE_LIFETIME_MS = 10 * MINUTE_MS;
export const MAX_CODE_ATTEMPTS = 5;
export const REFRESH_TOKEN_LIFETIME_MS = 30 * DAY_MS;

/** Keyed, because a plain hash of six digits can be reversed by enumeration. */
export function hashVerificationCode(services: Services, login: string, code: string): string {
  return createHmac('sha256', services.settings.secretKey).update(`${login}:${code}`).digest('hex');
}

export async function issueTokenPair(
  database: Database,
  fields: Omit<typeof sessionTokens.$inferInsert, 'access_token_hash' | 'refresh_token_hash'>,
): Promise<{ access_token: string; refresh_token: string }> {
  const tokens = { access_token: generateToken(), refresh_token: generateToken() };

  await database.insert(sessionTokens).values({
    ...fields,
    access_token_hash: hashText(tokens.access_token),
    refresh_token_hash: hashText(tokens.refresh_token),
  });

  return tokens;
}
