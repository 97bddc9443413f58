import { afterAll, beforeEach, describe, expect, it } from 'vitest';
import { createTestCompany } from '../support/companyFixtures';
import {
  createTestSale,
  createTestTill,
  listRegisteredReceipts,
  listRegisteredTypes,
  waitForFiscalWorker,
  waitForReceipt,
  restoreRegisterAndRetry,
  type TestTill,
} from '../support/fiscalFixtures';
import { buildGoodsLine, getOrder, SERVICE_LINE } from '../support/orderFixtures';
import { buildTenders, sendRefund } from '../support/paymentFixtures';
import { createTestItem } from '../support/stockFixtures';
import { requireData } from '../support/testClient';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();
server.clock.setTime('2027-01-15T09:00:00Z');
afterAll(() => server.stop());

let till: TestTill;
beforeEach(async () => {
  till = await createTestTill(server);
});

function updateSettings(fields: object) {
  return till.director.patch('/organisation', fields);
}

async function getLastReceipt() {
  await waitForFiscalWorker(till);
  return listRegisteredReceipts(till).at(-1);
}

async function refundLastLine({ order_id, method }) {
  const order = await getOrder(till.director, { id: order_id });
  const { id, qty, total } = order.lines.at(-1);
  const fields = { tenders: [{ method, amount: total }], lines: [{ line_id: id, qty }] };
  await requireData(sendRefund(till.director, order, fields));
}

async function correctMethod(payment, method: string) {
  const order = await requireData(
    till.director.post(`/payments/${payment.id}/correct`, { method }),
  );
  await waitForFiscalWorker(till);
  return order;
}

describe('tax settings', () => {
  it('of an unsent receipt stay those of its creation', async () => {
    till.register.setMode('unreachable');
    const payment = await createTestSale(till);
    await requireData(updateSettings({ tax_system: 'osn', vat_rate: 'vat22' }));

    await restoreRegisterAndRetry(till, payment);

    const { taxationType, items } = await getLastReceipt();
    expect([taxationType, items[0].tax.type]).toEqual(['usnIncome', 'none']);
  });

  it('of a refund are those of its sale', async () => {
    const payment = await createTestSale(till);
    await requireData(updateSettings({ vat_rate: 'vat22' }));

    await refundLastLine(payment);

    const { type, items } = await getLastReceipt();
    expect([type, items[0].tax.type]).toEqual(['sellReturn', 'none']);
  });

  it('of a correction are those of the corrected receipt', async () => {
    const payment = await createTestSale(till);
    await requireData(updateSettings({ vat_rate: 'vat22' }));

    await correctMethod(payment, 'card');

    expect((await getLastReceipt()).items[0].tax.type).toBe('none');
  });

  it.each([
    [{ vat_rate: 'vat5' }, { tax_system: 'patent' }],
    [{ tax_system: 'patent' }, { vat_rate: 'vat5' }],
  ])('%o refuse a change to %o', async (firstChange, secondChange) => {
    await requireData(updateSettings(firstChange));

    expect((await updateSettings(secondChange)).error.code).toBe('patent_with_vat');
  });
});

