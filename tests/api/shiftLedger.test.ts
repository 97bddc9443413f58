import { afterAll, beforeEach, describe, expect, it } from 'vitest';
import {
  createTestSale,
  createTestTill,
  waitForFiscalWorker,
  type TestTill,
} from '../support/fiscalFixtures';
import { createTestOrder, SERVICE_LINE } from '../support/orderFixtures';
import { buildTenders, payTestOrder, sendRefund } from '../support/paymentFixtures';
import { closeTestShift, openTestShift } from '../support/shiftFixtures';
import { requireData } from '../support/testClient';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();
afterAll(() => server.stop());
server.clock.setTime('2027-01-15T09:00:00Z');

let till: TestTill;
beforeEach(async () => {
  till = await createTestTill(server);
});

describe('GET /shifts/:id/payments', () => {
  let payment;
  beforeEach(async () => {
    payment = await createTestSale(till);
    await createTestSale(till, {}, { tenders: buildTenders({ card: 200_000 }) });
    await waitForFiscalWorker(till);
  });

  function listPayments(query = {}) {
    return till.cashier.get(`/shifts/${till.shift.id}/payments`, query);
  }

  it('lists the newest first, each with its order and receipt', async () => {
    expect((await listPayments()).data).toMatchObject([
      { order_number: 2, method: 'card', amount: 200_000, receipt_status: 'fiscalised' },
      { order_id: payment.order_id, fiscal_document_id: payment.fiscal_document_id },
    ]);
  });

  it('continues from next_cursor', async () => {
    const { next_cursor: cursor } = await listPayments({ limit: 1 });

    expect((await listPayments({ cursor })).data).toMatchObject([{ order_number: 1 }]);
  });

  it('omits the amounts without revenue.view', async () => {
    await requireData(
      till.director.patch(`/employees/${till.cashier.id}`, {
        permissions: { 'revenue.view': false },
      }),
    );

    expect((await listPayments()).data.map(({ amount }) => amount)).toEqual([undefined, undefined]);
  });
});

describe('a float of 1,000 after a close with 17,887.84', () => {
  beforeEach(async () => {
    await closeTestShift(till.cashier, till.shift, 1_788_784);
    await openTestShift(till.cashier, 100_000);
  });

  it('has its difference in the shift history', async () => {
    expect(await requireData(till.director.get('/shifts'))).toMatchObject([
      { float_difference: -1_688_784 },
      { float_difference: 0 },
    ]);
  });

  it('has its difference in the audit log', async () => {
    const [entry] = await requireData(till.director.get('/audit-log'));

    expect(entry).toMatchObject({
      action: 'shift.opened',
      details: { float_difference: -1_688_784 },
    });
  });
});

describe('a return of 2,000 from an order of 6,000 sold on credit', () => {
  let order;
  beforeEach(async () => {
    order = await createTestOrder(till.director, { lines: [{ ...SERVICE_LINE, qty: 3 }] });
    const instalment_plan = { instalment_count: 2, first_due_date: '2027-03-01' };
    await payTestOrder(till.cashier, order, { tenders: [], instalment_plan, hand_over: true });
  });

  async function refundAndGetCreditAmount(shift: { id: string }) {
    await requireData(
      sendRefund(till.cashier, order, { lines: [{ line_id: order.lines[0].id, qty: 1 }] }),
    );
    return (await requireData(till.cashier.get(`/shifts/${shift.id}`))).totals.credit_amount;
  }

  it('lowers credit_amount of the same shift', async () => {
    expect(await refundAndGetCreditAmount(till.shift)).toBe(400_000);
  });

  it('leaves credit_amount of a later shift at 0', async () => {
    await waitForFiscalWorker(till);
    await closeTestShift(till.cashier, till.shift);

    expect(await refundAndGetCreditAmount(await openTestShift(till.cashier))).toBe(0);
  });
});
