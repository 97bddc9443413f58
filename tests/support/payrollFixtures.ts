import { requireData, type TestEmployee } from './testClient';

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
