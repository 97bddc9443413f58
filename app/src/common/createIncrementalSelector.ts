import type { Steps } from './steps';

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

/**
 * Keeps the last call and derives the next result from it with `updateResult`. `buildResult` runs
 * for the first call and whenever `updateResult` returns null. Use it only where a full build
 * after an edit misses a device target of `npm run benchmark`.
 */
export function createIncrementalSelector<Source extends object, Result>(
  buildResult: (source: Source) => Steps<Result>,
  updateResult: (source: Source, previous: PreviousCall<Source, Result>) => Result | null,
): (source: Source) => Steps<Result> {
  let lastCall: PreviousCall<Source, Result> | undefined;

  return function* getResultInSteps(source) {
    const previous = lastCall;
    if (previous?.source === source) {
      return previous.result;
    }

    const result = (previous && updateResult(source, previous)) ?? (yield* buildResult(source));
    // A call that finished while this build was suspended has a newer source.
    if (lastCall === previous) {
      lastCall = { source, result };
    }
    return result;
  };
}

/**
 * Compares by index, since a table keeps an edited row at its index and appends a new one.
 * Returns null when too many indexes differ, as after an import.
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
