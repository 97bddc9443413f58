import { fileURLToPath } from 'node:url';
import { deserialize } from 'node:v8';
import type { ErrorResponse } from '@domkrat/core/api/envelope';
import { SECOND_MS } from '@domkrat/core/common/localTime';
import workerpool from 'workerpool';
import type { TenantContext } from '../context';
import { ValidationError } from '../errors';
import { LimitError } from '../limits/LimitError';
import type { LimitName, Limits } from '../limits/limits';

// V8 collects garbage harder near its heap limit, so that limit is below the one on the process.
const HEAP_SHARE = 0.75;

type TaskFailure = { limit: LimitName } | ErrorResponse['error'];

async function executeTask(
  scriptUrl: URL,
  input: unknown,
  limits: Limits,
  onChunk: (chunk: Uint8Array) => void,
): Promise<TaskFailure | undefined> {
  const heapMegabytes = Math.floor(limits.parser_memory_megabytes * HEAP_SHARE);
  // A process serves one task, because an idle one would keep its peak memory.
  const pool = workerpool.pool(fileURLToPath(scriptUrl), {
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
      .exec<(...args: unknown[]) => TaskFailure | undefined>('runTask', [input, limits], {
        on: onChunk,
      })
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

/**
 * Runs a `*.child.js` script, which calls `serveTask`, under the parser limits and returns the
 * chunks that it yields. Such scripts are JavaScript because the child has no TypeScript loader.
 * build.js emits them beside the bundle, so `new URL('name.child.js', import.meta.url)` finds one.
 */
export function runChildProcess<Chunk>(
  { services, organisation }: TenantContext,
  scriptUrl: URL,
  input: unknown,
): Promise<Chunk[]> {
  const { limits } = services.settings;

  return services.childProcessQueue.runTask(organisation.id, async () => {
    const chunks: Chunk[] = [];
    const failure = await executeTask(scriptUrl, input, limits, (chunk) => {
      chunks.push(deserialize(chunk) as Chunk);
    });
    if (!failure) {
      return chunks;
    }

    throw 'limit' in failure
      ? new LimitError(limits, { status: 413, code: 'spreadsheet_too_large', limit: failure.limit })
      : new ValidationError(failure.code, failure.message, failure.details);
  });
}
