import { afterAll, beforeEach, describe, expect, it } from 'vitest';
import {
  COMPANY_TAX_ID,
  createHandedOverOrder,
  createTestCompany,
  createTestTransfer,
} from '../support/companyFixtures';
import { getReport } from '../support/financeFixtures';
import { buildWorkbook, createImportClient, listRowsByName } from '../support/importFixtures';
import { parseFilesInProcess } from '../support/parseFilesInProcess';
import { createTestSupplier, getSupplierDebt, reverseTestEntry } from '../support/supplierFixtures';
import { requireData } from '../support/testClient';
import { createTestEmployee, createTestOrganisation } from '../support/testOrganisation';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();
afterAll(() => server.stop());
parseFilesInProcess(server);
await server.setTime('2027-01-15T09:00:00Z');

const FILES = {
  clients:
    'ФИО;Телефон;Долг;Аванс;Баллы;Последний визит\nКим Олег;89001234567;1500,50;;120;03.11.2026\nЛи Анна;89007654321;;700;;',
  suppliers: `Поставщик;ИНН;Долг\nАвтодеталь;${COMPANY_TAX_ID};42000`,
  orders: 'Дата;Клиент;Наименование;Артикул;Сумма\n10.01.2027;Ким Олег;Фильтр;OC-90;640',
};
const UNCHANGED_RESULT = { created_count: 0, updated_count: 0, rejected_count: 0 };

let orgId, director, admin, importFile, exportFile;
beforeEach(async () => {
  ({ orgId, director, admin } = await createTestOrganisation(server));
  ({ importFile, exportFile } = createImportClient(server, director));
});

function importClients(...rows: string[]) {
  return requireData(importFile('clients', rows.join('\n')));
}

describe('moving in', () => {
  async function importAllFiles() {
    for (const [entityType, content] of Object.entries(FILES)) {
      expect(await requireData(importFile(entityType, content))).toMatchObject({
        rejected_count: 0,
        unchanged_count: 0,
      });
    }
  }

  it('leaves profit, revenue and pay as they were', async () => {
    const previousReport = await getReport(director, 'finance');

    await importAllFiles();

    expect(await getReport(director, 'finance')).toEqual(previousReport);
  });

  it('writes no payment, receipt, cash collection, sale, stock movement or pay entry', async () => {
    await importAllFiles();

    const tableNames = [
      'payments',
      'fiscal_documents',
      'cash_collections',
      'sale_entries',
      'stock_movements',
      'pay_entries',
    ];
    const { rows } = await server.services.pool.query(
      tableNames
        .map((name) => `select '${name}' as table_name from ${name} where org_id = $1`)
        .join(' union '),
      [orgId],
    );
    expect(rows).toEqual([]);
  });

  it('adds the debts to the balances', async () => {
    await importAllFiles();

    expect(await getReport(director, 'balances')).toMatchObject({
      client_debt: 150_050,
      supplier_debt: 4_200_000,
      stock_value: 0,
    });
  });

  it.each(Object.entries(FILES))(
    'adds nothing when %s are imported again',
    async (entityType, content) => {
      await requireData(importFile(entityType, content));

      expect((await importFile(entityType, content)).data).toMatchObject(UNCHANGED_RESULT);
    },
  );

  it.each(Object.entries(FILES))(
    'imports the export of %s back unchanged',
    async (entityType, content) => {
      await requireData(importFile(entityType, content));

      const { data } = await importFile(entityType, await exportFile(entityType));

      expect(data).toMatchObject({ ...UNCHANGED_RESULT, notice_count: 0 });
      expect(Object.keys(data.column_mapping)).toHaveLength(data.columns.length);
    },
  );
});

