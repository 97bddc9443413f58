import { afterAll, beforeEach, describe, expect, it } from 'vitest';
import { createTestOrder, getOrder, SERVICE_LINE } from '../support/orderFixtures';
import {
  buildPaymentBody,
  buildTenders,
  listStoredReceipts,
  payTestOrder,
  sendRefund,
} from '../support/paymentFixtures';
import { openTestShift } from '../support/shiftFixtures';
import { requireData, signIn } from '../support/testClient';
import { createTestOrganisation } from '../support/testOrganisation';
import { startTestServer } from '../support/testServer';

const PLAN_TERMS = { instalment_count: 4, first_due_date: '2027-02-10' };
const NEW_TERMS = { instalment_count: 2, first_due_date: '2027-04-01' };

const server = await startTestServer();
afterAll(() => server.stop());

// Every test starts from an order of 10,000 roubles in 4 instalments, with the first one paid.
let director, order;
beforeEach(async () => {
  server.clock.setTime('2027-02-10T09:00:00Z');
  ({ director } = await createTestOrganisation(server));
  await openTestShift(director);
  order = await createTestOrder(director, { lines: [{ ...SERVICE_LINE, qty: 5 }] });
  order = await payTestOrder(director, order, {
    tenders: buildTenders({ cash: 250_000 }),
    instalment_plan: PLAN_TERMS,
  });
});

async function setTimeAndSignIn(instant) {
  await server.setTime(instant);
  director = await signIn(server, director.login);
}

async function getPlan() {
  return (await getOrder(director, order)).instalment_plan;
}

function changeQty(qty) {
  return requireData(director.patch(`/orders/${order.id}/lines/${order.lines[0].id}`, { qty }));
}

function sendHandover() {
  return director.post(`/orders/${order.id}/hand-over`);
}

function sendReschedule() {
  return director.post(`/orders/${order.id}/instalment-plan/reschedule`, NEW_TERMS);
}

describe('a new plan', () => {
  it('counts the tenders of its request', () => {
    expect(order.instalment_plan).toMatchObject({
      total: 1_000_000,
      paid: 250_000,
      next_due: '2027-03-10',
      status: 'active',
    });
  });

  it('is rejected while another is open', async () => {
    const body = buildPaymentBody(order, { tenders: [], instalment_plan: NEW_TERMS });

    expect((await director.post('/payments', body)).error.code).toBe('instalment_plan_exists');
  });
});

describe('handover on credit', () => {
  it('records the credit as a payment that is not money', async () => {
    const { data } = await sendHandover();

    expect(data.payments[1]).toMatchObject({ method: 'instalment', amount: 750_000 });
    expect(data.paid).toBe(250_000);
    expect((await director.get('/dashboard')).data.revenue_today).toBe(250_000);
  });

  it('issues a partial payment receipt when a part is paid', async () => {
    await requireData(sendHandover());

    expect((await listStoredReceipts(server, order))[1]).toMatchObject({
      payment_method: 'partialPayment',
      tenders: { prepaid: 250_000, credit: 750_000 },
    });
  });

  it('issues a credit receipt when nothing is paid', async () => {
    order = await createTestOrder(director);

    await payTestOrder(director, order, {
      tenders: [],
      instalment_plan: PLAN_TERMS,
      hand_over: true,
    });

    expect(await listStoredReceipts(server, order)).toMatchObject([
      { payment_method: 'credit', tenders: { credit: 200_000 } },
    ]);
  });

  it('is rejected when amount_due has risen above the remainder', async () => {
    await changeQty(6);

    expect((await sendHandover()).error.code).toBe('reschedule_required');
  });

  it('is rejected while the plan is overdue', async () => {
    await setTimeAndSignIn('2027-03-11T09:00:00Z');

    expect((await sendHandover()).error.code).toBe('reschedule_required');
  });
});

describe('a payment after handover', () => {
  beforeEach(async () => {
    order = await requireData(sendHandover());
  });

  it('changes the order, its debt and the plan once', async () => {
    expect(
      await payTestOrder(director, order, { tenders: buildTenders({ card: 300_000 }) }),
    ).toMatchObject({
      paid: 550_000,
      amount_due: 450_000,
      instalment_plan: { paid: 550_000, next_due: '2027-04-10' },
    });
  });

  it('issues a credit payment receipt', async () => {
    await payTestOrder(director, order);

    expect((await listStoredReceipts(server, order))[2]).toMatchObject({
      kind: 'credit_payment',
      payment_method: 'creditPayment',
      tenders: { cash: 750_000, credit: 0 },
    });
  });

  it('closes the plan when it covers the remainder', async () => {
    await payTestOrder(director, order);

    expect(await getPlan()).toMatchObject({ status: 'closed', next_due: null });
  });
});

describe('overdue status', () => {
  it.each([
    ['2027-03-10T23:55:00+03:00', 'active'],
    ['2027-03-11T00:00:00+03:00', 'overdue'],
  ])('at %s is %s for next_due 10 March', async (instant, expectedStatus) => {
    await setTimeAndSignIn(instant);

    expect((await getPlan()).status).toBe(expectedStatus);
  });

  it("ends when the server's clock is set back before next_due", async () => {
    await setTimeAndSignIn('2028-03-01T09:00:00Z');

    await setTimeAndSignIn('2027-03-01T09:00:00Z');

    expect((await getPlan()).status).toBe('active');
  });

  it('ends when the overdue instalment is paid', async () => {
    await setTimeAndSignIn('2027-03-11T09:00:00Z');

    await payTestOrder(director, order, { tenders: buildTenders({ cash: 250_000 }) });

    expect((await getPlan()).status).toBe('active');
  });
});

describe('a change of amount_due', () => {
  it('shrinks the plan from its last instalment after an edit', async () => {
    const { instalment_plan } = await changeQty(3);

    expect(instalment_plan.instalments.map(({ amount }) => amount)).toEqual([
      250_000, 250_000, 100_000,
    ]);
  });

  it("keeps the plan's paid after a refund", async () => {
    const { data } = await sendRefund(director, order, {
      tenders: buildTenders({ cash: 100_000 }),
    });

    expect(data).toMatchObject({ paid: 150_000, instalment_plan: { paid: 250_000 } });
  });

  it('closes the plan when a return exceeds the credit', async () => {
    await requireData(sendHandover());

    const { data } = await sendRefund(director, order, {
      lines: [{ line_id: order.lines[0].id, qty: 4 }],
      tenders: buildTenders({ cash: 50_000 }),
    });

    expect(data).toMatchObject({
      amount_due: 0,
      paid: 200_000,
      instalment_plan: { status: 'closed' },
    });
  });
});

describe('rescheduling', () => {
  it('covers a risen amount_due', async () => {
    await changeQty(6);

    await requireData(sendReschedule());

    expect(await getPlan()).toMatchObject({
      total: 1_200_000,
      paid: 250_000,
      next_due: '2027-04-01',
    });
  });

  it('is rejected for a closed plan', async () => {
    await payTestOrder(director, order);

    expect((await sendReschedule()).error.code).toBe('instalment_plan_not_open');
  });
});
