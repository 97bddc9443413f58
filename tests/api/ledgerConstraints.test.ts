import { runTenantWrite } from '@domkrat/server/writes/runTenantWrite';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { createTestExpense } from '../support/financeFixtures';
import { createClientWithPoints } from '../support/paymentFixtures';
import { createTestPayEntry } from '../support/payrollFixtures';
import { openTestShift } from '../support/shiftFixtures';
import { createTestItem } from '../support/stockFixtures';
import { createTestSupplier } from '../support/supplierFixtures';
import { requireData } from '../support/testClient';
import { createTestOrganisation } from '../support/testOrganisation';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();
afterAll(() => server.stop());

const IMMUTABLE_COLUMNS = {
  payments: ['amount', 'date'],
  sale_entries: ['amount', 'cost', 'qty', 'date'],
  stock_movements: ['qty', 'cost', 'value', 'at'],
  cost_corrections: ['stock_losses', 'cost_of_goods', 'date'],
  loyalty_entries: ['points', 'created_at'],
  pay_entries: ['amount', 'date', 'period'],
  line_reassignments: ['amount', 'date'],
  supplier_entries: ['amount', 'lines', 'local_date'],
  expenses: ['amount', 'date'],
  cash_collections: ['amount', 'at'],
};

let orgId;

// Adds a row to every ledger.
beforeAll(async () => {
  const organisation = await createTestOrganisation(server);
  const { director, mechanic } = organisation;
  orgId = organisation.orgId;

  await openTestShift(director, 100_000);
  await createClientWithPoints(director);
  await createTestExpense(director, { amount: 100, payment_source: 'till' });
  await createTestPayEntry(director, mechanic);

  const supplier = await createTestSupplier(director);
  const item = await createTestItem(director);
  const lines = [{ item_id: item.id, qty: 2, price: 30_000 }];
  await requireData(director.post('/goods-receipts', { supplier_id: supplier.id, lines }));
});

function runStatement(statement: string) {
  return runTenantWrite(server.services, orgId, ({ database }) =>
    database.$client.query(statement),
  );
}

describe.each(Object.entries(IMMUTABLE_COLUMNS))('the ledger %s', (table, columns) => {
  it.each(columns)('rejects an update of %s', async (column) => {
    await expect(runStatement(`update ${table} set ${column} = ${column}`)).rejects.toThrow(
      `UPDATE of ledger ${table} is not allowed`,
    );
  });

  it('rejects a deletion', async () => {
    await expect(runStatement(`delete from ${table}`)).rejects.toThrow(
      `DELETE of ledger ${table} is not allowed`,
    );
  });
});

describe('check constraints', () => {
  it.each([
    ['payments', 'amount', -1],
    ['sale_entries', 'amount', -1],
    ['stock_movements', 'qty', 0],
    ['stock_movements', 'cost', -1],
    ['loyalty_entries', 'points', -1],
    ['pay_entries', 'amount', -1],
    ['supplier_entries', 'amount', -1],
    ['expenses', 'amount', -1],
    ['cash_collections', 'amount', 0],
    ['payments', 'method', 'barter'],
    ['pay_entries', 'status', 'unknown'],
    ['work_orders', 'status', 'unknown'],
    ['cash_shifts', 'status', 'unknown'],
    ['fiscal_documents', 'status', 'unknown'],
    ['order_lines', 'returned_qty', 2],
    ['items', 'price', -1],
  ])('reject a row of %s with %s %s', async (table, column, value) => {
    const changedCopyInsert = `
      insert into ${table} overriding system value
      select (jsonb_populate_record(${table}, '${JSON.stringify({ [column]: value })}')).* from ${table}`;

    await expect(runStatement(changedCopyInsert)).rejects.toMatchObject({
      constraint: `${table}_${column}_check`,
    });
  });
});
