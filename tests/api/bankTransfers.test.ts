import { afterAll, beforeEach, describe, expect, it } from 'vitest';
import {
  createHandedOverOrder,
  createTestCompany,
  createTestInvoice,
  createTestTransfer,
  getBalance,
  sendTransfer,
  TRANSFER_DATE,
} from '../support/companyFixtures';
import { getDayTotals } from '../support/financeFixtures';
import { getOrder } from '../support/orderFixtures';
import { requireData } from '../support/testClient';
import { createTestOrganisation } from '../support/testOrganisation';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();
afterAll(() => server.stop());

let director, admin, company;
beforeEach(async () => {
  server.clock.setTime('2027-01-15T12:00:00+03:00');
  ({ director, admin } = await createTestOrganisation(server));
  company = await createTestCompany(director);
});

async function listAmountsDue(orders) {
  return Promise.all(orders.map(async (order) => (await getOrder(admin, order)).amount_due));
}

async function listPlanPayments(orders) {
  return Promise.all(
    orders.map(async (order) => (await getOrder(admin, order)).instalment_plan.paid),
  );
}

function reverseTransfer(transfer) {
  return admin.post(`/bank-transfers/${transfer.id}/reverse`);
}

function repayAdvance(amount) {
  return admin.post(`/clients/${company.id}/advance-repayments`, { amount, date: TRANSFER_DATE });
}

describe('a transfer for debts of 10,000, 6,000 and 4,000', () => {
  let orders;
  beforeEach(async () => {
    orders = [];
    for (const total of [1_000_000, 600_000, 400_000]) {
      orders.push(await createHandedOverOrder(admin, company, total));
    }
  });

  it('pays the oldest debts first and leaves the rest as an advance', async () => {
    await createTestTransfer(admin, company, 1_300_000);
    expect(await listAmountsDue(orders)).toEqual([0, 300_000, 400_000]);

    await createTestTransfer(admin, company, 900_000);
    expect(await getBalance(admin, company)).toMatchObject({ debt: 0, advance_balance: 200_000 });
  });

  it('pays the invoice that it names before an older debt', async () => {
    const invoice = await createTestInvoice(admin, [orders[2]]);

    const transfer = await createTestTransfer(admin, company, 500_000, { invoice_id: invoice.id });

    expect(transfer.allocations).toMatchObject([
      { order_number: 3, amount: 400_000 },
      { order_number: 1, amount: 100_000 },
    ]);
  });

  it("adds each order's part to that order's plan", async () => {
    await createTestTransfer(admin, company, 1_300_000);

    expect(await listPlanPayments(orders)).toEqual([1_000_000, 300_000, 0]);
  });

  it('takes only its own parts out of the plans when it is reversed', async () => {
    await createTestTransfer(admin, company, 700_000);
    await requireData(reverseTransfer(await createTestTransfer(admin, company, 1_000_000)));

    expect(await listPlanPayments(orders)).toEqual([700_000, 0, 0]);
  });

  it('reopens the plan with its due date when it is reversed', async () => {
    await requireData(reverseTransfer(await createTestTransfer(admin, company, 1_300_000)));

    expect((await getOrder(admin, orders[0])).instalment_plan).toMatchObject({
      status: 'active',
      paid: 0,
      next_due: '2027-01-29',
    });
  });
});

describe('a transfer', () => {
  it('is revenue on its own date, and its reversal today', async () => {
    await requireData(
      reverseTransfer(await createTestTransfer(admin, company, 500_000, { date: '2027-01-11' })),
    );

    expect((await getDayTotals(director, '2027-01-11')).revenue).toBe(500_000);
    expect((await getDayTotals(director, '2027-01-15')).revenue).toBe(-500_000);
  });

  it('is refused for a person', async () => {
    const person = await createTestCompany(director, { kind: 'person', tax_id: '' });

    expect((await sendTransfer(admin, person, 100)).error.code).toBe('client_not_company');
  });

  it('is refused with a future date', async () => {
    expect((await sendTransfer(admin, company, 100, { date: '2027-01-16' })).error.code).toBe(
      'transfer_date_in_future',
    );
  });

  it('is recorded once when two employees enter its number', async () => {
    const responses = await Promise.all(
      [admin, director].map((employee) => sendTransfer(employee, company, 100, { number: '7' })),
    );

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
  });

  it('cannot be reversed twice', async () => {
    const transfer = await createTestTransfer(admin, company, 100);
    await requireData(reverseTransfer(transfer));

    expect((await reverseTransfer(transfer)).error.code).toBe('transfer_not_reversible');
  });
});

describe('an advance of 5,000', () => {
  let transfer;
  beforeEach(async () => {
    transfer = await createTestTransfer(admin, company, 500_000);
  });

  it('is used by the next handover, which defers the rest', async () => {
    expect(await createHandedOverOrder(admin, company, 800_000)).toMatchObject({
      payments: [
        { method: 'bank_transfer', amount: 500_000, shift_id: null, receipt_status: null },
      ],
      instalment_plan: { total: 300_000 },
      receipts: [],
    });
  });

  it('leaves a paid order a plan due today when its transfer is reversed', async () => {
    const order = await createHandedOverOrder(admin, company, 400_000);

    await requireData(reverseTransfer(transfer));

    expect((await getOrder(admin, order)).instalment_plan).toMatchObject({
      total: 400_000,
      next_due: '2027-01-15',
    });
  });

  it('lowers revenue when it is paid back', async () => {
    await requireData(repayAdvance(200_000));

    expect((await getDayTotals(director, TRANSFER_DATE)).revenue).toBe(300_000);
  });

  it('is listed once across the pages of the account entries', async () => {
    await createTestTransfer(admin, company, 100, { date: '2027-01-02' });
    const path = `/clients/${company.id}/account-entries`;

    const firstPage = await admin.get(path, { limit: 1 });
    const lastPage = await admin.get(path, { limit: 1, cursor: firstPage.next_cursor });

    expect([firstPage, lastPage]).toMatchObject([
      { data: [{ amount: 500_000 }] },
      { data: [{ amount: 100 }], next_cursor: null },
    ]);
  });

  it('limits a repayment', async () => {
    expect((await repayAdvance(500_001)).error.code).toBe('amount_exceeds_advance');
  });

  it('blocks the reversal of its transfer once a part is paid back', async () => {
    await requireData(repayAdvance(100));

    expect((await reverseTransfer(transfer)).error.code).toBe('transfer_partly_repaid');
  });

  it('moves in a merge and can then pay the invoice of the remaining client', async () => {
    const target = await createTestCompany(director);
    await createTestInvoice(admin, [await createHandedOverOrder(admin, target, 400_000)]);
    await requireData(
      director.post(`/clients/${target.id}/merge`, { source_client_id: company.id }),
    );

    await requireData(admin.post(`/clients/${target.id}/advance-allocations`));

    expect(await getBalance(admin, target)).toMatchObject({
      debt: 0,
      advance_balance: 100_000,
      unpaid_invoices: [],
    });
  });
});

describe('GET /sync after a transfer', () => {
  it('returns the new revenue', async () => {
    const { cursor } = await requireData(director.get('/sync'));

    await createTestTransfer(admin, company, 500_000);

    const page = await requireData(director.get('/sync', { since: cursor }));
    expect(page.revenue_by_date).toEqual({ [TRANSFER_DATE]: 500_000 });
  });
});
