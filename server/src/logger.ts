import { DrizzleQueryError } from 'drizzle-orm';
import { pino, type Logger } from 'pino';

interface SerializedError {
  type: string;
  message: string;
  code?: unknown;
  stack?: string[];
}

/** Omits query parameters, which Drizzle puts in `message` and `stack`, and nested objects. */
export function serializeError(error: unknown): SerializedError {
  if (!(error instanceof Error)) {
    return { type: typeof error, message: String(error) };
  }

  const stack = error.stack?.split('\n').filter((line) => line.startsWith('    at '));
  if (error instanceof DrizzleQueryError) {
    const { code } = serializeError(error.cause);
    return { type: 'DrizzleQueryError', message: `Query failed: ${error.query}`, code, stack };
  }

  return { type: error.name, message: error.message, code: Reflect.get(error, 'code'), stack };
}

/** Log an error under the `error` key, so that `serializeError` applies. */
export function createLogger(level: string): Logger {
  return pino({ level, serializers: { error: serializeError } });
}

/** Reports the failure of an entry point as one message. */
export function exitWithError(error: unknown): never {
  console.error(serializeError(error).message);
  process.exit(1);
}
