import { afterAll, describe, expect, it } from 'vitest';
import { buildWorkbook, createImportClient } from '../support/importFixtures';
import { parseFilesInProcess } from '../support/parseFilesInProcess';
import { createTestOrganisation } from '../support/testOrganisation';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();
afterAll(() => server.stop());
parseFilesInProcess(server);

const { admin } = await createTestOrganisation(server);
const { importFile } = createImportClient(server, admin);

const OIL_CSV = 'Товар;Остаток;Цена\nМасло моторное;4;850\n';
const OIL_CSV_IN_WINDOWS_1251 = Buffer.from(
  'd2eee2e0f03bcef1f2e0f2eeea3bd6e5ede00acce0f1ebee20eceef2eef0edeee53b343b3835300a',
  'hex',
);
const OIL_ROWS = [
  ['Товар', 'Остаток', 'Цена'],
  ['Масло моторное', 4, 850],
];
const OIL_VALUES = { name: 'Масло моторное', qty: 4, price: 85_000 };

function previewItems(content, fields = {}) {
  return importFile('items', content, { dry_run: true, ...fields });
}

async function listPreviewValues(content, fields = {}) {
  const { data, error } = await previewItems(content, fields);
  expect(error ?? data.row_errors).toEqual([]);
  return data.created_records.map((record) => record.values);
}

describe('file formats', () => {
  it.each([
    ['UTF-8', OIL_CSV],
    ['UTF-8 with a BOM', `\uFEFF${OIL_CSV}`],
    ['Windows-1251', OIL_CSV_IN_WINDOWS_1251],
    ['tab-separated UTF-16', Buffer.from(`\uFEFF${OIL_CSV.replaceAll(';', '\t')}`, 'utf16le')],
    ['commas', OIL_CSV.replaceAll(';', ',')],
    ['a title, empty rows and totals', `Склад, январь\r\n\r\n${OIL_CSV};;\nИтого;4;850`],
    ['units in titles and cells', 'ТОВАР;Кол-во, шт.;Цена (руб.)\nМасло моторное;4 шт.;850,00 ₽'],
    ['XLSX', buildWorkbook({ Склад: OIL_ROWS })],
    ['XLS', buildWorkbook({ Склад: OIL_ROWS }, 'biff8')],
    ['an HTML table', buildWorkbook({ Склад: OIL_ROWS }, 'html')],
    ['a cover sheet', buildWorkbook({ Обложка: [['Прайс-лист']], Склад: OIL_ROWS })],
  ])('reads %s', async (_format, content) => {
    expect(await listPreviewValues(content)).toEqual([OIL_VALUES]);
  });

  it('reads decimal commas', async () => {
    const content = 'Наименование;Цена\nФильтр;450,50\nСтартер;12 500,00';

    expect(await listPreviewValues(content)).toEqual([
      { name: 'Фильтр', price: 45_050 },
      { name: 'Стартер', price: 1_250_000 },
    ]);
  });

  it('keeps the leading zeros of a SKU', async () => {
    const content = 'Артикул;Наименование;Цена\n00123;Фильтр;450';

    expect(await listPreviewValues(content)).toMatchObject([{ sku: '00123' }]);
  });

  it('reads numeric SKU and barcode cells as they are shown', async () => {
    const rows = [
      ['Товар', 'Цена', 'Артикул', 'Штрихкод'],
      ['Фильтр', 450, { t: 'n', v: 123, z: '00000' }, 4011558727109],
    ];

    expect(await listPreviewValues(buildWorkbook({ Склад: rows }))).toMatchObject([
      { sku: '00123', barcode: '4011558727109' },
    ]);
  });

  it('creates only the item rows of a 1C workbook', async () => {
    const rows = [
      [null, 'Прайс-лист'],
      [null, 'Цены указаны на 15.01.2027'],
      [],
      [null, 'Номенклатура', 'Артикул', 'Закупочная', null, 'Розничная'],
      [null, null, null, 'Цена', 'Валюта', 'Цена', 'Ед.'],
      [null, 'Масла'],
      [null, 'Total Quartz 5W-40', 'TQ-540', 610, 'руб.', 850, 'л'],
      [null, 'Фильтры'],
      [null, 'Фильтр масляный', 'W712/95', 400, 'руб.', 649.5, 'шт'],
    ];

    expect(await listPreviewValues(buildWorkbook({ TDSheet: rows }))).toEqual([
      {
        name: 'Total Quartz 5W-40',
        sku: 'TQ-540',
        cost: 61_000,
        price: 85_000,
        unit: 'liter',
        category: 'Масла',
      },
      { name: 'Фильтр масляный', sku: 'W712/95', cost: 40_000, price: 64_950, category: 'Фильтры' },
    ]);
  });
});

