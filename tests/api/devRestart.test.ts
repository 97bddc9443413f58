import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { cloneDatabase, dropDatabase } from '@domkrat/dev/databaseAdministration';
import { prepareOrganisations } from '@domkrat/dev/demo/prepareOrganisations';
import { startDevServer } from '@domkrat/dev/startDevServer';
import { afterAll, expect, it } from 'vitest';
import { createTestSale, createTestTill } from '../support/fiscalFixtures';
import { prepareTemplateDatabase } from '../support/templateDatabase';
import { requireData, signIn } from '../support/testClient';
import { generateTestDatabaseUrl } from '../support/testServer';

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
  server = await startDevServer({ databaseUrl, mediaDirectory, prepareData: prepareOrganisations });

  const cashier = await signIn(server, till.cashier.login);
  await expect
    .poll(() => requireData(cashier.get(`/fiscal-documents/${payment.fiscal_document_id}`)))
    .toMatchObject({ status: 'fiscalised' });
});
