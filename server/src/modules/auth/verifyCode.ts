import type { SignInTokens, VerifyCodeInput } from '@domkrat/core/auth/schemas';
import { and, desc, eq, gt, lt, sql } from 'drizzle-orm';
import { verificationCodes } from '../../database/schema/auth';
import { AuthenticationError } from '../../errors';
import type { Services } from '../../services';
import { createDeviceSession } from './createDeviceSession';
import { hashVerificationCode, MAX_CODE_ATTEMPTS } from './credentials';
import { identifyRequester, issueDeviceToken, type Requester } from './requesters';
import { getEmployeeForSignIn } from './signInAccess';
import { createLimitCounter, enforceRequestRate } from './signInLimits';

type CodeRow = typeof verificationCodes.$inferSelect;

/** Finds the code by `request_id`, or else the requester's last one, and counts an attempt. */
async function countAttempt(
  { database, clock }: Services,
  { login, request_id }: VerifyCodeInput,
  requester: Requester,
): Promise<CodeRow> {
  const codeId = database
    .select({ id: verificationCodes.id })
    .from(verificationCodes)
    .where(
      and(
        eq(verificationCodes.login, login),
        request_id
          ? eq(verificationCodes.id, request_id)
          : eq(verificationCodes.requester_key, requester.key),
      ),
    )
    .orderBy(desc(verificationCodes.sequence))
    .limit(1);

  const [codeRow] = await database
    .update(verificationCodes)
    .set({ attempt_count: sql`attempt_count + 1` })
    .where(
      and(
        eq(verificationCodes.id, codeId),
        lt(verificationCodes.attempt_count, MAX_CODE_ATTEMPTS),
        gt(verificationCodes.expires_at, clock.now().toISOString()),
      ),
    )
    .returning();
  if (!codeRow) {
    throw new AuthenticationError('code_expired', 'The login has no valid code; request a new one');
  }
  return codeRow;
}

/** Deletes the code if it equals `code`, together with its requester's earlier codes. */
async function consumeCode(services: Services, codeRow: CodeRow, code: string): Promise<void> {
  const { database } = services;

  const { rowCount } = await database
    .delete(verificationCodes)
    .where(
      and(
        eq(verificationCodes.id, codeRow.id),
        eq(verificationCodes.code_hash, hashVerificationCode(services, codeRow.login, code)),
      ),
    );
  if (rowCount === 0) {
    throw new AuthenticationError('code_incorrect', 'code does not match', {
      remaining_attempt_count: MAX_CODE_ATTEMPTS - codeRow.attempt_count,
    });
  }

  await database
    .delete(verificationCodes)
    .where(
      and(
        eq(verificationCodes.login, codeRow.login),
        eq(verificationCodes.requester_key, codeRow.requester_key),
        lt(verificationCodes.sequence, codeRow.sequence),
      ),
    );
}

/** Exchanges a code for the tokens of a new device session. */
export async function verifyCode(
  services: Services,
  input: VerifyCodeInput,
  clientAddress: string,
): Promise<SignInTokens> {
  const { login, code, device_name, app_version } = input;
  const requester = identifyRequester(services, input, clientAddress);
  await enforceRequestRate(services, 'verify', requester.key);
  const employee = await getEmployeeForSignIn(services.database, login);

  // Both counts precede the comparison, so concurrent guesses cannot exceed them.
  const codeRow = await countAttempt(services, input, requester);
  const incorrectCodeCounter =
    codeRow.has_device_token || requester.deviceToken
      ? undefined
      : createLimitCounter(services, 'incorrectCodesInDay', [login]);
  await incorrectCodeCounter?.consumePoint();
  await consumeCode(services, codeRow, code);
  await incorrectCodeCounter?.refundPoint();

  const tokens = await createDeviceSession(services, employee, { login, device_name, app_version });
  return { ...tokens, device_token: requester.deviceToken ?? issueDeviceToken(services, login) };
}
