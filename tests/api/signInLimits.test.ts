import { randomInt } from 'node:crypto';
import { DEFAULT_SIGN_IN_LIMITS } from '@domkrat/server/modules/auth/signInLimits';
import { afterAll, beforeEach, describe, expect, it, vi } from 'vitest';
import { createTestClient, requireData, signIn } from '../support/testClient';
import { createTestEmployee, createTestOrganisation } from '../support/testOrganisation';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();
afterAll(() => server.stop());
server.services.settings.signInLimits = DEFAULT_SIGN_IN_LIMITS;

const { orgId } = await createTestOrganisation(server);
let login, tokens, owner, stranger;
beforeEach(async () => {
  ({ login, tokens } = await createTestEmployee(server, orgId));
  owner = createRequester();
  stranger = createRequester();
});

function generateSubnet() {
  return `2001:db8:${randomInt(9999)}:${randomInt(9999)}::`;
}

/** `address` is only the value that a loopback proxy would put in X-Forwarded-For. */
function createRequester(address = generateSubnet(), commonFields = {}) {
  const client = createTestClient(server.apiUrl);
  const postAuth = (routeName: string, fields = {}) =>
    client.post(
      `/auth/${routeName}`,
      { login, ...commonFields, ...fields },
      { 'X-Forwarded-For': address },
    );

  return {
    address,
    postAuth,
    async requestCode() {
      const { request_id } = await requireData(postAuth('request-code'));
      return { request_id, code: server.verificationCodes.get(login) };
    },
    /** Returns the status of the last request. */
    async repeatRequest(count: number, routeName: string, fields = {}) {
      let status;
      for (let index = 0; index < count; index++) {
        ({ status } = await postAuth(routeName, fields));
      }
      return status;
    },
  };
}

async function getSignInStatus(requester) {
  return (await requester.postAuth('verify', await requester.requestCode())).status;
}

async function createKnownDevice(address?: string) {
  const { device_token } = (await signIn(server, login)).tokens;
  return createRequester(address, { device_token });
}

async function sendFiftyIncorrectCodes() {
  for (let index = 0; index < 10; index++) {
    const requester = createRequester();
    const { code } = await requester.requestCode();
    await requester.repeatRequest(5, 'verify', { code: code === '000000' ? '111111' : '000000' });
  }
}

describe('code requests', () => {
  it('rejects the sixth of one requester within 10 minutes', async () => {
    expect(await stranger.repeatRequest(5, 'request-code')).toBe(200);
    expect((await stranger.postAuth('request-code')).error.code).toBe('rate_limited');
  });

  it('are counted apart for another address', async () => {
    await stranger.repeatRequest(20, 'request-code');

    expect(await getSignInStatus(owner)).toBe(200);
  });

  it('are counted apart for a device token at the same address', async () => {
    const knownDevice = await createKnownDevice(stranger.address);
    await stranger.repeatRequest(101, 'request-code');

    expect(await getSignInStatus(knownDevice)).toBe(200);
  });

  it('are counted by address with the device token of another login', async () => {
    const colleague = await createTestEmployee(server, orgId);
    const { device_token } = (await signIn(server, colleague.login)).tokens;
    await stranger.repeatRequest(5, 'request-code');

    expect((await stranger.postAuth('request-code', { device_token })).status).toBe(429);
  });

  it('are counted together within an IPv6 /64', async () => {
    await stranger.repeatRequest(5, 'request-code');

    expect((await createRequester(`${stranger.address}7`).postAuth('request-code')).status).toBe(
      429,
    );
  });

  it('are not counted when the delivery fails', async () => {
    const send = vi.spyOn(server.pushGateway, 'send').mockRejectedValue(new Error('ECONNREFUSED'));
    expect(await owner.repeatRequest(5, 'request-code')).toBe(503);
    send.mockRestore();

    expect(await getSignInStatus(owner)).toBe(200);
  });
});

describe('POST /auth/verify', () => {
  it("finds a code by requester after another address's request and 5 guesses", async () => {
    const { code } = await owner.requestCode();
    await stranger.requestCode();
    await stranger.repeatRequest(5, 'verify', { code: '000000' });

    expect((await owner.postAuth('verify', { code })).status).toBe(200);
  });

  it('finds a code by request_id after a change of address', async () => {
    const fields = await owner.requestCode();

    expect((await createRequester().postAuth('verify', fields)).status).toBe(200);
  });

  it('rejects the request_id and code of another login', async () => {
    const colleague = await createTestEmployee(server, orgId);
    const fields = { ...(await owner.requestCode()), login: colleague.login };

    expect((await owner.postAuth('verify', fields)).error.code).toBe('code_expired');
  });

  it('rejects a requester without a token after 50 incorrect codes for the login', async () => {
    await sendFiftyIncorrectCodes();

    expect(await getSignInStatus(owner)).toBe(429);
  });

  it('accepts a device token after 50 incorrect codes for the login', async () => {
    const knownDevice = await createKnownDevice();
    await sendFiftyIncorrectCodes();

    expect(await getSignInStatus(knownDevice)).toBe(200);
  });

  it('rejects request 101 of an address', async () => {
    const fields = { login: 'unknown@domkrat.test', code: '000000' };

    expect(await stranger.repeatRequest(100, 'verify', fields)).toBe(403);
    expect((await stranger.postAuth('verify', fields)).status).toBe(429);
  });
});

describe('POST /auth/refresh', () => {
  it('limits only the invalid tokens of an address', async () => {
    expect(await stranger.repeatRequest(101, 'refresh', { refresh_token: 'invalid' })).toBe(429);
    expect((await stranger.postAuth('refresh', tokens)).status).toBe(200);
  });
});
