import { afterAll, beforeEach, describe, expect, it } from 'vitest';
import { issueTestLink, readPage } from '../support/marketingFixtures';
import { createTestOrder, getOrder } from '../support/orderFixtures';
import { addTestPart, TEST_PART } from '../support/partFixtures';
import { buildPaymentBody, payTestOrder } from '../support/paymentFixtures';
import { openTestShift } from '../support/shiftFixtures';
import { requireData } from '../support/testClient';
import { createTestEmployee, createTestOrganisation } from '../support/testOrganisation';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();
afterAll(() => server.stop());
const { orgId, director, mechanic } = await createTestOrganisation(server);
const manager = await createTestEmployee(server, orgId, {
  role: 'mechanic',
  permissions: { 'orders.manage': true },
});
await openTestShift(director);

function requestPart(order) {
  return addTestPart(mechanic, order, { price: null, expected_cost: null });
}

async function sendHandover(order) {
  const body = buildPaymentBody(await getOrder(director, order), { hand_over: true });
  return director.post('/payments', body);
}

describe('an order with a requested part', () => {
  let order, line;
  beforeEach(async () => {
    order = await createTestOrder(director);
    line = await requestPart(order);
  });

  it('is not handed over', async () => {
    expect(await sendHandover(order)).toMatchObject({
      status: 409,
      error: { code: 'part_price_required', details: { name: 'Стойка передняя' } },
    });
    expect(await getOrder(director, order)).toMatchObject({ status: 'open', paid: 0 });
  });

  it('is not handed over when only the item has a price', async () => {
    await requireData(director.patch(`/items/${line.item_id}`, { price: 50_000 }));

    expect((await sendHandover(order)).error.code).toBe('part_price_required');
  });

  it("has no price of 0 on the client's page", async () => {
    const page = await readPage(await issueTestLink(director, order));

    expect(page).toContain('цена которых уточняется: Стойка передняя.');
    expect(page).not.toMatch(/×\s0\s₽/);
  });

  it("is not shown as fully paid on the client's page", async () => {
    await payTestOrder(director, order);

    expect(await readPage(await issueTestLink(director, order))).not.toContain('оплачен полностью');
  });

  it('takes a prepayment', async () => {
    expect((await payTestOrder(director, order)).paid).toBe(200_000);
  });

  it('is handed over after the pricing request', async () => {
    await requireData(director.put(`/orders/${order.id}/parts/${line.id}`, TEST_PART));

    expect((await sendHandover(order)).data).toMatchObject({ status: 'closed', total: 1_470_000 });
  });

  it.each([
    [{ price: 50_000 }, 300_000],
    [{ price: 0 }, 200_000],
    [{ discount_pct: 100 }, 200_000],
  ])('is handed over after an edit of %o with orders.manage', async (fields, total) => {
    await requireData(manager.patch(`/orders/${order.id}/lines/${line.id}`, fields));

    expect((await sendHandover(order)).data).toMatchObject({ status: 'closed', total });
  });

  it('returns is_free for a line whose price is edited to 0', async () => {
    const { data } = await manager.patch(`/orders/${order.id}/lines/${line.id}`, { price: 0 });

    expect(data.lines.at(-1).is_free).toBe(true);
  });
});

it('hands over a warranty order with a requested part', async () => {
  const { id, client_id, vehicle_id } = await requireData(
    sendHandover(await createTestOrder(director)),
  );
  const order = await createTestOrder(director, { original_order_id: id, client_id, vehicle_id });
  await requestPart(order);

  expect((await sendHandover(order)).data).toMatchObject({ status: 'closed', total: 0 });
});
