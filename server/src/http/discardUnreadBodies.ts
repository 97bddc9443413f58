// Many clients read the response only after they have sent the whole body, so closing the connection
// would hide a 401, 413 or 429 from them. Node discards such bodies itself, but reads up to 2 MB of
// each in every iteration of the event loop, and each statement of another request waits for that.
import { setImmediate } from 'node:timers/promises';
import { SECOND_MS } from '@domkrat/core/common/localTime';
import { Mutex } from 'async-mutex';
import type { Request, RequestHandler } from 'express';
import type { Services } from '../services';

/** The time for which a client can read its response before the connection is reset. */
const CLOSE_DELAY_MS = 2 * SECOND_MS;

/** Reads one chunk for each iteration of the event loop. Rejects if the body stalls or is aborted. */
async function discardBody(request: Request, mutex: Mutex, idleTimeoutMs: number): Promise<void> {
  const { socket } = request;
  const abortRequest = (): void => void request.destroy();
  const idleTimer = setTimeout(abortRequest, idleTimeoutMs);
  const chunks = request[Symbol.asyncIterator]();
  socket.once('close', abortRequest);

  try {
    while (!(await chunks.next()).done) {
      await mutex.runExclusive(() => setImmediate());
      idleTimer.refresh();
    }
  } finally {
    clearTimeout(idleTimer);
    socket.off('close', abortRequest);
  }
}

function scheduleClose(request: Request): void {
  setTimeout(() => {
    if (!request.complete) request.destroy();
  }, CLOSE_DELAY_MS).unref();
}

/** Discards up to `address_discarded_bodies` bodies of answered requests, and reads no others. */
export function discardUnreadBodies({ settings, requestLimiter }: Services): RequestHandler {
  const mutex = new Mutex();

  return (request, response, next) => {
    response.prependOnceListener('finish', () => {
      if (request.complete) return;

      // Node's own listener, which runs next, skips a request that has been read.
      request.read();
      requestLimiter
        .runWithReservation({ limit: 'address_discarded_bodies', key: request.ip ?? '' }, () =>
          discardBody(request, mutex, settings.limits.body_seconds * SECOND_MS),
        )
        .catch(() => scheduleClose(request));
    });
    next();
  };
}
