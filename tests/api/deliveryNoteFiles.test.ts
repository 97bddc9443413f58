import { afterAll, describe, expect, it } from 'vitest';
import {
  buildNoteCsv,
  buildUpdXml,
  formatCsv,
  parseNoteFile,
  TORG12_ROWS,
} from '../support/deliveryNoteFixtures';
import { buildWorkbook } from '../support/importFixtures';
import { parseFilesInProcess } from '../support/parseFilesInProcess';
import { requireData } from '../support/testClient';
import { createTestOrganisation } from '../support/testOrganisation';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();
afterAll(() => server.stop());
parseFilesInProcess(server);
server.clock.setTime('2027-01-15T09:00:00Z');

const { admin } = await createTestOrganisation(server);

const UNKNOWN_LAYOUT = 'Что;Сколько;Почём\nСвеча;4;250\nЛампа;1;500';

function parseFile(content, fields?) {
  return parseNoteFile(server, admin, content, fields);
}

describe('POST /goods-receipts/parse', () => {
  it.each([
    ['XLSX', buildWorkbook({ Лист1: TORG12_ROWS })],
    ['XLS', buildWorkbook({ Лист1: TORG12_ROWS }, 'biff8')],
    ['CSV', formatCsv(TORG12_ROWS)],
  ])('reads %s', async (_format, content) => {
    const { documents } = await requireData(parseFile(content));

    expect(documents).toMatchObject([{ total: 374_500, printed_total: 374_500 }]);
  });

  it.each(['5.01', '5.03'] as const)('reads the electronic УПД %s', async (version) => {
    const { documents } = await requireData(parseFile(buildUpdXml(version)));

    expect(documents).toMatchObject([
      {
        invoice_no: '2088',
        invoice_date: '2027-01-08',
        supplier_name: 'ООО "Автодеталь-Север"',
        supplier_tax_id: '5000318473',
        total: 2_501_000,
        printed_total: 2_501_000,
        lines: [
          {
            sku: 'T731350',
            qty: 4,
            total: 2_440_000,
            is_marked: true,
            country_code: '156',
            customs_declaration: '10702070/150126/0001234',
          },
          { name: 'Перевозка', qty: 1, total: 61_000, is_service: true },
        ],
      },
    ]);
  });

  it('lists the columns of an unrecognised layout', async () => {
    const { error } = await parseFile(UNKNOWN_LAYOUT);

    expect(error.code).toBe('column_mapping_required');
    expect(error.details.columns[2]).toEqual({ title: 'Почём', example: '250' });
  });

  it('reads the columns of column_mapping', async () => {
    const column_mapping = { name: 0, qty: 1, price: 2 };

    const { documents } = await requireData(parseFile(UNKNOWN_LAYOUT, { column_mapping }));

    expect(documents[0].lines).toMatchObject([{ total: 100_000 }, { total: 50_000 }]);
  });

  it.each([
    ['pdf_or_image', '%PDF-1.7\n'],
    ['malformed_xml', buildUpdXml().slice(0, 400)],
    ['malformed_xml', '<!DOCTYPE Файл [<!ENTITY name "text">]><Файл>&name;</Файл>'],
    ['buyer_reply', '<Файл><ИнфПок КНД="1115132"/></Файл>'],
    ['adjustment', '<Файл><Документ><СвКСчФ/></Документ></Файл>'],
    ['foreign_currency', buildUpdXml().replace('643', '840')],
    ['no_lines', 'Товар;Кол-во;Сумма'],
  ])('rejects a file with reason %s', async (reason, content) => {
    const { error } = await parseFile(content);

    expect(error).toMatchObject({ code: 'delivery_note_unsupported', details: { reason } });
  });

  it('names the row and the value of an unreadable quantity', async () => {
    const { error } = await parseFile(buildNoteCsv([['A1', 'Свеча', 'две', 500]]));

    expect(error).toMatchObject({
      code: 'delivery_note_line_invalid',
      details: { row_number: 4, field: 'qty', value: 'две' },
    });
  });

  it('does not guess whether 1,500 is a fraction', async () => {
    const { error } = await parseFile(buildNoteCsv([['A1', 'Масло', '1,500', 900]]));

    expect(error.code).toBe('delivery_note_number_ambiguous');
  });

  it('rejects a document of 201 lines', async () => {
    const { error } = await parseFile(buildNoteCsv(Array(201).fill(['A1', 'Свеча', 1, 250])));

    expect(error.code).toBe('delivery_note_too_long');
  });

  it.each([
    ['20,000 filled cells', Array(101).fill(Array(200).fill('a'))],
    ['500,000 characters', Array(51).fill(Array(2).fill('a'.repeat(5000)))],
  ])('rejects a file with over %s', async (_limit, rows) => {
    expect((await parseFile(formatCsv(rows))).error.code).toBe('delivery_note_too_long');
  });
});
