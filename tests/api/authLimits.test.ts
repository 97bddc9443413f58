import { DAY_MS, MINUTE_MS } from '@domkrat/core/common/localTime';
import { requestCode } from '@domkrat/server/modules/auth/requestCode';
import { afterAll, beforeEach, describe, expect, it } from 'vitest';
import { requireData } from '../support/testClient';
import { createTestOrganisation } from '../support/testOrganisation';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();
afterAll(() => server.stop());

let admin;
beforeEach(async () => {
  ({ admin } = await createTestOrganisation(server));
});

describe('credential expiry', () => {
  it('rejects a code after 10 minutes', async () => {
    await requireData(admin.post('/auth/request-code', { login: admin.login }));
    const code = server.verificationCodes.get(admin.login);

    server.clock.advanceTime(10 * MINUTE_MS);

    const { error } = await admin.post('/auth/verify', { login: admin.login, code });
    expect(error.code).toBe('code_expired');
  });

  it('rejects an access token after 60 minutes', async () => {
    server.clock.advanceTime(60 * MINUTE_MS);

    expect((await admin.get('/dashboard')).status).toBe(401);
  });

  it('rejects a refresh token after 30 days', async () => {
    server.clock.advanceTime(30 * DAY_MS);

    expect((await admin.post('/auth/refresh', admin.tokens)).status).toBe(401);
  });

  it('deletes expired sessions in the periodic cleanup', async () => {
    await server.advanceTime(31 * DAY_MS);

    expect((await server.services.pool.query('select from session_tokens')).rowCount).toBe(0);
  });
});

describe('requestCode', () => {
  it('rejects a phone when no push gateway is configured', async () => {
    const services = { ...server.services, pushGateway: null };

    await expect(requestCode(services, { login: admin.login }, 'address')).rejects.toMatchObject({
      code: 'phone_sign_in_unavailable',
    });
  });
});
