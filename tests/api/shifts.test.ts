import { afterAll, beforeEach, describe, expect, it } from 'vitest';
import { createTestOrder } from '../support/orderFixtures';
import { payTestOrder } from '../support/paymentFixtures';
import { closeTestShift, getExpectedCash, openTestShift } from '../support/shiftFixtures';
import { requireData } from '../support/testClient';
import { createTestOrganisation } from '../support/testOrganisation';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();
afterAll(() => server.stop());

let admin, cashier, shift;
beforeEach(async () => {
  ({ admin, cashier } = await createTestOrganisation(server));
  shift = await openTestShift(cashier, 50_000);
});

function postCollection(body: object, headers = {}) {
  return cashier.post(`/shifts/${shift.id}/collections`, body, headers);
}

describe('POST /shifts', () => {
  it('opens a shift whose expected_cash is the float', () => {
    expect(shift).toMatchObject({
      number: 1,
      status: 'open',
      opened_by: cashier.id,
      expected_cash: 50_000,
    });
  });

  it('opens one shift for concurrent requests of two employees', async () => {
    await closeTestShift(cashier, shift);

    const responses = await Promise.all(
      [admin, cashier].map((employee) => employee.post('/shifts', { float: 0 })),
    );

    expect(responses.flatMap(({ error }) => error?.code ?? [])).toEqual(['shift_already_open']);
  });
});

describe('GET /shifts/:id', () => {
  it('sums the takings by method', async () => {
    await payTestOrder(cashier, await createTestOrder(admin), {
      tenders: [
        { method: 'cash', amount: 120_000 },
        { method: 'card', amount: 50_000 },
        { method: 'fps', amount: 30_000 },
      ],
    });

    const { data } = await cashier.get(`/shifts/${shift.id}`);

    expect(data).toMatchObject({
      expected_cash: 170_000,
      totals: { takings: { cash: 120_000, card: 50_000, fps: 30_000 }, payment_count: 3 },
    });
  });

  it('counts a paid instalment once in the order, the plan and the till', async () => {
    const tenders = [{ method: 'cash', amount: 50_000 }];
    const closedOrder = await payTestOrder(cashier, await createTestOrder(admin), {
      tenders,
      instalment_plan: { instalment_count: 4, first_due_date: '2099-01-31' },
      hand_over: true,
    });

    const order = await payTestOrder(cashier, closedOrder, { tenders });

    expect(order).toMatchObject({ amount_due: 100_000, instalment_plan: { paid: 100_000 } });
    expect(await getExpectedCash(cashier, shift)).toBe(150_000);
  });
});

describe('GET /shifts', () => {
  it('pages from the newest shift to the oldest', async () => {
    await closeTestShift(cashier, shift);
    await openTestShift(cashier);

    const firstPage = await cashier.get('/shifts', { limit: 1 });
    const secondPage = await cashier.get('/shifts', { limit: 1, cursor: firstPage.next_cursor });

    expect(firstPage.data).toMatchObject([{ number: 2 }]);
    expect(secondPage).toMatchObject({ data: [{ number: 1 }], next_cursor: null });
  });
});

describe('POST /shifts/:id/collections', () => {
  it('allows a collection of all the expected cash', async () => {
    expect((await postCollection({ amount: 50_000 })).data.expected_cash).toBe(0);
  });

  it('stores a deposit as a negative collection', async () => {
    const { data } = await postCollection({ kind: 'deposit', amount: 200_000 });

    expect(data).toMatchObject({
      expected_cash: 250_000,
      collections: [{ kind: 'deposit', amount: -200_000 }],
    });
  });

  it('records one collection for a repeated idempotency key', async () => {
    const headers = { 'Idempotency-Key': 'collection-1' };

    await Promise.all([
      requireData(postCollection({ amount: 10_000 }, headers)),
      requireData(postCollection({ amount: 10_000 }, headers)),
    ]);

    expect(await getExpectedCash(cashier, shift)).toBe(40_000);
  });

  it('rejects an amount above the expected cash', async () => {
    const { error } = await postCollection({ amount: 50_001 });

    expect(error).toMatchObject({
      code: 'insufficient_cash',
      details: { available_amount: 50_000 },
    });
  });

  it.each([{ amount: 0 }, { amount: -100 }, { amount: 100, kind: 'payroll' }])(
    'rejects the body %j',
    async (body) => {
      expect((await postCollection(body)).status).toBe(422);
    },
  );

  it('rejects a closed shift while a later one is open', async () => {
    await closeTestShift(cashier, shift);
    await openTestShift(cashier, 50_000);

    expect((await postCollection({ amount: 100 })).error.code).toBe('shift_closed');
  });
});

describe('a cash refund', () => {
  it('is rejected with the available amount when it exceeds the expected cash', async () => {
    const order = await payTestOrder(cashier, await createTestOrder(admin));
    await requireData(postCollection({ amount: 200_000 }));

    const { error } = await cashier.post(`/orders/${order.id}/refunds`, {
      reason: 'Клиент передумал',
      tenders: [{ method: 'cash', amount: 200_000 }],
    });

    expect(error).toMatchObject({
      code: 'insufficient_cash',
      details: { available_amount: 50_000 },
    });
  });
});
