import { keyBy, mapValues, omit, sortBy } from 'es-toolkit';
import { requireData, type TestEmployee } from '../../support/testClient';
import type { TestServer } from '../../support/testServer';

const PAST_MONTHS = [
  'start_date=2026-11-01&end_date=2026-11-30',
  'start_date=2026-12-01&end_date=2026-12-31',
];
const CURRENT_MONTH = 'start_date=2027-01-01&end_date=2027-01-31';

const LIST_PATHS = [
  ...['/orders', '/shifts', '/stocktakes', '/supplier-orders', '/reviews', '/reviews/summary'],
  ...['/calls', '/audit-log', '/dashboard', '/reports/balances'],
  ...['2026-11-16', '2026-12-14'].map((date) => `/reports/cash-flow-entries?date=${date}`),
  ...['2026-11', '2026-12', '2027-01'].map((period) => `/payroll?period=${period}`),
  `/bookings?${CURRENT_MONTH}`,
  ...PAST_MONTHS.flatMap((range) => [
    `/bookings?${range}`,
    `/expenses?${range}`,
    `/reports/finance?${range}`,
    `/reports/expenses?${range}`,
    `/reports/sales?${range}`,
    `/reports/mechanics?${range}`,
    `/reports/top-sales?kind=goods&${range}`,
    `/reports/top-sales?kind=service&${range}`,
  ]),
];

/** Each path is read for every row of the table. */
const DETAIL_PATHS_BY_TABLE = {
  work_orders: ['/orders/:id'],
  clients: ['/clients/:id/loyalty-entries'],
  items: ['/items/:id', '/items/:id/movements', '/items/:id/price-changes'],
  stocktakes: ['/stocktakes/:id'],
  suppliers: ['/suppliers/:id', '/suppliers/:id/entries'],
  supplier_entries: ['/supplier-entries/:id'],
  cash_shifts: ['/shifts/:id'],
  fiscal_documents: ['/fiscal-documents/:id'],
  employees: ['2026-11', '2026-12', '2027-01'].map((period) => `/payroll/:id?period=${period}`),
};

/** A migration that updates a row gives it a new `revision`. */
function omitRevisions(value: unknown) {
  return JSON.parse(
    JSON.stringify(value, (key, field) => (key === 'revision' ? undefined : field)),
  );
}

export async function readResponse(director: TestEmployee, path: string) {
  const data = await requireData(director.sendRequest('GET', path));

  // GET /payroll defines no order.
  return path.startsWith('/payroll?') ? sortBy(data, ['employee_id']) : data;
}

/** Returns the `data` of each response by its path. */
export async function readResponses(server: TestServer, director: TestEmployee) {
  const paths = [...LIST_PATHS];
  for (const [tableName, patterns] of Object.entries(DETAIL_PATHS_BY_TABLE)) {
    const { rows } = await server.services.pool.query(`select id from ${tableName}`);
    paths.push(...rows.flatMap(({ id }) => patterns.map((pattern) => pattern.replace(':id', id))));
  }

  const responses = {};
  for (const path of paths) {
    responses[path] = await readResponse(director, path);
  }
  return omitRevisions(responses);
}

/** Returns the rows of a full sync by table and id. */
export async function readSyncedRows(director: TestEmployee) {
  const { changes } = await requireData(director.get('/sync'));

  // The status of an integration changes with the next request to the external system.
  const tables = omit(changes, ['integrations']);
  return omitRevisions(mapValues(tables, (rows) => keyBy(rows, (row) => row.id)));
}
