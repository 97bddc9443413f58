import type { DataResponse, ListResponse, WriteResponse } from '@domkrat/core/api/envelope';
import type { SessionTokens } from '@domkrat/core/auth/schemas';
import type { AxiosRequestConfig } from 'axios';
import { ApiError } from './ApiError';
import { sendHttpRequest } from './sendHttpRequest';

export type QueryParameters = Record<string, string | number | boolean | undefined>;

export interface WriteRequest {
  method: 'post' | 'put' | 'patch' | 'delete';
  path: string;
  body?: object;
}

type RequestConfig = AxiosRequestConfig & { headers?: Record<string, string> };

export interface ApiClient {
  apiUrl: string;
  /** For image, video and download requests, which native code sends. */
  getAuthorizationHeaders(): Record<string, string>;
  sendRequest<Envelope>(config: RequestConfig): Promise<Envelope>;
  readData<Data>(path: string, query?: QueryParameters, signal?: AbortSignal): Promise<Data>;
  readPage<Row>(path: string, query?: QueryParameters): Promise<ListResponse<Row>>;
  sendWrite<Data>(request: WriteRequest, idempotencyKey: string): Promise<WriteResponse<Data>>;
}

export interface ApiClientOptions {
  apiUrl: string;
  tokens: SessionTokens;
  onTokensRefreshed: (tokens: SessionTokens) => Promise<void>;
  /** Called only when the server rejects the refresh token, never on a timeout. */
  onSessionRevoked: () => void;
}

function isUnauthenticated(error: unknown): boolean {
  return error instanceof ApiError && error.status === 401;
}

/** A client is bound to one sign-in, so nothing is ever sent under another employee's token. */
export function createApiClient(options: ApiClientOptions): ApiClient {
  const { apiUrl } = options;
  let tokens = options.tokens;
  let pendingRefresh: Promise<void> | undefined;

  function getAuthorizationHeaders(): Record<string, string> {
    return { Authorization: `Bearer ${tokens.access_token}` };
  }

  async function refreshTokens(): Promise<void> {
    try {
      const response = await sendHttpRequest<DataResponse<SessionTokens>>(apiUrl, {
        method: 'post',
        url: '/auth/refresh',
        data: { refresh_token: tokens.refresh_token },
      });
      tokens = response.data;
      await options.onTokensRefreshed(tokens);
    } catch (error) {
      if (isUnauthenticated(error)) {
        options.onSessionRevoked();
      }
      throw error;
    } finally {
      pendingRefresh = undefined;
    }
  }

  function sendAuthorizedRequest<Envelope>(config: RequestConfig): Promise<Envelope> {
    return sendHttpRequest(apiUrl, {
      ...config,
      headers: { ...config.headers, ...getAuthorizationHeaders() },
    });
  }

  async function sendRequest<Envelope>(config: RequestConfig): Promise<Envelope> {
    const sentTokens = tokens;

    try {
      return await sendAuthorizedRequest(config);
    } catch (error) {
      if (!isUnauthenticated(error)) throw error;

      // Concurrent requests share one refresh.
      if (tokens === sentTokens) {
        pendingRefresh ??= refreshTokens();
        await pendingRefresh;
      }
      return sendAuthorizedRequest(config);
    }
  }

  return {
    apiUrl,
    getAuthorizationHeaders,
    sendRequest,

    async readData<Data>(path: string, query?: QueryParameters, signal?: AbortSignal) {
      const response = await sendRequest<DataResponse<Data>>({ url: path, params: query, signal });
      return response.data;
    },

    readPage: (path, query) => sendRequest({ url: path, params: query }),

    sendWrite: ({ method, path, body = {} }, idempotencyKey) =>
      sendRequest({
        method,
        url: path,
        data: body,
        headers: { 'Idempotency-Key': idempotencyKey },
      }),
  };
}
