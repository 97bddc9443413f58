import { getDayStart, getLocalDate, type LocalDate } from '@domkrat/core/common/localTime';
import type { Slot } from '@domkrat/core/schedule/schemas';
import { suggestHourlySlots } from '@domkrat/core/schedule/slotSuggestions';
import { useState } from 'react';
import { useNow, useToday } from '../../../common/useNow';
import { useSchedule } from './useSchedule';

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
}

/** A past `initialDate` is replaced by today. */
export function useSlotSearch(
  initialDurationMinutes: number,
  initialDate: LocalDate,
  ignoredBookingId: string | undefined,
): SlotSearch {
  const schedule = useSchedule();
  const now = useNow();
  const today = useToday();
  const [durationMinutes, setDurationMinutes] = useState(initialDurationMinutes);
  const [selectedDate, setSelectedDate] = useState(initialDate);
  const [mechanicFilter, setMechanicFilter] = useState(ANY_RESOURCE);
  const [bayFilter, setBayFilter] = useState<string | null>(ANY_RESOURCE);
  const { mechanicIds, bays, timeZone } = schedule;

  const date = selectedDate > today ? selectedDate : today;
  const slots = suggestHourlySlots(schedule, {
    durationMinutes,
    earliestStart: Math.max(now, getDayStart(date, timeZone).getTime()),
    mechanicIds: mechanicFilter === ANY_RESOURCE ? mechanicIds : [mechanicFilter],
    bayIds: bays.map(({ id }) => id).filter((id) => bayFilter === ANY_RESOURCE || id === bayFilter),
    ignoredBookingId,
  });
  const slotDate = slots[0] && getLocalDate(slots[0].start, timeZone);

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
  };
}
