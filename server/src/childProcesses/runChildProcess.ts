import { deserialize } from 'node:v8';
import type { TenantContext } from '../context';
import { ValidationError } from '../errors';
import { LimitError } from '../limits/LimitError';

/**
 * Runs a `*.child.js` script, which exports a generator, under the parser limits and returns the
 * chunks that it yields. Such scripts are JavaScript because the child has no TypeScript loader.
 * build.js emits them beside the bundle, so `new URL('name.child.js', import.meta.url)` finds one.
 */
export function runChildProcess<Chunk>(
  { services, organisation }: TenantContext,
  scriptUrl: URL,
  input: unknown,
): Promise<Chunk[]> {
  const { limits } = services.settings;
  const task = { scriptUrl: scriptUrl.href, input, limits };

  return services.childProcessQueue.runTask(organisation.id, async () => {
    const chunks: Chunk[] = [];
    const failure = await services.executeChildTask(task, (chunk) => {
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
