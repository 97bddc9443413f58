import { afterAll, beforeEach, describe, expect, it } from 'vitest';
import { getReport } from '../support/financeFixtures';
import { buildGoodsLine, createTestOrder, SERVICE_LINE } from '../support/orderFixtures';
import { payTestOrder } from '../support/paymentFixtures';
import { openTestShift } from '../support/shiftFixtures';
import { createTestItem } from '../support/stockFixtures';
import { requireData } from '../support/testClient';
import { createTestEmployee, createTestOrganisation } from '../support/testOrganisation';
import { startTestServer } from '../support/testServer';

const LINE_WITHOUT_ITEM = { kind: 'goods', name: 'Рычаг', qty: 1, price: 640_000 };

const server = await startTestServer();
afterAll(() => server.stop());
server.clock.setTime('2027-01-11T09:00:00Z');

let orgId, director;
beforeEach(async () => {
  ({ orgId, director } = await createTestOrganisation(server));
  await openTestShift(director);
});

async function sellLine(line) {
  const order = await createTestOrder(director, { lines: [line] });
  return payTestOrder(director, order, { hand_over: true });
}

function sendLineCost(order, cost, employee = director) {
  return employee.post(`/orders/${order.id}/lines/${order.lines[0].id}/cost`, { cost });
}

describe('GET /reports/unknown-costs', () => {
  it('lists a line after its handover and not before', async () => {
    await sellLine(LINE_WITHOUT_ITEM);
    await createTestOrder(director, { lines: [LINE_WITHOUT_ITEM] });

    expect(await getReport(director, 'unknown-costs/lines')).toMatchObject([
      { name: 'Рычаг', order_number: 1 },
    ]);
  });

  it('counts no line of another period', async () => {
    await sellLine(LINE_WITHOUT_ITEM);

    expect(
      (await getReport(director, 'unknown-costs', { start_date: '2027-01-12' })).line_count,
    ).toBe(0);
  });

  it('lists items that are in stock or written off, and no unused item', async () => {
    const unpriced = { cost: undefined, sku: '' };
    await createTestItem(director, { ...unpriced, name: 'Хомут', price: 5000 });
    await createTestItem(director, { ...unpriced, name: 'Ремень', opening_qty: 0 });
    const bulb = await createTestItem(director, { ...unpriced, name: 'Лампа', price: 39_000 });
    await requireData(director.post(`/items/${bulb.id}/write-offs`, { qty: 5, comment: 'Брак' }));

    expect(await getReport(director, 'unknown-costs/items')).toMatchObject([
      { name: 'Лампа' },
      { name: 'Хомут' },
    ]);
  });

  it('counts a line and its item until the cost is entered', async () => {
    const item = await createTestItem(director, { cost: undefined });
    await sellLine(buildGoodsLine(item));
    expect(await getReport(director, 'unknown-costs')).toEqual({ line_count: 1, item_count: 1 });

    await requireData(director.patch(`/items/${item.id}`, { cost: 0 }));

    expect(await getReport(director, 'unknown-costs')).toEqual({ line_count: 0, item_count: 0 });
  });
});

describe('POST /orders/:id/lines/:line_id/cost', () => {
  it('values the shortfall of a sold line', async () => {
    const item = await createTestItem(director, { cost: undefined, opening_qty: 0 });

    await requireData(sendLineCost(await sellLine(buildGoodsLine(item, 2)), 38_000));

    expect((await getReport(director, 'finance')).cost_of_goods).toBe(76_000);
  });

  it('warns that a lot of a known cost keeps it', async () => {
    const order = await sellLine(buildGoodsLine(await createTestItem(director)));

    expect(await sendLineCost(order, 38_000)).toMatchObject({
      data: { lines: [{ cost: 40_000 }] },
      warnings: [{ code: 'cost_from_lots' }],
    });
  });

  it('rejects a service line', async () => {
    expect((await sendLineCost(await sellLine(SERVICE_LINE), 1)).status).toBe(422);
  });

  it('rejects a mechanic who may only view costs', async () => {
    const mechanic = await createTestEmployee(server, orgId, {
      permissions: { 'cost.view': true },
    });

    expect((await sendLineCost(await sellLine(LINE_WITHOUT_ITEM), 1, mechanic)).status).toBe(403);
  });
});
