import { afterAll, beforeEach, describe, expect, it } from 'vitest';
import { closeTestShift, openTestShift } from '../support/shiftFixtures';
import { signIn } from '../support/testClient';
import { createTestEmployee, createTestOrganisation } from '../support/testOrganisation';
import { startTestServer } from '../support/testServer';

const AMOUNT_FIELDS = [
  'float',
  'expected_cash',
  'counted_cash',
  'cash_difference',
  'totals',
  'collections',
];

const server = await startTestServer();
afterAll(() => server.stop());

let orgId, director, cashier, shift;
beforeEach(async () => {
  server.clock.setTime('2027-01-08T09:00:00Z');
  ({ orgId, director, cashier } = await createTestOrganisation(server));
  shift = await openTestShift(cashier, 500_000);
});

function listAmountFields(shiftData: object) {
  return AMOUNT_FIELDS.filter((field) => field in shiftData);
}

describe('a till operator without revenue.view', () => {
  let operator;
  beforeEach(async () => {
    operator = await createTestEmployee(server, orgId, { permissions: { 'revenue.view': false } });
  });

  it('syncs the open shift without amounts', async () => {
    const { data } = await operator.get('/sync');

    expect(data.changes.cash_shifts.map(listAmountFields)).toEqual([[]]);
  });

  it('receives no expected cash in the error of a rejected collection', async () => {
    const { error } = await operator.post(`/shifts/${shift.id}/collections`, { amount: 900_000 });

    expect(error).toEqual({
      code: 'insufficient_cash',
      message: `amount 900000 exceeds expected_cash of shift ${shift.id}`,
    });
  });

  it('receives only counted_cash of the last shift after closing it', async () => {
    expect(listAmountFields(await closeTestShift(operator, shift, 490_000))).toEqual([
      'counted_cash',
    ]);
  });
});

describe('a shift that was closed 7 days ago', () => {
  beforeEach(async () => {
    await closeTestShift(cashier, shift, 500_000);
    await openTestShift(cashier);
    server.clock.setTime('2027-01-15T09:00:00Z');
  });

  it('has no amounts for an employee with revenue.view', async () => {
    const { data } = await (await signIn(server, cashier.login)).get(`/shifts/${shift.id}`);

    expect(listAmountFields(data)).toEqual([]);
  });

  it('has every amount for an employee with finance.view', async () => {
    const { data } = await (await signIn(server, director.login)).get(`/shifts/${shift.id}`);

    expect(listAmountFields(data)).toEqual(AMOUNT_FIELDS);
  });
});

describe('the first sync', () => {
  it('returns only the open shift and the last closed one', async () => {
    await closeTestShift(cashier, shift);
    await closeTestShift(cashier, await openTestShift(cashier));
    await openTestShift(cashier);

    const { data } = await cashier.get('/sync');

    expect(data.changes.cash_shifts.map(({ number }) => number).sort()).toEqual([2, 3]);
  });
});
