import { buildRequest } from '@domkrat/core/api/buildRequest';
import { authEndpoints } from '@domkrat/core/auth/endpoints';
import type { SessionTokens, VerifyCodeInput } from '@domkrat/core/auth/schemas';
import { noop } from 'es-toolkit';
import { sendHttpRequest } from '../../../api/sendHttpRequest';
import type { TokenStorage } from '../../../device/deviceAdapters';

/** Identifies a sent code to `verifyCode`. */
export type CodeRequest = Pick<VerifyCodeInput, 'login' | 'request_id' | 'device_token'>;

/** The device token is optional, so a failure of its storage does not stop the sign-in. */
export async function requestCode(
  apiUrl: string,
  tokenStorage: TokenStorage,
  login: string,
): Promise<CodeRequest> {
  const device_token = await tokenStorage.readDeviceToken(login).catch(() => undefined);
  const body = { login, device_token };

  const response = await sendHttpRequest(apiUrl, buildRequest(authEndpoints.requestCode, { body }));
  return { ...body, ...response.data };
}

export async function verifyCode(
  apiUrl: string,
  tokenStorage: TokenStorage,
  body: VerifyCodeInput,
): Promise<SessionTokens> {
  const response = await sendHttpRequest(apiUrl, buildRequest(authEndpoints.verifyCode, { body }));
  const { device_token, ...tokens } = response.data;

  await tokenStorage.writeDeviceToken(body.login, device_token).catch(noop);
  return tokens;
}
