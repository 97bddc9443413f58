import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { cloneDatabase, dropDatabase } from '@domkrat/dev/databaseAdministration';
import { prepareOrganisations } from '@domkrat/dev/demo/prepareOrganisations';
import { startDevServer } from '@domkrat/dev/startDevServer';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { createTestSale, createTestTill } from '../support/fiscalFixtures';
import { prepareTemplateDatabase } from '../support/templateDatabase';
import { requireData, signIn } from '../support/testClient';
import { createTestOrganisation } from '../support/testOrganisation';
import { generateTestDatabaseUrl, startTestServer, type TestServer } from '../support/testServer';

const databaseUrl = generateTestDatabaseUrl();
await cloneDatabase(databaseUrl, await prepareTemplateDatabase());
const mediaDirectory = await mkdtemp(path.join(tmpdir(), 'domkrat-media-'));

let server = await startDevServer({ databaseUrl, mediaDirectory });
afterAll(async () => {
  await server.stop();
  await dropDatabase(databaseUrl);
  await rm(mediaDirectory, { recursive: true });
});

it('fiscalises a receipt that was pending when the dev server restarted', async () => {
  const till = await createTestTill(server);
  till.register.setMode('pending');
  const payment = await createTestSale(till);
  await expect.poll(() => till.register.queueLength).toBe(1);

  await server.stop();
  server = await startDevServer({ databaseUrl, mediaDirectory });
  await prepareOrganisations(server);

  const cashier = await signIn(server, till.cashier.login);
  await expect
    .poll(() => requireData(cashier.get(`/fiscal-documents/${payment.fiscal_document_id}`)))
    .toMatchObject({ status: 'fiscalised' });
});

describe('a database with organisations that the dev server did not seed', () => {
  let testServer: TestServer;

  beforeAll(async () => {
    testServer = await startTestServer();
    await createTestOrganisation(testServer);
    await prepareOrganisations(testServer);
  });

  afterAll(() => testServer.stop());

  it('gets no demo shop at the start', async () => {
    const { rowCount } = await testServer.services.pool.query('select from organisations');

    expect(rowCount).toBe(1);
  });

  it('refuses to recreate the demo shop', async () => {
    const response = await fetch(`${testServer.controlUrl}/demo-shop`, { method: 'POST' });

    expect(response.status).toBe(409);
  });
});
