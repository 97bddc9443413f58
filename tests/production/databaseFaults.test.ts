import { createDatabaseIfMissing, dropDatabase } from '@domkrat/dev/databaseAdministration';
import { createPool } from '@domkrat/server/database/connection';
import { migrateDatabase } from '@domkrat/server/database/migrateDatabase';
import { runTenantWrite } from '@domkrat/server/writes/runTenantWrite';
import { noop, range, uniq } from 'es-toolkit';
import { Client } from 'pg';
import { afterAll, describe, expect, it, onTestFinished } from 'vitest';
import { queryDatabase } from '../support/databaseAccess';
import {
  createTestSale,
  createTestTill,
  listRegisteredReceipts,
  waitForReceipt,
} from '../support/fiscalFixtures';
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

describe('job runner', () => {
  it('unlocks a queue that is locked without a job', async () => {
    const till = await createTestTill(server);
    await expect
      .poll(() => queryDatabase(server.databaseUrl, 'select id from graphile_worker.jobs'))
      .toEqual([]);
    const lockedQueues = await queryDatabase(
      server.databaseUrl,
      `update graphile_worker._private_job_queues set locked_by = 'other-pool', locked_at = now()
       where queue_name = 'fiscal:${till.orgId}' returning id`,
    );
    expect(lockedQueues).toHaveLength(1);

    await waitForReceipt(till, await createTestSale(till));

    expect(listRegisteredReceipts(till)).toHaveLength(1);
  });

  it('runs the next job of a queue after losing the connection that completes a job', async () => {
    const till = await createTestTill(server);
    await queryDatabase(
      server.databaseUrl,
      `create sequence completion_count;
       create function terminate_first_completion() returns trigger language plpgsql as $$ begin
         if nextval('completion_count') = 1 then perform pg_terminate_backend(pg_backend_pid()); end if;
         return old;
       end $$;
       create trigger terminate_first_completion before delete on graphile_worker._private_jobs
         for each row execute function terminate_first_completion()`,
    );
    await createTestSale(till);
    await expect
      .poll(() => queryDatabase(server.databaseUrl, 'select is_called from completion_count'))
      .toEqual([{ is_called: true }]);

    await waitForReceipt(till, await createTestSale(till));

    expect(listRegisteredReceipts(till)).toHaveLength(2);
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
