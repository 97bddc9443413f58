import { DAY_MS } from '@domkrat/core/common/localTime';
import { afterAll, beforeEach, describe, expect, it } from 'vitest';
import { createTestOrder, getOrder } from '../support/orderFixtures';
import { payTestOrder } from '../support/paymentFixtures';
import { openTestShift } from '../support/shiftFixtures';
import { requireData } from '../support/testClient';
import { createTestOrganisation, createTestSession } from '../support/testOrganisation';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();
afterAll(() => server.stop());

let orgId, director;
beforeEach(async () => {
  ({ orgId, director } = await createTestOrganisation(server));
});

async function advanceDays(dayCount: number) {
  await server.advanceTime(dayCount * DAY_MS);
  director = await createTestSession(server, director.login);
}

async function countRows(tableName: string) {
  const { pool } = server.services;
  return (await pool.query(`select from ${tableName} where org_id = $1`, [orgId])).rowCount;
}

describe('order links', () => {
  it.each([
    [29, 1],
    [30, 0],
  ])('after %i days number %i', async (dayCount, expectedCount) => {
    const order = await createTestOrder(director);
    await requireData(director.post(`/orders/${order.id}/links`));

    await advanceDays(dayCount);

    expect(await countRows('order_links')).toBe(expectedCount);
  });
});

describe('the last used organisation', () => {
  it('is deleted only for a login that no employee has', async () => {
    const { pool } = server.services;
    const logins = ['former@domkrat.test', director.login];
    await pool.query('insert into last_used_organisations values ($1, $2)', [logins[0], orgId]);

    await server.advanceTime(DAY_MS);

    const statement = 'select login from last_used_organisations where login = any($1)';
    expect((await pool.query(statement, [logins])).rows).toEqual([{ login: director.login }]);
  });
});

describe('notifications that exceed one batch', () => {
  it.each([
    [59, 501],
    [61, 0],
  ])('after %i days number %i', async (dayCount, expectedCount) => {
    await server.services.pool.query(
      `insert into notifications (org_id, employee_id, kind, title, body, screen_path, created_at)
       select $1, $2, 'low_stock', '', '', '/', $3
       from generate_series(1, 501), set_config('domkrat.revision', '1', true)`,
      [orgId, director.id, server.clock.now()],
    );

    await advanceDays(dayCount);

    expect(await countRows('notifications')).toBe(expectedCount);
  });
});

describe('register attempts of a shift opening and a receipt', () => {
  it.each([
    [89, 2],
    [91, 1],
  ])('after %i days number %i', async (dayCount, expectedCount) => {
    await openTestShift(director);
    const order = await payTestOrder(director, await createTestOrder(director));
    await expect
      .poll(async () => (await getOrder(director, order)).payments)
      .toMatchObject([{ receipt_status: 'fiscalised' }]);

    await advanceDays(dayCount);

    expect(await countRows('fiscal_attempts')).toBe(expectedCount);
  });
});

describe('row changes', () => {
  it('are deleted 30 days after a checkpoint', async () => {
    await advanceDays(0);
    await advanceDays(30);

    expect(await countRows('row_changes')).toBe(0);
  });

  it('are replaced by a full sync for a cursor before the deleted ones', async () => {
    const { cursor } = await requireData(director.get('/sync'));
    await requireData(director.post('/clients', { name: 'Иван' }));
    await advanceDays(0);
    await advanceDays(30);

    const { data } = await director.get('/sync', { since: cursor });

    expect(data).toMatchObject({ reset_required: true, changes: { clients: [{ name: 'Иван' }] } });
  });

  it('after the checkpoint still reach a cursor', async () => {
    await advanceDays(0);
    const { cursor } = await requireData(director.get('/sync'));
    await requireData(director.post('/clients', { name: 'Иван' }));
    await advanceDays(30);

    const { data } = await director.get('/sync', { since: cursor });

    expect(data).toMatchObject({ reset_required: false, changes: { clients: [{ name: 'Иван' }] } });
  });
});

describe('an idempotency key', () => {
  it('prevents a duplicate after a year', async () => {
    const createClient = () =>
      requireData(director.post('/clients', { name: 'Иван' }, { 'Idempotency-Key': 'key' }));
    const client = await createClient();

    await advanceDays(366);

    expect((await createClient()).id).toBe(client.id);
  });
});
