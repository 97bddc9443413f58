import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { expect, it, onTestFinished } from 'vitest';
import { operationDefinitions } from '../../support/operationDefinitions';
import { readFixture } from '../releaseFixtures';
import { recordFixture } from './recordFixture';

it('records an outbox with every operation type of the current app', async () => {
  const temporaryDirectory = await mkdtemp(path.join(tmpdir(), 'domkrat-fixture-'));
  onTestFinished(() => rm(temporaryDirectory, { recursive: true }));
  const outputDirectory = path.join(temporaryDirectory, 'current');

  await recordFixture(outputDirectory);

  const recordedTypes = Object.entries(readFixture(outputDirectory).phoneStorage)
    .filter(([key]) => key.startsWith('outbox:'))
    .map(([, json]) => JSON.parse(json).type);
  expect(new Set(recordedTypes)).toEqual(new Set(operationDefinitions.map(({ type }) => type)));
});
