import { randomUUID } from 'node:crypto';
import { accrueBasePay } from '@domkrat/server/modules/payroll/accrueBasePay';
import { afterAll, describe, expect, it } from 'vitest';
import { getDayTotals } from '../support/financeFixtures';
import { SERVICE_LINE } from '../support/orderFixtures';
import { createClosedTestOrder } from '../support/payrollFixtures';
import { getMoscowInstant } from '../support/scheduleFixtures';
import { openTestShift } from '../support/shiftFixtures';
import { requireData } from '../support/testClient';
import { createTestOrganisation, createTestSession } from '../support/testOrganisation';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();
afterAll(() => server.stop());

let director, employee;

/** Creates an organisation on `date`, with an employee whose base pay is 60,000 by default. */
async function hireEmployee(date: string, fields = {}) {
  server.clock.setTime(getMoscowInstant('00:30', date));
  ({ director } = await createTestOrganisation(server));
  employee = await requireData(
    director.post('/employees', {
      name: 'Мария Белова',
      role: 'admin',
      email: `${randomUUID()}@domkrat.test`,
      monthly_base_pay: 6_000_000,
      ...fields,
    }),
  );
  await accrueBasePay(server.services);
}

/** At 00:30 in Moscow the UTC date is still the previous one. */
async function accrueOn(date: string) {
  server.clock.setTime(getMoscowInstant('00:30', date));
  director = await createTestSession(server, director.login);
  await accrueBasePay(server.services);
}

async function updateEmployee(fields: object) {
  await requireData(director.patch(`/employees/${employee.id}`, fields));
  await accrueBasePay(server.services);
}

function getPayslip(period = '2027-04') {
  return requireData(director.get(`/payroll/${employee.id}`, { period }));
}

async function getAccruedAmount(period?: string) {
  return (await getPayslip(period)).totals.accrual;
}

describe('base pay', () => {
  it('is one row of 20,000 for April at 60,000 from 21 April', async () => {
    await hireEmployee('2027-04-21');

    await accrueOn('2027-05-01');

    expect((await getPayslip()).entries).toMatchObject([
      {
        amount: 2_000_000,
        base_pay_terms: {
          monthly_base_pay: 6_000_000,
          worked_day_count: 10,
          scheduled_day_count: 30,
        },
      },
    ]);
  });

  it('leaves a profit of 8,000 from sales of 10,000 on 1 May at 62,000 a month', async () => {
    await hireEmployee('2027-05-01', { monthly_base_pay: 6_200_000 });
    await openTestShift(director);

    await createClosedTestOrder(director, [{ ...SERVICE_LINE, price: 1_000_000 }]);

    expect((await getDayTotals(director, '2027-05-01')).profit).toBe(800_000);
  });

  it('follows a corrected hired_on', async () => {
    await hireEmployee('2027-04-30', { hired_on: '2027-04-01' });

    await updateEmployee({ hired_on: '2027-04-21' });

    expect(await getAccruedAmount()).toBe(2_000_000);
  });

  it('follows 50,000 after 5,000 was saved by mistake', async () => {
    await hireEmployee('2027-04-15', { hired_on: '2027-04-01', monthly_base_pay: 500_000 });

    await updateEmployee({ monthly_base_pay: 5_000_000 });

    expect(await getAccruedAmount()).toBe(2_500_000);
  });

  it('keeps the previous month at its own amount after two changes', async () => {
    await hireEmployee('2027-04-01');
    await accrueOn('2027-05-03');

    await updateEmployee({ monthly_base_pay: 9_000_000 });
    await updateEmployee({ monthly_base_pay: 0 });

    expect([await getAccruedAmount('2027-04'), await getAccruedAmount('2027-05')]).toEqual([
      6_000_000, 0,
    ]);
  });

  it('adds nothing to the month before it was first set', async () => {
    await hireEmployee('2027-04-01', { monthly_base_pay: 0 });
    await accrueOn('2027-05-03');

    await updateEmployee({ monthly_base_pay: 6_200_000 });

    expect([await getAccruedAmount('2027-04'), await getAccruedAmount('2027-05')]).toEqual([
      0, 600_000,
    ]);
  });

  it('subtracts an absence that is entered in the next month', async () => {
    await hireEmployee('2027-04-01');
    await accrueOn('2027-05-03');
    await requireData(
      director.put(`/absences/${randomUUID()}`, {
        employee_id: employee.id,
        start_date: '2027-04-26',
        end_date: '2027-04-28',
        reason: 'sick_leave',
      }),
    );

    await accrueBasePay(server.services);

    expect(await getAccruedAmount()).toBe(5_400_000);
  });

  it('ends with the day of deactivation', async () => {
    await hireEmployee('2027-04-10', { hired_on: '2027-04-01' });
    await updateEmployee({ active: false });

    await accrueOn('2027-05-03');

    expect((await getPayslip()).total_balance).toBe(2_000_000);
  });

  it('omits the days between a deactivation and a reactivation', async () => {
    await hireEmployee('2027-04-10', { hired_on: '2027-04-01' });
    await updateEmployee({ active: false });
    await accrueOn('2027-04-26');
    await updateEmployee({ active: true });

    await accrueOn('2027-04-30');

    expect(await getAccruedAmount()).toBe(3_000_000);
  });

  it('accrues nothing for an employee who is created inactive', async () => {
    await hireEmployee('2027-04-10', { active: false });

    expect(await getAccruedAmount()).toBe(0);
  });

  it('accrues once when the task runs concurrently', async () => {
    await hireEmployee('2027-04-02');
    await requireData(director.patch(`/employees/${employee.id}`, { hired_on: '2027-04-01' }));

    await Promise.all([accrueBasePay(server.services), accrueBasePay(server.services)]);

    expect(await getAccruedAmount()).toBe(400_000);
  });

  it("reverses what was accrued while the server's clock was a year ahead", async () => {
    await hireEmployee('2027-04-01');
    await accrueOn('2028-04-01');

    await accrueOn('2027-04-02');

    expect((await getPayslip()).total_balance).toBe(400_000);
  });

  it('cannot be reversed by hand', async () => {
    await hireEmployee('2027-04-01');
    const [entry] = (await getPayslip()).entries;

    expect((await director.post(`/pay-entries/${entry.id}/reverse`)).error.code).toBe(
      'pay_entry_not_reversible',
    );
  });
});
