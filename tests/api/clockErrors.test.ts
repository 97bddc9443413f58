import { afterAll, beforeEach, describe, expect, it } from 'vitest';
import { buildGoodsLine, createTestOrder } from '../support/orderFixtures';
import { createTestItem, getItemQty, listItemMovements } from '../support/stockFixtures';
import { requireData } from '../support/testClient';
import { createTestOrganisation } from '../support/testOrganisation';
import { startTestServer } from '../support/testServer';

const CORRECT_TIME = '2027-03-10T12:00:00.000Z';
const YEAR_BEHIND = '2026-03-10T12:00:00.000Z';
const YEAR_AHEAD = '2028-03-10T12:00:00.000Z';

const server = await startTestServer();
afterAll(() => server.stop());

// The session is issued at the latest time, so that it is valid at each of them.
server.clock.setTime(YEAR_AHEAD);
const { admin } = await createTestOrganisation(server);

let item;
beforeEach(async () => {
  server.clock.setTime('2027-01-10T12:00:00.000Z');
  item = await createTestItem(admin, { opening_qty: 10 });
  server.clock.setTime(CORRECT_TIME);
});

function postCount(counted_qty: number, counted_at?: string) {
  return requireData(
    admin.post('/stocktakes', { lines: [{ item_id: item.id, counted_qty, counted_at }] }),
  );
}

function writeOffUnit(edited_at?: string) {
  return requireData(
    admin.post(`/items/${item.id}/write-offs`, { qty: 1, comment: 'Брак', edited_at }),
  );
}

function updatePrice(price: number, edited_at?: string) {
  return requireData(admin.patch(`/items/${item.id}`, { price }, { edited_at }));
}

async function getMovementDate(source: string) {
  const movements = await listItemMovements(admin, item);
  return movements.find((movement) => movement.source === source).at.slice(0, 10);
}

describe("a phone's clock that is behind", () => {
  it.each([YEAR_BEHIND, '2027-03-09T12:00:00.000Z'])(
    'leaves 8 when 8 of a new item with 10 are counted at %s',
    async (countedAt) => {
      item = await createTestItem(admin, { opening_qty: 10 });

      await postCount(8, countedAt);

      expect(await getItemQty(admin, item)).toBe(8);
      expect(await getMovementDate('stocktake')).toBe('2027-03-10');
    },
  );

  it.each([
    ['2001-01-01', '2027-03-10'],
    ['2027-02-07', '2027-03-10'],
    ['2027-02-09', '2027-02-09'],
  ])('has a write-off of %s dated %s', async (deviceDate, expectedDate) => {
    await writeOffUnit(`${deviceDate}T12:00:00.000Z`);

    expect(await getMovementDate('write_off')).toBe(expectedDate);
  });

  it("has an order's movement dated today", async () => {
    await createTestOrder(admin, { lines: [buildGoodsLine(item)], edited_at: YEAR_BEHIND });

    expect(await getMovementDate('order')).toBe('2027-03-10');
  });

  it('has opening stock dated today', async () => {
    item = await createTestItem(admin, { edited_at: YEAR_BEHIND });

    expect(await getMovementDate('opening_stock')).toBe('2027-03-10');
  });

  it('loses a field merge', async () => {
    await updatePrice(70_000);

    expect((await updatePrice(80_000, YEAR_BEHIND)).price).toBe(70_000);
  });
});

describe("a price and a count stored while the server's clock was a year ahead", () => {
  beforeEach(async () => {
    server.clock.setTime(YEAR_AHEAD);
    await updatePrice(70_000);
    await postCount(7);
    server.clock.setTime(CORRECT_TIME);
  });

  it('lose a merge to a new price', async () => {
    expect((await updatePrice(80_000)).price).toBe(80_000);
  });

  it('do not block a new count', async () => {
    await postCount(4);

    expect(await getItemQty(admin, item)).toBe(4);
  });

  it('do not cancel a new movement', async () => {
    await writeOffUnit();

    expect(await getItemQty(admin, item)).toBe(6);
  });
});
