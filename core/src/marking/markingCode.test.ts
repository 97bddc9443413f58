import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { findItemByGtin } from './gtin';
import { parseMarkingCode } from './markingCode';

const GS = '\u001d';
const GTIN = '04601234567893';
const SERIAL = 'a(93)"91%Zx&1';
const SIGNATURE = `${'dGVz'.repeat(9)}ab93cd+=`;
const CODE = `01${GTIN}21${SERIAL}${GS}91EE10${GS}92${SIGNATURE}`;

describe('parseMarkingCode', () => {
  it.each([
    ['no decoration', CODE],
    ['a symbology prefix', `]d2${CODE}`],
    ['FNC1 as a group separator', GS + CODE],
    ['FNC1 as byte 232', `\u00e8${CODE}`],
    ['a line break', `${CODE}\r\n`],
    ['no group separators', CODE.replaceAll(GS, '')],
    ['one missing group separator', CODE.replace(GS, '')],
    ['group separators as text', CODE.replaceAll(GS, '<GS>')],
  ])('normalises a scan with %s', (_description, text) => {
    expect(parseMarkingCode(text)).toEqual({ code: CODE, gtin: GTIN, serial: SERIAL });
  });

  it('normalises the bracketed form', () => {
    expect(parseMarkingCode(`(01)${GTIN}(21)AB(C)12(91)EE10(92)${SIGNATURE}`)?.code).toBe(
      `01${GTIN}21AB(C)12${GS}91EE10${GS}92${SIGNATURE}`,
    );
  });

  it('restores the separator before a short signature', () => {
    expect(parseMarkingCode(`01${GTIN}215aB93c93dGVz`)?.code).toBe(`01${GTIN}215aB93c${GS}93dGVz`);
  });

  it('keeps further elements of a delimited code', () => {
    const code = `01${GTIN}215aB93c${GS}93dGVz${GS}3103000500`;

    expect(parseMarkingCode(code)?.code).toBe(code);
  });

  it.each([
    ['an EAN-13', '4601234567893'],
    ['a code without a signature', `01${GTIN}21ABCDEFGHIJKLM`],
    ['a wrong check digit', CODE.replace(GTIN, '04601234567890')],
    ['Cyrillic letters', CODE.replace('Zx', 'Яч')],
    ['empty text', ''],
  ])('returns null for %s', (_description, text) => {
    expect(parseMarkingCode(text)).toBeNull();
  });
});

describe('parseMarkingCode with damaged scans', () => {
  const FUZZ_OPTIONS = { seed: 16, numRuns: 2000 };
  const insertion = fc.oneof(
    fc.constantFrom('', GS, '<GS>', '(92)', '93', ']d2', ' '),
    fc.string({ unit: 'binary', maxLength: 4 }),
  );
  const damagedScan = fc
    .array(fc.tuple(fc.nat(CODE.length), fc.nat(6), insertion), { maxLength: 3 })
    .map((edits) =>
      edits.reduce(
        (text, [index, length, insertedText]) =>
          text.slice(0, index) + insertedText + text.slice(index + length),
        CODE,
      ),
    );

  it('returns null or a code that parses to itself', () => {
    fc.assert(
      fc.property(damagedScan, (text) => {
        const parsedCode = parseMarkingCode(text);

        expect(parseMarkingCode(parsedCode?.code ?? '')).toEqual(parsedCode);
      }),
      FUZZ_OPTIONS,
    );
  });

  it('accepts only printable ASCII and group separators', () => {
    fc.assert(
      fc.property(damagedScan, (text) => {
        expect(parseMarkingCode(text)?.code.replaceAll(GS, '') ?? '').toMatch(/^[!-z]*$/);
      }),
      FUZZ_OPTIONS,
    );
  });
});

describe('findItemByGtin', () => {
  it.each([
    ['4601234567893', GTIN],
    ['036000291452', '00036000291452'],
  ])('finds barcode %s by GTIN %s', (barcode, gtin) => {
    expect(findItemByGtin([{ barcode, archived: false }], gtin)?.barcode).toBe(barcode);
  });

  it('prefers an active item to an archived one', () => {
    const items = [true, false].map((archived) => ({ barcode: GTIN, archived }));

    expect(findItemByGtin(items, GTIN)?.archived).toBe(false);
  });
});
