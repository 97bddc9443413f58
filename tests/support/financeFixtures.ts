import { read, utils } from '@e965/xlsx';
import { requireData, type TestEmployee } from './testClient';

export const JANUARY = { start_date: '2027-01-01', end_date: '2027-01-31' };

/** The body of `POST /expenses`: by default 850 roubles from outside the till, dated today. */
export function buildExpenseBody(fields = {}) {
  return { category: 'Расходники', amount: 85_000, ...fields };
}

export function createTestExpense(employee: TestEmployee, fields = {}) {
  return requireData(employee.post('/expenses', buildExpenseBody(fields)));
}

/** Reads `/reports/<name>`, by default for January 2027. */
export function getReport(employee: TestEmployee, name: string, query = {}) {
  return requireData(employee.get(`/reports/${name}`, { ...JANUARY, ...query }));
}

export function getDayTotals(employee: TestEmployee, date: string) {
  return getReport(employee, 'finance', { start_date: date, end_date: date });
}

/** Returns the rows below the header of each sheet, by sheet name. */
export function readSheetRows(bytes: Uint8Array) {
  const sheets = Object.entries(read(bytes, { cellDates: true }).Sheets);

  return Object.fromEntries(
    sheets.map(([name, sheet]) => [
      name,
      utils.sheet_to_json(sheet, { header: 1, UTC: true }).slice(1),
    ]),
  );
}

/** Returns the rows of the accountant's export by sheet name, by default for January 2027. */
export async function downloadSheets(
  { apiUrl }: { apiUrl: string },
  employee: TestEmployee,
  range = JANUARY,
) {
  const response = await fetch(`${apiUrl}/reports/export?${new URLSearchParams(range)}`, {
    headers: { Authorization: `Bearer ${employee.tokens.access_token}` },
  });
  return readSheetRows(new Uint8Array(await response.arrayBuffer()));
}