describe('a method correction', () => {
  it('is two correction receipts with the fiscal sign of the wrong one', async () => {
    const payment = await createTestSale(till);
    const { fiscal_details } = await waitForReceipt(till, payment);

    await correctMethod(payment, 'card');

    const items = [{}, {}, { type: 'additionalAttribute', value: fiscal_details.fiscal_sign }];
    const correction = { correctionType: 'self', correctionBaseDate: '2027.01.15', items };
    expect(listRegisteredReceipts(till).slice(1)).toMatchObject([
      { ...correction, type: 'sellReturnCorrection', payments: [{ type: 'cash', sum: 2000 }] },
      { ...correction, type: 'sellCorrection', payments: [{ type: 'electronically', sum: 2000 }] },
    ]);
  });

  it('moves only the part of a payment that is not refunded', async () => {
    const lines = [SERVICE_LINE, { kind: 'goods', name: 'Фильтр', qty: 1, price: 64_950 }];
    const payment = await createTestSale(
      till,
      { lines },
      { tenders: buildTenders({ card: 264_950 }) },
    );
    await refundLastLine(payment);

    await correctMethod(payment, 'cash');

    const shift = await requireData(till.director.get(`/shifts/${till.shift.id}`));
    expect(shift.totals.takings).toMatchObject({ cash: 200_000, card: 0 });
    expect(till.register.device.cashAmount).toBe(200_000);
  });

  it('is an ordinary refund and sale on FFD 1.05', async () => {
    till.register.device.ffdVersion = '1.05';

    await correctMethod(await createTestSale(till), 'card');

    expect(listRegisteredTypes(till)).toEqual(['openShift', 'sell', 'sellReturn', 'sell']);
  });
});

describe('the register status', () => {
  it('reports FFD 1.05 as outdated', async () => {
    till.register.device.ffdVersion = '1.05';

    expect((await till.cashier.get('/fiscal-register')).data).toMatchObject({
      failure_reason: 'ffd_outdated',
      diagnostics: { ffd_version: '1.05' },
    });
  });
});

describe("a company's receipt", () => {
  it('names the buyer and its INN', async () => {
    const company = await requireData(
      till.director.post('/clients', {
        name: 'ООО «Такси»',
        kind: 'company',
        tax_id: '7707083893',
      }),
    );

    await createTestSale(till, { client_id: company.id, vehicle_id: null });

    expect((await getLastReceipt()).clientInfo).toEqual({
      name: 'ООО "Такси"',
      vatin: '7707083893',
    });
  });

  it('names the origin of its goods', async () => {
    const company = await createTestCompany(till.director);
    const item = await createTestItem(till.director, {
      country_code: '156',
      customs_declaration: '10702070/150126/0001234',
    });

    await createTestSale(till, {
      client_id: company.id,
      vehicle_id: null,
      lines: [buildGoodsLine(item)],
    });

    expect((await getLastReceipt()).items[0]).toMatchObject({
      countryCode: '156',
      customsDeclaration: '10702070/150126/0001234',
    });
  });
});

describe('an error of one receipt', () => {
  it.each(['content_rejected', 'unknown_error'] as const)(
    'in mode %s fails only its order',
    async (mode) => {
      till.register.setMode(mode);

      const firstReceipt = await waitForReceipt(till, await createTestSale(till));
      const secondReceipt = await waitForReceipt(till, await createTestSale(till));

      expect(firstReceipt.failure_reason).toBe('content_rejected');
      expect(secondReceipt.status).toBe('fiscalised');
    },
  );

  it('that is unknown stops the queue while the register shows a fault', async () => {
    till.register.setMode('unknown_error');
    till.register.device.isBlocked = true;
    await createTestSale(till);

    const secondReceipt = await waitForReceipt(till, await createTestSale(till));

    expect(secondReceipt.failure_reason).toBe('register_error');
  });
});

describe('an incomplete answer', () => {
  it('with only a document number gives the receipt its details', async () => {
    till.register.setMode('number_only');

    expect(await waitForReceipt(till, await createTestSale(till))).toMatchObject({
      receipt_ref: '3',
      fiscal_details: { amount: 200_000 },
    });
  });

  it('with short: true after a lost request record causes no second receipt', async () => {
    till.register.setMode('queue_blocked');
    const payment = await createTestSale(till);
    await waitForFiscalWorker(till);
    till.register.eraseRequests();
    till.register.setMode('short_documents');

    const { data } = await till.cashier.post(`/payments/${payment.id}/receipt`);

    expect(data).toMatchObject({ receipt_status: 'fiscalised', receipt_ref: '3' });
    expect(listRegisteredTypes(till)).toEqual(['openShift', 'sell']);
  });
});
