import { randomInt, randomUUID } from 'node:crypto';
import {
  isEmailLogin,
  VERIFICATION_CODE_LENGTH,
  type RequestCodeInput,
} from '@domkrat/core/auth/schemas';
import { addMilliseconds } from '@domkrat/core/common/localTime';
import { eq } from 'drizzle-orm';
import { verificationCodes } from '../../database/schema/auth';
import { ConflictError, RequestError } from '../../errors';
import type { Services } from '../../services';
import { CODE_LIFETIME_MS, hashVerificationCode } from './credentials';
import { identifyRequester, type Requester } from './requesters';
import { getEmployeeForSignIn } from './signInAccess';
import { createLimitCounter, enforceRequestRate } from './signInLimits';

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

async function insertCode(
  services: Services,
  login: string,
  requester: Requester,
): Promise<{ id: string; code: string }> {
  const id = randomUUID();
  const code = String(randomInt(10 ** VERIFICATION_CODE_LENGTH)).padStart(
    VERIFICATION_CODE_LENGTH,
    '0',
  );

  await services.database.insert(verificationCodes).values({
    id,
    login,
    requester_key: requester.key,
    has_device_token: requester.deviceToken !== undefined,
    code_hash: hashVerificationCode(services, login, code),
    expires_at: addMilliseconds(services.clock.now(), CODE_LIFETIME_MS),
  });
  return { id, code };
}

/** Sends a new code to `login` and returns its `request_id`. Other codes stay valid. */
export async function requestCode(
  services: Services,
  input: RequestCodeInput,
  clientAddress: string,
): Promise<string> {
  const { login } = input;
  const requester = identifyRequester(services, input, clientAddress);
  const recentCodeCounter = createLimitCounter(services, 'codesIn10Minutes', [
    login,
    requester.key,
  ]);
  const dailyCodeCounter = createLimitCounter(services, 'codesInDay', [login, requester.key]);
  await enforceRequestRate(services, 'request-code', requester.key);
  await recentCodeCounter.consumePoint();
  await dailyCodeCounter.consumePoint();

  const employee = await getEmployeeForSignIn(services.database, login);
  if (!isEmailLogin(login) && !services.pushGateway) {
    throw new ConflictError(
      'phone_sign_in_unavailable',
      'PUSH_WEBHOOK_URL is not set; sign in by email',
    );
  }

  const { id, code } = await insertCode(services, login, requester);
  try {
    await deliverCode(services, employee.auth_user_id, login, code);
  } catch (error) {
    await services.database.delete(verificationCodes).where(eq(verificationCodes.id, id));
    await recentCodeCounter.refundPoint();
    await dailyCodeCounter.refundPoint();
    throw error;
  }
  return id;
}
