import { execFile } from 'node:child_process';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { createDatabaseIfMissing, dropDatabase } from '@domkrat/dev/databaseAdministration';
import { startDevServer } from '@domkrat/dev/startDevServer';
import { decodeCursor, encodeCursor } from '@domkrat/server/database/pagination';
import { rotateSyncEpochCommand } from '@domkrat/server/modules/organisations/rotateSyncEpoch';
import { syncCursorSchema } from '@domkrat/server/modules/sync/syncCursor';
import { afterAll, beforeEach, describe, expect, it, onTestFinished } from 'vitest';
import { createTestClient, requireData } from '../support/testClient';
import { createTestOrganisation } from '../support/testOrganisation';
import { generateTestDatabaseUrl, startTestServer } from '../support/testServer';

const runProgram = promisify(execFile);

const server = await startTestServer();
const temporaryDirectory = await mkdtemp(path.join(tmpdir(), 'domkrat-restore-'));
afterAll(async () => {
  await server.stop();
  await rm(temporaryDirectory, { recursive: true });
});

let orgId, director, admin, directorCursor;
beforeEach(async () => {
  ({ orgId, director, admin } = await createTestOrganisation(server));
  directorCursor = (await requireData(director.get('/sync'))).cursor;
});

async function isResetRequired(apiUrl = server.apiUrl) {
  const client = createTestClient(apiUrl, director.tokens.access_token);
  return (await requireData(client.get('/sync', { since: directorCursor }))).reset_required;
}

async function startSecondServer(databaseUrl: string) {
  const secondServer = await startDevServer({ databaseUrl, mediaDirectory: temporaryDirectory });
  onTestFinished(() => secondServer.stop());
  secondServer.clock.setTime(server.clock.now());
  return secondServer;
}

describe('a full sync', () => {
  it('follows a start on a restored dump', async () => {
    const dumpPath = path.join(temporaryDirectory, 'database.dump');
    const databaseUrl = generateTestDatabaseUrl();
    await createDatabaseIfMissing(databaseUrl);
    onTestFinished(() => dropDatabase(databaseUrl));
    await runProgram('pg_dump', ['--format=custom', `--file=${dumpPath}`, server.databaseUrl]);
    await runProgram('pg_restore', ['--no-owner', `--dbname=${databaseUrl}`, dumpPath]);

    const { apiUrl } = await startSecondServer(databaseUrl);

    expect(await isResetRequired(apiUrl)).toBe(true);
  });

  it('does not follow a start on the same database', async () => {
    const { apiUrl } = await startSecondServer(server.databaseUrl);

    expect(await isResetRequired(apiUrl)).toBe(false);
  });

  it('follows rotate-sync-epoch', async () => {
    await rotateSyncEpochCommand.run(server.services, {});

    expect(await isResetRequired()).toBe(true);
  });

  it("follows another phone's cursor that is ahead of the server", async () => {
    await requireData(admin.post('/clients', { name: 'После снимка' }));
    const { cursor } = await requireData(admin.get('/sync'));
    await server.services.pool.query(
      'update organisations set current_revision = current_revision - 1 where id = $1',
      [orgId],
    );

    await requireData(admin.get('/sync', { since: cursor }));

    expect(await isResetRequired()).toBe(true);
  });

  it("does not follow another phone's altered cursor", async () => {
    const { cursor } = await requireData(admin.get('/sync'));
    const since = encodeCursor({ ...decodeCursor(cursor, syncCursorSchema), revision: 1000 });

    await requireData(admin.get('/sync', { since }));

    expect(await isResetRequired()).toBe(false);
  });
});

describe('a cursor from before a start of PostgreSQL', () => {
  /** Bypasses the triggers, as a copy of the files does. */
  function updateOrganisationRow(assignment: string) {
    return server.services.pool.query(`
      set local session_replication_role = replica;
      update organisations set ${assignment} where id = '${orgId}'`);
  }

  beforeEach(async () => {
    await updateOrganisationRow('history_id = history_id - 1');
    directorCursor = (await requireData(director.get('/sync'))).cursor;
  });

  it('stays valid when no write was lost', async () => {
    await requireData(admin.post('/clients', { name: 'После запуска' }));

    expect(await isResetRequired()).toBe(false);
  });

  it('starts a full sync when its last page was read at a lost revision', async () => {
    const cursor = decodeCursor(directorCursor, syncCursorSchema);
    directorCursor = encodeCursor({ ...cursor, revision: cursor.revision - 1 });

    await updateOrganisationRow('current_revision = current_revision - 1');

    expect(await isResetRequired()).toBe(true);
  });

  it('starts a full sync when a restored snapshot has issued its revision again', async () => {
    await updateOrganisationRow('current_revision = current_revision - 1');

    await requireData(admin.post('/clients', { name: 'После снимка' }));

    expect(await isResetRequired()).toBe(true);
  });
});
