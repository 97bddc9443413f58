import { DrizzleQueryError } from 'drizzle-orm';
import { pino, type Logger } from 'pino';

interface SerializedError {
  type: string;
  message: string;
  code?: unknown;
  stack?: string[];
}

// Other programs quote their input in errors, as an SMTP server does with a rejected recipient.
const SENSITIVE_TEXT_PATTERNS = {
  url: /\b[a-z]+:\/\/\S+/g,
  email: /[\w.+-]{1,64}@[\w-]+\.[\w.-]+/g,
  phone: /(?<![\w-])\+?\d{11,15}\b/g,
};

function redactText(text: string): string {
  return Object.entries(SENSITIVE_TEXT_PATTERNS).reduce(
    (redactedText, [name, pattern]) => redactedText.replace(pattern, `[${name}]`),
    text,
  );
}

/** Omits query parameters, which Drizzle puts in `message` and `stack`, and nested objects. */
export function serializeError(error: unknown): SerializedError {
  if (!(error instanceof Error)) {
    return { type: typeof error, message: redactText(String(error)) };
  }

  const stack = error.stack?.split('\n').filter((line) => line.startsWith('    at '));
  if (error instanceof DrizzleQueryError) {
    const { code } = serializeError(error.cause);
    return { type: 'DrizzleQueryError', message: `Query failed: ${error.query}`, code, stack };
  }

  return {
    type: error.name,
    message: redactText(error.message),
    code: Reflect.get(error, 'code'),
    stack,
  };
}

/** Log an error under the `error` key, so that `serializeError` applies. */
export function createLogger(level: string): Logger {
  return pino({ level, serializers: { error: serializeError } });
}

/** Reports the failure of an entry point as one message. */
export function exitWithError(error: unknown): never {
  const { message, code } = serializeError(error);
  console.error(typeof code === 'string' ? `${code}: ${message}` : message);
  process.exit(1);
}
