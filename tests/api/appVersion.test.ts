import { afterAll, describe, expect, it } from 'vitest';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();
afterAll(() => server.stop());

function requestHealth(appVersion: string) {
  return fetch(`${server.apiUrl}/health`, { headers: { 'X-App-Version': appVersion } });
}

describe('X-App-Version', () => {
  it('answers 426 app_update_required below the minimum version', async () => {
    const response = await requestHealth('0.10.0');

    expect(response.status).toBe(426);
    expect(await response.json()).toMatchObject({
      error: { code: 'app_update_required', details: { min_version: '1.0.0' } },
    });
  });

  it.each(['1.0.0', '1.0', '12.0.3', 'unknown'])('serves the value %s', async (appVersion) => {
    expect((await requestHealth(appVersion)).status).toBe(200);
  });

  it('serves a request without the header', async () => {
    expect((await fetch(`${server.apiUrl}/health`)).status).toBe(200);
  });

  it("is allowed by the dev server's CORS preflight", async () => {
    const response = await fetch(`${server.apiUrl}/sync`, {
      method: 'OPTIONS',
      headers: {
        Origin: server.apiUrl,
        'Access-Control-Request-Method': 'GET',
        'Access-Control-Request-Headers': 'x-app-version',
      },
    });

    expect(response.headers.get('Access-Control-Allow-Headers')).toBe('x-app-version');
  });
});
