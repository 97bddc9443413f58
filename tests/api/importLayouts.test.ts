import { loadTenantContext } from '@domkrat/server/database/organisationQueries';
import { importFile as runImport } from '@domkrat/server/modules/imports/importFile';
import { utils, write } from '@e965/xlsx';
import { range } from 'es-toolkit';
import { afterAll, beforeEach, describe, expect, it } from 'vitest';
import { createImportClient, listRowsByName } from '../support/importFixtures';
import { parseFilesInProcess } from '../support/parseFilesInProcess';
import { createTestItem } from '../support/stockFixtures';
import { requireData } from '../support/testClient';
import { createTestOrganisation } from '../support/testOrganisation';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();
afterAll(() => server.stop());
parseFilesInProcess(server);

const emptyShop = createImportClient(server, (await createTestOrganisation(server)).admin);

function previewItems(rows: string[], fields = {}) {
  return emptyShop.importFile('items', rows.join('\n'), { dry_run: true, ...fields });
}

async function listPreviewValues(rows: string[], fields = {}) {
  const result = await requireData(previewItems(rows, fields));
  expect(result.row_errors).toEqual([]);
  return result.created_records.map((record) => record.values);
}

describe('column choice', () => {
  it('takes the name from the description when «Номенклатура» holds codes', async () => {
    expect(
      await listPreviewValues([
        'Номенклатура;Описание;Цена, руб.',
        'NS0000410001;Фильтр масляный;640',
      ]),
    ).toEqual([{ name: 'Фильтр масляный', price: 64_000 }]);
  });

  it('reads the current stock beside a forecast', async () => {
    const rows = [
      ';;;Сейчас;;Ожидается;',
      'Артикул;Номенклатура;Цена;В наличии;Доступно;Расход;Остаток',
      'L-11;Лампа H7;390;18;18;15;3',
      'L-12;Лампа H4;350;7;5;2;5',
    ];

    expect(await listPreviewValues(rows)).toMatchObject([{ qty: 18 }, { qty: 7 }]);
  });

  it('reads prefixed titles, and «Код» beside an empty «Артикул»', async () => {
    const rows = [
      'Группы;Код;Наименование;Артикул;Цена: Цена продажи;Валюта (Цена продажи);Закупочная цена;Штрихкод EAN13',
      'Щётки;W-600;Щётка 600 мм;;890,00;руб;540,00;2000000000015',
    ];

    expect(await listPreviewValues(rows)).toMatchObject([
      { category: 'Щётки', sku: 'W-600', price: 89_000, barcode: '2000000000015' },
    ]);
  });

  it('reads a title that is merged over the codes and the names', async () => {
    expect(await listPreviewValues(['Наименование;;Цена', '070891;Свеча зажигания;390'])).toEqual([
      { sku: '070891', name: 'Свеча зажигания', price: 39_000 },
    ]);
  });

  it('requires no mapping for names beside row numbers and dates', async () => {
    expect(await listPreviewValues(['№;Товар;Дата', '1;Свеча;02.04.23'])).toEqual([
      { name: 'Свеча' },
    ]);
  });

  it('splits a 1С column of several fields', async () => {
    expect(
      await listPreviewValues(['Номенклатура, Артикул;Остаток', 'Антифриз, красный, G12;4']),
    ).toEqual([{ name: 'Антифриз, красный', sku: 'G12', qty: 4 }]);
  });

  it.each([
    ['two price types', ['Товар;Цена СТО;Интернет цена', 'Свеча;390;350'], 'price'],
    ['names beside unknown numbers', ['Товар;На всех складах', 'Свеча;4'], 'qty'],
    ['only a wholesale price', ['Товар;Опт', 'Свеча;350'], 'price'],
    ['codes for names beside unknown text', ['Товар;Пояснение;Цена', 'NS01;Свеча;390'], 'name'],
    ['a cost that can be a total', ['Товар;Остаток;Себестоимость', 'Свеча;4;1200'], 'total_cost'],
  ])('requires a mapping for %s', async (_description, rows, field) => {
    expect((await previewItems(rows)).error.details.unresolved_fields).toEqual([field]);
  });

  it('reads neither the price nor the quantity of a delivery note', async () => {
    const rows = [
      'Накладная № 418 от 12.01.2027',
      '№;Товар;Количество;Цена;Сумма',
      '1;Свеча;4;250;1000',
    ];

    const { is_delivery_note, created_records } = await requireData(previewItems(rows));

    expect([is_delivery_note, created_records[0].values]).toEqual([true, { name: 'Свеча' }]);
  });
});

