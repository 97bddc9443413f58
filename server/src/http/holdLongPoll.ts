import type { Response } from 'express';
import type { EmployeeContext } from '../context';

/** Waits for a revision above `knownRevision`, for `timeoutMs`, or until the phone disconnects. */
export async function holdLongPoll(
  { services, organisation, sessionId }: EmployeeContext,
  response: Response,
  knownRevision: number,
  timeoutMs: number,
): Promise<void> {
  if (response.closed) return;

  const abortController = new AbortController();
  const { signal } = abortController;
  // Without a reason, `abort` creates an exception with a stack trace.
  response.once('close', () => abortController.abort('closed'));

  await services.requestLimiter.runWithReservation(
    { limit: 'session_long_polls', key: sessionId },
    () =>
      services.revisionListener.waitForCommit(organisation.id, knownRevision, timeoutMs, signal),
  );
}
