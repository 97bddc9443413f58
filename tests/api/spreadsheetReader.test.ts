import { readFile } from 'node:fs/promises';
import { loadTenantContext } from '@domkrat/server/database/organisationQueries';
import { readSpreadsheet } from '@domkrat/server/spreadsheets/readSpreadsheet';
import { utils, write } from '@e965/xlsx';
import { afterAll, describe, expect, it } from 'vitest';
import { buildWorkbook, createImportClient } from '../support/importFixtures';
import { overrideLimits } from '../support/limitFixtures';
import { createTestOrganisation } from '../support/testOrganisation';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();
afterAll(() => server.stop());

const { orgId, admin } = await createTestOrganisation(server);
const { importFile } = createImportClient(server, admin);
const context = await loadTenantContext(server.services, orgId);

function readSheets(content: string | Buffer) {
  return readSpreadsheet(context, Buffer.from(content), 1000);
}

/** An Excel 95 file with «Фильтр» in Windows-1251, whose code page record has an unused type. */
function buildExcel95Workbook() {
  const workbook = utils.book_new(utils.aoa_to_sheet([['ABCDEF']]));
  const hex = write(workbook, { type: 'buffer', bookType: 'biff5' })
    .toString('hex')
    .replace('414243444546', 'd4e8ebfcf2f0')
    .replace('42000200e404', '5e000200e404');
  return Buffer.from(hex, 'hex');
}

describe('spreadsheet reader', () => {
  it('reads the empty error cells of a 1C workbook as empty', async () => {
    const content = await readFile(new URL('files/1c-empty-cells.xlsx', import.meta.url));

    const { data } = await importFile('items', content, { dry_run: true });

    const values = data.created_records.map((record) => record.values);
    expect(data.row_errors).toEqual([]);
    expect(values.map(({ qty = 0 }) => qty)).toEqual([6, 0, 14]);
    expect(new Set(values.map(({ category }) => category)).size).toBe(2);
  });

  it('reads Excel 95 without a code page as Windows-1251', async () => {
    expect(await readSheets(buildExcel95Workbook())).toMatchObject([{ rows: [['Фильтр']] }]);
  });

  it('returns every sheet with its merged ranges', async () => {
    const workbook = utils.book_new(utils.aoa_to_sheet([['Счёт']]), 'Обложка');
    const sheet = { ...utils.aoa_to_sheet([['Товар']]), '!merges': [utils.decode_range('A1:C2')] };
    utils.book_append_sheet(workbook, sheet, 'Товары');

    expect(await readSheets(write(workbook, { type: 'buffer' }))).toMatchObject([
      { name: 'Обложка', rows: [['Счёт']], mergedRanges: [] },
      {
        name: 'Товары',
        mergedRanges: [
          { firstRowIndex: 0, lastRowIndex: 1, firstColumnIndex: 0, lastColumnIndex: 2 },
        ],
      },
    ]);
  });

  it.each([
    ['a title above two columns', 'Склад, май\nТовар;Цена\nМасло;850', ['Масло', '850']],
    ['a semicolon in a value', 'Товар,Цена\nМасло; 4 л,850', ['Масло; 4 л', '850']],
    ['commas in every value', 'Товар;Цена, руб\nМасло, 4 л;850,50', ['Масло, 4 л', '850,50']],
    ['a first cell that resembles a file signature', 'BMW;Цена\nМасло;850', ['Масло', '850']],
  ])('splits delimited text with %s', async (_description, content, lastRow) => {
    const [sheet] = await readSheets(content);

    expect(sheet.rows.at(-1)).toEqual(lastRow);
  });
});

describe('parser limits', () => {
  const longNames = Array.from({ length: 300 }, (_, index) => [`${index}${'a'.repeat(4000)}`]);

  it.each([
    ['cell_characters', {}, `Товар;Цена\nМасло;${'1'.repeat(5001)}`],
    ['sheet_columns', {}, buildWorkbook({ Склад: [['Товар', ...Array(16_382), 'Цена']] })],
    ['workbook_cells', { workbook_cells: 3 }, 'Товар;Цена\nМасло;850'],
    ['inflated_megabytes', { inflated_megabytes: 1 }, buildWorkbook({ Склад: longNames })],
    [
      'parser_memory_megabytes',
      { parser_memory_megabytes: 150 },
      '<table><tr><td colspan="200000000">Товар</td><td>Цена</td></tr></table>',
    ],
    ['parser_seconds', { parser_seconds: 0.001 }, 'Товар;Цена\nМасло;850'],
  ])('refuses a file over %s', async (limit, overrides, content) => {
    overrideLimits(server, overrides);

    expect(await importFile('items', content)).toMatchObject({
      status: 413,
      error: { code: 'spreadsheet_too_large', details: { limit } },
    });
  });

  it('ignores empty cells beyond the column limit', async () => {
    const [sheet] = await readSheets(`Товар;Цена${';'.repeat(300)}`);

    expect(sheet.rows[0]).toHaveLength(256);
  });
});
