import { afterAll, beforeEach, describe, expect, it } from 'vitest';
import { getDayTotals, getReport } from '../support/financeFixtures';
import { buildGoodsLine, createTestOrder, SERVICE_LINE } from '../support/orderFixtures';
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
import { createTestSession } from '../support/testOrganisation';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();
afterAll(() => server.stop());

let director, admin, oleg, denis;
beforeEach(async () => {
  ({ director, admin, oleg, denis } = await createPayrollOrganisation(server));
});

function reassignFirstLine(order, mechanic_shares: object[], fields = {}) {
  return director.post(`/orders/${order.id}/lines/${order.lines[0].id}/reassign`, {
    mechanic_shares,
    ...fields,
  });
}

function correctPay(order, fields: object) {
  return director.post(`/orders/${order.id}/pay-corrections`, fields);
}

function setPayTerms(employee, fields: object) {
  return requireData(director.patch(`/employees/${employee.id}`, fields));
}

describe('POST /orders/:id/lines/:line_id/reassign', () => {
  let order;
  beforeEach(async () => {
    order = await createClosedTestOrder(director, [buildAssignedService(oleg, { qty: 2 })]);
  });

  it('moves the accrual of the unreturned quantity', async () => {
    await refundTestLine(director, order, order.lines[0], 1);

    await requireData(reassignFirstLine(order, buildShares([denis, 100])));

    expect(await listPayBalances(oleg, denis)).toEqual([0, 70_000]);
  });

  it('takes a later refund from the new mechanic', async () => {
    await requireData(reassignFirstLine(order, buildShares([denis, 100])));

    await refundTestLine(director, order, order.lines[0], 1);

    expect(await listPayBalances(oleg, denis)).toEqual([0, 70_000]);
  });

  it('keeps the copied rate of a remaining mechanic and gives a new one the current rate', async () => {
    await setPayTerms(oleg, { service_rate_pct: 10 });
    await setPayTerms(denis, { service_rate_pct: 50 });

    await requireData(reassignFirstLine(order, buildShares([oleg, 50], [denis, 50])));

    expect(await listPayBalances(oleg, denis)).toEqual([80_000, 100_000]);
  });

  it('moves the pay once for two concurrent requests', async () => {
    const sendRequest = () => requireData(reassignFirstLine(order, buildShares([denis, 100])));

    await Promise.all([sendRequest(), sendRequest()]);

    expect(await listPayBalances(oleg, denis)).toEqual([0, 140_000]);
  });

  it('moves the promo pay at the rate of the handover', async () => {
    const item = await createTestItem(director, { price: 100_000, promo_pct: 5 });
    order = await createClosedTestOrder(director, [
      buildAssignedService(oleg),
      buildGoodsLine(item),
    ]);
    await requireData(director.patch(`/items/${item.id}`, { promo_pct: 20 }));

    await requireData(reassignFirstLine(order, buildShares([denis, 100])));

    expect(await listPayBalances(denis)).toEqual([75_000]);
  });

  it('moves the other lines of that mechanic with includes_matching_lines', async () => {
    order = await createClosedTestOrder(
      director,
      [oleg, admin, oleg].map((mechanic) => buildAssignedService(mechanic)),
    );

    const { data } = await reassignFirstLine(order, buildShares([denis, 100]), {
      includes_matching_lines: true,
    });

    expect(data.lines.map((line) => line.mechanic_id)).toEqual([denis.id, admin.id, denis.id]);
  });

  it("moves the order's review", async () => {
    await requireData(
      director.post('/reviews', { order_id: order.id, rating: 5, source: 'yandex' }),
    );

    await requireData(reassignFirstLine(order, buildShares([denis, 100])));

    expect((await director.get('/reviews')).data).toMatchObject([{ mechanic_ids: [denis.id] }]);
  });

  it('keeps the total, the receipts and the printed terms', async () => {
    const { data } = await reassignFirstLine(order, buildShares([denis, 100]));

    expect(data).toMatchObject({
      total: 400_000,
      receipts: [{ amount: 400_000 }],
      handover_snapshot: order.handover_snapshot,
    });
  });

  it('is audited', async () => {
    await requireData(reassignFirstLine(order, buildShares([denis, 100])));

    expect((await director.get('/audit-log', { kind: 'payroll' })).data).toMatchObject([
      {
        action: 'order_line.reassigned',
        details: { after: { mechanic_shares: buildShares([denis, 100]) } },
      },
    ]);
  });

  it('rejects an order that is not handed over', async () => {
    const { error } = await reassignFirstLine(
      await createTestOrder(director),
      buildShares([denis, 100]),
    );

    expect(error.code).toBe('order_pay_not_accrued');
  });

  describe('in the next month', () => {
    const FEBRUARY = { start_date: '2027-02-01', end_date: '2027-02-28' };

    beforeEach(async () => {
      server.clock.setTime('2027-02-03T09:00:00Z');
      director = await createTestSession(server, director.login);
      await requireData(reassignFirstLine(order, buildShares([denis, 100])));
    });

    it('dates the correction today', async () => {
      const { data } = await director.get(`/payroll/${oleg.id}`, { period: '2027-02' });

      expect(data.entries).toMatchObject([
        { amount: -160_000, date: '2027-02-03', accrual_reason: 'reassignment' },
      ]);
    });

    it('moves the output in that month', async () => {
      const outputs = await getReport(director, 'mechanics', FEBRUARY);

      expect([outputs[0], outputs.at(-1)]).toMatchObject([
        { employee_id: denis.id, service_sales: 400_000, service_count: 1 },
        { employee_id: oleg.id, service_sales: -400_000, service_count: -1 },
      ]);
    });

    it('records no sale or return', async () => {
      expect(await getDayTotals(director, '2027-02-03')).toMatchObject({
        sales: 0,
        returns: 0,
        pay: -20_000,
      });
    });
  });
});

