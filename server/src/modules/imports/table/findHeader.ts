import { parseTextCell, type Cell } from '@domkrat/core/imports/cells/textCells';
import {
  listEntityFields,
  type ImportEntityType,
  type ImportField,
} from '@domkrat/core/imports/fields';
import { compact, maxBy, uniq } from 'es-toolkit';
import { HEADER_PATTERNS } from './headerPatterns';

export const MAX_HEADER_ROW_NUMBER = 100;
export const MAX_COLUMN_COUNT = 200;

/** The columns under these titles hold neither the current stock nor the sale price. */
const EXCLUDED_SECTION_PATTERN =
  /^(ожидается|прогноз|в пути|приход|расход|оборот|нач\S* ост\S*|(остаток )?на начало( периода)?|(в )?резерве?|опт|оптовая)$/;
const INCLUDED_SECTION_PATTERN = /^(сейчас|кон\S* ост\S*|закупочная|розничная)$/;

export interface ColumnMatch {
  field: ImportField;
  columnIndex: number;
  /** Lower for a more specific title. */
  rank: number;
}

export interface Header {
  /** The index of the first row below the header. */
  dataRowIndex: number;
  titles: string[];
  matches: ColumnMatch[];
}

/** The texts above one column, from top to bottom. */
type TitleParts = string[];

export function normalizeTitle(title: string): string {
  return title
    .toLowerCase()
    .replaceAll('ё', 'е')
    .replace(/[^\p{L}\d$€%]+/gu, ' ')
    .trim();
}

export function countMatchedFields({ matches }: Header): number {
  return uniq(matches.map(({ field }) => field)).length;
}

export function matchColumn(
  entityType: ImportEntityType,
  parts: TitleParts,
  columnIndex: number,
): ColumnMatch | undefined {
  // The whole title goes first, so that «Цена» under «Закупочная» is not the sale price.
  const titles = uniq([parts.join(' '), ...parts.toReversed()].map(normalizeTitle));
  if (titles.some((title) => EXCLUDED_SECTION_PATTERN.test(title))) {
    return undefined;
  }

  for (const title of compact(titles)) {
    for (const field of listEntityFields(entityType)) {
      const patterns = HEADER_PATTERNS[entityType][field] ?? [];
      const rank = patterns.findIndex((pattern) => pattern.test(title));
      if (rank >= 0) return { field, columnIndex, rank };
    }
  }
  return undefined;
}

function buildHeader(
  entityType: ImportEntityType,
  columns: TitleParts[],
  dataRowIndex: number,
): Header {
  return {
    dataRowIndex,
    titles: columns.map((parts) => compact(parts).join(' ')),
    matches: compact(columns.map((parts, index) => matchColumn(entityType, parts, index))),
  };
}

/** A merged upper cell holds its text in the first of its columns only. */
function combineRows(upperRow: string[], lowerRow: string[]): TitleParts[] {
  let upperText = '';

  return Array.from({ length: Math.max(upperRow.length, lowerRow.length) }, (_value, index) => {
    const lowerText = lowerRow[index] ?? '';
    const isMerged = lowerText !== '' && !upperRow[index] && !!lowerRow[index - 1];
    upperText = isMerged ? upperText : (upperRow[index] ?? '');
    return [upperText, lowerText];
  });
}

function hasNumber(row: string[]): boolean {
  return row.some((text) => /^[+-]?\d/.test(text));
}

function hasSectionTitle(row: string[]): boolean {
  return row
    .map(normalizeTitle)
    .some(
      (title, index) =>
        index > 0 && (EXCLUDED_SECTION_PATTERN.test(title) || INCLUDED_SECTION_PATTERN.test(title)),
    );
}

function readHeader(
  entityType: ImportEntityType,
  rows: string[][],
  rowIndex: number,
): Header | undefined {
  const [row = [], nextRow = []] = rows.slice(rowIndex, rowIndex + 2);
  const header = buildHeader(
    entityType,
    row.map((text) => [text]),
    rowIndex + 1,
  );
  if (countMatchedFields(header) < (hasNumber(row) ? 2 : 1)) {
    return undefined;
  }

  const previousRow = rows[rowIndex - 1] ?? [];
  if (hasSectionTitle(previousRow) && !hasNumber(row)) {
    return buildHeader(entityType, combineRows(previousRow, row), rowIndex + 1);
  }
  if (hasNumber(nextRow) || compact(nextRow).length === 0 || compact(row).length === 1) {
    return header;
  }

  // A row of data or a group row has a name below the name's title, and a second header row has none.
  const nameMatch = header.matches.find(({ field }) => field === 'name');
  const lowerNameText = nameMatch && nextRow[nameMatch.columnIndex];
  if (lowerNameText && !matchColumn(entityType, [lowerNameText], nameMatch.columnIndex)) {
    return header;
  }

  const twoRowHeader = buildHeader(entityType, combineRows(row, nextRow), rowIndex + 2);
  const addedFieldCount = countMatchedFields(twoRowHeader) - countMatchedFields(header);
  const addsMatches = twoRowHeader.matches.length > header.matches.length;
  return addedFieldCount > 0 ||
    addsMatches ||
    hasSectionTitle(nextRow) ||
    (nameMatch && compact(nextRow).length > 1)
    ? twoRowHeader
    : header;
}

/** Returns the header of one or two rows that names the most fields. It is empty when there is none. */
export function findHeader(entityType: ImportEntityType, rows: Cell[][]): Header {
  const textRows = rows
    .slice(0, MAX_HEADER_ROW_NUMBER)
    .map((row) => row.slice(0, MAX_COLUMN_COUNT).map(parseTextCell));
  const headers = compact(textRows.map((_row, index) => readHeader(entityType, textRows, index)));

  return maxBy(headers, countMatchedFields) ?? { dataRowIndex: 0, titles: [], matches: [] };
}
