import {
  buildRequest,
  type ApiRequest,
  type ReadRequest,
  type WriteRequest,
} from '@domkrat/core/api/buildRequest';
import type { WriteResponse } from '@domkrat/core/api/envelope';
import { authEndpoints } from '@domkrat/core/auth/endpoints';
import type { SessionTokens } from '@domkrat/core/auth/schemas';
import axios from 'axios';
import { ApiError } from './ApiError';
import { sendHttpRequest, type RequestOptions } from './sendHttpRequest';

export interface ApiClient {
  apiUrl: string;
  /** The URL and the headers are for image, video and download requests, which native code sends. */
  getUrl(request: ApiRequest): string;
  getAuthorizationHeaders(): Record<string, string>;
  sendRequest<Envelope>(request: ApiRequest<Envelope>, options?: RequestOptions): Promise<Envelope>;
  readData<Data>(request: ReadRequest<Data>, signal?: AbortSignal): Promise<Data>;
  sendWrite<Data>(
    request: WriteRequest<Data>,
    idempotencyKey: string,
  ): Promise<WriteResponse<Data>>;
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
      const response = await sendHttpRequest(
        apiUrl,
        buildRequest(authEndpoints.refreshTokens, {
          body: { refresh_token: tokens.refresh_token },
        }),
      );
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

  function sendAuthorizedRequest<Envelope>(
    request: ApiRequest<Envelope>,
    requestOptions: RequestOptions,
  ): Promise<Envelope> {
    return sendHttpRequest(apiUrl, request, {
      ...requestOptions,
      headers: { ...requestOptions.headers, ...getAuthorizationHeaders() },
    });
  }

  async function sendRequest<Envelope>(
    request: ApiRequest<Envelope>,
    requestOptions: RequestOptions = {},
  ): Promise<Envelope> {
    const sentTokens = tokens;

    try {
      return await sendAuthorizedRequest(request, requestOptions);
    } catch (error) {
      if (!isUnauthenticated(error)) throw error;

      // Concurrent requests share one refresh.
      if (tokens === sentTokens) {
        pendingRefresh ??= refreshTokens();
        await pendingRefresh;
      }
      return sendAuthorizedRequest(request, requestOptions);
    }
  }

  return {
    apiUrl,
    getAuthorizationHeaders,
    sendRequest,

    getUrl: ({ path, query }) => axios.getUri({ baseURL: apiUrl, url: path, params: query }),

    async readData(request, signal) {
      const response = await sendRequest(request, { signal });
      return response.data;
    },

    sendWrite: (request, idempotencyKey) =>
      sendRequest(
        { ...request, body: request.body ?? {} },
        { headers: { 'Idempotency-Key': idempotencyKey } },
      ),
  };
}
