import { afterAll, describe, expect, it } from 'vitest';
import { buildGoodsLine, createTestOrder, SERVICE_LINE } from '../support/orderFixtures';
import { listSaleEntries, payTestOrder } from '../support/paymentFixtures';
import { openTestShift } from '../support/shiftFixtures';
import { createTestItem } from '../support/stockFixtures';
import { requireData } from '../support/testClient';
import { createTestOrganisation } from '../support/testOrganisation';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();
afterAll(() => server.stop());

const { director, mechanic } = await createTestOrganisation(server);
await openTestShift(director);
const {
  id: original_order_id,
  client_id,
  vehicle_id,
} = await payTestOrder(director, await createTestOrder(director), { hand_over: true });
const warrantyFields = { original_order_id, client_id, vehicle_id };

describe('a warranty order', () => {
  it('links to the original order and is free', async () => {
    const order = await createTestOrder(director, { ...warrantyFields, is_mechanic_fault: true });

    expect(order).toMatchObject({
      kind: 'warranty',
      original_order_id,
      is_mechanic_fault: true,
      total: 0,
      lines: [{ price: 200_000, discount_pct: 100 }],
    });
  });

  it('gives 100% to a line that a mechanic adds with 0%', async () => {
    const { id } = await createTestOrder(director, warrantyFields);

    const order = await requireData(
      mechanic.post(`/orders/${id}/lines`, { ...SERVICE_LINE, discount_pct: 0 }),
    );

    expect(order.total).toBe(0);
  });

  it('refuses another percentage', async () => {
    const { id, lines } = await createTestOrder(director, warrantyFields);

    const response = await director.patch(`/orders/${id}/lines/${lines[0].id}`, {
      discount_pct: 50,
    });

    expect(response).toMatchObject({ status: 409, error: { code: 'warranty_discount_fixed' } });
  });

  it('costs the shop its parts at the handover', async () => {
    const item = await createTestItem(director, { cost: 40_000, opening_qty: 5 });
    const order = await createTestOrder(director, {
      ...warrantyFields,
      lines: [buildGoodsLine(item, 2)],
    });

    await requireData(director.post(`/orders/${order.id}/hand-over`, {}));

    expect(await listSaleEntries(server, order)).toMatchObject([{ amount: 0, cost: 80_000 }]);
  });

  it('needs orders.manage', async () => {
    expect((await mechanic.post('/orders', warrantyFields)).status).toBe(403);
  });

  it('needs a closed original order', async () => {
    const { id } = await createTestOrder(director);

    const response = await director.post('/orders', { ...warrantyFields, original_order_id: id });

    expect(response).toMatchObject({ status: 409, error: { code: 'original_order_not_closed' } });
  });
});
