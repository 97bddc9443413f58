// The child's side of runChildProcess.ts.
import { serialize } from 'node:v8';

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

/**
 * Runs the default export of the script at `scriptUrl`, a generator that takes `input` and `limits`,
 * and returns its failure. The server deserialises a chunk without yielding to other requests, so a
 * large result must be yielded as many chunks.
 */
export async function runChildTask({ scriptUrl, input, limits }, onChunk) {
  const { default: generateChunks } = await import(scriptUrl);

  try {
    let byteCount = 0;
    for await (const chunk of generateChunks(input, limits)) {
      const bytes = serialize(chunk);
      byteCount += bytes.length;
      assertWithinLimit(limits, 'inflated_megabytes', byteCount / BYTES_PER_MEGABYTE);
      onChunk(bytes);
    }
    return undefined;
  } catch (error) {
    // `instanceof` would fail in the build, where each script has its own copy of TaskError.
    if (error.failure) return error.failure;
    throw error;
  }
}
