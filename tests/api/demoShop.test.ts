import { seedDemoShop } from '@domkrat/dev/demo/seedDemoShop';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { requireData, signIn, type TestEmployee } from '../support/testClient';
import { startTestServer, type TestServer } from '../support/testServer';

/** 00:05 on Monday 1 March in the shop's time zone. */
const SEED_TIME = '2027-02-28T21:05:00.000Z';

let server: TestServer;
let director: TestEmployee;

beforeAll(async () => {
  server = await startTestServer();
  server.clock.setTime(SEED_TIME);
  const { employees } = await seedDemoShop(server, { historyDayCount: 3 });
  director = await signIn(server, employees.director.phone);
}, 300_000);

afterAll(() => server.stop());

async function selectRows(query: string, values = []) {
  return (await server.services.pool.query(query, values)).rows;
}

describe('seedDemoShop just after midnight', () => {
  it('leaves an open shift, open orders and revenue for today', async () => {
    const dashboard = await requireData(director.get('/dashboard'));

    expect(dashboard).toMatchObject({ shift_status: 'open', open_order_count: 14 });
    expect(dashboard.revenue_today).toBeGreaterThan(5_000_000);
  });

  it('fiscalises every document', async () => {
    expect(await selectRows('select distinct status, is_correction from fiscal_documents')).toEqual(
      [{ status: 'fiscalised', is_correction: false }],
    );
  });

  it('closes each past shift with one Z report', async () => {
    const query = `select distinct z_ref ~ '^[0-9]+$' as is_single from cash_shifts where status = 'closed'`;

    expect(await selectRows(query)).toEqual([{ is_single: true }]);
  });

  it('leaves two instalment plans overdue', async () => {
    expect(
      await selectRows(
        `select from instalment_plans where status = 'overdue' and jsonb_array_length(instalments) > 1`,
      ),
    ).toHaveLength(2);
  });

  it('dates no write in the future', async () => {
    expect(
      await selectRows('select action from audit_entries where at > $1', [server.clock.now()]),
    ).toEqual([]);
  });

  it.each([
    ['items', 'qty', 'sum(qty) from stock_movements where item_id = parent.id'],
    ['clients', 'loyalty_points', 'sum(points) from loyalty_entries where client_id = parent.id'],
    [
      'work_orders',
      'paid',
      // An imported past order was paid in full outside the app.
      `case when parent.import_key is null then 0 else parent.total end + coalesce(sum(amount), 0)
       from payments where order_id = parent.id and method <> 'instalment'`,
    ],
    [
      'suppliers',
      'debt',
      `sum(case type when 'payment' then -amount else amount end)
       from supplier_entries where supplier_id = parent.id`,
    ],
  ])('keeps %s.%s equal to the sum of its ledger', async (table, column, ledgerSum) => {
    const query = `select id from ${table} as parent where ${column} <> coalesce((select ${ledgerSum}), 0)`;

    expect(await selectRows(query)).toEqual([]);
  });
});
