import { memoizeByReference } from '@domkrat/core/common/memoizeByReference';
import { groupBy } from 'es-toolkit';
import { mapInSteps, runSteps, type Steps } from './steps';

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
// the rows are ordered by strings that end with the row's index.
export function* sortByNameInSteps<Row extends NamedRow>(rows: readonly Row[]): Steps<Row[]> {
  const keys = yield* mapInSteps(rows, (row, index) =>
    [getSortKey(row), index].join(KEY_SEPARATOR),
  );

  // One sort of the large shop's clients exceeds the target for a pause, so each initial is a step.
  const keysByInitial = groupBy(keys, (key) => key.charAt(0));
  let sortedKeys: string[] = [];
  for (const initial of Object.keys(keysByInitial).sort()) {
    yield;
    sortedKeys = sortedKeys.concat(keysByInitial[initial]?.sort() ?? []);
  }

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
