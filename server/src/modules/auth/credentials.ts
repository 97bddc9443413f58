import type { SessionTokens } from '@domkrat/core/auth/schemas';
import { idSchema } from '@domkrat/core/common/fieldSchemas';
import { DAY_MS, MINUTE_MS } from '@domkrat/core/common/localTime';
import { and, eq } from 'drizzle-orm';
import type { Database } from '../../database/connection';
import { deviceSessions, sessionTokens, type DeviceSessionRow } from '../../database/schema/auth';
import { generateToken, hashText, signText } from '../../encryption';
import type { Services } from '../../services';

export const CODE_LIFETIME_MS = 10 * MINUTE_MS;
export const MAX_CODE_ATTEMPTS = 5;
export const REFRESH_TOKEN_LIFETIME_MS = 30 * DAY_MS;

/** Keyed, because a plain hash of six digits can be reversed by enumeration. */
export function hashVerificationCode(services: Services, login: string, code: string): string {
  return signText(`code ${login} ${code}`, services.settings.secretKey);
}

/** A refresh token names its sign-in and session, so a superseded one needs no stored row. */
export function parseRefreshToken(
  refreshToken: string,
): { signInId: string; sessionId: string } | undefined {
  const [signInId, sessionId] = refreshToken
    .split('.')
    .map((part) => idSchema.safeParse(part).data);
  return signInId && sessionId ? { signInId, sessionId } : undefined;
}

/** Adds a token pair to `session` and extends its lifetime. */
export async function issueTokenPair(
  database: Database,
  session: DeviceSessionRow,
  fields: { issued_at: string; predecessor_hash?: string },
): Promise<SessionTokens> {
  const access_token = generateToken();
  const refresh_token = `${session.sign_in_id}.${session.id}.${generateToken()}`;

  await database
    .update(deviceSessions)
    .set({ refreshed_at: fields.issued_at })
    .where(and(eq(deviceSessions.org_id, session.org_id), eq(deviceSessions.id, session.id)));
  await database.insert(sessionTokens).values({
    ...fields,
    org_id: session.org_id,
    session_id: session.id,
    access_token_hash: hashText(access_token),
    refresh_token_hash: hashText(refresh_token),
  });

  return { access_token, refresh_token, employee_id: session.employee_id };
}
