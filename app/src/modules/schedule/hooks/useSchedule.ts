import type { Employee } from '@domkrat/core/employees/schemas';
import type { Bay, Booking } from '@domkrat/core/schedule/schemas';
import { isBookableEmployee, type BookableSchedule } from '@domkrat/core/schedule/workingHours';
import { useMemo } from 'react';
import { sortByName } from '../../../common/sortByName';
import { useOrganisation, useRows } from '../../../sync/useCache';

export interface CachedSchedule extends BookableSchedule<Booking> {
  /** The employees who can be booked, sorted by name. */
  mechanics: Employee[];
  /** Without the archived ones, sorted by name. */
  bays: Bay[];
}

export function useSchedule(): CachedSchedule {
  const timeZone = useOrganisation().time_zone;
  const workingHours = useRows('working_hours');
  const absences = useRows('absences');
  const bookings = useRows('bookings');
  const employees = useRows('employees');
  const bays = useRows('bays');

  return useMemo(() => {
    const calendar = { timeZone, workingHours, absences };
    const mechanics = sortByName(employees).filter((row) => isBookableEmployee(calendar, row));
    const activeBays = sortByName(bays).filter((bay) => !bay.archived);

    return {
      ...calendar,
      bookings,
      mechanics,
      mechanicIds: mechanics.map(({ id }) => id),
      bays: activeBays,
      bayIds: activeBays.map(({ id }) => id),
    };
  }, [timeZone, workingHours, absences, bookings, employees, bays]);
}
