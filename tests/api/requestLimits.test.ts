import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { connect } from 'node:net';
import { text } from 'node:stream/consumers';
import { promisify } from 'node:util';
import { gzipSync } from 'node:zlib';
import { updateClientOperation } from '@domkrat/app/modules/clients/services/clientOperations';
import { range } from 'es-toolkit';
import { afterAll, beforeEach, describe, expect, it, onTestFinished } from 'vitest';
import { createTestClientWithVehicle } from '../support/clientFixtures';
import { createImportClient } from '../support/importFixtures';
import { overrideLimits } from '../support/limitFixtures';
import { issueTestLink, submitPageForm } from '../support/marketingFixtures';
import { openRequest, postNestedJson, stallImport, stallJsonBody } from '../support/openRequest';
import { createTestOrder } from '../support/orderFixtures';
import { readEnvelope } from '../support/readEnvelope';
import { createTestClient, listSyncedRows, requireData } from '../support/testClient';
import { startTestDevice } from '../support/testDevice';
import { createTestOrganisation } from '../support/testOrganisation';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();
afterAll(() => server.stop());
const { apiUrl } = server;
const clientsUrl = `${apiUrl}/clients`;

let admin, director, accessToken;
beforeEach(async () => {
  ({ admin, director } = await createTestOrganisation(server));
  accessToken = director.tokens.access_token;
});

function buildRefusal(status: number, limit: string) {
  return { status, error: { details: { limit } } };
}

/** Aborts the other requests when the test ends. */
function getFirstResponse(requests: ReturnType<typeof openRequest>[]) {
  requests.forEach(({ abort }) => onTestFinished(abort));
  return Promise.race(requests.map(({ response }) => response));
}

/** Starts a POST without an access token that declares a body of `byteCount` bytes. */
function openUnauthenticatedPost(byteCount: number) {
  const socket = connect(Number(new URL(apiUrl).port), new URL(apiUrl).hostname);
  onTestFinished(() => void socket.destroy());
  socket.write(`POST /clients HTTP/1.1\r\nHost: localhost\r\nContent-Length: ${byteCount}\r\n\r\n`);
  return socket;
}

async function openLongPolls(count: number) {
  const { cursor } = await requireData(director.get('/sync'));
  const url = `${apiUrl}/sync?since=${cursor}&timeout_seconds=10`;
  return range(count).map(() => openRequest(url, { accessToken }));
}

describe('request body', () => {
  it('is not awaited without an access token', async () => {
    expect((await getFirstResponse([stallJsonBody(clientsUrl)])).status).toBe(401);
  });

  it('does not hide a 401 from a client that sends all 20 MB before it reads', async () => {
    const socket = openUnauthenticatedPost(20_000_000);
    await promisify(socket.write.bind(socket))(Buffer.alloc(20_000_000));

    const [responseBytes] = await once(socket, 'data');

    expect(String(responseBytes)).toMatch(/^HTTP\/1.1 401/);
  });

  it('has its connection closed when it stalls after a refusal', async () => {
    overrideLimits(server, { body_seconds: 0.01 });

    expect(await text(openUnauthenticatedPost(1000))).toMatch(/^HTTP\/1.1 401/);
  });

  it('gets 408 when it stalls', async () => {
    overrideLimits(server, { body_seconds: 0.01 });

    expect(await stallJsonBody(clientsUrl, accessToken).response).toMatchObject(
      buildRefusal(408, 'body_seconds'),
    );
  });

  it('gets 413 over 16 KB on a public route', async () => {
    const body = { login: 'a'.repeat(17_000) };

    expect(await createTestClient(apiUrl).post('/auth/request-code', body)).toMatchObject(
      buildRefusal(413, 'public_body_kilobytes'),
    );
  });

  it('gets 413 when it inflates to over 1 MB on a webhook', async () => {
    const response = await fetch(`${apiUrl}/webhooks/whatsapp/${randomUUID()}`, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json', 'Content-Encoding': 'gzip' },
      body: gzipSync(Buffer.alloc(2_000_000)),
    });

    expect(await readEnvelope(response)).toMatchObject(buildRefusal(413, 'webhook_body_kilobytes'));
  });

  it("gets 429 while the sender's other bodies stall", async () => {
    overrideLimits(server, { pending_body_kilobytes: 1500 });
    const url = `${apiUrl}/webhooks/whatsapp/${randomUUID()}`;

    expect(await getFirstResponse([stallJsonBody(url), stallJsonBody(url)])).toMatchObject(
      buildRefusal(429, 'pending_body_kilobytes'),
    );
  });

  it.each([
    [32, 200],
    [33, 400],
    [5000, 400],
  ])('nested %i levels deep gets %i', async (depth, status) => {
    expect((await postNestedJson(clientsUrl, accessToken, depth)).status).toBe(status);
  });

  it('is not replaced with an empty one when the connection closes', async () => {
    const order = await createTestOrder(director);
    const path = `/orders/${order.id}/links`;
    const socket = connect(Number(new URL(apiUrl).port), new URL(apiUrl).hostname);
    socket.end(
      `POST ${path} HTTP/1.1\r\nHost: localhost\r\nAuthorization: Bearer ${accessToken}\r\n` +
        'Idempotency-Key: key\r\nContent-Type: application/json\r\nContent-Length: 7\r\n\r\n{"a":1}',
    );
    await once(socket.resume(), 'close');

    const retry = await director.post(path, { a: 1 }, { 'Idempotency-Key': 'key' });

    expect(retry.status).toBe(200);
  });
});

