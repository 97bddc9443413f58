import { Logger as QueueLogger } from 'graphile-worker';
import type { Logger } from 'pino';

/** Forwards the errors of graphile-worker and drops its per-job progress messages. */
export function createQueueLogger(logger: Logger): QueueLogger {
  return new QueueLogger(() => (level: string, message) => {
    if (level === 'error') {
      logger.warn(message);
    }
  });
}
