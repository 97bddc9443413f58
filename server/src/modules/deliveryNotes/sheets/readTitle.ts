import type { PrintedNote } from '@domkrat/core/deliveryNotes/schemas';
import type { Cell } from '@domkrat/core/imports/cells/textCells';
import { readText } from '../noteValues';
import { compactLabel, getRowText, listFilledCells, type SheetRow } from './sheetRows';

const NUMBER = String.raw`(?:(?:№|No?(?![a-z])\.?|#) ?|(?=[^\s№]{0,12}\d))(?!от )([^\s,;]+)`;
const DATE = String.raw`(\d{1,4}[./-]\d{1,2}[./-]\d{2,4}|["«“]? ?\d{1,2} ?["»”]? \p{L}+\.? \d{4}|\d{5})`;
/** A document that is named after one of these words is another document. */
const REFERENCE_PATTERN =
  /(основание|исправление|доверенность|к платежно|документ об отгрузке|(?<!-)транспортная накладная).*/i;

/** From the most specific name to the least. */
const DOCUMENT_NAMES: [kind: PrintedNote['kind'], source: string][] = [
  ['upd', 'сч[её]т[ -]{1,3}фактура|упд|передаточный документ|подтверждение отгрузки'],
  ['delivery_note', 'накладная|(?:реализация|поступление)(?: товаров)?(?: и услуг)?|товарный чек'],
  ['invoice', 'сч[её]т(?: на оплату|-договор)?|заказ(?: клиента| покупателя)?'],
];
const TITLE_PATTERNS = DOCUMENT_NAMES.map(([kind, source]) => ({
  kind,
  pattern: new RegExp(
    `(?<![\\p{L}/.]|(?:расч[её]тный|корр?\\.) )(?:${source}):? ?${NUMBER}(?: от ${DATE})?`,
    'iu',
  ),
}));

const NUMBER_LABEL_PATTERN = /^(номер|№)(документа|накладной|счета)$/;
const DATE_LABEL_PATTERN = /^дата(составления|документа|накладной|счета)$/;

export interface NoteTitle {
  kind: PrintedNote['kind'];
  number: string;
  date: Cell;
}

/** A value stands to the right of a label that starts its row, and otherwise below it. */
function findLabelledValue(rows: readonly SheetRow[], pattern: RegExp, shortLabel: string): Cell {
  for (const [rowIndex, { cells }] of rows.entries()) {
    const [label = '', value = ''] = listFilledCells(cells);
    const isLabel = pattern.test(compactLabel(label)) || compactLabel(label) === shortLabel;
    if (isLabel && /\d/.test(String(value))) return value;

    const columnIndex = cells.findIndex((cell) => cell !== '' && pattern.test(compactLabel(cell)));
    if (columnIndex >= 0) return rows[rowIndex + 1]?.cells[columnIndex] ?? '';
  }
  return '';
}

function findTitleText(rows: readonly SheetRow[]): NoteTitle | undefined {
  // The first rows can be the signatures of the previous document.
  const texts = rows.map((row) => getRowText(row).replace(REFERENCE_PATTERN, '')).reverse();

  for (const { kind, pattern } of TITLE_PATTERNS) {
    const [, number, date = ''] = texts.map((text) => pattern.exec(text)).find(Boolean) ?? [];
    if (number) return { kind, number: readText(number.replace(/^_+|_+$/g, '')), date };
  }
  return undefined;
}

/** `number` is empty when the rows above a table name no document. */
export function readTitle(rows: readonly SheetRow[]): NoteTitle {
  // In ТОРГ-12, a plain «номер» or «дата» above these labels belongs to the contract.
  const labelIndex = rows.findIndex(({ cells }) =>
    listFilledCells(cells).some((cell) => NUMBER_LABEL_PATTERN.test(compactLabel(cell))),
  );
  const labelledRows = rows.slice(Math.max(labelIndex, 0));
  const number = readText(findLabelledValue(labelledRows, NUMBER_LABEL_PATTERN, 'номер'));
  const date = findLabelledValue(labelledRows, DATE_LABEL_PATTERN, 'дата');

  const title = labelIndex >= 0 && number ? undefined : findTitleText(rows);
  return title ? { ...title, date: title.date || date } : { kind: 'delivery_note', number, date };
}
