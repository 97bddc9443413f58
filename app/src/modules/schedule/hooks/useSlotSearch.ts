import { getDayStart, getLocalDate, type LocalDate } from '@domkrat/core/common/localTime';
import type { Slot } from '@domkrat/core/schedule/schemas';
import { roundUpToGrid } from '@domkrat/core/schedule/slotSearch';
import { suggestHourlySlots } from '@domkrat/core/schedule/slotSuggestions';
import { listSpreadPlans } from '@domkrat/core/schedule/spreadJob';
import type { BookableSchedule } from '@domkrat/core/schedule/workingHours';
import { useState } from 'react';
import { useNow, useToday } from '../../../common/useNow';

export const ANY_RESOURCE = 'any';

interface SlotSearch {
  durationMinutes: number;
  setDurationMinutes: (minutes: number) => void;
  date: LocalDate;
  setSelectedDate: (date: LocalDate) => void;
  /** A mechanic id or `ANY_RESOURCE`. */
  mechanicFilter: string;
  setMechanicFilter: (filter: string) => void;
  /** A bay id, `ANY_RESOURCE`, or null when no bay is needed. */
  bayFilter: string | null;
  setBayFilter: (filter: string | null) => void;
  slots: Slot[];
  /** The date of `slots`, which is later than `date` when that day has none. */
  slotDate: LocalDate | undefined;
  /** For a job that fits no single slot: its parts for each mechanic. */
  spreadPlans: Slot[][];
}

export interface SlotFilter {
  durationMinutes: number;
  /** A past date is replaced by today. */
  date: LocalDate;
  mechanicId?: string;
}

export function useSlotSearch(schedule: BookableSchedule, initialFilter: SlotFilter): SlotSearch {
  const { timeZone } = schedule;
  const now = useNow();
  const today = useToday();
  const [durationMinutes, setDurationMinutes] = useState(initialFilter.durationMinutes);
  const [selectedDate, setSelectedDate] = useState(initialFilter.date);
  const [mechanicFilter, setMechanicFilter] = useState(
    schedule.mechanicIds.find((id) => id === initialFilter.mechanicId) ?? ANY_RESOURCE,
  );
  const [bayFilter, setBayFilter] = useState<string | null>(ANY_RESOURCE);

  const date = selectedDate > today ? selectedDate : today;
  const mechanicIds = mechanicFilter === ANY_RESOURCE ? schedule.mechanicIds : [mechanicFilter];
  const query = {
    durationMinutes,
    earliestStart: roundUpToGrid(Math.max(now, getDayStart(date, timeZone).getTime())),
    bayIds: schedule.bayIds.filter((id) => bayFilter === ANY_RESOURCE || id === bayFilter),
  };
  const slots = suggestHourlySlots(schedule, { ...query, mechanicIds });
  const slotDate = slots[0] && getLocalDate(slots[0].start, timeZone);
  const spreadPlans = slots.length > 0 ? [] : listSpreadPlans(schedule, mechanicIds, query);

  return {
    durationMinutes,
    setDurationMinutes,
    date,
    setSelectedDate,
    mechanicFilter,
    setMechanicFilter,
    bayFilter,
    setBayFilter,
    slots,
    slotDate,
    spreadPlans,
  };
}
