import { afterAll, beforeEach, describe, expect, it } from 'vitest';
import {
  COMPANY_TAX_ID,
  createClientOrder,
  createHandedOverOrder,
  createTestCompany,
  createTestTransfer,
  getBalance,
  handOverTestOrder,
} from '../support/companyFixtures';
import { getReport } from '../support/financeFixtures';
import { createTestOrder } from '../support/orderFixtures';
import {
  buildPaymentBody,
  buildTenders,
  listStoredReceipts,
  payTestOrder,
  sendRefund,
} from '../support/paymentFixtures';
import { openTestShift } from '../support/shiftFixtures';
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

function returnUnit(order, amountsByMethod = {}) {
  return requireData(
    sendRefund(director, order, {
      lines: [{ line_id: order.lines[0].id, qty: 1 }],
      tenders: buildTenders(amountsByMethod),
    }),
  );
}

describe("a company's order without money at the till", () => {
  it('returns transferred money to the advance without a shift', async () => {
    const order = await createHandedOverOrder(admin, company, 1_000_000);
    await createTestTransfer(admin, company, 800_000);

    await returnUnit(order);

    expect(await getBalance(admin, company)).toMatchObject({ debt: 0, advance_balance: 300_000 });
  });
});

describe('with an open shift', () => {
  beforeEach(() => openTestShift(admin));

  async function createMixedOrder() {
    await createTestTransfer(admin, company, 900_000);
    const order = await createClientOrder(admin, company, 1_000_000);
    return payTestOrder(admin, order, {
      tenders: buildTenders({ card: 100_000 }),
      hand_over: true,
    });
  }

  it('a settlement names the buyer and lists transfers as prepaid', async () => {
    expect(await listStoredReceipts(server, await createMixedOrder())).toMatchObject([
      {
        kind: 'settlement',
        buyer: { tax_id: COMPANY_TAX_ID },
        tenders: { electronically: 100_000, prepaid: 900_000 },
      },
    ]);
  });

  it('a return of settled lines to the advance has a receipt', async () => {
    const order = await returnUnit(await createMixedOrder(), { bank_transfer: 500_000 });

    expect((await listStoredReceipts(server, order))[1]).toMatchObject({
      kind: 'return',
      tenders: { electronically: 0, prepaid: 500_000 },
    });
  });

  it('a handover that offsets a cash prepayment has a receipt', async () => {
    const order = await payTestOrder(admin, await createClientOrder(admin, company, 1_000_000), {
      tenders: buildTenders({ cash: 100_000 }),
    });

    await handOverTestOrder(admin, order);

    expect((await listStoredReceipts(server, order))[1].tenders).toMatchObject({
      prepaid: 100_000,
      credit: 900_000,
    });
  });

  it('a cash refund without a settlement receipt returns only the money', async () => {
    const order = await payTestOrder(
      admin,
      await createHandedOverOrder(admin, company, 1_000_000),
      { tenders: buildTenders({ cash: 700_000 }) },
    );

    await returnUnit(order, { cash: 200_000 });

    expect((await listStoredReceipts(server, order))[1]).toMatchObject({
      kind: 'return',
      amount: 200_000,
      payment_method: 'creditPayment',
    });
  });

  it("a company's bank_transfer tender is refused", async () => {
    const order = await createClientOrder(admin, company, 1_000_000);

    const response = await admin.post(
      '/payments',
      buildPaymentBody(order, { tenders: buildTenders({ bank_transfer: 100 }) }),
    );

    expect(response.error.code).toBe('company_transfer_at_till');
  });

  it("a person's bank_transfer tender is revenue with a receipt", async () => {
    const order = await payTestOrder(admin, await createTestOrder(admin), {
      tenders: buildTenders({ bank_transfer: 200_000 }),
      hand_over: true,
    });

    expect(await listStoredReceipts(server, order)).toMatchObject([
      { tenders: { electronically: 200_000 } },
    ]);
    expect((await getReport(director, 'finance')).revenue).toBe(200_000);
  });
});
