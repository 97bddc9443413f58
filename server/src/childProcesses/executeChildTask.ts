import { fileURLToPath } from 'node:url';
import type { ErrorResponse } from '@domkrat/core/api/envelope';
import { SECOND_MS } from '@domkrat/core/common/localTime';
import workerpool from 'workerpool';
import type { LimitName, Limits } from '../limits/limits';

const ENTRY_URL = new URL('serveTask.child.js', import.meta.url);
// V8 collects garbage harder near its heap limit, so that limit is below the one on the process.
const HEAP_SHARE = 0.75;

type TaskFailure = { limit: LimitName } | ErrorResponse['error'];

interface ChildTask {
  scriptUrl: string;
  input: unknown;
  limits: Limits;
}

/** Runs `task` in a new process, under its time and memory limits. */
export async function executeChildTask(
  task: ChildTask,
  onChunk: (chunk: Uint8Array) => void,
): Promise<TaskFailure | undefined> {
  const { limits } = task;
  const heapMegabytes = Math.floor(limits.parser_memory_megabytes * HEAP_SHARE);
  // A process serves one task, because an idle one would keep its peak memory.
  const pool = workerpool.pool(fileURLToPath(ENTRY_URL), {
    workerType: 'process',
    maxWorkers: 1,
    forkOpts: {
      execArgv: [`--max-old-space-size=${heapMegabytes}`],
      env: {},
      serialization: 'advanced',
      silent: true,
    },
  });

  try {
    return await pool
      .exec<(...args: unknown[]) => TaskFailure | undefined>('runTask', [task], { on: onChunk })
      .timeout(limits.parser_seconds * SECOND_MS);
  } catch (error) {
    if (error instanceof workerpool.Promise.TimeoutError) return { limit: 'parser_seconds' };
    // V8 aborts at its heap limit, and the memory watchdog kills the process.
    if (error instanceof workerpool.TerminateError && /SIG(ABRT|TRAP|KILL)/.test(error.message)) {
      return { limit: 'parser_memory_megabytes' };
    }
    throw error;
  } finally {
    await pool.terminate(true);
  }
}
