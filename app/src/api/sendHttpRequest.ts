import { APP_VERSION_HEADER } from '@domkrat/core/api/appVersion';
import type { ApiRequest } from '@domkrat/core/api/buildRequest';
import type { ErrorResponse } from '@domkrat/core/api/envelope';
import axios, { isAxiosError, type AxiosError, type AxiosRequestConfig } from 'axios';
import { isPlainObject } from 'es-toolkit';
import { ApiError } from './ApiError';
import { APP_VERSION } from './appVersion';

const REQUEST_TIMEOUT_MS = 15_000;

/** `data` replaces the request's JSON body, for an upload. */
export type RequestOptions = Pick<
  AxiosRequestConfig,
  'data' | 'onUploadProgress' | 'signal' | 'timeout'
> & { headers?: Record<string, string> };

function convertAxiosError({
  response,
  message,
}: AxiosError<Partial<ErrorResponse> | null>): ApiError {
  const serverError = response?.data?.error;
  if (response && serverError?.code) {
    return new ApiError(
      response.status,
      serverError.code,
      serverError.message,
      serverError.details,
    );
  }
  if (response?.status === 413) {
    return new ApiError(413, 'payload_too_large', message);
  }

  // An error page of a proxy does not indicate the outcome, so it counts as no response.
  return new ApiError(0, 'network_failure', message);
}

/** Resolves to the JSON envelope, or rejects with an ApiError. */
export async function sendHttpRequest<Envelope>(
  apiUrl: string,
  { method, path, query, body }: ApiRequest<Envelope>,
  options: RequestOptions = {},
): Promise<Envelope> {
  try {
    const { data } = await axios.request<Envelope>({
      baseURL: apiUrl,
      method,
      url: path,
      params: query,
      data: body,
      timeout: REQUEST_TIMEOUT_MS,
      ...options,
      headers: { ...options.headers, [APP_VERSION_HEADER]: APP_VERSION },
    });

    // A captive portal answers any request with status 200 and its own page.
    if (!isPlainObject(data) || !('data' in data)) {
      throw new ApiError(0, 'network_failure', 'The response body is not an API envelope');
    }
    return data;
  } catch (error) {
    throw isAxiosError<Partial<ErrorResponse> | null>(error) ? convertAxiosError(error) : error;
  }
}
