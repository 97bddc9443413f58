import { afterAll, beforeEach, describe, expect, it } from 'vitest';
import { createTestClient, requireData, signIn } from '../support/testClient';
import { createTestEmployee, createTestOrganisation } from '../support/testOrganisation';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();
afterAll(() => server.stop());

const anonymousClient = createTestClient(server.apiUrl);
let orgId, admin;
beforeEach(async () => {
  ({ orgId, admin } = await createTestOrganisation(server));
});

async function requestCode(login) {
  await requireData(anonymousClient.post('/auth/request-code', { login }));
  return server.verificationCodes.get(login);
}

function verifyCode(login, code) {
  return anonymousClient.post('/auth/verify', { login, code });
}

function refreshTokens(tokens) {
  return anonymousClient.post('/auth/refresh', { refresh_token: tokens.refresh_token });
}

describe('POST /auth/request-code', () => {
  it('answers 403 for an unknown login', async () => {
    const response = await anonymousClient.post('/auth/request-code', { login: 'x@example.ru' });

    expect(response).toMatchObject({
      status: 403,
      error: { code: 'no_access', message: 'No access' },
    });
  });

  it('accepts a phone with the trunk prefix and punctuation', async () => {
    const login = `8 (${admin.login.slice(2, 5)}) ${admin.login.slice(5)}`;

    expect((await anonymousClient.post('/auth/request-code', { login })).status).toBe(200);
  });

  it('delivers the code for an email over SMTP', async () => {
    const employee = await createTestEmployee(server, orgId, { email: 'smtp@example.ru' });

    expect((await signIn(server, 'smtp@example.ru')).id).toBe(employee.id);
  });
});

describe('POST /auth/verify', () => {
  it('rejects a code that was already used', async () => {
    const code = await requestCode(admin.login);
    await requireData(verifyCode(admin.login, code));

    expect((await verifyCode(admin.login, code)).error.code).toBe('code_expired');
  });

  it('compares only 5 of 20 concurrent attempts', async () => {
    const code = await requestCode(admin.login);
    const incorrectCode = code === '000000' ? '111111' : '000000';

    const responses = await Promise.all(
      Array.from({ length: 20 }, () => verifyCode(admin.login, incorrectCode)),
    );

    expect(responses.filter(({ error }) => error.code === 'code_incorrect')).toHaveLength(5);
    expect((await verifyCode(admin.login, code)).status).toBe(401);
  });
});

describe('POST /auth/refresh', () => {
  it('accepts a refresh token again while no successor was used', async () => {
    await requireData(refreshTokens(admin.tokens));

    expect((await refreshTokens(admin.tokens)).status).toBe(200);
  });

  it('rejects a refresh token after a successor was used', async () => {
    const { data: successor } = await refreshTokens(admin.tokens);
    await requireData(refreshTokens(successor));

    expect((await refreshTokens(admin.tokens)).status).toBe(401);
  });

  it('revokes the session when a superseded token is used', async () => {
    const ownTokens = await requireData(refreshTokens(admin.tokens));
    const copiedTokens = await requireData(refreshTokens(admin.tokens));
    const latestTokens = await requireData(refreshTokens(copiedTokens));

    expect((await refreshTokens(ownTokens)).status).toBe(401);
    expect((await refreshTokens(latestTokens)).status).toBe(401);
  });
});

describe('POST /auth/sign-out', () => {
  it('revokes both tokens of the device', async () => {
    await requireData(admin.post('/auth/sign-out'));

    expect((await admin.get('/dashboard')).status).toBe(401);
    expect((await refreshTokens(admin.tokens)).status).toBe(401);
  });

  it('keeps the other devices of the employee signed in', async () => {
    const secondDevice = await signIn(server, admin.login);

    await requireData(admin.post('/auth/sign-out'));

    expect((await secondDevice.get('/dashboard')).status).toBe(200);
  });
});
