/** Above this number of changed rows, a full build is faster than an update. */
const MAX_CHANGED_ROW_COUNT = 100;

export interface PreviousCall<Source, Result> {
  source: Source;
  result: Result;
}

/** An edited row is in both arrays: its old version is removed and its new version is added. */
interface RowChanges<Row> {
  removedRows: Row[];
  addedRows: Row[];
}

/** Keeps the last call and passes it to `calculateResult`, which can then update its result. */
export function memoizeIncrementally<Source extends object, Result>(
  calculateResult: (source: Source, previous?: PreviousCall<Source, Result>) => Result,
): (source: Source) => Result {
  let previous: PreviousCall<Source, Result> | undefined;

  return (source) => {
    if (!previous || previous.source !== source) {
      previous = { source, result: calculateResult(source, previous) };
    }
    return previous.result;
  };
}

/**
 * Compares by index, since a table keeps an edited row at its index and appends a new one.
 * Returns null when too many indexes differ, as after an import or a deletion.
 */
export function diffRows<Row extends object>(
  previousRows: readonly Row[],
  rows: readonly Row[],
): RowChanges<Row> | null {
  const changedIndexes: number[] = [];
  const rowCount = previousRows === rows ? 0 : Math.max(previousRows.length, rows.length);

  for (let index = 0; index < rowCount; index++) {
    if (previousRows[index] !== rows[index]) {
      changedIndexes.push(index);
    }
  }
  if (changedIndexes.length > MAX_CHANGED_ROW_COUNT) {
    return null;
  }

  return {
    removedRows: changedIndexes.flatMap((index) => previousRows[index] ?? []),
    addedRows: changedIndexes.flatMap((index) => rows[index] ?? []),
  };
}