describe('column mapping', () => {
  it('requires a mapping for a file without a header', async () => {
    expect((await previewItems('Масло моторное;4;850')).error).toMatchObject({
      code: 'column_mapping_required',
      details: { columns: [{ example: 'Масло моторное' }, { example: '4' }, { example: '850' }] },
    });
  });

  it('reads a file without a header by column indexes', async () => {
    const fields = { column_mapping: { name: 0, qty: 1, price: 2 } };

    expect(await listPreviewValues('Масло моторное;4;850', fields)).toEqual([OIL_VALUES]);
  });

  it('requires a mapping when two columns match one field', async () => {
    const { error } = await previewItems('Товар;Цена;Цена\nМасло;610;850');

    expect(error.details.unresolved_fields).toEqual(['price']);
  });

  it('overrides a recognised column by title', async () => {
    const fields = { column_mapping: { price: 'опт' } };

    expect(await listPreviewValues('Товар;Цена;Опт\nМасло;850;700', fields)).toEqual([
      { name: 'Масло', price: 70_000 },
    ]);
  });
});

describe('row errors', () => {
  it('names the row, the column and the value', async () => {
    const { data } = await previewItems(`Склад\n\n${OIL_CSV}Антифриз;2;дорого`);

    expect(data.row_errors).toEqual([
      { row_number: 5, code: 'invalid_value', message: 'Цена: «дорого». Нужно одно число' },
    ]);
  });

  it('rejects a row that an unquoted delimiter shifted', async () => {
    const { data } = await previewItems('Товар,Цена,Остаток\nМасло,850,50,4');

    expect(data).toMatchObject({ created_count: 0, rejected_count: 1 });
  });

  it('resolves an ambiguous number with decimal_separator', async () => {
    const values = await listPreviewValues('Товар;Цена\nМасло;1.500', { decimal_separator: ',' });

    expect(values).toEqual([{ name: 'Масло', price: 150_000 }]);
  });
});

describe('refused files', () => {
  it.each([
    ['an image', Buffer.from('89504e470d0a1a0a0000000d', 'hex'), 422, 'spreadsheet_unreadable'],
    [
      'a truncated workbook',
      buildWorkbook({ Склад: OIL_ROWS }).subarray(0, 500),
      422,
      'spreadsheet_unreadable',
    ],
    ['an empty file', '', 422, 'spreadsheet_empty'],
    ['a header without rows', 'Товар;Цена\n', 422, 'spreadsheet_empty'],
    ['an unclosed quote', 'Товар;Цена\n"Масло;850\n', 422, 'spreadsheet_quote_unclosed'],
    ['100,001 rows', `Товар;Цена\n${'Масло;1\n'.repeat(100_001)}`, 413, 'spreadsheet_too_large'],
    ['21 MB', 'a'.repeat(21 * 1024 * 1024), 413, 'spreadsheet_too_large'],
  ])('rejects %s', async (_description, content, status, code) => {
    expect(await previewItems(content)).toMatchObject({ status, error: { code } });
  });
});
