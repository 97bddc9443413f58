import type { SyncState } from './syncState';

/** The device's clock corrected by its offset, and never before the last server time seen. */
export function estimateServerTime({ cache, lastServerTime }: SyncState): string {
  const lowerBound = lastServerTime ? Date.parse(lastServerTime) : 0;
  return new Date(Math.max(Date.now() + cache.clockOffsetMs, lowerBound)).toISOString();
}
