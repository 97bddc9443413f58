import { delay } from 'es-toolkit';

/** The search keys of this many rows take a few milliseconds. */
const ROWS_PER_STEP = 200;
/** Half of a frame. */
const TIME_SLICE_MS = 8;

/** A computation that yields wherever it can be suspended. */
export type Steps<Result> = Generator<void, Result, void>;

export function* forEachInSteps<Row>(
  rows: readonly Row[],
  visitRow: (row: Row) => void,
): Steps<void> {
  for (let start = 0; start < rows.length; start += ROWS_PER_STEP) {
    rows.slice(start, start + ROWS_PER_STEP).forEach(visitRow);
    yield;
  }
}

export function* mapInSteps<Row, Result>(
  rows: readonly Row[],
  mapRow: (row: Row, index: number) => Result,
): Steps<Result[]> {
  const results: Result[] = [];
  yield* forEachInSteps(rows, (row) => results.push(mapRow(row, results.length)));
  return results;
}

/** Runs all steps synchronously. */
export function runSteps<Result>(steps: Steps<Result>): Result {
  let step = steps.next();
  while (!step.done) {
    step = steps.next();
  }
  return step.value;
}

/** Yields to the event loop between time slices. Rejects when `signal` is aborted. */
export async function runStepsInBackground(
  steps: Steps<unknown>,
  signal: AbortSignal,
): Promise<void> {
  let sliceEndTime = 0;

  do {
    if (Date.now() >= sliceEndTime) {
      await delay(0, { signal });
      sliceEndTime = Date.now() + TIME_SLICE_MS;
    }
  } while (!steps.next().done);
}
