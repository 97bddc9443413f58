import {
  listMissingFields,
  listPermittedFields,
  type ImportField,
  type ImportScope,
} from '@domkrat/core/imports/fields';
import type { ImportLayout, ImportOptions } from '@domkrat/core/imports/schemas';
import { difference, mapValues, minBy, uniq } from 'es-toolkit';
import { ValidationError } from '../../../errors';
import { getValueKind, isPlausibleColumn } from './columnValues';
import { normalizeTitle, type ColumnMatch } from './findHeader';
import type { TableRow } from './tableRows';

type Columns = ImportLayout['columns'];
type Mapping = ImportLayout['column_mapping'];

interface SheetColumns {
  columns: Columns;
  rows: TableRow[];
  matches: ColumnMatch[];
  isDeliveryNote: boolean;
}

/** In a delivery note these are the supplier's price and the delivered quantity. */
const DELIVERY_FIELDS: ImportField[] = ['price', 'qty'];
const PRICE_TITLE_PATTERN = /^(?!.*(закуп|себест|сумм)).*(цен[аы]|стоимость|опт|прайс|price)/i;
/** Row numbers, dates and codes. «№» normalises to an empty title. */
const NON_QUANTITY_TITLE_PATTERN = /^(n?o? ?(п ?п)?$|номер|дата|год|код)/;

function getColumnIndex(columns: Columns, reference: string | number): number {
  const [index, otherIndex] = columns.flatMap(({ title }, columnIndex) => {
    const isMatch =
      typeof reference === 'number'
        ? columnIndex === reference
        : normalizeTitle(title) === normalizeTitle(reference);
    return isMatch ? [columnIndex] : [];
  });

  if (index === undefined || otherIndex !== undefined) {
    throw new ValidationError(
      'invalid_value',
      `column_mapping value ${reference} does not identify exactly one column`,
    );
  }
  return index;
}

/** A name's title that is merged over a code column and a text column is stored above the codes. */
function splitMergedNameMatch({ columns, rows }: SheetColumns, match: ColumnMatch): ColumnMatch[] {
  const nextIndex = match.columnIndex + 1;
  const isMerged =
    match.field === 'name' &&
    columns[nextIndex]?.title === '' &&
    getValueKind(rows, match.columnIndex) !== 'text' &&
    getValueKind(rows, nextIndex) === 'text';

  const skuMatch = { field: 'sku', columnIndex: match.columnIndex, rank: Infinity } as const;
  return isMerged ? [skuMatch, { ...match, columnIndex: nextIndex }] : [match];
}

/** Prefers the columns whose values fit the field, and among them the most specific title. */
function listBestMatches(rows: TableRow[], matches: ColumnMatch[]): ColumnMatch[] {
  if (matches.length < 2) {
    return matches;
  }

  const plausibleMatches = matches.filter(({ field, columnIndex }) =>
    isPlausibleColumn(field, getValueKind(rows, columnIndex)),
  );
  const candidates = plausibleMatches.length > 0 ? plausibleMatches : matches;
  const bestRank = Math.min(...candidates.map(({ rank }) => rank));
  return candidates.filter(({ rank }) => rank === bestRank);
}

/** `mapping` holds the fields that precede `field`. */
function listCandidates(
  field: ImportField,
  matches: ColumnMatch[],
  mapping: Mapping,
): ColumnMatch[] {
  const candidates = matches.filter((match) => match.field === field);

  // Each price can have a currency column, usually to its right.
  if (field === 'currency') {
    const { price = 0 } = mapping;
    const nearestMatch = minBy(candidates.toReversed(), ({ columnIndex }) =>
      Math.abs(columnIndex - price),
    );
    return nearestMatch ? [nearestMatch] : [];
  }
  if (field === 'extra_phones' && candidates.length === 0 && mapping.phone !== undefined) {
    return matches.filter(
      (match) => match.field === 'phone' && match.columnIndex !== mapping.phone,
    );
  }
  return candidates;
}

