import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { addMilliseconds, MINUTE_MS } from '@domkrat/core/common/localTime';
import { startControlServer } from '@domkrat/dev/control/startControlServer';
import {
  cloneDatabase,
  DATABASE_URL,
  dropDatabase,
  replaceDatabaseName,
} from '@domkrat/dev/databaseAdministration';
import { startDevServer } from '@domkrat/dev/startDevServer';
import { createWriteQueue } from '@domkrat/server/writes/writeQueue';
import { prepareTemplateDatabase } from './templateDatabase';

/** A Friday noon in the default organisation's time zone. */
const START_TIME = '2027-01-08T12:00:00+03:00';
// On a busy machine, the concurrent requests of a test can wait longer than production allows.
const QUEUE_TIMEOUT_MS = MINUTE_MS;
// PostgreSQL loads its catalog and plans each statement once for every connection.
const POOL_OPTIONS = { max: 4, connectionTimeoutMillis: QUEUE_TIMEOUT_MS };

export function generateTestDatabaseUrl() {
  return replaceDatabaseName(DATABASE_URL, `domkrat_test_${randomUUID().replaceAll('-', '')}`);
}

/** Starts a server with its own database, media directory, clock and emulators. */
export async function startTestServer() {
  const databaseUrl = generateTestDatabaseUrl();
  await cloneDatabase(databaseUrl, await prepareTemplateDatabase());
  const mediaDirectory = await mkdtemp(path.join(tmpdir(), 'domkrat-media-'));
  const server = await startDevServer({ databaseUrl, mediaDirectory, poolOptions: POOL_OPTIONS });
  server.services.writeQueue = createWriteQueue(QUEUE_TIMEOUT_MS);
  server.clock.setTime(START_TIME);
  const controlServer = await startControlServer(server);

  return {
    ...server,
    databaseUrl,
    controlUrl: controlServer.url,
    /** Like `setTime`, also runs the periodic tasks once. */
    advanceTime(durationMs: number) {
      return server.setTime(addMilliseconds(server.clock.now(), durationMs));
    },
    async stop() {
      await controlServer.stop();
      await server.stop();
      await dropDatabase(databaseUrl);
      await rm(mediaDirectory, { recursive: true });
    },
  };
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
