import { afterAll, beforeEach, describe, expect, it } from 'vitest';
import {
  COMPANY_TAX_ID,
  createTestCompany,
  createTestTransfer,
  handOverTestOrder,
} from '../support/companyFixtures';
import {
  createTestTill,
  listRegisteredReceipts,
  waitForFiscalWorker,
} from '../support/fiscalFixtures';
import { buildMarkedLine, createTestTyre } from '../support/markingFixtures';
import { createTestOrder } from '../support/orderFixtures';
import {
  buildCounterSaleBody,
  buildTenders,
  payTestOrder,
  sendRefund,
} from '../support/paymentFixtures';
import { requireData } from '../support/testClient';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();
afterAll(() => server.stop());
await server.setTime('2027-01-15T09:00:00Z');

let till, company, lines;
beforeEach(async () => {
  till = await createTestTill(server);
  company = await createTestCompany(till.director);
  lines = [buildMarkedLine(await createTestTyre(till.director), [1, 2])];
});

function createCompanyOrder() {
  return createTestOrder(till.director, { client_id: company.id, vehicle_id: undefined, lines });
}

function payAndHandOver(order, amountsByMethod) {
  return payTestOrder(till.director, order, {
    tenders: buildTenders(amountsByMethod),
    hand_over: true,
  });
}

function returnTyre(order, amountsByMethod = {}) {
  return requireData(
    sendRefund(till.director, order, {
      lines: [{ line_id: order.lines[0].id, qty: 1 }],
      tenders: buildTenders(amountsByMethod),
    }),
  );
}

function correctMethod(order, previousMethod: string, method: string) {
  const payment = order.payments.find((entry) => entry.method === previousMethod);
  return requireData(till.director.post(`/payments/${payment.id}/correct`, { method }));
}

/** The amounts are in roubles. */
async function listReceiptSummaries() {
  await waitForFiscalWorker(till);

  return listRegisteredReceipts(till).map(({ type, clientInfo, items, payments }) => ({
    type,
    buyerTaxId: clientInfo?.vatin,
    codeCount: items.filter((item) => item.imcParams).length,
    payments: Object.fromEntries(payments.map((payment) => [payment.type, payment.sum])),
  }));
}

describe('receipts for two marked tyres', () => {
  it("a company's handover, transfer and return register none", async () => {
    const order = await handOverTestOrder(till.director, await createCompanyOrder());
    await createTestTransfer(till.director, company, 1_000_000);
    await returnTyre(order);

    expect(await listReceiptSummaries()).toEqual([]);
  });

  it("a company's cash after a deferred handover registers only the money", async () => {
    const order = await handOverTestOrder(till.director, await createCompanyOrder());

    await payTestOrder(till.director, order);

    expect(await listReceiptSummaries()).toEqual([
      { type: 'sell', buyerTaxId: COMPANY_TAX_ID, codeCount: 0, payments: { cash: 10_000 } },
    ]);
  });

  it("a company's counter sale registers the buyer and the codes", async () => {
    await requireData(
      till.director.post('/counter-sales', buildCounterSaleBody(lines, { client_id: company.id })),
    );

    expect(await listReceiptSummaries()).toEqual([
      { type: 'sell', buyerTaxId: COMPANY_TAX_ID, codeCount: 2, payments: { cash: 10_000 } },
    ]);
  });

  it("a method correction keeps a company's buyer details, codes and advance", async () => {
    await createTestTransfer(till.director, company, 700_000);
    const order = await payAndHandOver(await createCompanyOrder(), { cash: 300_000 });

    await correctMethod(order, 'cash', 'card');

    const sharedFields = { buyerTaxId: COMPANY_TAX_ID, codeCount: 2 };
    expect(await listReceiptSummaries()).toEqual([
      { ...sharedFields, type: 'sell', payments: { cash: 3000, prepaid: 7000 } },
      { ...sharedFields, type: 'sellReturnCorrection', payments: { cash: 3000, prepaid: 7000 } },
      {
        ...sharedFields,
        type: 'sellCorrection',
        payments: { electronically: 3000, prepaid: 7000 },
      },
    ]);
  });

  it("a refund of a person's bank_transfer tender returns one code", async () => {
    const order = await createTestOrder(till.director, { lines });
    await payAndHandOver(order, { bank_transfer: 1_000_000 });

    await returnTyre(order, { bank_transfer: 500_000 });

    expect(await listReceiptSummaries()).toEqual([
      { type: 'sell', codeCount: 2, payments: { electronically: 10_000 } },
      { type: 'sellReturn', codeCount: 1, payments: { electronically: 5000 } },
    ]);
  });

  it('a correction to bank_transfer after a refund reissues only the remaining code', async () => {
    const order = await payAndHandOver(await createTestOrder(till.director, { lines }), {
      cash: 1_000_000,
    });
    await returnTyre(order, { cash: 500_000 });

    await correctMethod(order, 'cash', 'bank_transfer');

    expect((await listReceiptSummaries()).slice(2)).toEqual([
      { type: 'sellReturnCorrection', codeCount: 1, payments: { cash: 10_000 } },
      { type: 'sellCorrection', codeCount: 1, payments: { cash: 5000, electronically: 5000 } },
    ]);
  });
});
