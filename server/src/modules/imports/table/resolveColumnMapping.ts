import { listImportFields, type ImportScope } from '@domkrat/core/imports/fields';
import type { FileLayout, ImportOptions } from '@domkrat/core/imports/schemas';
import { difference, mapValues, uniq } from 'es-toolkit';
import { ValidationError } from '../../../errors';
import { normalizeTitle, type ColumnMatch } from './findHeader';

type Columns = FileLayout['columns'];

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

function listBestMatches(matches: ColumnMatch[]): ColumnMatch[] {
  const bestRank = Math.min(...matches.map(({ rank }) => rank));
  return matches.filter(({ rank }) => rank === bestRank);
}

/** Applies `requestedMapping` over the recognised columns. */
export function resolveColumnMapping(
  scope: ImportScope,
  columns: Columns,
  matches: ColumnMatch[],
  requestedMapping: ImportOptions['column_mapping'] = {},
): Pick<FileLayout, 'column_mapping' | 'unresolved_fields'> {
  const fields = listImportFields(scope);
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
  const freeMatches = matches.filter(({ columnIndex }) => !reservedIndexes.includes(columnIndex));

  const mapping: FileLayout['column_mapping'] = {};
  const unresolvedFields: string[] = [];
  for (const field of fields) {
    const requestedIndex = requestedIndexes[field];
    const [match, equalMatch] = listBestMatches(
      freeMatches.filter((candidate) => candidate.field === field),
    );

    if (requestedIndex === null) continue;
    if (requestedIndex !== undefined) mapping[field] = requestedIndex;
    else if (equalMatch) unresolvedFields.push(field);
    else if (match) mapping[field] = match.columnIndex;
  }

  if (mapping.name === undefined && mapping.last_name === undefined) {
    unresolvedFields.unshift('name');
  }
  return { column_mapping: mapping, unresolved_fields: uniq(unresolvedFields) };
}
