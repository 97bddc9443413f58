import { afterAll, beforeEach, describe, expect, it } from 'vitest';
import { buildPayEntryBody, createTestPayEntry, getOwnPayslip } from '../support/payrollFixtures';
import { getExpectedCash, openTestShift } from '../support/shiftFixtures';
import { requireData } from '../support/testClient';
import { createTestOrganisation } from '../support/testOrganisation';
import { startTestServer } from '../support/testServer';

const TILL_ADVANCE = { type: 'advance', amount: 500_000, payment_source: 'till' };

const server = await startTestServer();
afterAll(() => server.stop());
server.clock.setTime('2027-01-15T09:00:00Z');

let director, mechanic;
beforeEach(async () => {
  ({ director, mechanic } = await createTestOrganisation(server));
});

function postPayEntry(fields = {}) {
  return director.post('/pay-entries', buildPayEntryBody(mechanic, fields));
}

describe('POST /pay-entries', () => {
  it.each([
    { type: 'fine' },
    { type: 'fine', comment: '  брак  ' },
    { amount: 0 },
    { amount: -100 },
    { type: 'accrual' },
  ])('rejects the fields %j', async (fields) => {
    expect((await postPayEntry(fields)).status).toBe(422);
  });

  it('creates a fine with status confirmed', async () => {
    expect((await postPayEntry({ type: 'fine', comment: 'Опоздание' })).data.status).toBe(
      'confirmed',
    );
  });

  it('saves a payout above the balance with a warning', async () => {
    await createTestPayEntry(director, mechanic, { type: 'bonus', amount: 2_000_000 });

    expect(await postPayEntry()).toMatchObject({
      data: { status: 'pending' },
      warnings: [{ code: 'payout_exceeds_balance', details: { excess_amount: 1_000_000 } }],
    });
  });

  it('gives no warning for a payout that an earlier period covers', async () => {
    await createTestPayEntry(director, mechanic, { type: 'bonus', period: '2026-12' });

    expect(await postPayEntry()).toMatchObject({ status: 200, warnings: [] });
  });

  it('notifies the recipient of a payout', async () => {
    await createTestPayEntry(director, mechanic);

    const { data } = await mechanic.get('/sync');

    expect(data.changes.notifications).toMatchObject([
      { kind: 'payout_pending', screen_path: 'my-pay' },
    ]);
  });

  it('takes a till payout from the expected cash', async () => {
    const shift = await openTestShift(director, 800_000);

    await createTestPayEntry(director, mechanic, TILL_ADVANCE);

    expect(await getExpectedCash(director, shift)).toBe(300_000);
  });

  it('rejects a till payout without an open shift', async () => {
    expect((await postPayEntry(TILL_ADVANCE)).error.code).toBe('shift_not_open');
  });

  it('saves nothing when a till payout exceeds the expected cash', async () => {
    await openTestShift(director, 499_999);

    expect((await postPayEntry(TILL_ADVANCE)).error.code).toBe('insufficient_cash');
    expect((await getOwnPayslip(mechanic)).entries).toEqual([]);
  });
});

describe('a pending payout', () => {
  let shift, entryPath;
  beforeEach(async () => {
    shift = await openTestShift(director, 800_000);
    const payout = await createTestPayEntry(director, mechanic, TILL_ADVANCE);
    entryPath = `/pay-entries/${payout.id}`;
  });

  it('counts in the balance', async () => {
    expect((await getOwnPayslip(mechanic)).balance).toBe(-500_000);
  });

  it('is confirmed by its recipient', async () => {
    expect((await mechanic.post(`${entryPath}/confirm`)).data.status).toBe('confirmed');
  });

  it('cannot be confirmed by the director', async () => {
    expect((await director.post(`${entryPath}/confirm`)).status).toBe(403);
  });

  it('is reversed by an opposite entry in its period', async () => {
    await requireData(director.post(`${entryPath}/reverse`));

    expect(await getOwnPayslip(mechanic)).toMatchObject({
      balance: 0,
      entries: [{ amount: -500_000 }, { amount: 500_000 }],
    });
  });

  it('returns its cash to the till once for two reversal requests', async () => {
    const responses = await Promise.all([
      director.post(`${entryPath}/reverse`),
      director.post(`${entryPath}/reverse`),
    ]);

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
    expect(await getExpectedCash(director, shift)).toBe(800_000);
  });

  it('cannot be reversed after its confirmation', async () => {
    await requireData(mechanic.post(`${entryPath}/confirm`));

    expect((await director.post(`${entryPath}/reverse`)).error.code).toBe('payout_confirmed');
  });

  it('cannot be confirmed after its reversal', async () => {
    await requireData(director.post(`${entryPath}/reverse`));

    expect((await mechanic.post(`${entryPath}/confirm`)).error.code).toBe('pay_entry_reversed');
  });
});
