import { afterAll, beforeEach, describe, expect, it } from 'vitest';
import { createTestOrder } from '../support/orderFixtures';
import {
  buildTenders,
  listStoredReceipts,
  payTestOrder,
  sendRefund,
} from '../support/paymentFixtures';
import { closeTestShift, getExpectedCash, openTestShift } from '../support/shiftFixtures';
import { requireData } from '../support/testClient';
import { createTestOrganisation } from '../support/testOrganisation';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();
server.clock.setTime('2027-01-15T09:00:00Z');
afterAll(() => server.stop());

let director, shift, order, cashPayment, cardPayment;
beforeEach(async () => {
  ({ director } = await createTestOrganisation(server));
  await requireData(director.patch('/organisation', { loyalty_earn_pct: 5 }));
  shift = await openTestShift(director);
  order = await payTestOrder(director, await createTestOrder(director), {
    tenders: buildTenders({ cash: 50_000, card: 150_000 }),
    hand_over: true,
  });
  [cashPayment, cardPayment] = order.payments;
});

function sendCorrection(payment, method) {
  return director.post(`/payments/${payment.id}/correct`, { method });
}

describe('POST /payments/:id/correct', () => {
  it('appends a reversing and a new payment', async () => {
    const { data } = await sendCorrection(cashPayment, 'fps');

    expect(data.payments.slice(2)).toMatchObject([
      { kind: 'correction', method: 'cash', amount: -50_000 },
      { kind: 'correction', method: 'fps', amount: 50_000 },
    ]);
  });

  it('returns the receipt and issues it again with only that tender changed', async () => {
    await requireData(sendCorrection(cashPayment, 'fps'));

    const [original, ...copies] = await listStoredReceipts(server, order);
    expect(copies).toEqual([
      { ...original, kind: 'return' },
      { ...original, tenders: { cash: 0, electronically: 200_000, prepaid: 0, credit: 0 } },
    ]);
  });

  it('returns the reissued receipt when a second tender is corrected', async () => {
    await requireData(sendCorrection(cashPayment, 'fps'));

    await requireData(sendCorrection(cardPayment, 'cash'));

    expect((await listStoredReceipts(server, order)).slice(3)).toMatchObject([
      { kind: 'return', tenders: { cash: 0, electronically: 200_000 } },
      { kind: 'settlement', tenders: { cash: 150_000, electronically: 50_000 } },
    ]);
  });

  it('leaves revenue, points and the order status unchanged', async () => {
    const { data } = await sendCorrection(cashPayment, 'card');

    expect(data).toMatchObject({ status: 'closed', paid: 200_000, points_earned: 100 });
    expect((await director.get('/dashboard')).data.revenue_today).toBe(200_000);
  });

  it('changes the expected cash', async () => {
    await requireData(sendCorrection(cardPayment, 'cash'));

    expect(await getExpectedCash(director, shift)).toBe(200_000);
  });

  it('rejects a second correction of one payment', async () => {
    await requireData(sendCorrection(cashPayment, 'fps'));

    expect((await sendCorrection(cashPayment, 'card')).error.code).toBe('payment_not_correctable');
  });

  it('rejects the same method', async () => {
    expect((await sendCorrection(cashPayment, 'cash')).error.code).toBe('payment_method_unchanged');
  });

  it('rejects a payment that is wholly refunded', async () => {
    await requireData(
      sendRefund(director, order, {
        tenders: buildTenders({ cash: 50_000, card: 150_000 }),
        lines: [{ line_id: order.lines[0].id, qty: 1 }],
      }),
    );

    expect((await sendCorrection(cardPayment, 'cash')).error.code).toBe('payment_not_correctable');
  });

  it('rejects cash that has left the till', async () => {
    await requireData(director.post(`/shifts/${shift.id}/collections`, { amount: 100 }));

    expect((await sendCorrection(cashPayment, 'card')).error.code).toBe('insufficient_cash');
  });

  it('rejects a payment of a closed shift', async () => {
    await requireData(director.post(`/payments/${cardPayment.id}/receipt`));
    await closeTestShift(director, shift, 50_000);
    await openTestShift(director);

    expect((await sendCorrection(cardPayment, 'cash')).error.code).toBe('payment_shift_closed');
  });
});
