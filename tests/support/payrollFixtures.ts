import { calculateLineRefund } from '@domkrat/core/payments/refunds/lineRefund';
import { createTestOrder, SERVICE_LINE } from './orderFixtures';
import { buildTenders, payTestOrder, sendRefund } from './paymentFixtures';
import { openTestShift } from './shiftFixtures';
import { requireData, type TestEmployee } from './testClient';
import { createTestEmployee, createTestOrganisation } from './testOrganisation';
import type { TestServer } from './testServer';

/** The body of `POST /pay-entries`: by default a salary of 30,000 roubles for January 2027. */
export function buildPayEntryBody(recipient: { id: string }, fields = {}) {
  return {
    employee_id: recipient.id,
    type: 'salary',
    amount: 3_000_000,
    period: '2027-01',
    ...fields,
  };
}

export function createTestPayEntry(author: TestEmployee, recipient: { id: string }, fields = {}) {
  return requireData(author.post('/pay-entries', buildPayEntryBody(recipient, fields)));
}

export function getOwnPayslip(employee: TestEmployee, period = '2027-01') {
  return requireData(employee.get(`/payroll/${employee.id}`, { period }));
}

/** Returns the balance of each employee over all periods. */
export function listPayBalances(...employees: TestEmployee[]) {
  return Promise.all(
    employees.map(async (employee) => (await getOwnPayslip(employee)).total_balance),
  );
}

/** An organisation on 15 January 2027 with an open shift and mechanics at 40% and 35%. */
export async function createPayrollOrganisation(server: TestServer) {
  server.clock.setTime('2027-01-15T09:00:00Z');
  const organisation = await createTestOrganisation(server);
  const { orgId, director } = organisation;
  await openTestShift(director);

  return {
    ...organisation,
    oleg: await createTestEmployee(server, orgId, { name: 'Олег Титов', service_rate_pct: 40 }),
    denis: await createTestEmployee(server, orgId, { name: 'Денис Новиков', service_rate_pct: 35 }),
  };
}

/** Converts `[oleg, 60], [denis, 40]` to `mechanic_shares`. */
export function buildShares(...shares: [{ id: string }, number][]) {
  return shares.map(([employee, share_pct]) => ({ employee_id: employee.id, share_pct }));
}

export function buildAssignedService(mechanic: { id: string }, fields = {}) {
  return { ...SERVICE_LINE, mechanic_id: mechanic.id, ...fields };
}

export async function createClosedTestOrder(employee: TestEmployee, lines: object[], fields = {}) {
  const order = await createTestOrder(employee, { lines, ...fields });
  return payTestOrder(employee, order, { hand_over: true });
}

/** Refunds `qty` of `line` in cash. `order` must be its latest state. */
export function refundTestLine(employee: TestEmployee, order, line: { id: string }, qty: number) {
  const lines = [{ line_id: line.id, qty, restock: false }];
  const cash = calculateLineRefund(order, order.lines, lines).moneyAmount;

  return requireData(sendRefund(employee, order, { lines, tenders: buildTenders({ cash }) }));
}
