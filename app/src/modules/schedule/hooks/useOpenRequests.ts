import { formatDateTime, formatTime } from '@domkrat/core/common/dateFormat';
import { getLocalDate } from '@domkrat/core/common/localTime';
import { formatCount } from '@domkrat/core/common/numberFormat';
import { isOpenRequest } from '@domkrat/core/onlineBooking/requests';
import { compareByStart } from '@domkrat/core/schedule/bookings';
import { getJobId } from '@domkrat/core/schedule/jobs';
import type { Booking } from '@domkrat/core/schedule/schemas';
import { useMemo } from 'react';
import { useNow, useToday } from '../../../common/useNow';
import { useOrganisation, useRows } from '../../../sync/useCache';

/** Returns the online requests that await a decision, earliest first. */
export function useOpenRequests(): Booking[] {
  const bookings = useRows('bookings');
  const now = useNow();

  return useMemo(
    () =>
      bookings
        .filter((booking) => isOpenRequest(booking, now) && booking.id === getJobId(booking))
        .sort(compareByStart),
    [bookings, now],
  );
}

/** `Заявка с сайта на 15:00` for one request, and otherwise their count. */
export function useRequestSummary(requests: readonly Booking[]): string {
  const timeZone = useOrganisation().time_zone;
  const today = useToday();
  const [request] = requests;

  if (!request || requests.length > 1) {
    return `${formatCount(requests.length, ['заявка', 'заявки', 'заявок'])} с сайта`;
  }

  const { start } = request;
  const startText =
    getLocalDate(start, timeZone) === today
      ? formatTime(start, timeZone)
      : formatDateTime(start, timeZone, today);
  return `Заявка с сайта на ${startText}`;
}
