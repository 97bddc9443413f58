import { orderBy, uniqBy } from 'es-toolkit';
import { MINUTE_MS } from '../common/localTime';
import { memoizeByReference } from '../common/memoizeByReference';
import type { Call, CallStatus } from './schemas';

/** Bounds a call whose final webhook was lost. */
const MAX_ACTIVE_DURATIONS_MS: Partial<Record<CallStatus, number>> = {
  ringing: 2 * MINUTE_MS,
  in_progress: 30 * MINUTE_MS,
};

export function isMissedCall({ direction, status }: Pick<Call, 'direction' | 'status'>): boolean {
  return direction === 'in' && status === 'missed';
}

/** Returns the newest call first. */
export const sortCalls = memoizeByReference((calls: readonly Call[]) =>
  orderBy(calls, ['started_at'], ['desc']),
);

/** Returns the incoming calls that are ringing or in progress at `nowMs`, newest first. */
export function listActiveIncomingCalls(calls: readonly Call[], nowMs: number): Call[] {
  return sortCalls(calls).filter(({ direction, status, started_at }) => {
    const maxDurationMs = MAX_ACTIVE_DURATIONS_MS[status];
    return (
      direction === 'in' &&
      maxDurationMs !== undefined &&
      nowMs - Date.parse(started_at) < maxDurationMs
    );
  });
}

/** Returns each number's last missed call, unless it is marked returned or a later call was answered. */
export const listCallsToReturn = memoizeByReference((calls: readonly Call[]) => {
  const missedOrAnsweredCalls = sortCalls(calls).filter(
    (call) => call.phone !== null && (isMissedCall(call) || call.status === 'answered'),
  );

  return uniqBy(missedOrAnsweredCalls, (call) => call.phone).filter(
    (call) => isMissedCall(call) && call.returned_at === null,
  );
});
