import { randomUUID } from 'node:crypto';
import { afterAll, beforeEach, describe, expect, it } from 'vitest';
import {
  buildExpenseBody,
  createTestExpense,
  getDayTotals,
  getReport,
  JANUARY,
} from '../support/financeFixtures';
import { getExpectedCash, openTestShift } from '../support/shiftFixtures';
import { requireData, signIn } from '../support/testClient';
import { createTestOrganisation } from '../support/testOrganisation';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();
afterAll(() => server.stop());

let director, admin;
beforeEach(async () => {
  server.clock.setTime('2027-01-15T09:00:00Z');
  ({ director, admin } = await createTestOrganisation(server));
});

function listExpenses() {
  return requireData(director.get('/expenses', JANUARY));
}

function reverseExpense(expense: { id: string }) {
  return director.post(`/expenses/${expense.id}/reverse`);
}

describe('POST /expenses', () => {
  it.each([
    ['till', 415_000],
    ['external', 500_000],
  ])('with payment_source %s leaves expected cash %i', async (payment_source, expectedCash) => {
    const shift = await openTestShift(director, 500_000);

    await createTestExpense(director, { payment_source });

    expect(await getExpectedCash(director, shift)).toBe(expectedCash);
  });

  it('counts a backdated expense on its date', async () => {
    await createTestExpense(director, { date: '2027-01-03' });

    expect((await getDayTotals(director, '2027-01-03')).expenses).toBe(85_000);
  });

  it('saves one expense for a repeated idempotency key', async () => {
    const headers = { 'Idempotency-Key': randomUUID() };

    await requireData(director.post('/expenses', buildExpenseBody(), headers));
    await requireData(director.post('/expenses', buildExpenseBody(), headers));

    expect((await getReport(director, 'finance')).expenses).toBe(85_000);
  });

  it.each([
    [{ amount: 0 }, 'invalid_value'],
    [{ amount: -100 }, 'invalid_value'],
    [{ category: '  ' }, 'invalid_value'],
    [{ date: '2027-01-16' }, 'expense_date_invalid'],
    [{ date: '2027-01-14', payment_source: 'till' }, 'expense_date_invalid'],
    [{ payment_source: 'till' }, 'shift_not_open'],
  ])('rejects %j with %s and saves nothing', async (fields, code) => {
    const { error } = await director.post('/expenses', buildExpenseBody(fields));

    expect(error.code).toBe(code);
    expect(await listExpenses()).toEqual([]);
  });

  it('rejects a till expense above expected cash and leaves the totals unchanged', async () => {
    await openTestShift(director, 50_000);

    const { error } = await director.post(
      '/expenses',
      buildExpenseBody({ payment_source: 'till' }),
    );

    expect(error.code).toBe('insufficient_cash');
    expect((await getReport(director, 'finance')).expenses).toBe(0);
  });

  it('rejects an employee without finance.view', async () => {
    expect((await admin.post('/expenses', buildExpenseBody())).status).toBe(403);
  });
});

describe('POST /expenses/:id/reverse', () => {
  it('corrects the date of an expense from outside the till', async () => {
    const expense = await createTestExpense(director, { date: '2027-01-03' });

    await requireData(reverseExpense(expense));

    expect((await getDayTotals(director, '2027-01-03')).expenses).toBe(0);
  });

  it('returns the cash of a till expense to the open shift', async () => {
    const shift = await openTestShift(director, 500_000);
    const expense = await createTestExpense(director, { payment_source: 'till' });

    await requireData(reverseExpense(expense));

    expect(await getExpectedCash(director, shift)).toBe(500_000);
  });

  it('dates the reversal of a till expense on the day that the cash returns', async () => {
    await openTestShift(director, 500_000);
    const expense = await createTestExpense(director, { payment_source: 'till' });
    server.clock.setTime('2027-01-16T06:00:00Z');
    director = await signIn(server, director.login);

    await requireData(reverseExpense(expense));

    expect(await listExpenses()).toMatchObject([
      { date: '2027-01-16', amount: -85_000, reversed_expense_id: expense.id },
      { date: '2027-01-15', amount: 85_000 },
    ]);
  });

  it('accepts only one of two concurrent reversals', async () => {
    const expense = await createTestExpense(director);

    const responses = await Promise.all([reverseExpense(expense), reverseExpense(expense)]);

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
  });

  it('rejects the reversal of a reversal', async () => {
    await requireData(reverseExpense(await createTestExpense(director)));
    const [reversal] = await listExpenses();

    expect((await reverseExpense(reversal)).error.code).toBe('expense_not_reversible');
  });
});

describe('GET /expenses', () => {
  it('continues on the next page in descending date order', async () => {
    await createTestExpense(director, { date: '2027-01-10' });
    await createTestExpense(director, { date: '2027-01-03' });
    const firstPage = await director.get('/expenses', { ...JANUARY, limit: 1 });

    const secondPage = await director.get('/expenses', {
      ...JANUARY,
      cursor: firstPage.next_cursor,
    });

    expect(secondPage.data).toMatchObject([{ date: '2027-01-03' }]);
  });
});

describe('expense categories', () => {
  it('sums spellings that differ only in case', async () => {
    await createTestExpense(director, { category: 'вывоз мусора' });
    await createTestExpense(director, { category: 'ВЫВОЗ МУСОРА' });

    expect(await getReport(director, 'expenses')).toEqual([
      { category: 'Вывоз мусора', amount: 170_000 },
    ]);
  });

  it('suggests a used category before the default ones', async () => {
    await createTestExpense(director, { category: 'Охрана' });

    const categories = await requireData(director.get('/expense-categories'));

    expect(categories.slice(0, 2)).toEqual(['Охрана', 'Аренда']);
  });
});
