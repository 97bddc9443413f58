import type { DataResponse } from '@domkrat/core/api/envelope';
import type { SessionTokens, VerifyCodeInput } from '@domkrat/core/auth/schemas';
import { sendHttpRequest } from '../../../api/sendHttpRequest';

export async function requestCode(apiUrl: string, login: string): Promise<void> {
  await sendHttpRequest(apiUrl, { method: 'post', url: '/auth/request-code', data: { login } });
}

export async function verifyCode(apiUrl: string, input: VerifyCodeInput): Promise<SessionTokens> {
  const response = await sendHttpRequest<DataResponse<SessionTokens>>(apiUrl, {
    method: 'post',
    url: '/auth/verify',
    data: input,
  });
  return response.data;
}
