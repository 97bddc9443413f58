import { createDatabaseIfMissing, dropDatabase } from '@domkrat/dev/databaseAdministration';
import { createPool, LOCK_TIMEOUT_MS } from '@domkrat/server/database/connection';
import { migrateDatabase } from '@domkrat/server/database/migrateDatabase';
import { runTenantWrite } from '@domkrat/server/writes/runTenantWrite';
import { createWriteQueue } from '@domkrat/server/writes/writeQueue';
import { noop, range, uniq } from 'es-toolkit';
import { Client } from 'pg';
import { afterAll, describe, expect, it, onTestFinished } from 'vitest';
import { queryDatabase } from '../support/databaseAccess';
import { createTestOrganisation } from '../support/testOrganisation';
import { generateTestDatabaseUrl, startTestServer } from '../support/testServer';

const server = await startTestServer();
afterAll(() => server.stop());

/** Holds the organisation's row lock until the test ends, as a stalled process would. */
async function lockOrganisation(orgId: string) {
  const client = new Client(server.databaseUrl);
  await client.connect();
  onTestFinished(() => client.end());

  await client.query('begin');
  await client.query('select from organisations where id = $1 for update', [orgId]);
}

async function countBlockedConnections() {
  const rows = await queryDatabase(
    server.databaseUrl,
    `select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`,
  );
  return rows.length;
}

describe('an organisation whose lock is held', () => {
  it('occupies one pool connection with 50 waiting writes', async () => {
    const { orgId } = await createTestOrganisation(server);
    const { admin: otherAdmin } = await createTestOrganisation(server);
    await lockOrganisation(orgId);

    range(50).forEach(() => runTenantWrite(server.services, orgId, async () => {}).catch(noop));

    expect((await otherAdmin.post('/clients', { name: 'Орлова' })).status).toBe(200);
    await expect.poll(countBlockedConnections).toBe(1);
  });

  it('answers its writes with 503 after the lock timeout', async () => {
    const { orgId, admin } = await createTestOrganisation(server);
    await lockOrganisation(orgId);
    // The first write waits for the row lock, and the others in this queue.
    server.services.writeQueue = createWriteQueue(LOCK_TIMEOUT_MS / 2);

    const responses = await Promise.all(
      range(3).map(() => admin.post('/clients', { name: 'Орлова' })),
    );

    expect(uniq(responses.map(({ status }) => status))).toEqual([503]);
  });
});

describe('a write that catches the error of a statement', () => {
  it('is not acknowledged', async () => {
    const { orgId } = await createTestOrganisation(server);

    const write = runTenantWrite(server.services, orgId, ({ database }) =>
      database.execute('select 1 / 0').catch(noop),
    );

    await expect(write).rejects.toThrow('ROLLBACK instead of COMMIT');
  });
});

describe('migrateDatabase', () => {
  it('applies each migration once when four processes start on an empty database', async () => {
    const { logger } = server.services;
    const databaseUrl = generateTestDatabaseUrl();
    await createDatabaseIfMissing(databaseUrl);
    const pools = range(4).map(() => createPool(databaseUrl, logger));
    onTestFinished(async () => {
      await Promise.all(pools.map((pool) => pool.end()));
      await dropDatabase(databaseUrl);
    });

    await Promise.all(pools.map((pool) => migrateDatabase(pool, logger)));

    const statement = 'select hash from drizzle.__drizzle_migrations order by id';
    expect(await queryDatabase(databaseUrl, statement)).toEqual(
      await queryDatabase(server.databaseUrl, statement),
    );
  });
});
