import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';
import { afterAll, describe, expect, it } from 'vitest';
import { createProductionOrganisation, startProductionServer } from '../support/productionServer';
import { readMetric } from '../support/readMetric';
import { createTestClient, requireData, signIn } from '../support/testClient';
import { generateTestDatabaseUrl } from '../support/testServer';

const server = await startProductionServer({ METRICS_PORT: '0' });
afterAll(() => server.stop());

const { director } = await createProductionOrganisation(server);
const entryPath = path.join(server.outputDirectory, 'main.js');

describe('start', () => {
  it.each([
    ['SECRET_KEY: not set', { SECRET_KEY: '' }],
    ['DATABASE_URL: cannot connect', { DATABASE_URL: generateTestDatabaseUrl() }],
    ['MEDIA_DIRECTORY: not a writable directory', { MEDIA_DIRECTORY: entryPath }],
  ])('exits with the message "%s"', async (expectedMessage, overrides) => {
    const env = { ...server.environment, ...overrides };

    const result = promisify(execFile)(process.execPath, [entryPath], { env, timeout: 50_000 });

    await expect(result).rejects.toMatchObject({
      code: 1,
      stderr: expect.stringContaining(expectedMessage),
    });
  });
});

describe('SIGTERM', () => {
  it('answers an open long poll, closes its connection and exits with code 0', async () => {
    const serverProcess = await server.addProcess();
    const { cursor } = await requireData(director.get('/sync'));
    const longPoll = fetch(`${serverProcess.apiUrl}/sync?since=${cursor}&timeout_seconds=10`, {
      headers: { Authorization: `Bearer ${director.tokens.access_token}` },
    });
    await expect.poll(() => readMetric(serverProcess, 'domkrat_long_polls')).toBe(1);

    const exitCode = await serverProcess.terminate();

    const { status, headers } = await longPoll;
    expect([status, headers.get('Connection'), exitCode]).toEqual([200, 'close', 0]);
  });

  it('exits with code 0 while an SMTP connection is idle', async () => {
    const serverProcess = await server.addProcess();
    await signIn({ ...server, apiUrl: serverProcess.apiUrl }, director.login);

    expect(await serverProcess.terminate()).toBe(0);
  });
});

describe('metrics', () => {
  it('count requests by route pattern and status', async () => {
    expect((await director.get('/vehicles/42')).status).toBe(404);

    expect(await (await fetch(server.metricsUrl)).text()).toContain(
      'domkrat_http_request_duration_seconds_count{method="get",path="/vehicles/:id",status="404"} 1',
    );
  });

  it('are not served on the public port', async () => {
    expect((await director.get('/metrics')).status).toBe(404);
  });
});

describe('log', () => {
  it('contains no login, code, token, phone or query parameter', async () => {
    const lines: string[] = [];
    server.logLines.on('line', (line) => lines.push(line));

    const { login, tokens, get, post } = await signIn(server, director.login);
    await requireData(post('/clients', { name: 'Орлова', phone: '+79161234567' }));
    expect((await get('/sync', { since: 'query-parameter' })).status).toBe(400);
    await expect.poll(() => lines.join()).toContain('"path":"/sync","status":400');

    const sensitiveValues = [
      login,
      `"${server.verificationCodes.get(login)}"`,
      tokens.access_token,
      tokens.refresh_token,
      '9161234567',
      'query-parameter',
    ];
    expect(sensitiveValues.filter((value) => lines.join().includes(value))).toEqual([]);
  });
});

describe('code request limit behind a loopback proxy', async () => {
  async function requestCode(login: string, forwardedFor: string) {
    const headers = { 'X-Forwarded-For': forwardedFor };
    return (await createTestClient(server.apiUrl).post('/auth/request-code', { login }, headers))
      .status;
  }

  for (let index = 0; index < 100; index++) {
    await requestCode(`unknown-${index}@domkrat.test`, '192.0.2.1');
  }

  it('applies to the address that the proxy appended', async () => {
    expect(await requestCode(director.login, '192.0.2.2, 192.0.2.1')).toBe(429);
  });

  it('does not apply to another client of the same proxy', async () => {
    expect(await requestCode(director.login, '192.0.2.2')).toBe(200);
  });
});
