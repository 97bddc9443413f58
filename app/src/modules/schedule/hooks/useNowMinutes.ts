import { getLocalDate, getLocalMinutes, type LocalDate } from '@domkrat/core/common/localTime';
import { useNow } from '../../../common/useNow';
import { useOrganisation } from '../../../sync/useCache';

/** Returns the minutes after midnight while `date` is today, and otherwise null. */
export function useNowMinutes(date: LocalDate): number | null {
  const timeZone = useOrganisation().time_zone;
  const now = useNow();

  return getLocalDate(now, timeZone) === date ? getLocalMinutes(now, timeZone) : null;
}
