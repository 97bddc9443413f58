import { setImmediate } from 'node:timers/promises';
import { chunk } from 'es-toolkit';

// Every statement of a concurrent request waits for one batch.
const BATCH_SIZE = 10;

/** Yields to the event loop after each batch, so that a long list delays no other request. */
export async function processInBatches<Value>(
  values: readonly Value[],
  processValue: (value: Value) => void,
): Promise<void> {
  for (const batch of chunk(values, BATCH_SIZE)) {
    batch.forEach((value) => processValue(value));
    await setImmediate();
  }
}

export async function mapInBatches<Value, Result>(
  values: readonly Value[],
  mapValue: (value: Value) => Result,
): Promise<Result[]> {
  const results: Result[] = [];
  await processInBatches(values, (value) => results.push(mapValue(value)));
  return results;
}
