import type { Steps } from './steps';

/** Above this number of changed rows, a full build is faster than an update. */
const MAX_CHANGED_ROW_COUNT = 100;

export interface PreviousCall<Source, Result> {
  source: Source;
  result: Result;
}

/** An edited row is in both arrays: its old version is removed and its new version is added. */
export interface RowChanges<Row> {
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
 * Compares by identity in one pass, since a table keeps the order of its unchanged rows.
 * Returns null when too many rows differ, as after an import.
 */
export function diffRows<Row extends object>(
  previousRows: readonly Row[],
  rows: readonly Row[],
): RowChanges<Row> | null {
  const removedRows: Row[] = [];
  const addedRanges: Row[][] = [];
  if (previousRows === rows) {
    return { removedRows, addedRows: [] };
  }

  let index = 0;
  for (let previousIndex = 0; previousIndex < previousRows.length; previousIndex++) {
    const row = previousRows[previousIndex] as Row;
    if (row === rows[index]) {
      index += 1;
      continue;
    }

    const laterIndex = rows.indexOf(row, index);
    if (laterIndex === -1) {
      removedRows.push(row);
      if (removedRows.length > MAX_CHANGED_ROW_COUNT) return null;
    } else {
      addedRanges.push(rows.slice(index, laterIndex));
      index = laterIndex + 1;
    }
  }

  const addedRows = [...addedRanges, rows.slice(index)].flat();
  return addedRows.length > MAX_CHANGED_ROW_COUNT ? null : { removedRows, addedRows };
}
