import { writeItems } from '@domkrat/server/modules/imports/entities/writeItems';
import { runTenantWrite } from '@domkrat/server/writes/runTenantWrite';
import { afterAll, beforeEach, describe, expect, it } from 'vitest';
import { createImportClient, listRowsByName } from '../support/importFixtures';
import { parseFilesInProcess } from '../support/parseFilesInProcess';
import { createTestItem, listItemMovements } from '../support/stockFixtures';
import { requireData } from '../support/testClient';
import { createTestOrganisation } from '../support/testOrganisation';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();
afterAll(() => server.stop());
parseFilesInProcess(server);

const OIL_CSV = 'Товар;Остаток;Цена\nМасло моторное;4;850\n';
const TOTAL_COST_CSV = 'Товар;Количество;Себестоимость;Цена\nМасло разливное;41,5;17 430;650';
const KEY_HEADERS = { 'Idempotency-Key': 'first-import' };

let orgId, admin, mechanic, importFile;
beforeEach(async () => {
  ({ orgId, admin, mechanic } = await createTestOrganisation(server));
  ({ importFile } = createImportClient(server, admin));
});

describe('item import', () => {
  it('writes nothing in a dry run', async () => {
    await requireData(importFile('items', OIL_CSV, { dry_run: true }));

    expect(await listRowsByName(admin, 'items')).toEqual([]);
  });

  it('adds the item and its stock once when a file is imported twice at the same time', async () => {
    await Promise.all([
      requireData(importFile('items', OIL_CSV)),
      requireData(importFile('items', OIL_CSV)),
    ]);

    expect(await listRowsByName(admin, 'items')).toMatchObject([
      { name: 'Масло моторное', qty: 4 },
    ]);
  });

  it('posts the quantity of a new item as its opening stock', async () => {
    await requireData(
      importFile('items', 'Товар;Остаток;Закупочная цена;Цена\nМасло моторное;4,5;500;850'),
    );

    const [item] = await listRowsByName(admin, 'items');
    expect(await listItemMovements(admin, item)).toMatchObject([
      { type: 'adjust', source: 'opening_stock', qty: 4.5, cost: 50_000, created_by: admin.id },
    ]);
  });

  it('skips the opening stock of an item that got a movement after planning', async () => {
    const item = await createTestItem(admin, { opening_qty: 10 });

    await runTenantWrite(server.services, orgId, (context) =>
      writeItems(context, [{ id: item.id, changes: { qty: 10 } }]),
    );

    expect(await listRowsByName(admin, 'items')).toMatchObject([{ qty: 10 }]);
  });

  it('posts the opening stock of an item that was imported without a quantity', async () => {
    await requireData(importFile('items', 'Товар;Цена\nМасло моторное;850'));

    await requireData(importFile('items', OIL_CSV));

    expect(await listRowsByName(admin, 'items')).toMatchObject([{ qty: 4 }]);
  });

  it('updates the price by SKU and keeps the stock and the empty fields', async () => {
    await createTestItem(admin);

    await requireData(
      importFile('items', 'Артикул;Товар;Бренд;Остаток;Цена\nw 712/95;Фильтр масляный;;9;700'),
    );

    expect(await listRowsByName(admin, 'items')).toMatchObject([
      { price: 70_000, qty: 5, manufacturer: 'MANN' },
    ]);
  });

  it('rejects a purchase price that is the total of the row', async () => {
    const { data } = await importFile('items', TOTAL_COST_CSV);

    expect(data.row_errors).toMatchObject([
      { row_number: 2, message: expect.stringContaining('Сумма закупки') },
    ]);
  });

  it('accepts a unit cost above the price', async () => {
    await requireData(
      importFile('items', 'Товар;Остаток;Закупочная цена;Цена\nУценённый фильтр;5;500;400'),
    );

    expect(await listRowsByName(admin, 'items')).toMatchObject([{ cost: 50_000, price: 40_000 }]);
  });

  it('divides total_cost by the quantity', async () => {
    await requireData(
      importFile('items', TOTAL_COST_CSV, { column_mapping: { total_cost: 'Себестоимость' } }),
    );

    expect(await listRowsByName(admin, 'items')).toMatchObject([{ qty: 41.5, cost: 42_000 }]);
  });

  it('reads the 1С unit «л (дм3)» as liter', async () => {
    await requireData(importFile('items', 'Товар;Ед. изм.;Цена\nМасло разливное;л (дм3);650'));

    expect(await listRowsByName(admin, 'items')).toMatchObject([{ unit: 'liter' }]);
  });

  it('reads the closing quantity of a two-row header whose name column is mapped manually', async () => {
    const rows = ['ТМЦ;Количество;;Цена', ';Начальный остаток;Конечный остаток;', 'Свеча;10;8;390'];

    await requireData(importFile('items', rows.join('\n'), { column_mapping: { name: 0 } }));

    expect(await listRowsByName(admin, 'items')).toMatchObject([{ name: 'Свеча', qty: 8 }]);
  });

  it("recognises the titles of a supplier's price list", async () => {
    await requireData(importFile('items', 'Каталожный номер;Описание;РРЦ\n2756;Свеча;390'));

    expect(await listRowsByName(admin, 'items')).toMatchObject([{ name: 'Свеча', price: 39_000 }]);
  });

  it("does not read a supplier's availability as opening stock", async () => {
    await requireData(importFile('items', 'Товар;Наличие;Цена\nСвеча;40;390'));

    expect(await listRowsByName(admin, 'items')).toMatchObject([{ qty: 0 }]);
  });

  it('records an imported price in the price history', async () => {
    await createTestItem(admin);

    await requireData(importFile('items', 'Товар;Цена\nФильтр масляный;700'));

    const { rows } = await server.services.pool.query(
      'select price::int from price_changes where org_id = $1 order by sequence',
      [orgId],
    );
    expect(rows).toEqual([{ price: 64_950 }, { price: 70_000 }]);
  });

  it('takes precedence over an earlier offline edit that arrives later', async () => {
    const item = await createTestItem(admin);
    await requireData(importFile('items', 'Товар;Цена\nФильтр масляный;700'));

    const { data } = await admin.patch(
      `/items/${item.id}`,
      { price: 1 },
      { edited_at: '2020-01-01T00:00:00Z' },
    );

    expect(data.price).toBe(70_000);
  });

  it('reports the second of two rows with one SKU and name', async () => {
    const { data } = await importFile('items', 'Артикул;Товар;Цена\nA1;Фильтр;100\na1;Фильтр;200');

    expect(data).toMatchObject({
      created_count: 1,
      row_errors: [{ row_number: 3, code: 'duplicate_row' }],
    });
  });

  it.each([
    ['one SKU of two manufacturers', 'A1;Фильтр;MANN;100\nA1;Фильтр;Bosch;200'],
    ['one name with two SKUs', 'A1;Фильтр;MANN;100\nA2;Фильтр;MANN;200'],
  ])('creates two items for %s', async (_description, rows) => {
    const { data } = await importFile('items', `Артикул;Товар;Бренд;Цена\n${rows}`);

    expect(data.created_count).toBe(2);
  });

  it('rejects a row that matches two stored items', async () => {
    await createTestItem(admin, { sku: 'A1' });
    await createTestItem(admin, { sku: 'A2', barcode: '4011558727109' });

    const { data } = await importFile('items', 'Товар;Цена\nФильтр масляный;700');

    expect(data.row_errors).toMatchObject([{ code: 'ambiguous_record' }]);
  });

  it('creates one category for names that differ in case', async () => {
    await requireData(
      importFile('items', 'Товар;Цена;Группа\nМасло 1 л;850;Масла\nМасло 4 л;3000;МАСЛА'),
    );

    expect(await listRowsByName(admin, 'categories')).toMatchObject([{ name: 'Масла' }]);
  });
});

