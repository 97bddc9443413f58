import { isEmptyValue } from '@domkrat/core/imports/cells/textCells';
import { DECIMAL_FIELDS, type ImportField } from '@domkrat/core/imports/fields';
import type { TableRow } from './tableRows';

const SAMPLE_VALUE_COUNT = 200;

type ValueKind = 'empty' | 'number' | 'code' | 'text';

function listSampleTexts(rows: TableRow[], columnIndex: number): string[] {
  const texts: string[] = [];
  for (const { cells } of rows) {
    const cell = cells[columnIndex] ?? '';
    if (cell !== '' && !isEmptyValue(cell)) texts.push(String(cell).trim());
    if (texts.length === SAMPLE_VALUE_COUNT) break;
  }
  return texts;
}

/** Returns the kind of most values of a column. A code is one word that contains a digit. */
export function getValueKind(rows: TableRow[], columnIndex: number): ValueKind {
  const texts = listSampleTexts(rows, columnIndex);

  function isMajority(pattern: RegExp): boolean {
    return texts.filter((text) => pattern.test(text)).length > texts.length / 2;
  }

  if (texts.length === 0) return 'empty';
  if (isMajority(/^[-<>₽]? ?\d[\d\s.,]*(₽|\p{L}{1,5}\.?)?$/u)) return 'number';
  return isMajority(/^(?=\D*\d)\S+$/) ? 'code' : 'text';
}

export function isPlausibleColumn(field: ImportField, valueKind: ValueKind): boolean {
  if (field === 'name' || field === 'line_name') return valueKind === 'text';
  return DECIMAL_FIELDS.includes(field) ? valueKind === 'number' : valueKind !== 'empty';
}
