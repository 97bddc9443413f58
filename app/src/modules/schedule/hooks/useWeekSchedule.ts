import { addDays, getDayStart, getWeekStart, type LocalDate } from '@domkrat/core/common/localTime';
import { listActiveBookings } from '@domkrat/core/schedule/bookings';
import { CACHE_RETENTION_DAYS } from '@domkrat/core/sync/schemas';
import { difference, uniq } from 'es-toolkit';
import { useMemo } from 'react';
import { useServerQuery } from '../../../api/useServerQuery';
import { useToday } from '../../../common/useNow';
import { useTable } from '../../../sync/useCache';
import { buildListBookingsRequest } from '../services/scheduleRequests';
import { useSchedule, type CachedSchedule } from './useSchedule';

interface WeekScheduleQuery {
  data: CachedSchedule | undefined;
  error: unknown;
  refetch: () => unknown;
}

/**
 * Returns the schedule for the week of `date`, loading it from the server when it precedes the
 * cached range. `mechanics` also holds each former employee who has a booking in that week.
 */
export function useWeekSchedule(date: LocalDate): WeekScheduleQuery {
  const schedule = useSchedule();
  const employees = useTable('employees');
  const weekStart = getWeekStart(date);
  const isCached = weekStart > addDays(useToday(), -CACHE_RETENTION_DAYS);

  const {
    data: loadedBookings,
    error,
    refetch,
  } = useServerQuery(buildListBookingsRequest(weekStart, addDays(weekStart, 6)), {
    enabled: !isCached,
  });
  const bookings = isCached ? schedule.bookings : loadedBookings;

  const data = useMemo(() => {
    if (!bookings) {
      return undefined;
    }

    const bookedEmployees = listActiveBookings(bookings, {
      start: getDayStart(weekStart, schedule.timeZone).getTime(),
      end: getDayStart(addDays(weekStart, 7), schedule.timeZone).getTime(),
    }).flatMap((booking) => employees.get(booking.mechanic_id) ?? []);
    const formerMechanics = difference(uniq(bookedEmployees), schedule.mechanics).map(
      (employee) => ({ ...employee, active: false }),
    );
    const mechanics = [...schedule.mechanics, ...formerMechanics];

    return { ...schedule, bookings, mechanics };
  }, [schedule, bookings, employees, weekStart]);

  return { data, error, refetch };
}
