import { once } from 'node:events';
import { Worker } from 'node:worker_threads';
import { MINUTE_MS } from '@domkrat/core/common/localTime';

const WORKER_TIMEOUT_MS = MINUTE_MS;
const RESOURCE_LIMITS = { maxOldGenerationSizeMb: 512, maxYoungGenerationSizeMb: 16 };

/**
 * Runs a script of this directory in a worker thread and returns its message. The scripts are
 * JavaScript because a worker thread has no TypeScript loader; build.js emits them beside the bundle.
 */
export async function runWorker<Result>(
  scriptName: 'readWorker.js' | 'writeWorker.js',
  workerData: unknown,
): Promise<Result> {
  const worker = new Worker(new URL(scriptName, import.meta.url), {
    workerData,
    execArgv: [],
    resourceLimits: RESOURCE_LIMITS,
  });

  try {
    const signal = AbortSignal.timeout(WORKER_TIMEOUT_MS);
    const [result] = (await once(worker, 'message', { signal })) as [Result];
    return result;
  } finally {
    await worker.terminate();
  }
}

/** True when `runWorker` stopped the thread at its memory limit or its timeout. */
export function isWorkerLimitError(error: unknown): boolean {
  return (
    error instanceof Error &&
    'code' in error &&
    (error.code === 'ERR_WORKER_OUT_OF_MEMORY' || error.code === 'ABORT_ERR')
  );
}