describe('turnover pay at 3%', () => {
  let order;
  beforeEach(async () => {
    await setPayTerms(admin, { turnover_rate_pct: 3 });
    order = await createClosedTestOrder(admin, [
      { ...SERVICE_LINE, price: 900_000 },
      { ...SERVICE_LINE, kind: 'goods', price: 600_000 },
    ]);
  });

  it('accrues 450 of 15,000 to the advisor', async () => {
    expect(await listPayBalances(admin)).toEqual([45_000]);
  });

  it('reverses the share of a refund at the copied rate', async () => {
    await setPayTerms(admin, { turnover_rate_pct: 10 });

    await refundTestLine(director, order, order.lines[1], 1);

    expect(await listPayBalances(admin)).toEqual([27_000]);
  });

  it('moves to a corrected advisor at their rate', async () => {
    await setPayTerms(oleg, { turnover_rate_pct: 2 });

    await requireData(correctPay(order, { advisor_id: oleg.id }));

    expect(await listPayBalances(admin, oleg)).toEqual([0, 30_000]);
  });

  it('stays 0 after a refund if the rate was 0 at the handover', async () => {
    order = await createClosedTestOrder(director, [{ ...SERVICE_LINE, qty: 2 }]);
    await setPayTerms(director, { turnover_rate_pct: 3 });

    await refundTestLine(director, order, order.lines[0], 1);

    expect(await listPayBalances(director)).toEqual([0]);
  });
});

describe('pay of a warranty order', () => {
  let originalOrder;
  beforeEach(async () => {
    originalOrder = await createClosedTestOrder(director, [
      buildAssignedService(oleg, { price: 10_000 }),
    ]);
  });

  function createRework(lines: object[], is_mechanic_fault: boolean) {
    const { id, client_id, vehicle_id } = originalOrder;
    return createClosedTestOrder(admin, lines, {
      original_order_id: id,
      client_id,
      vehicle_id,
      is_mechanic_fault,
    });
  }

  it('is 800 for a job of 2,000 at 40%', async () => {
    await createRework([buildAssignedService(oleg)], false);

    expect(await listPayBalances(oleg)).toEqual([4000 + 80_000]);
  });

  it('has no promo or turnover pay', async () => {
    await setPayTerms(admin, { turnover_rate_pct: 3 });
    const item = await createTestItem(director, { promo_pct: 5 });

    await createRework([{ ...buildGoodsLine(item), mechanic_id: denis.id }], false);

    expect(await listPayBalances(denis, admin)).toEqual([0, 0]);
  });

  it("omits only the original order's mechanic with is_mechanic_fault", async () => {
    await createRework(
      [{ ...SERVICE_LINE, mechanic_shares: buildShares([oleg, 50], [denis, 50]) }],
      true,
    );

    expect(await listPayBalances(oleg, denis)).toEqual([4000, 35_000]);
  });

  it('accrues when is_mechanic_fault is cleared after the handover', async () => {
    const order = await createRework([buildAssignedService(oleg)], true);

    await requireData(correctPay(order, { is_mechanic_fault: false }));

    expect(await listPayBalances(oleg)).toEqual([4000 + 80_000]);
  });

  it('accrues when the original order is reassigned to another mechanic', async () => {
    await createRework([buildAssignedService(oleg)], true);

    await requireData(reassignFirstLine(originalOrder, buildShares([denis, 100])));

    expect(await listPayBalances(oleg)).toEqual([80_000]);
  });

  it("counts as rework of the original order's mechanic", async () => {
    await createRework([buildAssignedService(denis)], true);
    await createRework([buildAssignedService(denis)], false);

    const outputs = await getReport(director, 'mechanics');

    expect(outputs.filter(({ rework_count }) => rework_count > 0)).toMatchObject([
      { employee_id: oleg.id, rework_count: 2, fault_rework_count: 1 },
    ]);
  });

  it('rejects is_mechanic_fault for a repair', async () => {
    expect((await correctPay(originalOrder, { is_mechanic_fault: true })).error.code).toBe(
      'order_not_warranty',
    );
  });
});