/** Returns the fields that another column may hold, so that the user must decide. */
function listDoubtfulFields(
  { entityType }: ImportScope,
  { columns, rows, matches, isDeliveryNote }: SheetColumns,
  mapping: Mapping,
): ImportField[] {
  const unknownColumns = columns.flatMap(({ title, example }, index) =>
    example &&
    !matches.some(({ columnIndex }) => columnIndex === index) &&
    !Object.values(mapping).includes(index)
      ? [{ title, valueKind: getValueKind(rows, index) }]
      : [],
  );
  const hasTextColumn = unknownColumns.some(({ valueKind }) => valueKind === 'text');
  const hasPriceColumn = unknownColumns.some(
    ({ title, valueKind }) => valueKind === 'number' && PRICE_TITLE_PATTERN.test(title),
  );
  const hasNumberColumn = unknownColumns.some(
    ({ title, valueKind }) =>
      valueKind === 'number' && !NON_QUANTITY_TITLE_PATTERN.test(normalizeTitle(title)),
  );
  const hasOnlyNames =
    entityType === 'items' &&
    mapping.name !== undefined &&
    (mapping.price ?? mapping.qty ?? mapping.cost) === undefined;

  const fields: ImportField[] = [];
  if (hasTextColumn && mapping.name !== undefined && getValueKind(rows, mapping.name) !== 'text') {
    fields.push('name');
  }
  if (hasPriceColumn && mapping.price === undefined && !isDeliveryNote) {
    fields.push('price');
  } else if (hasNumberColumn && hasOnlyNames && !isDeliveryNote) {
    fields.push('qty');
  }
  // 1С titles the total of a row «Себестоимость». Only a sale price tells it from a unit cost.
  const costTitle = mapping.cost === undefined ? '' : (columns[mapping.cost]?.title ?? '');
  if (
    /^себестоимость(?!.*(за|ед))/i.test(costTitle) &&
    mapping.qty !== undefined &&
    mapping.price === undefined
  ) {
    fields.push('total_cost');
  }
  return fields;
}

/** Applies `requestedMapping` over the recognised columns. */
export function resolveColumnMapping(
  scope: ImportScope,
  sheet: SheetColumns,
  requestedMapping: ImportOptions['column_mapping'] = {},
): Pick<ImportLayout, 'column_mapping' | 'unresolved_fields' | 'forbidden_fields'> {
  const { columns, rows, matches, isDeliveryNote } = sheet;
  const fields = listPermittedFields(scope);
  const unknownFields = difference(Object.keys(requestedMapping), fields);
  if (unknownFields.length > 0) {
    throw new ValidationError(
      'invalid_value',
      `column_mapping has the fields ${unknownFields.join(', ')}; allowed: ${fields.join(', ')}`,
    );
  }

  const requestedIndexes = mapValues(requestedMapping, (reference) =>
    reference === null ? null : getColumnIndex(columns, reference),
  );
  const reservedIndexes = Object.values(requestedIndexes);
  const freeMatches = matches
    .flatMap((match) => (scope.entityType === 'items' ? splitMergedNameMatch(sheet, match) : match))
    .filter(({ columnIndex }) => !reservedIndexes.includes(columnIndex))
    .filter(({ field }) => !(isDeliveryNote && DELIVERY_FIELDS.includes(field)));

  const mapping: Mapping = {};
  const ambiguousFields: ImportField[] = [];
  for (const field of fields) {
    const requestedIndex = requestedIndexes[field];
    const [match, equalMatch] = listBestMatches(rows, listCandidates(field, freeMatches, mapping));

    if (requestedIndex === null) continue;
    if (requestedIndex !== undefined) mapping[field] = requestedIndex;
    else if (equalMatch) ambiguousFields.push(field);
    else if (match) mapping[field] = match.columnIndex;
  }

  const doubtfulFields = listDoubtfulFields(scope, sheet, mapping).filter(
    (field) => fields.includes(field) && !(field in requestedMapping),
  );
  return {
    column_mapping: mapping,
    unresolved_fields: uniq([
      ...listMissingFields(scope.entityType, mapping),
      ...ambiguousFields,
      ...doubtfulFields,
    ]),
    forbidden_fields: difference(uniq(freeMatches.map(({ field }) => field)), fields),
  };
}
