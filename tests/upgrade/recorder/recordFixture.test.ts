import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterAll, beforeAll, expect, it, onTestFinished, vi } from 'vitest';
import { operationDefinitions } from '../../support/operationDefinitions';
import { createMemoryStorage, startTestDevice } from '../../support/testDevice';
import { readFixture, type ReleaseFixture } from '../releaseFixtures';
import { startUpgradedServer } from '../startUpgradedServer';
import { recordFixture } from './recordFixture';

const temporaryDirectory = await mkdtemp(path.join(tmpdir(), 'domkrat-fixture-'));
afterAll(() => rm(temporaryDirectory, { recursive: true }));

let fixture: ReleaseFixture;
beforeAll(async () => {
  const outputDirectory = path.join(temporaryDirectory, 'current');
  await recordFixture(outputDirectory);
  fixture = readFixture(outputDirectory);
});

it('records an outbox with every operation type of the current app', () => {
  const recordedTypes = Object.entries(fixture.phoneStorage)
    .filter(([key]) => key.startsWith('outbox:'))
    .map(([, json]) => JSON.parse(json).type);

  expect(new Set(recordedTypes)).toEqual(new Set(operationDefinitions.map(({ type }) => type)));
});

it('records unsent operations that the server accepts', async () => {
  const server = await startUpgradedServer(fixture);
  onTestFinished(() => server.stop());
  const storage = createMemoryStorage(new Map(Object.entries(fixture.phoneStorage)));

  const device = await startTestDevice(server.apiUrl, server.director, { storage });
  onTestFinished(() => device.stop());
  await vi.waitUntil(
    () => device.getState().operations.every(({ status }) => status === 'rejected'),
    { timeout: 30_000 },
  );

  expect(device.getState().operations).toMatchObject([
    { type: 'order.addLines', payload: { orderId: fixture.ids.closedOrder } },
  ]);
});
