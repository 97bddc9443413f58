// The child's side of runChildProcess.ts.
import { once } from 'node:events';
import { serialize } from 'node:v8';
import { Worker } from 'node:worker_threads';
import workerpool from 'workerpool';

export const BYTES_PER_MEGABYTE = 1024 * 1024;

/** `failure` is `{ code, message, details }` for a 422, or `{ limit }` for a 413. */
export class TaskError extends Error {
  constructor(failure) {
    super(failure.message ?? `Limit ${failure.limit} is exceeded`);
    this.failure = failure;
  }
}

export function assertWithinLimit(limits, limit, value) {
  if (value > limits[limit]) {
    throw new TaskError({ limit });
  }
}

async function startMemoryWatchdog(limits) {
  const watchdog = new Worker(new URL('memoryWatchdog.child.js', import.meta.url), {
    workerData: { maxByteCount: limits.parser_memory_megabytes * BYTES_PER_MEGABYTE },
  });
  await once(watchdog, 'online');
}

/**
 * `generateChunks(input, limits)` is a generator. The server deserialises a chunk without yielding
 * to other requests, so a large result must be yielded as many chunks.
 */
export function serveTask(generateChunks) {
  async function runTask(input, limits) {
    await startMemoryWatchdog(limits);

    try {
      let byteCount = 0;
      for await (const chunk of generateChunks(input, limits)) {
        const bytes = serialize(chunk);
        byteCount += bytes.length;
        assertWithinLimit(limits, 'inflated_megabytes', byteCount / BYTES_PER_MEGABYTE);
        workerpool.workerEmit(bytes);
      }
      return undefined;
    } catch (error) {
      if (error instanceof TaskError) return error.failure;
      throw error;
    }
  }

  workerpool.worker({ runTask });
}
