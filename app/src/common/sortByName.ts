import { memoizeWeakly } from '@domkrat/core/common/memoizeWeakly';

const KEY_SEPARATOR = '\0';

// Intl.Collator and comparator callbacks are too slow on Hermes for tens of thousands of rows, so
// the rows are ordered by the built-in sort of strings that end with the row's index.
const getSortedIndexes = memoizeWeakly((rows: readonly { name: string }[]) =>
  rows
    .map(({ name }, index) => name.toLowerCase().replaceAll('ё', 'е') + KEY_SEPARATOR + index)
    .sort()
    .map((key) => Number(key.slice(key.lastIndexOf(KEY_SEPARATOR) + 1))),
);

/** Sorts alphabetically, ignoring case and ё/е. */
export function sortByName<Row extends { name: string }>(rows: readonly Row[]): Row[] {
  return getSortedIndexes(rows).map((index) => rows[index] as Row);
}
