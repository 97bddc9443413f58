import { describe, expect, it } from 'vitest';
import { parsePastDateCell } from './dateCells';
import {
  parseAmountCell,
  parseIntegerCell,
  parseQuantityCell,
  resolveSeparatorRoles,
} from './numberCells';
import { parseDigitsCell } from './textCells';

describe('parseAmountCell', () => {
  it.each([
    '1250,50',
    '1 250.5',
    '1,250.50',
    '1.250,50',
    '1\u00A0250,50 ₽',
    '1250 руб. 50 коп.',
    '1250,5 р./шт',
    1250.499999,
  ])('parses %s', (cell) => {
    expect(parseAmountCell(cell, {})).toBe(125_050);
  });

  it.each([
    ['1,250', 'дробь это или тысячи'],
    ['$12', 'в рублях'],
    ['от 500', 'Нужно одно число'],
    ['50-70', 'Нужно одно число'],
    ['12 50', 'Нужно одно число'],
  ])('rejects %s', (cell, expectedMessage) => {
    expect(() => parseAmountCell(cell, {})).toThrow(expectedMessage);
  });
});

describe('parseQuantityCell', () => {
  it('reads three decimals when other cells use the same decimal separator', () => {
    expect(parseQuantityCell('4,500 л', resolveSeparatorRoles(['850,00']))).toBe(4.5);
  });

  it('rejects three decimals when other cells use both decimal separators', () => {
    expect(() => parseQuantityCell('4,500', resolveSeparatorRoles(['850,00', '12.5']))).toThrow(
      'дробь это или тысячи',
    );
  });

  it('rejects a suffix that is not a unit', () => {
    expect(() => parseQuantityCell('30 мин', {})).toThrow('Нужно одно число');
  });
});

describe('parseIntegerCell', () => {
  it.each(['120000', '120 000 км', '120 тыс. км'])('parses %s', (cell) => {
    expect(parseIntegerCell(cell, {})).toBe(120_000);
  });
});

describe('parseDigitsCell', () => {
  it.each([79001234567, '79001234567.0', '79 001 234 567,00', '="79001234567"'])(
    'parses %s',
    (cell) => {
      expect(parseDigitsCell(cell)).toBe('79001234567');
    },
  );

  it('rejects scientific notation', () => {
    expect(() => parseDigitsCell('7,9E+10')).toThrow('цифры потеряны');
  });
});

describe('parsePastDateCell', () => {
  it.each([
    '15.01.2026',
    '15.1.26',
    46037,
    '2026-01-15T10:30:00Z',
    '15/01/2026',
    '1/15/26',
    '15 января 2026 г.',
    '15-Jan-26',
  ])('parses %s', (cell) => {
    expect(parsePastDateCell(cell, '2027-01-08')).toBe('2026-01-15');
  });

  it.each([
    ['01/02/2026', 'где день, а где месяц'],
    ['31.02.2026', 'Нужна дата'],
    ['09.01.2027', 'ещё не наступила'],
  ])('rejects %s', (cell, expectedMessage) => {
    expect(() => parsePastDateCell(cell, '2027-01-08')).toThrow(expectedMessage);
  });
});
