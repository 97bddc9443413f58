import { afterAll, beforeEach, describe, expect, it } from 'vitest';
import { createTestPayEntry, getOwnPayslip } from '../support/payrollFixtures';
import { requireData } from '../support/testClient';
import { createTestOrganisation } from '../support/testOrganisation';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();
afterAll(() => server.stop());

let director, admin, mechanic;
beforeEach(async () => {
  server.clock.setTime('2027-02-05T09:00:00Z');
  ({ director, admin, mechanic } = await createTestOrganisation(server));
  await createTestPayEntry(director, mechanic, {
    type: 'bonus',
    amount: 3_000_000,
    period: '2027-01',
  });
  await createTestPayEntry(director, mechanic, {
    type: 'bonus',
    amount: 1_000_000,
    period: '2027-02',
  });
});

describe('GET /payroll/:employee_id', () => {
  it('applies a payout to its period and not to the month of its date', async () => {
    await createTestPayEntry(director, mechanic, { amount: 3_000_000, period: '2027-01' });

    expect((await getOwnPayslip(mechanic, '2027-01')).balance).toBe(0);
    expect((await getOwnPayslip(mechanic, '2027-02')).balance).toBe(1_000_000);
  });

  it('limits the entries but not the balance with entry_limit', async () => {
    await createTestPayEntry(director, mechanic, { amount: 400_000, period: '2027-02' });

    const { data } = await mechanic.get(`/payroll/${mechanic.id}`, {
      period: '2027-02',
      entry_limit: 1,
    });

    expect(data).toMatchObject({
      entries: [{ amount: 400_000 }],
      has_more_entries: true,
      balance: 600_000,
    });
  });

  it("rejects a request for another employee's pay without payroll.manage", async () => {
    expect((await admin.get(`/payroll/${mechanic.id}`, { period: '2027-02' })).status).toBe(403);
  });
});

describe('GET /payroll', () => {
  it('lists every active employee', async () => {
    expect((await director.get('/payroll', { period: '2027-02' })).data).toHaveLength(4);
  });

  it('reports what is due from earlier periods apart from the balance', async () => {
    const { data } = await director.get('/payroll', { period: '2027-02' });

    expect(data.find(({ employee_id }) => employee_id === mechanic.id)).toMatchObject({
      balance: 1_000_000,
      unpaid_periods: [{ period: '2027-01', balance: 3_000_000 }],
    });
  });
});

describe('GET /sync', () => {
  it("first returns the caller's current period and pending payouts", async () => {
    await createTestPayEntry(director, mechanic, { period: '2027-01' });

    const { changes } = await requireData(mechanic.get('/sync'));

    expect(changes.pay_entries.map(({ type, period }) => `${period} ${type}`).sort()).toEqual([
      '2027-01 salary',
      '2027-02 bonus',
    ]);
  });

  it("omits another employee's entries from the changes", async () => {
    const { cursor } = await requireData(admin.get('/sync'));
    await createTestPayEntry(director, mechanic);

    const { changes } = await requireData(admin.get('/sync', { since: cursor }));

    expect(changes.pay_entries).toBeUndefined();
  });
});
