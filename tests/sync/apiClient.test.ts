import { createApiClient } from '@domkrat/app/api/createApiClient';
import { buildRequest } from '@domkrat/core/api/buildRequest';
import { dashboardEndpoints } from '@domkrat/core/dashboard/endpoints';
import { startLoopbackServer } from '@domkrat/dev/loopbackServer';
import express from 'express';
import { afterAll, describe, expect, it, onTestFinished, vi } from 'vitest';
import { createTestOrganisation } from '../support/testOrganisation';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();
afterAll(() => server.stop());

function createClientWithExpiredToken(apiUrl, refreshToken) {
  const handlers = { onTokensRefreshed: vi.fn(), onSessionRevoked: vi.fn() };
  const tokens = { access_token: 'expired', refresh_token: refreshToken, employee_id: '' };

  return { api: createApiClient({ apiUrl, tokens, ...handlers }), ...handlers };
}

async function startFakeApi(app) {
  const fakeApi = await startLoopbackServer(app);
  onTestFinished(fakeApi.stop);
  return fakeApi.url;
}

const dashboardRequest = buildRequest(dashboardEndpoints.getDashboard, {});

describe('createApiClient', () => {
  it('refreshes once for concurrent requests that get a 401', async () => {
    const { admin } = await createTestOrganisation(server);
    const { api, onTokensRefreshed } = createClientWithExpiredToken(
      server.apiUrl,
      admin.tokens.refresh_token,
    );

    await Promise.all([api.readData(dashboardRequest), api.readData(dashboardRequest)]);

    expect(onTokensRefreshed).toHaveBeenCalledOnce();
  });

  it('ends the session when the server rejects the refresh token', async () => {
    const { api, onSessionRevoked } = createClientWithExpiredToken(server.apiUrl, 'revoked');

    await expect(api.readData(dashboardRequest)).rejects.toMatchObject({ status: 401 });

    expect(onSessionRevoked).toHaveBeenCalledOnce();
  });

  it('keeps the session when the connection drops during the refresh', async () => {
    const apiUrl = await startFakeApi(
      express()
        .get('/dashboard', (_request, response) =>
          response.status(401).json({ error: { code: 'unauthenticated' } }),
        )
        .post('/auth/refresh', (request) => request.socket.destroy()),
    );
    const { api, onSessionRevoked } = createClientWithExpiredToken(apiUrl, 'valid');

    await expect(api.readData(dashboardRequest)).rejects.toMatchObject({ code: 'network_failure' });

    expect(onSessionRevoked).not.toHaveBeenCalled();
  });

  it('treats the page of a captive portal as a network failure', async () => {
    const apiUrl = await startFakeApi(
      express().use((_request, response) => response.send('<h1>Wi-Fi</h1>')),
    );
    const { api } = createClientWithExpiredToken(apiUrl, 'valid');

    await expect(api.sendWrite({ method: 'post', path: '/clients' }, 'key')).rejects.toMatchObject({
      code: 'network_failure',
    });
  });
});
