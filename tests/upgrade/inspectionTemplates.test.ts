import path from 'node:path';
import { afterAll, expect, it } from 'vitest';
import { startTestInspection } from '../support/inspectionFixtures';
import { createTestOrder } from '../support/orderFixtures';
import { listSyncedRows } from '../support/testClient';
import { readFixture, RELEASES_DIRECTORY } from './releaseFixtures';
import { startUpgradedServer } from './startUpgradedServer';

const fixture = readFixture(path.join(RELEASES_DIRECTORY, '1.0.0'));
const server = await startUpgradedServer(fixture, { isPremigrated: true });
afterAll(() => server.stop());
const { director } = server;

it.each([
  ['Осмотр при ТО', 24],
  ['Осмотр перед покупкой', 35],
])('a shop of release 1.0.0 starts «%s» with %i checks', async (name, checkCount) => {
  const templates = await listSyncedRows(director, 'inspection_templates');
  const template = templates.find((row) => row.name === name);

  const { checks } = await startTestInspection(director, await createTestOrder(director), template);

  expect(checks).toHaveLength(checkCount);
});