describe('import runs', () => {
  const LONG_CSV = `Товар;Цена\n${Array.from({ length: 501 }, (_value, index) => `Болт ${index};5`).join('\n')}`;

  it('commits 501 rows in two transactions', async () => {
    const preview = await importFile('items', OIL_CSV, { dry_run: true });

    expect((await importFile('items', LONG_CSV)).revision - preview.revision).toBe(2);
  });

  it('matches stored items beyond the first page of 500', async () => {
    await requireData(importFile('items', LONG_CSV));

    const { data } = await importFile('items', LONG_CSV);

    expect(data).toMatchObject({ created_count: 0, unchanged_count: 501 });
  });

  it('reports its progress under the idempotency key', async () => {
    await requireData(importFile('items', OIL_CSV, {}, KEY_HEADERS));

    expect((await admin.get('/imports/first-import/progress')).data).toEqual({
      written_count: 1,
      total_count: 1,
    });
  });

  it('answers a repeated idempotency key with the first result', async () => {
    await requireData(importFile('items', OIL_CSV, {}, KEY_HEADERS));

    expect((await importFile('items', OIL_CSV, {}, KEY_HEADERS)).data.created_count).toBe(1);
  });

  it('rejects an idempotency key that was used with another file', async () => {
    await requireData(importFile('items', OIL_CSV, {}, KEY_HEADERS));

    expect((await importFile('items', LONG_CSV, {}, KEY_HEADERS)).error.code).toBe(
      'idempotency_key_reused',
    );
  });

  it('rejects an employee without stock.edit', async () => {
    expect((await createImportClient(server, mechanic).importFile('items', OIL_CSV)).status).toBe(
      403,
    );
  });
});

describe('service import', () => {
  it('updates a service by name and keeps its earlier price', async () => {
    await requireData(importFile('services', 'Услуга;Стоимость;Н/ч\nЗамена масла;900;0,5'));

    await requireData(importFile('services', 'Работа;Цена\nЗамена масла;990'));

    expect(await listRowsByName(admin, 'services')).toMatchObject([
      { price: 99_000, labour_hours: 0.5, earlier_prices: [{ price: 90_000 }] },
    ]);
  });
});
