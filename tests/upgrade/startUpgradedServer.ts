import { cp, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import {
  cloneDatabase,
  createDatabaseIfMissing,
  dropDatabase,
} from '@domkrat/dev/databaseAdministration';
import { startLoopbackServer } from '@domkrat/dev/loopbackServer';
import { DEV_SECRET_KEY, startDevServer } from '@domkrat/dev/startDevServer';
import { decryptText, encryptText } from '@domkrat/server/encryption';
import express from 'express';
import { vi } from 'vitest';
import { queryDatabase } from '../support/databaseAccess';
import { prepareTemplateDatabase } from '../support/templateDatabase';
import { createTestClient } from '../support/testClient';
import { generateTestDatabaseUrl } from '../support/testServer';
import type { ReleaseFixture } from './releaseFixtures';

/** The stored settings name the recording's emulator ports, which another program may use now. */
async function redirectIntegrations(databaseUrl: string, host: string) {
  const rows = await queryDatabase(databaseUrl, 'select id, encrypted_settings from integrations');
  const urlWithoutTriggers = new URL(databaseUrl);
  urlWithoutTriggers.searchParams.set('options', '-c session_replication_role=replica');

  for (const { id, encrypted_settings } of rows) {
    const settings = decryptText(encrypted_settings, DEV_SECRET_KEY).replace(
      /127\.0\.0\.1:\d+/g,
      host,
    );
    await queryDatabase(
      urlWithoutTriggers.href,
      'update integrations set encrypted_settings = $1 where id = $2',
      [encryptText(settings, DEV_SECRET_KEY), id],
    );
  }
}

/**
 * Restores a release's database and media, then starts the current server, which migrates them.
 * With `isPremigrated`, the database is a clone of one that has been restored and migrated once.
 * Every external system answers 503 until a test connects its emulator.
 */
export async function startUpgradedServer(fixture: ReleaseFixture, { isPremigrated = false } = {}) {
  const unavailableService = await startLoopbackServer(
    express().use((_request, response) => response.sendStatus(503)),
  );

  const databaseUrl = generateTestDatabaseUrl();
  if (isPremigrated) {
    await cloneDatabase(databaseUrl, await prepareTemplateDatabase(fixture.databaseDump));
  } else {
    await createDatabaseIfMissing(databaseUrl);
    await queryDatabase(databaseUrl, fixture.databaseDump);
  }
  await redirectIntegrations(databaseUrl, new URL(unavailableService.url).host);

  const mediaDirectory = await mkdtemp(path.join(tmpdir(), 'domkrat-media-'));
  await cp(fixture.mediaDirectory, mediaDirectory, { recursive: true });

  // Periodic tasks run during the start, before `server.clock` can be set.
  vi.useFakeTimers({
    toFake: ['Date'],
    now: new Date(fixture.recordedAt),
    shouldAdvanceTime: true,
  });
  const server = await startDevServer({ databaseUrl, mediaDirectory }).catch((error) => {
    vi.useRealTimers();
    throw error;
  });

  const tokens = fixture.directorTokens;
  return {
    ...server,
    /** Uses the session that the release has issued. */
    director: {
      ...createTestClient(server.apiUrl, tokens.access_token),
      id: tokens.employee_id,
      tokens,
    },
    async stop() {
      await server.stop().finally(vi.useRealTimers);
      await unavailableService.stop();
      await dropDatabase(databaseUrl);
      await rm(mediaDirectory, { recursive: true });
    },
  };
}
