import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { dropDatabase } from '@domkrat/dev/databaseAdministration';
import { seedDemoShop } from '@domkrat/dev/demo/seedDemoShop';
import { startDevServer } from '@domkrat/dev/startDevServer';
import { expect, it, onTestFinished } from 'vitest';
import { generateTestDatabaseUrl } from '../support/testServer';

const SEED_TIMEOUT_MS = 240_000;

it(
  'seeds the inbound demo messages before the API port opens',
  async () => {
    const databaseUrl = generateTestDatabaseUrl();
    const mediaDirectory = await mkdtemp(path.join(tmpdir(), 'domkrat-media-'));

    const server = await startDevServer({
      databaseUrl,
      mediaDirectory,
      prepareData: (devServer) => seedDemoShop(devServer, { historyDayCount: 7 }),
    });
    onTestFinished(async () => {
      await server.stop();
      await dropDatabase(databaseUrl);
      await rm(mediaDirectory, { recursive: true });
    });

    const { rowCount } = await server.services.pool.query('select from inbound_messages');
    expect(rowCount).toBe(4);
  },
  SEED_TIMEOUT_MS,
);