describe('client values', () => {
  it('stores the advance, the points and the last visit', async () => {
    await importClients(FILES.clients);

    expect(await listRowsByName(director, 'clients')).toMatchObject([
      { loyalty_points: 120, last_visit_at: '2026-11-03' },
      { advance_balance: 70_000 },
    ]);
  });

  it("stores a company's identifiers and terms", async () => {
    await importClients(
      'Контрагент;ИНН/КПП;Отсрочка;Скидка на работы',
      `Такси Плюс;${COMPANY_TAX_ID}/504701001;14 дней;7,5%`,
    );

    expect(await listRowsByName(director, 'clients')).toMatchObject([
      {
        kind: 'company',
        tax_id: COMPANY_TAX_ID,
        kpp: '504701001',
        payment_term_days: 14,
        service_discount_pct: 7.5,
        goods_discount_pct: 0,
      },
    ]);
  });

  it('reads a cell in percent format as it is shown', async () => {
    await requireData(
      importFile(
        'clients',
        buildWorkbook({
          Клиенты: [
            ['ФИО', 'Скидка'],
            ['Ким', { t: 'n', v: 0.1, z: '0%' }],
          ],
        }),
      ),
    );

    expect(await listRowsByName(director, 'clients')).toMatchObject([
      { service_discount_pct: 10, goods_discount_pct: 10 },
    ]);
  });

  it.each([
    '89001234567, 89007654321',
    '8 (900) 123-45-67 / +7 900 765-43-21 жена',
    '89001234567 89007654321',
  ])('stores both phones of "%s"', async (cell) => {
    await importClients('ФИО;Телефон', `Ким;${cell}`);

    expect(await listRowsByName(director, 'clients')).toMatchObject([
      { phone: '+79001234567', extra_phones: ['+79007654321'] },
    ]);
  });

  it('creates a vehicle that has only a VIN', async () => {
    await importClients('ФИО;VIN', 'Ким;XW8AC2NH5LK104417');

    expect(await listRowsByName(director, 'vehicles')).toMatchObject([
      { plate: '', vin: 'XW8AC2NH5LK104417' },
    ]);
  });

  it('joins the notes of two vehicles', async () => {
    await importClients(
      'ФИО;Телефон;Госномер;Примечание',
      'Ким;89001234567;А001АА96;Секретки',
      'Ким;89001234567;Н845ВС77;Своё масло',
    );

    expect(await listRowsByName(director, 'clients')).toMatchObject([
      { notes: 'Секретки\nСвоё масло' },
    ]);
  });

  it('posts a debt once when the row of each vehicle repeats it', async () => {
    await importClients(
      'ФИО;Телефон;Госномер;Долг',
      'Ким;89001234567;А001АА96;500',
      'Ким;89001234567;Н845ВС77;500',
    );

    expect((await getReport(director, 'balances')).client_debt).toBe(50_000);
  });

  it.each([
    ['phones', 'Ким Олег;89001234567;100', 'Олег;89007654321;200'],
    ['names only', 'Ким Олег;;100', 'Олег;;200'],
  ])('adds nothing after a merge of clients with %s', async (_description, ...rows) => {
    await importClients('ФИО;Телефон;Долг', ...rows);
    const [target, source] = await listRowsByName(director, 'clients');
    await requireData(
      director.post(`/clients/${target.id}/merge`, { source_client_id: source.id }),
    );

    expect(await importClients('ФИО;Телефон;Долг', ...rows)).toMatchObject(UNCHANGED_RESULT);
  });

  it('does not restore an exported debt that was paid later', async () => {
    const company = await createTestCompany(director);
    await createHandedOverOrder(director, company, 600_000);
    const workbook = await exportFile('clients');
    await createTestTransfer(director, company, 600_000);

    expect((await importFile('clients', workbook)).data).toMatchObject(UNCHANGED_RESULT);
  });

  it('skips and reports the fields whose permission the employee lacks', async () => {
    const employee = await createTestEmployee(server, orgId, {
      permissions: { 'clients.edit': true },
    });

    const { data } = await createImportClient(server, employee).importFile(
      'clients',
      'ФИО;Скидка;Долг;Аванс;Баллы\nКим;5;1;2;3',
    );

    expect(data.forbidden_fields).toEqual(['discount_pct', 'debt', 'advance', 'points']);
    expect(data.created_records[0].values).toEqual({ name: 'Ким' });
  });
});

describe('POST /supplier-opening-debts', () => {
  let supplier, entry;
  beforeEach(async () => {
    supplier = await createTestSupplier(director);
    entry = await requireData(
      director.post('/supplier-opening-debts', { supplier_id: supplier.id, amount: 420_000 }),
    );
  });

  it('adds the amount to the debt', async () => {
    expect(await getSupplierDebt(director, supplier)).toBe(420_000);
  });

  it('is undone by a reversal', async () => {
    await reverseTestEntry(director, entry);

    expect(await getSupplierDebt(director, supplier)).toBe(0);
  });

  it('rejects a reversal without balances.adjust', async () => {
    expect((await admin.post(`/supplier-entries/${entry.id}/reverse`)).status).toBe(403);
  });
});
