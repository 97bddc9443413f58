import { afterAll, beforeEach, describe, expect, it } from 'vitest';
import { createTestOrder, getColumnId, getOrder, SERVICE_LINE } from '../support/orderFixtures';
import {
  buildPaymentBody,
  buildTenders,
  listStoredReceipts,
  payTestOrder,
} from '../support/paymentFixtures';
import { getExpectedCash, openTestShift } from '../support/shiftFixtures';
import { requireData } from '../support/testClient';
import { createTestOrganisation } from '../support/testOrganisation';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();
// 00:30 on 16 January in Moscow.
server.clock.setTime('2027-01-15T21:30:00Z');
afterAll(() => server.stop());

let director, admin, mechanic, cashier, order;
beforeEach(async () => {
  ({ director, admin, mechanic, cashier } = await createTestOrganisation(server));
  order = await createTestOrder(admin);
});

function sendPayment(fields = {}, headers = {}) {
  return cashier.post('/payments', buildPaymentBody(order, fields), headers);
}

function sendHandover(employee = admin) {
  return employee.post(`/orders/${order.id}/hand-over`);
}

describe('without an open shift', () => {
  it('rejects a payment', async () => {
    expect(await sendPayment()).toMatchObject({ status: 409, error: { code: 'shift_not_open' } });
  });

  it('hands over an order with total 0 and issues no receipt', async () => {
    order = await createTestOrder(admin, { lines: [{ ...SERVICE_LINE, price: 0 }] });

    expect((await sendHandover()).data).toMatchObject({ status: 'closed', receipts: [] });
  });
});

describe('POST /payments', () => {
  let shift;
  beforeEach(async () => {
    shift = await openTestShift(cashier);
  });

  it('issues a prepayment receipt for money before handover', async () => {
    await requireData(sendPayment({ tenders: buildTenders({ cash: 50_000 }) }));

    expect(await listStoredReceipts(server, order)).toMatchObject([
      {
        kind: 'prepayment',
        payment_method: 'advance',
        positions: [{ payment_object: 'payment', amount: 50_000 }],
      },
    ]);
  });

  it('creates one payment per tender and one receipt', async () => {
    const tenders = buildTenders({ cash: 50_000, card: 120_000, fps: 30_000 });

    const { data } = await sendPayment({ tenders });

    expect(data.payments).toMatchObject(tenders);
    expect(await listStoredReceipts(server, order)).toMatchObject([
      { amount: 200_000, tenders: { cash: 50_000, electronically: 150_000 } },
    ]);
  });

  it('stores one payment for two concurrent requests with one idempotency key', async () => {
    const headers = { 'Idempotency-Key': 'confirm' };

    const responses = await Promise.all([sendPayment({}, headers), sendPayment({}, headers)]);

    const expected = { status: 200, data: { payments: [{ amount: 200_000 }] } };
    expect(responses).toMatchObject([expected, expected]);
  });

  it('accepts one of two concurrent payments with the same expected_amount_due', async () => {
    const fields = { tenders: buildTenders({ cash: 50_000 }) };

    const responses = await Promise.all([sendPayment(fields), sendPayment(fields)]);

    expect(responses.filter(({ error }) => error)).toMatchObject([
      { status: 409, error: { code: 'amount_due_changed', details: { amount_due: 150_000 } } },
    ]);
  });

  it('rejects 2,000 by card for 1,850 due and leaves the cash unchanged', async () => {
    order = await createTestOrder(admin, { lines: [{ ...SERVICE_LINE, price: 185_000 }] });

    const response = await sendPayment({ tenders: buildTenders({ card: 200_000 }) });

    expect(response).toMatchObject({ status: 422, error: { code: 'amount_exceeds_due' } });
    expect(await getExpectedCash(cashier, shift)).toBe(0);
  });

  it.each([
    { tenders: [] },
    { tenders: buildTenders({ cash: 0 }) },
    { tenders: buildTenders({ cash: 100.5 }) },
    { tenders: buildTenders({ instalment: 200_000 }) },
    { points_spent: -1 },
    { receipt_contact: 'Игорь' },
  ])('answers 422 for %j', async (fields) => {
    expect((await sendPayment(fields)).status).toBe(422);
  });

  it('rejects a payment for a draft', async () => {
    order = await createTestOrder(admin, { status: 'draft' });

    expect((await sendPayment()).error.code).toBe('order_not_payable');
  });

  it('rejects an administrator in cashier mode', async () => {
    await requireData(director.patch('/organisation', { till_mode: 'cashier' }));

    expect((await admin.post('/payments', buildPaymentBody(order))).status).toBe(403);
  });

  it('stores the receipt contact in E.164', async () => {
    await requireData(sendPayment({ receipt_contact: '+7 (900) 123-45-67' }));

    expect(await listStoredReceipts(server, order)).toMatchObject([{ contact: '+79001234567' }]);
  });
});

describe('handover', () => {
  beforeEach(async () => {
    await openTestShift(cashier);
  });

  it('closes the order in the handed_over column', async () => {
    const { data } = await sendPayment({ hand_over: true });

    expect(data).toMatchObject({
      status: 'closed',
      column_id: await getColumnId(admin, 'handed_over'),
    });
  });

  it("sets last_visit_at to the date in the organisation's zone", async () => {
    await requireData(sendPayment({ hand_over: true }));

    expect((await admin.get(`/clients/${order.client_id}`)).data.last_visit_at).toBe('2027-01-16');
  });

  it('offsets the prepayment in the settlement receipt', async () => {
    order = await payTestOrder(cashier, order, { tenders: buildTenders({ card: 50_000 }) });

    await requireData(sendPayment({ hand_over: true }));

    expect((await listStoredReceipts(server, order))[1]).toMatchObject({
      kind: 'settlement',
      payment_method: 'fullPayment',
      positions: [{ name: 'Замена масла', payment_object: 'service', amount: 200_000 }],
      tenders: { prepaid: 50_000, cash: 150_000, electronically: 0, credit: 0 },
    });
  });

  it('issues a receipt without a payment for a prepaid order', async () => {
    await requireData(sendPayment());

    expect((await sendHandover()).data).toMatchObject({
      payments: [{ amount: 200_000 }],
      receipts: [{ kind: 'prepayment' }, { kind: 'settlement' }],
    });
  });

  it('needs no till permission when it takes no money', async () => {
    await requireData(sendPayment());
    await requireData(director.patch('/organisation', { till_mode: 'cashier' }));

    expect((await sendHandover(mechanic)).status).toBe(200);
  });

  it('stores no money when the handover of the same request is rejected', async () => {
    const response = await sendPayment({
      tenders: buildTenders({ cash: 199_999 }),
      hand_over: true,
    });

    expect(response).toMatchObject({ status: 409, error: { code: 'order_not_paid' } });
    expect((await getOrder(admin, order)).paid).toBe(0);
  });

  it('is rejected while the order is overpaid', async () => {
    await requireData(sendPayment());
    await requireData(
      admin.patch(`/orders/${order.id}/lines/${order.lines[0].id}`, { price: 150_000 }),
    );

    expect((await sendHandover()).error).toMatchObject({
      code: 'order_overpaid',
      details: { overpaid_amount: 50_000 },
    });
  });

  it('is rejected for a closed order', async () => {
    await requireData(sendPayment({ hand_over: true }));

    expect((await sendHandover()).error.code).toBe('order_already_handed_over');
  });
});