describe('session limits', () => {
  it('refuse a request over the rate, with Retry-After', async () => {
    overrideLimits(server, { session_requests_per_second: 0 });

    const response = await postNestedJson(clientsUrl, accessToken, 2);

    expect([response.status, response.headers.get('Retry-After')]).toEqual([429, '1']);
  });

  it('leave a refused edit in the outbox until it is accepted', async () => {
    const { client } = await createTestClientWithVehicle(admin);
    const device = await startTestDevice(apiUrl, admin);
    onTestFinished(device.stop);
    const restoreLimits = overrideLimits(server, { session_requests_per_second: 0 });
    const changed_fields = { notes: 'Звонить вечером' };
    await device.enqueueOperation(updateClientOperation, { id: client.id, changed_fields });
    await device.runSync();
    expect(device.getState().operations).toMatchObject([{ status: 'pending' }]);

    restoreLimits();
    await device.runSync();

    expect(await listSyncedRows(director, 'clients')).toMatchObject([changed_fields]);
  });

  it('refuse a fifth long poll', async () => {
    expect(await getFirstResponse(await openLongPolls(5))).toMatchObject(
      buildRefusal(429, 'session_long_polls'),
    );
  });

  it('release a long poll whose connection closes', async () => {
    const { getSubscriberCount } = server.services.revisionListener;
    const [longPoll] = await openLongPolls(1);
    await expect.poll(getSubscriberCount).toBe(1);

    longPoll.abort();

    await expect.poll(getSubscriberCount, { timeout: 5000 }).toBe(0);
  });

  it('refuse a fifth upload', async () => {
    const uploads = range(5).map(() => stallImport(apiUrl, accessToken));

    expect(await getFirstResponse(uploads)).toMatchObject(buildRefusal(429, 'session_uploads'));
  });

  it('release an upload whose connection closes', async () => {
    overrideLimits(server, { session_uploads: 1 });
    const uploads = range(2).map(() => stallImport(apiUrl, accessToken));
    await getFirstResponse(uploads);

    uploads.forEach(({ abort }) => abort());

    const { importFile } = createImportClient(server, director);
    await expect
      .poll(() => importFile('items', 'Товар;Цена\nМасло;850'))
      .toMatchObject({ status: 200 });
  });

  it("count the uploads of an organisation's sessions together", async () => {
    overrideLimits(server, { organisation_uploads: 1 });
    const uploads = [admin, director].map(({ tokens }) => stallImport(apiUrl, tokens.access_token));

    expect(await getFirstResponse(uploads)).toMatchObject(
      buildRefusal(429, 'organisation_uploads'),
    );
  });
});

describe('client link', () => {
  it.each(['/o/token', '/fleet/token'])('%s has the request rate of a session', async (path) => {
    overrideLimits(server, { session_requests_per_second: 0 });

    expect((await fetch(apiUrl + path)).status).toBe(429);
  });

  it('refuses a post over the rate with Russian text', async () => {
    overrideLimits(server, { link_posts_per_hour: 1 });
    const url = await issueTestLink(director, await createTestOrder(director));
    expect((await submitPageForm(url, 'consent', { consent: 'given' })).status).toBe(200);

    const response = await submitPageForm(url, 'consent', { consent: 'given' });

    expect(response.status).toBe(429);
    expect(await response.text()).toContain('Слишком много ответов подряд');
  });
});
