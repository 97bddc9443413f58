import { memoizeByReference } from '@domkrat/core/common/memoizeByReference';
import { partition } from 'es-toolkit';
import { mapInSteps, runSteps, type Steps } from './steps';

const KEY_SEPARATOR = '\0';
/** The built-in sort of this many keys takes a few milliseconds. */
const MAX_KEYS_PER_SORT = 2000;

interface NamedRow {
  id?: string;
  name: string;
}

/** The id orders equal names, so that a row keeps its position when it is edited. */
function getSortKey({ name, id = '' }: NamedRow): string {
  return name.toLowerCase().replaceAll('ё', 'е') + KEY_SEPARATOR + id;
}

/** A quicksort that leaves short ranges to the built-in sort. It mutates `keys`. */
function* sortKeysInSteps(keys: string[]): Steps<string[]> {
  yield;
  if (keys.length <= MAX_KEYS_PER_SORT) {
    return keys.sort();
  }

  const [pivot = ''] = keys.splice(Math.floor(keys.length / 2), 1);
  const [lowerKeys, higherKeys] = partition(keys, (key) => key < pivot);
  const sortedLowerKeys = yield* sortKeysInSteps(lowerKeys);
  return sortedLowerKeys.concat(pivot, yield* sortKeysInSteps(higherKeys));
}

// Intl.Collator and comparator callbacks are too slow on Hermes for tens of thousands of rows, so
// the rows are ordered by strings that end with the row's index.
export function* sortByNameInSteps<Row extends NamedRow>(rows: readonly Row[]): Steps<Row[]> {
  const keys = yield* mapInSteps(rows, (row, index) =>
    [getSortKey(row), index].join(KEY_SEPARATOR),
  );
  const sortedKeys = yield* sortKeysInSteps(keys);

  return yield* mapInSteps(
    sortedKeys,
    (key) => rows[Number(key.slice(key.lastIndexOf(KEY_SEPARATOR) + 1))] as Row,
  );
}

const getSortedRows = memoizeByReference((rows: readonly NamedRow[]) =>
  runSteps(sortByNameInSteps(rows)),
);

/** Sorts alphabetically, ignoring case and ё/е. */
export function sortByName<Row extends NamedRow>(rows: readonly Row[]): Row[] {
  return getSortedRows(rows).slice() as Row[];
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
