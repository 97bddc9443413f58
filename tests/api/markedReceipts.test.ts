import { afterAll, beforeEach, describe, expect, it } from 'vitest';
import {
  createTestSale,
  createTestTill,
  listRegisteredReceipts,
  restoreRegisterAndRetry,
  waitForFiscalWorker,
  waitForReceipt,
  type TestTill,
} from '../support/fiscalFixtures';
import {
  buildMarkedLine,
  buildMarkingCode,
  createTestBulkOil,
  createTestTyre,
  OIL_GTIN,
} from '../support/markingFixtures';
import { buildGoodsLine, getOrder } from '../support/orderFixtures';
import { buildTenders, sendRefund } from '../support/paymentFixtures';
import { closeTestShift } from '../support/shiftFixtures';
import { requireData } from '../support/testClient';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();
afterAll(() => server.stop());

const [CODE_1, CODE_2, CODE_3] = [1, 2, 3].map((serialNumber) => buildMarkingCode(serialNumber));
const BARREL_CODE = buildMarkingCode(1, OIL_GTIN);

let till: TestTill, tyre;
beforeEach(async () => {
  till = await createTestTill(server);
  tyre = await createTestTyre(till.director);
});

function sellTwoTyres() {
  return createTestSale(till, { lines: [buildMarkedLine(tyre, [1, 2])] });
}

async function refundOneTyre({ order_id }, marking_codes?: string[]) {
  const order = await getOrder(till.director, { id: order_id });
  return sendRefund(till.director, order, {
    tenders: buildTenders({ cash: 500_000 }),
    lines: [{ line_id: order.lines[0].id, qty: 1, marking_codes }],
  });
}

/** Returns the positions of the register's last receipt, each with its decoded `code` and `status`. */
async function listLastPositions() {
  await waitForFiscalWorker(till);
  const { items } = listRegisteredReceipts(till).at(-1);

  return items
    .filter((item) => item.type === 'position')
    .map(({ imcParams, ...position }) => ({
      ...position,
      code: imcParams && Buffer.from(imcParams.imc, 'base64').toString(),
      status: imcParams?.itemEstimatedStatus,
    }));
}

describe('a sale', () => {
  it('has a position for each unit, with amounts that sum to the kopeck', async () => {
    const line = { ...buildMarkedLine(tyre, [1, 2, 3]), price: 64_950, discount_pct: 7 };

    const payment = await createTestSale(till, { lines: [line] });

    const unit = { quantity: 1, status: 'itemPieceSold', paymentObject: 'commodityWithMarking' };
    expect(payment.amount).toBe(181_211);
    expect(await listLastPositions()).toMatchObject([
      { ...unit, code: CODE_1, amount: 604.04 },
      { ...unit, code: CODE_2, amount: 604.03 },
      { ...unit, code: CODE_3, amount: 604.04 },
    ]);
  });

  it('reports exempt units as marked goods without a code', async () => {
    const line = { ...buildMarkedLine(tyre, [1]), qty: 3, marking_exemption_reason: 'Код стёрт' };

    await createTestSale(till, { lines: [line] });

    expect(await listLastPositions()).toMatchObject([
      { quantity: 1, code: CODE_1 },
      { quantity: 2, code: undefined, paymentObject: 'commodityWithoutMarking' },
    ]);
  });

  it('uses the code of the open barrel for each sale by the litre', async () => {
    const oil = await createTestBulkOil(till.director);
    await requireData(
      till.mechanic.post(`/items/${oil.id}/open-container`, { marking_code: BARREL_CODE }),
    );

    await createTestSale(till, { lines: [buildGoodsLine(oil, 1)] });
    await createTestSale(till, { lines: [buildGoodsLine(oil, 4.3)] });

    expect(await listLastPositions()).toMatchObject([
      {
        code: BARREL_CODE,
        quantity: 4.3,
        measurementUnit: 'liter',
        status: 'itemDryForSale',
        paymentObject: 'exciseWithMarking',
      },
    ]);
  });

  it('fails with ffd_outdated on FFD 1.05', async () => {
    till.register.device.ffdVersion = '1.05';

    expect((await waitForReceipt(till, await sellTwoTyres())).failure_reason).toBe('ffd_outdated');
  });

  it('is registered once the register can check codes again', async () => {
    till.register.setMode('marking_unavailable');
    const payment = await sellTwoTyres();

    expect((await waitForReceipt(till, payment)).failure_reason).toBe('marking_unavailable');
    expect((await restoreRegisterAndRetry(till, payment)).status).toBe('fiscalised');
  });
});