describe('item rows', () => {
  it('skips a row of column numbers', async () => {
    expect(
      await listPreviewValues([
        'Артикул;Наименование;Цена;Остаток',
        '1;2;3;4',
        'T-205;Шина 205/55 R16;6900;8',
      ]),
    ).toMatchObject([{ sku: 'T-205' }]);
  });

  it('sums the rows of an item in several warehouses', async () => {
    const rows = [
      'Артикул;Наименование;Цена;Остаток;Склад',
      'T-205;Шина 205/55 R16;6900;8;Основной',
      'T-205;Шина 205/55 R16;6900;4;Ангар',
      'T-195;Шина 195/65 R15;5400;4;Ангар',
    ];

    expect(await listPreviewValues(rows)).toMatchObject([{ qty: 12 }, { qty: 4 }]);
  });

  it('averages the cost over warehouses that are group rows', async () => {
    const rows = [
      'Товар;Цена;Остаток;Закупочная цена',
      'Склад: Основной',
      'Свеча;500;3;100',
      'Склад: Ангар',
      'Свеча;500;1;300',
    ];

    expect(await listPreviewValues(rows)).toEqual([
      { name: 'Свеча', price: 50_000, qty: 4, cost: 15_000 },
    ]);
  });

  it.each([
    [
      ['Товар;Цена;Остаток', 'Свеча;390;больше 30'],
      'Остаток «больше 30» не загружен: нужно точное число',
    ],
    [['Товар;Цена;Остаток', 'Свеча;390;>40'], 'Остаток «>40» не загружен: нужно точное число'],
    [['Товар;Остаток', 'Свеча;4'], 'Цена не указана: пока она будет 0 ₽'],
  ])('creates the item of %j with a notice', async (rows, message) => {
    expect((await previewItems(rows)).data).toMatchObject({
      created_count: 1,
      row_notices: [{ message }],
    });
  });

  it('rejects a price in another currency', async () => {
    expect(
      (await previewItems(['Товар;Вал.;Цена', 'Свеча;EUR;4,5'])).data.row_errors,
    ).toMatchObject([{ message: 'Валюта: «EUR». Укажите цену в рублях' }]);
  });

  it.each(['A1', 'б/н', 'нет'])('creates two items for two names with the SKU %s', async (sku) => {
    expect(
      await listPreviewValues(['Артикул;Товар;Цена', `${sku};Фара;9000`, `${sku};Фара Б/У;4000`]),
    ).toHaveLength(2);
  });
});

describe('groups', () => {
  const HEADER = 'Код;Товар;Цена;Остаток';
  const ITEM_ROWS = ['M-1;Масло 1 л;850;3', 'M-4;Масло 4 л;3000;2'];

  it.each([';Масла;;', ';Группа: Масла;;', ';Масла:;;', '00-0012;Масла;;', ';Масла;;5'])(
    'lists the row "%s" as a category',
    async (groupRow) => {
      expect((await previewItems([HEADER, groupRow, ...ITEM_ROWS])).data.groups).toEqual([
        { row_number: 2, name: 'Масла', role: 'category', row_count: 2 },
      ]);
    },
  );

  it('keeps an item without a price whose quantity equals that of the next item', async () => {
    const rows = [HEADER, ITEM_ROWS[0], '3000774;Шина 9.50 R17.5;;2', ITEM_ROWS[1]];

    expect(await listPreviewValues(rows)).toHaveLength(3);
  });

  it("takes the groups from a workbook's outline levels", async () => {
    const sheet = utils.aoa_to_sheet([
      ['Товар', 'Остаток'],
      ['Инструмент', 5],
      ['Ножницы', 1],
      ['Ключи 10 мм', 4],
      ['Ключ рожковый', 4],
    ]);
    sheet['!rows'] = [0, 0, 1, 1, 2].map((level) => ({ level }));
    const content = write(utils.book_new(sheet), { type: 'buffer' });

    const { groups } = await requireData(emptyShop.importFile('items', content, { dry_run: true }));

    expect(groups).toMatchObject([{ name: 'Инструмент' }, { name: 'Ключи 10 мм' }]);
  });

  it('renames a category through group_overrides', async () => {
    const group_overrides = { 2: { role: 'category', name: 'Жидкости' } };

    expect(
      await listPreviewValues([HEADER, ';Масла', ITEM_ROWS[0]], { group_overrides }),
    ).toMatchObject([{ category: 'Жидкости' }]);
  });

  it('creates an item from a group row whose role is record', async () => {
    const rows = [HEADER, ';Масла', ';Промывка', ITEM_ROWS[0]];

    expect(
      await listPreviewValues(rows, { group_overrides: { 3: { role: 'record' } } }),
    ).toMatchObject([
      { name: 'Промывка', category: 'Масла' },
      { name: 'Масло 1 л', category: 'Масла' },
    ]);
  });
});

describe('matching stored items', () => {
  let orgId, admin;
  beforeEach(async () => {
    ({ orgId, admin } = await createTestOrganisation(server));
    await createTestItem(admin, { name: 'Фильтр', sku: 'OC-90', price: 50_000 });
  });

  function importRows(...rows: string[]) {
    return requireData(
      createImportClient(server, admin).importFile(
        'items',
        ['Артикул;Товар;Цена', ...rows].join('\n'),
      ),
    );
  }

  it('matches a SKU without its punctuation', async () => {
    expect(await importRows('OC90;Фильтр Mahle;600')).toMatchObject({
      created_count: 0,
      updated_count: 1,
    });
  });

  it('reports the previous value of each change', async () => {
    expect((await importRows('OC-90;Фильтр;600')).updated_records).toMatchObject([
      { values: { price: 60_000 }, previous_values: { price: 50_000 } },
    ]);
  });

  it.each([
    ['a used part', ['OC-90;Фильтр Б/У;100']],
    ['a row above its own row', ['OC-90;Фильтр без коробки;400', 'OC-90;Фильтр;500']],
  ])('does not rename the item to %s', async (_description, rows) => {
    expect(await importRows(...rows)).toMatchObject({
      created_count: 1,
      updated_count: 0,
      rejected_count: 0,
    });
  });

  it('matches an item that is created between two batches', async () => {
    const rows = ['Товар;Цена', ...range(500).map((index) => `Болт ${index};5`), 'Свеча;390'];

    await runImport(await loadTenantContext(server.services, orgId), {
      bytes: Buffer.from(rows.join('\n')),
      options: { entity_type: 'items', dry_run: false },
      permissions: new Set(),
      onProgress: ({ written_count }) =>
        written_count === 500 && createTestItem(admin, { name: 'Свеча' }),
    });

    expect(
      (await listRowsByName(admin, 'items')).filter(({ name }) => name === 'Свеча'),
    ).toMatchObject([{ price: 39_000 }]);
  });
});
