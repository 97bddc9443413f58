import { randomUUID } from 'node:crypto';
import { recordStockMovements } from '@domkrat/server/modules/stock/recordStockMovements';
import { runTenantWrite } from '@domkrat/server/writes/runTenantWrite';
import { afterAll, describe, expect, it } from 'vitest';
import { buildGoodsLine, createTestOrder } from '../support/orderFixtures';
import { createTestItem, getItemQty, listItemMovements } from '../support/stockFixtures';
import { requireData } from '../support/testClient';
import { createTestOrganisation } from '../support/testOrganisation';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();
afterAll(() => server.stop());

const { orgId, admin } = await createTestOrganisation(server);

function receiveGoods(item, deliveries) {
  return runTenantWrite(server.services, orgId, (context) => {
    const movement = {
      item_id: item.id,
      type: 'in',
      source: 'goods_receipt',
      ref_id: null,
      at: context.now,
    };
    return recordStockMovements(
      context,
      deliveries.map((delivery) => ({ ...movement, ...delivery, origin_id: randomUUID() })),
    );
  });
}

describe('goods lines', () => {
  async function createOrderWithLine(item, qty) {
    const order = await createTestOrder(admin, { lines: [buildGoodsLine(item, qty)] });
    return { order, linePath: `/orders/${order.id}/lines/${order.lines[0].id}` };
  }

  /** Returns the quantity on hand before the first edit and after each edit. */
  async function trackQuantities(item, edits) {
    const quantities = [await getItemQty(admin, item)];
    for (const sendEdit of edits) {
      await requireData(sendEdit());
      quantities.push(await getItemQty(admin, item));
    }
    return quantities;
  }

  it('posts the difference of each change', async () => {
    const item = await createTestItem(admin);
    const { linePath } = await createOrderWithLine(item, 2);

    const quantities = await trackQuantities(item, [
      () => admin.patch(linePath, { qty: 3 }),
      () => admin.patch(linePath, { qty: 1 }),
      () => admin.delete(linePath),
    ]);

    expect(quantities).toEqual([3, 2, 4, 5]);
  });

  it('does not post a line again when the note changes', async () => {
    const item = await createTestItem(admin, { opening_qty: 10 });
    const { order, linePath } = await createOrderWithLine(item, 2);

    const quantities = await trackQuantities(item, [
      () => admin.patch(`/orders/${order.id}`, { notes: 'Позвонить после 18:00' }),
      () => admin.patch(linePath, { qty: 3.5 }),
      () => admin.delete(linePath),
    ]);

    expect(quantities).toEqual([8, 8, 6.5, 10]);
  });

  it('links the movement to its order', async () => {
    const item = await createTestItem(admin);
    const { order } = await createOrderWithLine(item, 2);

    const [movement] = await listItemMovements(admin, item);

    expect(movement).toMatchObject({
      source: 'order',
      ref_id: order.id,
      document_number: order.number,
    });
  });
});

describe('recordStockMovements', () => {
  it('applies 500 movements of one call in sequence', async () => {
    const item = await createTestItem(admin);

    await receiveGoods(item, Array(500).fill({ qty: 0.1 }));

    expect(await getItemQty(admin, item)).toBe(55);
  });
});

describe('write-offs and adjustments', () => {
  const writeOff = { qty: 2, comment: 'Брак' };

  it('stores a write-off with its reason at the cost of its lot', async () => {
    const item = await createTestItem(admin);

    await requireData(admin.post(`/items/${item.id}/write-offs`, writeOff));

    expect((await listItemMovements(admin, item))[0]).toMatchObject({
      source: 'write_off',
      qty: -2,
      cost: 40_000,
      comment: 'Брак',
    });
  });

  it('applies a repeated idempotency key once', async () => {
    const item = await createTestItem(admin);
    const headers = { 'Idempotency-Key': randomUUID() };

    await requireData(admin.post(`/items/${item.id}/write-offs`, writeOff, headers));
    await requireData(admin.post(`/items/${item.id}/write-offs`, writeOff, headers));

    expect(await getItemQty(admin, item)).toBe(3);
  });

  it.each([
    ['write-offs', { qty: 1, comment: ' ' }],
    ['write-offs', { qty: -1, comment: 'Брак' }],
    ['adjustments', { qty: 0, comment: 'Пересортица' }],
  ])('rejects %s with body %j', async (route, body) => {
    const item = await createTestItem(admin);

    expect((await admin.post(`/items/${item.id}/${route}`, body)).status).toBe(422);
  });

  it('warns when stock becomes negative', async () => {
    const item = await createTestItem(admin, { opening_qty: 1 });

    const { warnings } = await admin.post(`/items/${item.id}/write-offs`, writeOff);

    expect(warnings).toMatchObject([{ code: 'negative_stock', details: { qty: -1 } }]);
  });

  it('does not warn when negative stock increases', async () => {
    const item = await createTestItem(admin, { opening_qty: 0 });
    await requireData(admin.post(`/items/${item.id}/write-offs`, writeOff));

    const { warnings } = await admin.post(`/items/${item.id}/adjustments`, {
      qty: 1,
      comment: 'Нашёлся',
    });

    expect(warnings).toEqual([]);
  });
});

describe('GET /items/:id/movements', () => {
  it('pages movements with equal times, newest first', async () => {
    const item = await createTestItem(admin);
    await receiveGoods(item, [{ qty: 1 }, { qty: 2 }, { qty: 3 }]);

    const firstPage = await admin.get(`/items/${item.id}/movements`, { limit: 2 });
    const secondPage = await admin.get(`/items/${item.id}/movements`, {
      cursor: firstPage.next_cursor,
    });

    expect([...firstPage.data, ...secondPage.data].map(({ qty }) => qty)).toEqual([3, 2, 1, 5]);
  });
});
