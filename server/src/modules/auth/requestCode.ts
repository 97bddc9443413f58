import { randomInt } from 'node:crypto';
import { isEmailLogin, VERIFICATION_CODE_LENGTH } from '@domkrat/core/auth/schemas';
import { addMilliseconds } from '@domkrat/core/common/localTime';
import { verificationCodes } from '../../database/schema/auth';
import { ConflictError, RequestError } from '../../errors';
import type { Services } from '../../services';
import { enforceCodeRequestLimits } from './codeRequestLimits';
import { CODE_LIFETIME_MS, hashVerificationCode } from './credentials';
import { getEmployeeForSignIn } from './signInAccess';

async function deliverCode(
  services: Services,
  userId: string,
  login: string,
  code: string,
): Promise<void> {
  try {
    if (isEmailLogin(login)) {
      await services.mailGateway.send({
        to: login,
        subject: 'Код для входа в «Домкрат»',
        text: `Ваш код: ${code}\n\nОн действует 10 минут. Никому его не сообщайте.`,
      });
    } else {
      await services.pushGateway?.send(userId, { type: 'verification_code', phone: login, code });
    }
  } catch (error) {
    services.logger.error({ error }, 'Verification code delivery failed');
    throw new RequestError(503, 'code_delivery_failed', 'The verification code was not delivered');
  }
}

/** Sends a new code to `login`, which invalidates the previous one. */
export async function requestCode(
  services: Services,
  login: string,
  clientAddress: string,
): Promise<void> {
  await enforceCodeRequestLimits(services, login, clientAddress);

  const employee = await getEmployeeForSignIn(services.database, login);
  if (!isEmailLogin(login) && !services.pushGateway) {
    throw new ConflictError(
      'phone_sign_in_unavailable',
      'PUSH_WEBHOOK_URL is not set; sign in by email',
    );
  }

  const code = String(randomInt(10 ** VERIFICATION_CODE_LENGTH)).padStart(
    VERIFICATION_CODE_LENGTH,
    '0',
  );
  const fields = {
    code_hash: hashVerificationCode(services, login, code),
    attempt_count: 0,
    expires_at: addMilliseconds(services.clock.now(), CODE_LIFETIME_MS),
  };
  await services.database
    .insert(verificationCodes)
    .values({ login, ...fields })
    .onConflictDoUpdate({ target: verificationCodes.login, set: fields });

  await deliverCode(services, employee.auth_user_id, login, code);
}
