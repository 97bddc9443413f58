import { items } from '@domkrat/server/database/schema/stock';
import { runTenantWrite } from '@domkrat/server/writes/runTenantWrite';
import { afterAll, beforeEach, describe, expect, it } from 'vitest';
import { buildGoodsLine, createTestOrder, moveOrderToReady } from '../support/orderFixtures';
import { createTestItem, getItemQty, listItemMovements } from '../support/stockFixtures';
import { requireData } from '../support/testClient';
import { createTestEmployee, createTestOrganisation } from '../support/testOrganisation';
import { startTestServer } from '../support/testServer';

function buildInstant(time) {
  return `2027-03-10T${time}:00.000Z`;
}

const server = await startTestServer();
afterAll(() => server.stop());

server.clock.setTime(buildInstant('15:00'));
const { orgId, admin, mechanic } = await createTestOrganisation(server);

let item;
beforeEach(async () => {
  item = await createTestItem(admin, { opening_qty: 10, edited_at: buildInstant('08:00') });
});

function postCount(countedQty, time, employee = admin) {
  return employee.post('/stocktakes', {
    lines: [{ item_id: item.id, counted_qty: countedQty, counted_at: buildInstant(time) }],
  });
}

function addItemToOrder(qty, time) {
  return createTestOrder(mechanic, {
    lines: [buildGoodsLine(item, qty)],
    edited_at: buildInstant(time),
  });
}

async function listStocktakeMovements() {
  const movements = await listItemMovements(admin, item);
  return movements.filter(({ source }) => source === 'stocktake');
}

describe('POST /stocktakes', () => {
  it('adjusts by the count minus the quantity at counted_at, dated then', async () => {
    await addItemToOrder(2, '11:00');

    await requireData(postCount(9, '10:00'));

    expect(await listStocktakeMovements()).toMatchObject([
      { type: 'adjust', qty: -1, at: '2027-03-10T10:00:00.000Z' },
    ]);
  });

  it('leaves 7 when 9 of 10 are counted and 2 are used before posting', async () => {
    await addItemToOrder(2, '11:00');

    await requireData(postCount(9, '10:00'));

    expect(await getItemQty(admin, item)).toBe(7);
  });

  it('leaves uncounted items unchanged', async () => {
    const uncountedItem = await createTestItem(admin);

    await requireData(postCount(0, '10:00'));

    expect(await getItemQty(admin, uncountedItem)).toBe(5);
  });

  it('posts no movement for a count without a difference', async () => {
    await requireData(postCount(10, '10:00'));

    expect(await listStocktakeMovements()).toEqual([]);
  });

  it('adjusts once when the same count is posted twice', async () => {
    await requireData(postCount(8, '10:00'));
    await requireData(postCount(8, '10:00'));

    expect(await getItemQty(admin, item)).toBe(8);
  });

  it('skips a count that is older than the last posted count', async () => {
    await requireData(postCount(8, '11:00'));

    await requireData(postCount(3, '10:00'));

    expect(await getItemQty(admin, item)).toBe(8);
  });

  it('reports a skipped count', async () => {
    await requireData(postCount(10, '11:00'));

    expect(await postCount(3, '10:00')).toMatchObject({
      data: { lines: [{ is_skipped: true, difference_qty: 0 }] },
      warnings: [{ code: 'counts_skipped', details: { skipped_count: 1 } }],
    });
  });

  it("caps counted_at at the server's time", async () => {
    const { data } = await postCount(9, '23:00');

    expect(data.lines[0].counted_at).toMatch(/^2027-03-10T15:/);
  });

  it('posts more lines than fit in one batch', async () => {
    const itemRows = await runTenantWrite(server.services, orgId, ({ database }) =>
      database
        .insert(items)
        .values(Array(501).fill({ org_id: orgId, name: 'Болт', price: 1000 }))
        .returning(),
    );

    const { data } = await admin.post('/stocktakes', {
      lines: itemRows.map(({ id }) => ({ item_id: id, counted_qty: 1 })),
    });

    expect(data.surplus_count).toBe(501);
  });

  it('rejects an item that is listed twice', async () => {
    const line = { item_id: item.id, counted_qty: 1 };

    expect((await admin.post('/stocktakes', { lines: [line, line] })).status).toBe(422);
  });

  it.each([-1, null, 0.0001])('rejects counted_qty %s', async (countedQty) => {
    expect((await postCount(countedQty, '10:00')).status).toBe(422);
  });

  it('answers 403 without stock.edit', async () => {
    expect((await postCount(9, '10:00', mechanic)).status).toBe(403);
  });

  it("answers 404 for another organisation's item", async () => {
    const otherOrganisation = await createTestOrganisation(server);

    expect((await postCount(9, '10:00', otherOrganisation.admin)).status).toBe(404);
  });
});

describe('a movement that arrives after a count', () => {
  it('leaves the counted quantity when it is dated before the count', async () => {
    await requireData(postCount(8, '11:00'));

    await addItemToOrder(2, '10:00');

    expect(await getItemQty(admin, item)).toBe(8);
  });

  it('changes the quantity when it is dated after the count', async () => {
    await requireData(postCount(8, '11:00'));

    await addItemToOrder(2, '12:00');

    expect(await getItemQty(admin, item)).toBe(6);
  });

  it('is reversed at the first later count that was not skipped', async () => {
    await requireData(postCount(10, '09:00'));
    await requireData(postCount(10, '11:00'));
    await requireData(postCount(10, '12:00'));
    await requireData(postCount(10, '10:30'));

    await addItemToOrder(2, '10:00');

    expect(await listStocktakeMovements()).toMatchObject([
      { qty: 2, at: '2027-03-10T11:00:00.000Z' },
    ]);
  });

  it("is dated at the opening of its order when it edited that order's draft", async () => {
    const draft = await createTestOrder(admin, {
      status: 'draft',
      edited_at: buildInstant('09:00'),
    });
    await requireData(postCount(10, '11:00'));
    await moveOrderToReady(admin, draft);

    const line = { ...buildGoodsLine(item, 2), edited_at: buildInstant('10:00') };
    await requireData(mechanic.post(`/orders/${draft.id}/lines`, line));

    expect(await getItemQty(admin, item)).toBe(8);
  });

  it('removes the shortage that it explains from the stocktake', async () => {
    const stocktake = await requireData(postCount(8, '11:00'));

    await addItemToOrder(2, '10:00');

    expect((await admin.get(`/stocktakes/${stocktake.id}`)).data).toMatchObject({
      shortage_amount: 0,
      lines: [{ difference_qty: 0 }],
    });
  });
});

describe('past stocktakes', () => {
  it('lists the newest first, with its shortage and surplus at cost', async () => {
    const oil = await createTestItem(admin, { cost: 45_550 });
    await requireData(
      admin.post('/stocktakes', {
        lines: [
          { item_id: item.id, counted_qty: 8 },
          { item_id: oil.id, counted_qty: 5.5 },
        ],
      }),
    );

    expect((await admin.get('/stocktakes')).data[0]).toMatchObject({
      line_count: 2,
      shortage_amount: 80_000,
      surplus_amount: 22_775,
    });
  });

  it('omits costs and amounts without cost.view', async () => {
    const employee = await createTestEmployee(server, orgId, {
      permissions: { 'stock.edit': true },
    });

    const stocktake = await requireData(postCount(8, '10:00', employee));

    expect(JSON.stringify(stocktake)).not.toMatch(/cost|amount/);
  });
});
