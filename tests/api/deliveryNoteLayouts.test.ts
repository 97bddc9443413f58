import { ValidationError } from '@domkrat/server/errors';
import { isDeliveryNote } from '@domkrat/server/modules/deliveryNotes/sheets/isDeliveryNote';
import { readSheetNotes } from '@domkrat/server/modules/deliveryNotes/sheets/readSheetNotes';
import { attempt } from 'es-toolkit';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { buildUpdRows, TORG12_ROWS } from '../support/deliveryNoteFixtures';

function readNotes(...sheets) {
  const namedSheets = sheets.map((rows, index) => ({ name: `Лист${index + 1}`, rows }));
  return readSheetNotes(namedSheets, {}, '2027-01-15').notes;
}

const HEADER = ['№', 'Товар', 'Кол-во', 'Цена', 'Сумма'];
const LINES = [
  [1, 'Свеча', 4, 250, 1000],
  [2, 'Лампа', 1, 500, 500],
];

describe('readSheetNotes', () => {
  it('reads a ТОРГ-12 of two pages as one document', () => {
    expect(readNotes(TORG12_ROWS)).toMatchObject([
      {
        invoice_no: 'АС-118/2',
        invoice_date: '2027-01-14',
        supplier_name: 'ООО "Автодеталь-Север"',
        supplier_tax_id: '5000318473',
        printed_total: 374_500,
        printed_qty: 7.5,
        lines: [
          { name: 'Фильтр масляный', sku: 'W 712/95', unit: 'piece', qty: 3, total: 100_000 },
          { name: 'Масло 5W-40', sku: '00000017', unit: 'liter', qty: 4.5, total: 274_500 },
        ],
      },
    ]);
  });

  it('reads the country code and the customs declaration of a УПД', () => {
    const rows = buildUpdRows('1');
    rows[6].push('Страна происхождения товара', '', 'Регистрационный номер декларации на товары');
    rows[7].push(...Array(6).fill(''), 'Циф- ровой код', 'Краткое наименование');
    rows[9].push('56', 'Бельгия', '10702070/150126/0001234');

    expect(readNotes(rows)[0].lines).toMatchObject([
      { country_code: '056', customs_declaration: '10702070/150126/0001234' },
    ]);
  });

  it('ignores a remark beside the column numbers', () => {
    const rows = buildUpdRows('1').map((cells) =>
      cells[0] === 'А' ? [...cells, 'сверено'] : cells,
    );

    expect(readNotes(rows)[0].lines).toHaveLength(1);
  });

  it.each([
    ['УПД', buildUpdRows('1').slice(6), [940_000], 940_000],
    ['invoice', [HEADER, ...LINES, ['', 'Итого', 5, 'Х', 1500]], [100_000, 50_000], 150_000],
  ])('reads an %s whose columns are reversed', (_name, rows, lineTotals, printedTotal) => {
    const reversedRows = rows.map((cells) =>
      rows[0].map((_title, index) => cells[index] ?? '').reverse(),
    );

    const [note] = readNotes(reversedRows);

    expect(note.lines.map((line) => line.total)).toEqual(lineTotals);
    expect(note.printed_total).toBe(printedTotal);
  });

  it('keeps a numbered line whose name resembles the label of a total', () => {
    const [note] = readNotes([HEADER, ...LINES, [3, 'Total 9000', 1, 900, 900]]);

    expect(note.lines).toHaveLength(3);
  });

  it('reads a header with a number beside it', () => {
    expect(readNotes([[...HEADER, 1], ...LINES])[0].lines).toHaveLength(2);
  });

  it.each(['Универсальный передаточный документ', 'Расходная накладная', 'Товарный чек'])(
    'reads the number and the date after «%s»',
    (name) => {
      const [note] = readNotes([[`${name} № 2088 от 08.01.2027`], HEADER, ...LINES]);

      expect(note).toMatchObject({ invoice_no: '2088', invoice_date: '2027-01-08' });
    },
  );

  it('reads a printed УПД', () => {
    expect(readNotes(buildUpdRows('2088'))).toMatchObject([
      {
        kind: 'upd',
        invoice_no: '2088',
        invoice_date: '2027-01-08',
        supplier_tax_id: '5000318473',
        printed_total: 940_000,
        lines: [{ name: 'Стойка передняя KYB', sku: '339196', qty: 2, total: 940_000 }],
      },
    ]);
  });

  it('separates the documents of one sheet and of several sheets', () => {
    const notes = readNotes([...buildUpdRows('1'), ...buildUpdRows('2')], [], buildUpdRows('3'));

    expect(notes.map((note) => note.invoice_no)).toEqual(['1', '2', '3']);
  });

  it('returns two copies of a document once', () => {
    const copy = [['Накладная № 5'], HEADER, ...LINES, ['Итого', '', '', '', 1500]];

    expect(readNotes([...copy, ...copy])).toMatchObject([{ lines: [{ qty: 4 }, { qty: 1 }] }]);
  });

  it('continues a document on the next sheet when its line numbers do', () => {
    expect(readNotes([HEADER, LINES[0]], [HEADER, LINES[1]])).toHaveLength(1);
  });

  it('reads the number and the INN of an invoice below bank details', () => {
    const [note] = readNotes([
      ['ИНН', 5000318473, 'КПП', 500001001, 'Сч. №', '40702810900000012345'],
      ['Счет на оплату № УТ-15 от 8 ноября 2026 г.'],
      ['Покупатель:', 'ООО Домкрат, ИНН 5000472098, расчетный счет № 40702810900000054321'],
      HEADER,
      ...LINES,
    ]);

    expect(note).toMatchObject({
      kind: 'invoice',
      invoice_no: 'УТ-15',
      invoice_date: '2026-11-08',
      supplier_tax_id: '5000318473',
    });
  });

  it.each([
    ['included VAT', { Итого: 1500, 'В т.ч. НДС': 270.49 }, [100_000, 50_000], 150_000],
    ['added VAT', { Итого: 1500, 'НДС 22%': 330, 'Итого с НДС': 1830 }, [122_000, 61_000], 183_000],
    ['a discount', { Итого: 1500, Скидка: 150, 'К оплате': 1350 }, [90_000, 45_000], 135_000],
    ['a different total', { Итого: 1700 }, [100_000, 50_000], 170_000],
    ['no total', {}, [100_000, 50_000], null],
  ])('resolves plain amounts with %s', (_name, totals, lineTotals, printedTotal) => {
    const totalRows = Object.entries(totals).map(([label, amount]) => ['', '', '', label, amount]);

    const [note] = readNotes([HEADER, ...LINES, ...totalRows]);

    expect(note.lines.map((line) => line.total)).toEqual(lineTotals);
    expect(note.printed_total).toBe(printedTotal);
  });

  it('rejects a discount row without a total', () => {
    const [error] = attempt(() => readNotes([HEADER, ...LINES, ['', '', '', 'Скидка', 150]]));

    expect(error).toMatchObject({
      code: 'delivery_note_unsupported',
      details: { reason: 'discount_without_total' },
    });
  });

  it('rejects a discount row that follows the only total', () => {
    const totalRows = [
      ['', '', '', 'Итого', 1500],
      ['', '', '', 'Скидка', 150],
    ];

    const [error] = attempt(() => readNotes([HEADER, ...LINES, ...totalRows]));

    expect(error).toMatchObject({ details: { reason: 'discount_without_total' } });
  });

  it('adds each line its own rate from a column titled «НДС»', () => {
    const [note] = readNotes([
      ['Товар', 'Кол-во', 'Цена без НДС', 'НДС'],
      ['Свеча', 4, 250, 22],
      ['Аптечка', 1, 500, 0.1],
    ]);

    expect(note.lines.map((line) => line.total)).toEqual([122_000, 55_000]);
  });

  it('warns about net amounts without a rate', () => {
    const [note] = readNotes([['№', 'Товар', 'Кол-во', 'Цена', 'Сумма без НДС'], ...LINES]);

    expect(note.warnings).toEqual(['vat_unknown']);
  });

  it('reads a total that stands above the table as text', () => {
    const [note] = readNotes([['Позиций:2 Сумма:1500.00'], HEADER, ...LINES]);

    expect(note.printed_total).toBe(150_000);
  });

  it('skips a line that was not shipped', () => {
    const [note] = readNotes([HEADER, ...LINES, [3, 'Ремень', 0, 900, 0]]);

    expect(note.lines).toHaveLength(2);
  });

  it('returns valid lines or a ValidationError for damaged cells', () => {
    const cell = fc.oneof(
      fc.string({ unit: 'binary' }),
      fc.double(),
      fc.constantFrom('', 0, -1, 1e15, '1,000', 'Итого', 'НДС', 'Скидка', 'Цена', '#VALUE!'),
    );
    const edits = fc.array(fc.tuple(fc.nat(), fc.nat(13), cell), { maxLength: 12 });
    const sample = fc.constantFrom(TORG12_ROWS, buildUpdRows('1'), [HEADER, ...LINES, [], []]);

    const property = fc.property(sample, edits, (sampleRows, cellEdits) => {
      const rows = sampleRows.map((cells) =>
        Array.from({ length: 14 }, (_value, index) => cells[index] ?? ''),
      );
      for (const [rowIndex, columnIndex, value] of cellEdits) {
        rows[rowIndex % rows.length][columnIndex] = value;
      }

      const [error, notes] = attempt(() => readNotes(rows));
      if (error && !(error instanceof ValidationError)) throw error;

      const lines = notes?.flatMap((note) => note.lines) ?? [];
      expect(lines.filter(({ qty, total }) => !(qty > 0 && Number.isInteger(total)))).toEqual([]);
    });
    fc.assert(property, { seed: 15, numRuns: 500 });
  });
});

describe('isDeliveryNote', () => {
  it('is true for a ТОРГ-12', () => {
    expect(isDeliveryNote(TORG12_ROWS)).toBe(true);
  });

  it('is false for a stock list with quantities and amounts', () => {
    expect(isDeliveryNote([['Остатки на 15.01.2027'], HEADER, ...LINES])).toBe(false);
  });
});
