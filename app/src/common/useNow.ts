import { formatDateTime } from '@domkrat/core/common/dateFormat';
import {
  getLocalDate,
  SECOND_MS,
  type Instant,
  type LocalDate,
} from '@domkrat/core/common/localTime';
import { useCallback, useEffect, useState } from 'react';
import { useOrganisation, useSyncState } from '../sync/useCache';

/** Returns the server's time in epoch milliseconds, updated every `intervalMs`. */
export function useNow(intervalMs = 30 * SECOND_MS): number {
  const clockOffsetMs = useSyncState((state) => state.cache.clockOffsetMs);
  const [deviceTime, setDeviceTime] = useState(Date.now);

  useEffect(() => {
    const timer = setInterval(() => setDeviceTime(Date.now()), intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs]);

  return deviceTime + clockOffsetMs;
}

/** Returns the current date in the organisation's time zone. */
export function useToday(): LocalDate {
  return getLocalDate(useNow(), useOrganisation().time_zone);
}

/** Returns a function that formats as `15 января, 14:30` in the organisation's time zone. */
export function useDateTimeFormatter(): (instant: Instant) => string {
  const { time_zone } = useOrganisation();
  const today = useToday();

  return useCallback((instant) => formatDateTime(instant, time_zone, today), [time_zone, today]);
}
