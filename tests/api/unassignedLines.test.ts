import { afterAll, beforeEach, describe, expect, it } from 'vitest';
import { getReport } from '../support/financeFixtures';
import { buildGoodsLine, createTestOrder, SERVICE_LINE } from '../support/orderFixtures';
import { payTestOrder } from '../support/paymentFixtures';
import {
  buildAssignedService,
  buildShares,
  createClosedTestOrder,
  createPayrollOrganisation,
  listPayBalances,
  refundTestLine,
} from '../support/payrollFixtures';
import { createTestItem } from '../support/stockFixtures';
import { requireData } from '../support/testClient';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();
afterAll(() => server.stop());

let director, cashier, oleg, denis, promoLine;
beforeEach(async () => {
  ({ director, cashier, oleg, denis } = await createPayrollOrganisation(server));
  promoLine = buildGoodsLine(
    await createTestItem(director, { name: 'Масло', price: 100_000, promo_pct: 5 }),
  );
});

function assignLastLine(order, mechanic) {
  return cashier.post(`/orders/${order.id}/assign-mechanic`, {
    mechanic_id: mechanic.id,
    line_ids: [order.lines.at(-1).id],
  });
}

describe('promo pay of a goods line without a mechanic', () => {
  it('goes to a mechanic who is assigned after the part was added', async () => {
    const order = await createTestOrder(director, { lines: [promoLine, SERVICE_LINE] });
    await requireData(assignLastLine(order, oleg));

    await payTestOrder(director, order, { hand_over: true });

    expect(await listPayBalances(oleg)).toEqual([85_000]);
  });

  it('goes to nobody in an order with two mechanics', async () => {
    await createClosedTestOrder(director, [
      promoLine,
      buildAssignedService(oleg),
      buildAssignedService(denis),
    ]);

    expect(await listPayBalances(oleg, denis)).toEqual([80_000, 70_000]);
  });
});

describe('POST /orders/:id/assign-mechanic', () => {
  it('lets a cashier correct their own answer', async () => {
    const order = await createTestOrder(director);
    await requireData(assignLastLine(order, oleg));

    expect((await assignLastLine(order, denis)).data.lines[0].mechanic_id).toBe(denis.id);
  });

  it('rejects a line that another employee has assigned', async () => {
    const order = await createTestOrder(director, { lines: [buildAssignedService(oleg)] });

    expect((await assignLastLine(order, denis)).status).toBe(403);
  });
});

describe('GET /reports/unassigned-lines', () => {
  it('lists the services and the promo goods whose pay went to nobody', async () => {
    await createClosedTestOrder(director, [
      SERVICE_LINE,
      promoLine,
      { ...SERVICE_LINE, kind: 'goods' },
    ]);

    expect(await getReport(director, 'unassigned-lines')).toMatchObject([
      { name: 'Масло', order_number: 1 },
      { name: 'Замена масла', kind: 'service' },
    ]);
  });

  it('counts no line of an unfinished order', async () => {
    await createClosedTestOrder(director, [SERVICE_LINE]);
    await createTestOrder(director);

    expect(await getReport(director, 'unassigned-lines/count')).toEqual({ line_count: 1 });
  });

  it('omits the lines whose pay a reassignment has accrued', async () => {
    const order = await createClosedTestOrder(director, [SERVICE_LINE, promoLine]);

    await requireData(
      director.post(`/orders/${order.id}/lines/${order.lines[0].id}/reassign`, {
        mechanic_shares: buildShares([oleg, 100]),
      }),
    );

    expect(await getReport(director, 'unassigned-lines')).toEqual([]);
  });

  it('omits a refunded line', async () => {
    const order = await createClosedTestOrder(director, [SERVICE_LINE]);

    await refundTestLine(director, order, order.lines[0], 1);

    expect(await getReport(director, 'unassigned-lines')).toEqual([]);
  });
});
