import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { addMilliseconds } from '@domkrat/core/common/localTime';
import { startControlServer } from '@domkrat/dev/control/startControlServer';
import {
  cloneDatabase,
  DATABASE_URL,
  dropDatabase,
  replaceDatabaseName,
} from '@domkrat/dev/databaseAdministration';
import { startDevServer } from '@domkrat/dev/startDevServer';
import { prepareTemplateDatabase } from './templateDatabase';

export function generateTestDatabaseUrl() {
  return replaceDatabaseName(DATABASE_URL, `domkrat_test_${randomUUID().replaceAll('-', '')}`);
}

/** Starts a server with its own database, media directory, clock and emulators. */
export async function startTestServer() {
  const databaseUrl = generateTestDatabaseUrl();
  await cloneDatabase(databaseUrl, await prepareTemplateDatabase());
  const mediaDirectory = await mkdtemp(path.join(tmpdir(), 'domkrat-media-'));
  const server = await startDevServer({ databaseUrl, mediaDirectory });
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
