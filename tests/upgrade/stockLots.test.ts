import path from 'node:path';
import { afterAll, afterEach, beforeEach, describe, expect, it } from 'vitest';
import { getDayTotals } from '../support/financeFixtures';
import { getOrder } from '../support/orderFixtures';
import { getItem } from '../support/stockFixtures';
import { assertStockInvariants, getStockValueImbalance } from '../support/stockInvariants';
import { receiveTestGoods, reverseTestEntry } from '../support/supplierFixtures';
import { listSyncedRows, requireData } from '../support/testClient';
import { readFixture, RELEASES_DIRECTORY } from './releaseFixtures';
import { startUpgradedServer } from './startUpgradedServer';

const fixture = readFixture(path.join(RELEASES_DIRECTORY, '1.0.0'));
const { orgId, ids } = fixture;

// The tests share one database. Each changes another item, or only reads.
const server = await startUpgradedServer(fixture, { isPremigrated: true });
afterAll(() => server.stop());

const { director } = server;
const [supplier] = await listSyncedRows(director, 'suppliers');
const items = await listSyncedRows(director, 'items');
const initialImbalance = await getStockValueImbalance(server, orgId);

let initialTotals;
beforeEach(async () => {
  initialTotals = await getDayTotals(director, '2027-01-08');
});
afterEach(() => assertStockInvariants(server, orgId, initialImbalance));

async function getTodayChange(field: string) {
  return (await getDayTotals(director, '2027-01-08'))[field] - initialTotals[field];
}

describe('the stock of release 1.0.0', () => {
  it('has an unknown cost where the cost was 0', async () => {
    expect(await getItem(director, { id: ids.clamp })).toMatchObject({
      cost: 0,
      is_cost_unknown: true,
    });
  });

  it('keeps a line cost of 0 as known', async () => {
    const { lines } = await getOrder(director, { id: ids.openOrder });

    expect(lines.find(({ item_id }) => item_id === ids.clamp)).toMatchObject({
      cost: 0,
      is_cost_unknown: false,
    });
  });

  it("gains a lot at the line's cost when a line is reduced", async () => {
    const { lines } = await getOrder(director, { id: ids.openOrder });
    const line = lines.find(({ id }) => id === ids.openOrderFilterLine);

    await requireData(
      director.patch(`/orders/${ids.openOrder}/lines/${line.id}`, { qty: line.qty - 1 }),
    );

    expect(await requireData(director.get(`/items/${ids.filter}/lots`))).toMatchObject([
      { source: 'opening_stock', remaining_qty: 10 },
      { source: 'order', remaining_qty: 1, cost: 41_429 },
    ]);
  });

  it('takes the oldest lots when an old receipt of 6 at 2,000 is reversed', async () => {
    const pads = items.find(({ sku }) => sku === 'P85');
    const entries = await requireData(director.get(`/suppliers/${supplier.id}/entries`));
    await receiveTestGoods(director, supplier, pads, { qty: 5, price: 210_000 });

    await reverseTestEntry(director, entries.at(-1));

    expect(await getItem(director, pads)).toMatchObject({ qty: 1, cost: 210_000 });
    expect(await getTodayChange('stock_losses')).toBe(40_000);
  });

  it("adds the difference to today's cost of goods when a shortfall of 3 at 300 is covered", async () => {
    const plug = items.find(({ sku }) => sku === 'BKR6E');

    await receiveTestGoods(director, supplier, plug, { qty: 8, price: 32_000 });

    expect(await getTodayChange('cost_of_goods')).toBe(6000);
  });
});
