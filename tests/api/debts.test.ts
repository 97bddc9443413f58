import {
  listOpeningBalances,
  recordOpeningBalances,
} from '@domkrat/server/modules/balances/openingBalances';
import { recordPastOrders } from '@domkrat/server/modules/balances/pastOrders';
import { runTenantWrite } from '@domkrat/server/writes/runTenantWrite';
import { afterAll, beforeEach, describe, expect, it } from 'vitest';
import {
  createHandedOverOrder,
  createOpeningDebt,
  createTestCompany,
  createTestTransfer,
  getBalance,
  writeOffTestDebt,
} from '../support/companyFixtures';
import { getReport } from '../support/financeFixtures';
import { buildTenders, payTestOrder, sendRefund } from '../support/paymentFixtures';
import { openTestShift } from '../support/shiftFixtures';
import { requireData } from '../support/testClient';
import { createTestOrganisation } from '../support/testOrganisation';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();
afterAll(() => server.stop());

let orgId, director, admin, company;
beforeEach(async () => {
  server.clock.setTime('2027-01-15T12:00:00+03:00');
  ({ orgId, director, admin } = await createTestOrganisation(server));
  company = await createTestCompany(director);
});

function returnUnit(order, amountsByMethod = {}) {
  return requireData(
    sendRefund(director, order, {
      lines: [{ line_id: order.lines[0].id, qty: 1 }],
      tenders: buildTenders(amountsByMethod),
    }),
  );
}

describe('a write-off of 4,000 of an order of 10,000', () => {
  let order;
  beforeEach(async () => {
    const debtOrder = await createHandedOverOrder(admin, company, 1_000_000);
    await createTestTransfer(admin, company, 600_000);
    order = await writeOffTestDebt(director, debtOrder);
  });

  it('closes the plan', () => {
    expect(order).toMatchObject({
      amount_due: 0,
      written_off_amount: 400_000,
      instalment_plan: { status: 'closed' },
    });
  });

  it('lowers profit and keeps cash flow', async () => {
    expect(await getReport(director, 'finance')).toMatchObject({
      bad_debts: 400_000,
      profit: 600_000,
      cash_flow: 600_000,
    });
  });

  it('is reduced by a return before money goes back', async () => {
    expect(await returnUnit(order)).toMatchObject({ written_off_amount: 0, paid: 500_000 });
  });

  it('is due today after its reversal', async () => {
    const { data } = await director.post(`/orders/${order.id}/debt-write-offs/reverse`);

    expect(data).toMatchObject({
      amount_due: 400_000,
      instalment_plan: { status: 'active', next_due: '2027-01-15' },
    });
  });
});

describe('opening balances', () => {
  it('enter no sale or revenue', async () => {
    const balances = await runTenantWrite(server.services, orgId, async (context) => {
      await recordOpeningBalances(context, [
        { client_id: company.id, debt: 700_000, advance: 200_000, points: 50 },
      ]);
      return listOpeningBalances(context, [company.id]);
    });

    expect(balances.get(company.id)).toEqual({ debt: 700_000, advance: 200_000, points: 50 });
    expect(await getReport(director, 'finance')).toMatchObject({ sales: 0, revenue: 0, profit: 0 });
  });

  it('reopen the debt when its payment is refunded', async () => {
    await openTestShift(admin);
    const order = await payTestOrder(admin, await createOpeningDebt(director, company, 700_000));

    const { data } = await sendRefund(director, order, {
      tenders: buildTenders({ cash: 700_000 }),
    });

    expect(data).toMatchObject({
      amount_due: 700_000,
      instalment_plan: { status: 'active' },
      receipts: [{ kind: 'credit_payment' }, { kind: 'return' }],
    });
  });

  it('leave no debt and no loss when a mistaken debt is cancelled', async () => {
    const order = await createOpeningDebt(director, company, 700_000);

    await requireData(director.post(`/orders/${order.id}/cancel-import`, { reason: 'Ошибка' }));

    expect((await getBalance(admin, company)).debt).toBe(0);
    expect((await getReport(director, 'finance')).profit).toBe(0);
  });
});

describe('imported history', () => {
  async function importPastOrder() {
    const lines = [{ kind: 'service' as const, name: 'ТО-2', qty: 1, price: 900_000 }];
    await runTenantWrite(server.services, orgId, (context) =>
      recordPastOrders(context, [
        { import_key: '17', client_id: company.id, date: '2026-03-02', lines },
      ]),
    );
    return requireData(admin.get('/orders'));
  }

  it('is added once and has no amount due', async () => {
    await importPastOrder();

    expect(await importPastOrder()).toMatchObject([
      { kind: 'imported', total: 900_000, amount_due: 0 },
    ]);
  });

  it('sets last_visit_at', async () => {
    await importPastOrder();

    expect((await requireData(admin.get(`/clients/${company.id}`))).last_visit_at).toBe(
      '2026-03-02',
    );
  });

  it('takes no refund', async () => {
    const [order] = await importPastOrder();

    expect(
      (await sendRefund(director, order, { tenders: buildTenders({ cash: 100 }) })).error.code,
    ).toBe('refund_exceeds_paid');
  });
});

describe('an adjustment of points', () => {
  const sendAdjustment = (points) =>
    director.post(`/clients/${company.id}/loyalty-entries`, { points, reason: 'Подарок' });

  it('appends signed entries without an order', async () => {
    await requireData(sendAdjustment(500));
    await requireData(sendAdjustment(-200));

    expect(await requireData(admin.get(`/clients/${company.id}/loyalty-entries`))).toMatchObject([
      { points: -200, order_id: null, reason: 'Подарок' },
      { points: 500 },
    ]);
  });

  it('cannot make the balance negative', async () => {
    expect((await sendAdjustment(-1)).error.code).toBe('points_below_zero');
  });
});