describe('a refund', () => {
  it('carries the code of the returned unit', async () => {
    await requireData(refundOneTyre(await sellTwoTyres(), [CODE_2]));

    expect(await listLastPositions()).toMatchObject([{ code: CODE_2, status: 'itemPieceReturn' }]);
  });

  it('returns the units in scan order without marking_codes', async () => {
    const payment = await sellTwoTyres();
    await requireData(refundOneTyre(payment));

    await requireData(refundOneTyre(payment));

    expect(await listLastPositions()).toMatchObject([{ code: CODE_2 }]);
  });

  it.each([
    ['a code that the line does not have', [CODE_3]],
    ['more codes than units', [CODE_1, CODE_2]],
    ['no code', []],
  ])('is refused with %s', async (_description, codes) => {
    const { error } = await refundOneTyre(await sellTwoTyres(), codes);

    expect(error.code).toBe('refund_marking_codes_mismatch');
  });

  it('keeps its code off a later correction receipt', async () => {
    const payment = await sellTwoTyres();
    await requireData(refundOneTyre(payment, [CODE_2]));

    await requireData(till.director.post(`/payments/${payment.id}/correct`, { method: 'card' }));

    expect(await listLastPositions()).toMatchObject([{ code: CODE_1 }, { code: undefined }]);
  });
});

describe('a code that the register rejects', () => {
  let payment, receipt;
  beforeEach(async () => {
    till.register.setMode('marking_rejected');
    payment = await sellTwoTyres();
    receipt = await waitForReceipt(till, payment);
  });

  function replaceCode(fields: object, employee = till.cashier) {
    return employee.post(`/fiscal-documents/${receipt.id}/replace-marking-code`, {
      marking_code: CODE_1,
      ...fields,
    });
  }

  it('is named by the failed receipt', () => {
    expect(receipt).toMatchObject({
      failure_reason: 'marking_code_rejected',
      rejected_marking_codes: [CODE_1],
    });
  });

  it('does not stop the receipt of another order', async () => {
    expect((await waitForReceipt(till, await createTestSale(till))).status).toBe('fiscalised');
  });

  it('is replaced on the receipt and on the line', async () => {
    await requireData(replaceCode({ new_marking_code: CODE_3 }));

    const order = await getOrder(till.director, { id: payment.order_id });
    expect(await listLastPositions()).toMatchObject([{ code: CODE_3 }, { code: CODE_2 }]);
    expect(order.lines[0].marking_codes).toEqual([CODE_3, CODE_2]);
  });

  it('lets the shift close once it is replaced', async () => {
    await requireData(replaceCode({ new_marking_code: CODE_3 }));

    expect((await closeTestShift(till.cashier, till.shift, 1_000_000)).status).toBe('closed');
  });

  it('is also replaced on a queued refund', async () => {
    await requireData(refundOneTyre(payment, [CODE_1]));

    await requireData(replaceCode({ new_marking_code: CODE_3 }));

    expect(await listLastPositions()).toMatchObject([{ code: CODE_3, status: 'itemPieceReturn' }]);
  });

  it('cannot be replaced by another code of the receipt', async () => {
    const { error } = await replaceCode({ new_marking_code: CODE_2 });

    expect(error.code).toBe('marking_code_repeated');
  });

  it('can be removed only with orders.manage', async () => {
    const removal = { new_marking_code: null, reason: 'Клиент уехал' };

    expect((await replaceCode(removal)).status).toBe(403);
    expect((await replaceCode(removal, till.director)).data.status).toBe('fiscalised');
  });
});
