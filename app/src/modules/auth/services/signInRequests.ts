import { buildRequest } from '@domkrat/core/api/buildRequest';
import { authEndpoints } from '@domkrat/core/auth/endpoints';
import type { SessionTokens, VerifyCodeInput } from '@domkrat/core/auth/schemas';
import { sendHttpRequest } from '../../../api/sendHttpRequest';

export async function requestCode(apiUrl: string, login: string): Promise<void> {
  await sendHttpRequest(apiUrl, buildRequest(authEndpoints.requestCode, { body: { login } }));
}

export async function verifyCode(apiUrl: string, input: VerifyCodeInput): Promise<SessionTokens> {
  const response = await sendHttpRequest(
    apiUrl,
    buildRequest(authEndpoints.verifyCode, { body: input }),
  );
  return response.data;
}
