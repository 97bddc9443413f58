import { SYNCED_TABLE_NAMES } from '@domkrat/core/sync/syncedTables';
import { syncSources } from '@domkrat/server/moduleRegistry';
import { runTenantWrite } from '@domkrat/server/writes/runTenantWrite';
import { sql } from 'drizzle-orm';
import { afterAll, beforeEach, describe, expect, it } from 'vitest';
import { createTestOrder } from '../support/orderFixtures';
import { requireData } from '../support/testClient';
import { createTestOrganisation } from '../support/testOrganisation';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();
afterAll(() => server.stop());

let orgId, admin, mechanic;
beforeEach(async () => {
  ({ orgId, admin, mechanic } = await createTestOrganisation(server));
});

function executeWrite(statement) {
  return runTenantWrite(server.services, orgId, async ({ database }) =>
    database.execute(statement),
  );
}

function insertClients(clientCount) {
  return executeWrite(sql`
    insert into clients (org_id, name, messenger, created_at)
    select ${orgId}, 'Клиент', 'none', now() from generate_series(1, ${clientCount})
  `);
}

function readPage(employee, query = {}) {
  return requireData(employee.get('/sync', query));
}

async function readClientIds(firstPage) {
  const pages = [firstPage];
  while (pages.at(-1).has_more) {
    pages.push(await readPage(admin, { since: pages.at(-1).cursor }));
  }
  return new Set(pages.flatMap(({ changes }) => changes.clients ?? []).map(({ id }) => id));
}

describe('GET /sync', () => {
  it('returns only the rows changed after the cursor', async () => {
    const { cursor } = await readPage(admin);
    const client = await requireData(admin.post('/clients', { name: 'Орлова' }));

    expect((await readPage(admin, { since: cursor })).changes).toEqual({ clients: [client] });
  });

  it('reports a deleted row', async () => {
    const client = await requireData(admin.post('/clients', { name: 'Орлова' }));
    const { cursor } = await readPage(admin);

    await executeWrite(sql`delete from clients where id = ${client.id}`);

    expect((await readPage(admin, { since: cursor })).deletions).toEqual({ clients: [client.id] });
  });

  it('pages through one revision that exceeds the page size', async () => {
    const { cursor } = await readPage(admin);
    await insertClients(4500);

    expect((await readClientIds(await readPage(admin, { since: cursor }))).size).toBe(4500);
  });

  it('delivers the rows written between the pages of the first sync', async () => {
    await insertClients(2500);
    const firstPage = await readPage(admin);

    await insertClients(50);

    expect((await readClientIds(firstPage)).size).toBe(2550);
  });

  it('puts several batches of orders on one page of the first sync', async () => {
    const { client_id, vehicle_id } = await createTestOrder(admin);
    for (let index = 0; index < 50; index++) {
      await createTestOrder(admin, { client_id, vehicle_id });
    }

    const { changes, has_more } = await readPage(admin);

    expect(changes.work_orders).toHaveLength(51);
    expect(has_more).toBe(false);
  });

  it('ends a long poll when another device commits', async () => {
    const { cursor } = await readPage(mechanic);
    const longPoll = readPage(mechanic, { since: cursor, timeout_seconds: 10 });

    await requireData(admin.post('/clients', { name: 'Орлова' }));

    expect((await longPoll).changes.clients).toMatchObject([{ name: 'Орлова' }]);
  });

  it('answers a long poll with every commit made while it waited in longPollQueue', async () => {
    const { longPollQueue, revisionListener } = server.services;
    const { cursor } = await readPage(mechanic);
    const longPoll = readPage(mechanic, { since: cursor, timeout_seconds: 10 });
    await expect.poll(() => revisionListener.getSubscriberCount()).toBe(1);

    await longPollQueue.runTask(orgId, async () => {
      await requireData(admin.post('/clients', { name: 'Орлова' }));
      await requireData(admin.post('/clients', { name: 'Зайцев' }));
    });

    expect((await longPoll).changes.clients).toHaveLength(2);
  });

  it('requires a reset when the effective permissions change', async () => {
    const { cursor } = await readPage(mechanic);

    await executeWrite(sql`update organisations set till_mode = 'cashier' where id = ${orgId}`);

    expect((await readPage(mechanic, { since: cursor })).reset_required).toBe(true);
  });

  it("omits another employee's pay terms", async () => {
    const { changes } = await readPage(mechanic);

    const employeesWithRate = changes.employees.filter(
      (employee) => 'service_rate_pct' in employee,
    );
    expect(employeesWithRate).toMatchObject([{ id: mechanic.id }]);
  });

  it('answers 400 for a cursor that it did not issue', async () => {
    expect((await admin.get('/sync', { since: 'abc' })).status).toBe(400);
  });
});

describe('synced tables', () => {
  it('each have a sync source', () => {
    expect(syncSources.map(({ name }) => name).sort()).toEqual(SYNCED_TABLE_NAMES.toSorted());
  });

  it('each have the trigger that stamps changed rows', async () => {
    const { rows } = await server.services.pool.query(
      `select tgrelid::regclass::text as name from pg_trigger where tgname = 'stamp_row'`,
    );

    expect(rows.map(({ name }) => name).sort()).toEqual(SYNCED_TABLE_NAMES.toSorted());
  });
});
