import { prepareOrganisations, recreateDemoShop } from '@domkrat/dev/demo/prepareOrganisations';
import { getDemoShopLogins, getEmptyShopLogins } from '@domkrat/dev/testLogins';
import { afterAll, beforeAll, describe, expect, it, vi } from 'vitest';
import { uploadStatement } from '../support/companyFixtures';
import { requireData, signIn, type TestEmployee } from '../support/testClient';
import { startTestServer, type TestServer } from '../support/testServer';

/** 00:05 on Monday 1 March in the shop's time zone, which gives the shortest history. */
const SEED_TIME = '2027-02-28T21:05:00.000Z';

let server: TestServer;
let director: TestEmployee;
let stateDuringSeed: { demoStatus: string; apiStatus: number };

async function fetchDemoStatus() {
  const response = await fetch(`${server.controlUrl}/test-logins`);
  return (await response.json()).demo_status;
}

async function selectRows(query: string, values = []) {
  return (await server.services.pool.query(query, values)).rows;
}

beforeAll(async () => {
  server = await startTestServer();
  server.clock.setTime(SEED_TIME);

  const seeding = prepareOrganisations(server);
  stateDuringSeed = {
    demoStatus: await fetchDemoStatus(),
    apiStatus: (await fetch(`${server.apiUrl}/health`)).status,
  };
  await seeding;

  director = await signIn(server, getDemoShopLogins('director').phone);
}, 300_000);

afterAll(() => server.stop());

describe('the first start just after midnight', () => {
  it('closes the API and reports the seed while it runs', () => {
    expect(stateDuringSeed).toEqual({ demoStatus: 'seeding', apiStatus: 503 });
  });

  it('reports the demo shop as current', async () => {
    expect(await fetchDemoStatus()).toBe('current');
  });

  it('leaves open orders and a closed till', async () => {
    expect(await requireData(director.get('/dashboard'))).toMatchObject({
      shift_status: 'closed',
      open_order_count: 14,
      revenue_today: 0,
    });
  });

  it('takes every payment within the working hours', async () => {
    const query = `select created_at from payments
      where (created_at at time zone 'Europe/Moscow')::time not between '09:00' and '20:30'`;

    expect(await selectRows(query)).toEqual([]);
  });

  it('fiscalises every document', async () => {
    expect(await selectRows('select distinct status from fiscal_documents')).toEqual([
      { status: 'fiscalised' },
    ]);
  });

  it('issues correction receipts only for the corrected payment', async () => {
    const query = 'select corrected_document_id from fiscal_documents where is_correction';

    expect(await selectRows(query)).toEqual([
      { corrected_document_id: expect.any(String) },
      { corrected_document_id: expect.any(String) },
    ]);
  });

  it('receives the inbound messages through the webhook', async () => {
    expect(await selectRows('select from inbound_messages')).toHaveLength(4);
  });

  it.each([
    'bank_transfers',
    'booking_requests',
    'dispatcher_links',
    'due_services',
    'inspections',
    'invoices',
    'line_reassignments',
    'media_files',
    'tyre_sets',
    'winback_campaigns',
  ])('creates an example in %s', async (table) => {
    expect(await selectRows(`select from ${table}`)).not.toEqual([]);
  });

  it('offers a sample bank statement that pays the overdue invoice', async () => {
    const [{ org_id }] = await selectRows('select org_id from invoices');
    const response = await fetch(`${server.controlUrl}/organisations/${org_id}/bank-statement.txt`);

    const statement = await requireData(uploadStatement(server, director, await response.text()));

    expect(statement.transfers).toMatchObject([{ invoice_number: 2, is_recorded: false }]);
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

describe('a later day', () => {
  it('reports the demo shop as stale', async () => {
    server.clock.setTime('2027-03-02T12:00:00+03:00');

    expect(await fetchDemoStatus()).toBe('stale');
  });
});

// The second seed fails at its first step, which saves the time of a complete one.
describe('recreateDemoShop', () => {
  beforeAll(async () => {
    vi.spyOn(server.emulators.pbx, 'connectOrganisation').mockRejectedValue(new Error('Stopped'));
    await expect(recreateDemoShop(server)).rejects.toThrow('Stopped');
  });

  it('suspends both previous demo sites', async () => {
    expect(
      await selectRows('select name from organisations where suspended order by created_at'),
    ).toEqual([{ name: 'Автосервис на Репина' }, { name: 'Шиномонтаж на Щорса' }]);
  });

  it('keeps the empty shop usable', async () => {
    const emptyShopDirector = await signIn(server, getEmptyShopLogins('director').phone);

    expect(await requireData(emptyShopDirector.get('/orders'))).toEqual([]);
  });
});
