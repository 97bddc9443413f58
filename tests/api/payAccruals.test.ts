import { afterAll, beforeEach, describe, expect, it } from 'vitest';
import { buildGoodsLine, createTestOrder, SERVICE_LINE } from '../support/orderFixtures';
import { payTestOrder } from '../support/paymentFixtures';
import { getOwnPayslip } from '../support/payrollFixtures';
import { openTestShift } from '../support/shiftFixtures';
import { createTestItem } from '../support/stockFixtures';
import { requireData, signIn } from '../support/testClient';
import { createTestEmployee, createTestOrganisation } from '../support/testOrganisation';
import { startTestServer } from '../support/testServer';

const JANUARY_INSTANT = '2027-01-31T20:00:00Z';
/** 00:30 on 1 February in Moscow. */
const FEBRUARY_INSTANT = '2027-01-31T21:30:00Z';

const server = await startTestServer();
afterAll(() => server.stop());

let orgId, director, cashier, mechanic;
beforeEach(async () => {
  server.clock.setTime(JANUARY_INSTANT);
  ({ orgId, director, cashier } = await createTestOrganisation(server));
});

async function advanceToFebruary() {
  await server.setTime(FEBRUARY_INSTANT);
  cashier = await signIn(server, cashier.login);
  mechanic = await signIn(server, mechanic.login);
}

describe('pay from orders', () => {
  beforeEach(async () => {
    mechanic = await createTestEmployee(server, orgId, { service_rate_pct: 40 });
    await openTestShift(cashier);
  });

  function createAssignedOrder(lines: object[]) {
    return createTestOrder(director, {
      lines: lines.map((line) => ({ ...line, mechanic_id: mechanic.id })),
    });
  }

  async function createClosedOrder(lines: object[]) {
    return payTestOrder(cashier, await createAssignedOrder(lines), { hand_over: true });
  }

  it("accrues to the line's mechanic and not to the cashier", async () => {
    await createClosedOrder([SERVICE_LINE]);

    expect((await getOwnPayslip(mechanic)).balance).toBe(80_000);
    expect((await getOwnPayslip(cashier)).balance).toBe(0);
  });

  it('accrues nothing before the handover', async () => {
    await payTestOrder(cashier, await createAssignedOrder([SERVICE_LINE]));

    expect((await getOwnPayslip(mechanic)).entries).toEqual([]);
  });

  it('accrues the service and the promo goods of the reference order after the discount', async () => {
    const oil = await createTestItem(director, {
      name: 'Масло',
      sku: '5W30',
      price: 89_990,
      promo_pct: 5,
    });
    const filter = await createTestItem(director);
    const lines = [
      { ...SERVICE_LINE, qty: 1.5, price: 185_000 },
      buildGoodsLine(oil, 4.3),
      buildGoodsLine(filter),
    ];

    const order = await createClosedOrder(lines.map((line) => ({ ...line, discount_pct: 7 })));

    expect((await getOwnPayslip(mechanic)).entries).toMatchObject([
      { accrual_kind: 'promo', rate_pct: 5, amount: 17_994, order_id: order.id },
      { accrual_kind: 'service', rate_pct: 40, amount: 103_230, order_id: order.id },
    ]);
  });

  it('reverses the share of a refund in the period of the refund', async () => {
    const order = await createClosedOrder([{ ...SERVICE_LINE, qty: 2 }]);
    await advanceToFebruary();

    await requireData(
      cashier.post(`/orders/${order.id}/refunds`, {
        reason: 'Работа не выполнена',
        tenders: [{ method: 'cash', amount: 200_000 }],
        lines: [{ line_id: order.lines[0].id, qty: 1, restock: false }],
      }),
    );

    expect((await getOwnPayslip(mechanic, '2027-01')).balance).toBe(160_000);
    expect((await getOwnPayslip(mechanic, '2027-02')).entries).toMatchObject([
      { amount: -80_000, date: '2027-02-01' },
    ]);
  });

  it('rejects a manual reversal of an accrual', async () => {
    await createClosedOrder([SERVICE_LINE]);
    const [accrual] = (await getOwnPayslip(mechanic)).entries;

    const { error } = await director.post(`/pay-entries/${accrual.id}/reverse`);

    expect(error.code).toBe('pay_entry_not_reversible');
  });
});
