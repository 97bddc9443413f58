import { memoizeWeakly } from '@domkrat/core/common/memoizeWeakly';

const KEY_SEPARATOR = '\0';

interface NamedRow {
  id?: string;
  name: string;
}

/** The id orders equal names, so that a row keeps its position when it is edited. */
function getSortKey({ name, id = '' }: NamedRow): string {
  return name.toLowerCase().replaceAll('ё', 'е') + KEY_SEPARATOR + id;
}

// Intl.Collator and comparator callbacks are too slow on Hermes for tens of thousands of rows, so
// the rows are ordered by the built-in sort of strings that end with the row's index.
const getSortedIndexes = memoizeWeakly((rows: readonly NamedRow[]) =>
  rows
    .map((row, index) => getSortKey(row) + KEY_SEPARATOR + index)
    .sort()
    .map((key) => Number(key.slice(key.lastIndexOf(KEY_SEPARATOR) + 1))),
);

/** Sorts alphabetically, ignoring case and ё/е. */
export function sortByName<Row extends NamedRow>(rows: readonly Row[]): Row[] {
  return getSortedIndexes(rows).map((index) => rows[index] as Row);
}

/** Returns by binary search the index at which `row` is, or belongs, in `sortedRows`. */
export function findSortedIndex(sortedRows: readonly NamedRow[], row: NamedRow): number {
  const key = getSortKey(row);
  let start = 0;
  let end = sortedRows.length;

  while (start < end) {
    const middle = Math.floor((start + end) / 2);
    if (getSortKey(sortedRows[middle] as NamedRow) < key) {
      start = middle + 1;
    } else {
      end = middle;
    }
  }
  return start;
}
