import type { SessionTokens, VerifyCodeInput } from '@domkrat/core/auth/schemas';
import { and, eq, gt, lt, sql } from 'drizzle-orm';
import { verificationCodes } from '../../database/schema/auth';
import { AuthenticationError } from '../../errors';
import type { Services } from '../../services';
import { createDeviceSession } from './createDeviceSession';
import { hashVerificationCode, MAX_CODE_ATTEMPTS } from './credentials';
import { getEmployeeForSignIn } from './signInAccess';

/** Counts the attempt before comparing, so concurrent guesses cannot exceed the limit. */
async function consumeCode(services: Services, login: string, code: string): Promise<void> {
  const { database, clock } = services;

  const [attempt] = await database
    .update(verificationCodes)
    .set({ attempt_count: sql`attempt_count + 1` })
    .where(
      and(
        eq(verificationCodes.login, login),
        lt(verificationCodes.attempt_count, MAX_CODE_ATTEMPTS),
        gt(verificationCodes.expires_at, clock.now().toISOString()),
      ),
    )
    .returning();
  if (!attempt) {
    throw new AuthenticationError('code_expired', 'The login has no valid code; request a new one');
  }

  const codeHash = hashVerificationCode(services, login, code);
  const { rowCount } = await database
    .delete(verificationCodes)
    .where(and(eq(verificationCodes.login, login), eq(verificationCodes.code_hash, codeHash)));
  if (rowCount === 0) {
    throw new AuthenticationError('code_incorrect', 'code does not match', {
      remaining_attempt_count: MAX_CODE_ATTEMPTS - attempt.attempt_count,
    });
  }
}

/** Exchanges a code for the tokens of a new device session. */
export async function verifyCode(
  services: Services,
  { login, code, ...device }: VerifyCodeInput,
): Promise<SessionTokens> {
  const employee = await getEmployeeForSignIn(services.database, login);
  await consumeCode(services, login, code);

  return createDeviceSession(services, employee, device);
}
