import { addMilliseconds, DAY_MS } from '@domkrat/core/common/localTime';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { createTestClientWithVehicle } from '../support/clientFixtures';
import {
  buildGoodsLine,
  createTestOrder,
  getColumnId,
  SERVICE_LINE,
} from '../support/orderFixtures';
import { payTestOrder } from '../support/paymentFixtures';
import { openTestShift } from '../support/shiftFixtures';
import { createTestItem, getItemQty } from '../support/stockFixtures';
import { requireData, signIn } from '../support/testClient';
import { createTestOrganisation } from '../support/testOrganisation';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();
afterAll(() => server.stop());

const { admin, mechanic } = await createTestOrganisation(server);
await openTestShift(admin);

function cancelOrder(order, employee = admin, reason = 'Клиент отказался') {
  return employee.post(`/orders/${order.id}/cancel`, { reason });
}

describe('POST /orders/:id/cancel', () => {
  it('removes the order from the board and stores the reason', async () => {
    const { data } = await cancelOrder(await createTestOrder(admin));

    expect(data).toMatchObject({
      status: 'cancelled',
      column_id: null,
      cancellation_reason: 'Клиент отказался',
    });
  });

  it('returns the stock once for two requests', async () => {
    const item = await createTestItem(admin, { opening_qty: 5 });
    const order = await createTestOrder(admin, { lines: [buildGoodsLine(item, 2)] });

    const responses = await Promise.all([cancelOrder(order), cancelOrder(order)]);

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
    expect(await getItemQty(admin, item)).toBe(5);
  });

  it('requires a reason', async () => {
    expect((await cancelOrder(await createTestOrder(admin), admin, ' ')).status).toBe(422);
  });

  it('requires orders.manage', async () => {
    expect((await cancelOrder(await createTestOrder(admin), mechanic)).status).toBe(403);
  });
});

describe('a prepaid order', () => {
  let order;
  beforeAll(async () => {
    order = await payTestOrder(admin, await createTestOrder(admin));
  });

  it('cannot be cancelled', async () => {
    expect((await cancelOrder(order)).error.code).toBe('order_has_payments');
  });

  it('cannot change its client', async () => {
    const { client, vehicle } = await createTestClientWithVehicle(admin);

    const { error } = await admin.patch(`/orders/${order.id}`, {
      client_id: client.id,
      vehicle_id: vehicle.id,
    });

    expect(error.code).toBe('order_client_locked');
  });

  it('has a negative amount_due after its total is lowered', async () => {
    const { data } = await admin.patch(`/orders/${order.id}/lines`, { discount_pct: 10 });

    expect(data.amount_due).toBe(-20_000);
  });
});

describe.each([
  ['closed', (order) => payTestOrder(admin, order, { hand_over: true })],
  ['cancelled', (order) => requireData(cancelOrder(order))],
])('a %s order', (status, finishOrder) => {
  const expectedResponse = { status: 409, error: { code: `order_${status}` } };

  let order, orderPath, linePath;
  beforeAll(async () => {
    order = await finishOrder(await createTestOrder(admin));
    orderPath = `/orders/${order.id}`;
    linePath = `${orderPath}/lines/${order.lines[0].id}`;
  });

  it('rejects a line added offline before it was finished', async () => {
    const body = { ...SERVICE_LINE, edited_at: order.created_at };

    expect(await admin.post(`${orderPath}/lines`, body)).toMatchObject(expectedResponse);
  });

  it('rejects a change of a line', async () => {
    expect(await admin.patch(linePath, { qty: 2 })).toMatchObject(expectedResponse);
  });

  it('rejects the deletion of a line', async () => {
    expect(await admin.delete(linePath)).toMatchObject(expectedResponse);
  });

  it('rejects a move', async () => {
    const column_id = await getColumnId(admin, 'intake');

    expect(await admin.patch(orderPath, { column_id })).toMatchObject(expectedResponse);
  });

  it('accepts notes', async () => {
    expect((await admin.patch(orderPath, { notes: 'Ключи у охраны' })).data.notes).toBe(
      'Ключи у охраны',
    );
  });
});

describe('the cached set', () => {
  it('contains only unfinished orders and debts after 31 days', async ({ onTestFinished }) => {
    const ownServer = await startTestServer();
    onTestFinished(() => ownServer.stop());
    const { director } = await createTestOrganisation(ownServer);
    await openTestShift(director);
    const openOrder = await createTestOrder(director);
    const futureTime = addMilliseconds(openOrder.created_at, 31 * DAY_MS);
    await payTestOrder(director, await createTestOrder(director), {
      tenders: [],
      instalment_plan: { instalment_count: 2, first_due_date: futureTime.slice(0, 10) },
      hand_over: true,
    });
    await requireData(cancelOrder(await createTestOrder(director), director));
    const emptyOrder = await createTestOrder(director, { lines: [] });
    await requireData(director.post(`/orders/${emptyOrder.id}/hand-over`));

    ownServer.clock.setTime(new Date(futureTime));
    const { data } = await (await signIn(ownServer, director.login)).get('/sync');

    expect(data.changes.work_orders.map((order) => order.number)).toEqual([2, 1]);
  });
});
