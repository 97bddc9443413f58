import { findConflictingBooking, listDayBookings } from '@domkrat/core/schedule/bookings';
import { listCandidateBayIds } from '@domkrat/core/schedule/jobs';
import type { Slot } from '@domkrat/core/schedule/schemas';
import { findJobSlots, spreadJob } from '@domkrat/core/schedule/spreadJob';
import {
  DEFAULT_HOURS,
  getWorkingRange,
  type BookableSchedule,
} from '@domkrat/core/schedule/workingHours';
import { compact, intersection, union } from 'es-toolkit';
import {
  convertSlotToValues,
  convertValuesToSlot,
  DEFAULT_DURATION_MINUTES,
  type BookingFormValues,
  type SlotValues,
} from './bookingFormValues';

function isLongerThanWorkingDay(schedule: BookableSchedule, values: SlotValues): boolean {
  const { start, end } =
    getWorkingRange(schedule, values.mechanic_id, values.date) ?? DEFAULT_HOURS;
  return values.duration_minutes > end - start;
}

function isPastWorkingDay(schedule: BookableSchedule, values: SlotValues): boolean {
  const range = getWorkingRange(schedule, values.mechanic_id, values.date);
  return range !== null && values.start_minutes + values.duration_minutes > range.end;
}

/** Returns the job spread over the mechanic's free time from the chosen start. */
export function spreadFormJob(schedule: BookableSchedule, values: SlotValues): Slot[] | null {
  return spreadJob(schedule, values.mechanic_id, {
    durationMinutes: values.duration_minutes,
    earliestStart: Date.parse(convertValuesToSlot(values, schedule.timeZone).start),
    bayIds: listCandidateBayIds(schedule, values.bay_id),
  });
}

/** Returns the slots that the form saves. */
export function planFormSlots(schedule: BookableSchedule, values: BookingFormValues): Slot[] {
  const slot = convertValuesToSlot(values, schedule.timeZone);

  if (values.is_spread ?? isLongerThanWorkingDay(schedule, values)) {
    return spreadFormJob(schedule, values) ?? [slot];
  }
  if (values.is_spread === null && isPastWorkingDay(schedule, values)) {
    const slots = spreadFormJob(schedule, values);
    return slots?.[0]?.start === slot.start ? slots : [slot];
  }
  return [slot];
}

/** Unless the user chose the bay, selects a free one: the current, the mechanic's own, then any. */
export function assignFreeBay(
  schedule: BookableSchedule,
  values: BookingFormValues,
): BookingFormValues {
  if (values.is_bay_chosen) {
    return values;
  }

  const ownBayIds = listDayBookings(schedule.bookings, values.date, schedule.timeZone)
    .filter(({ mechanic_id }) => mechanic_id === values.mechanic_id)
    .map(({ bay_id }) => bay_id);
  const bayIds = union(
    intersection(compact([values.bay_id, ...ownBayIds]), schedule.bayIds),
    schedule.bayIds,
  );

  const isBayFree = (slot: Slot): boolean =>
    !findConflictingBooking(schedule.bookings, { ...slot, mechanic_id: '' });
  const bay_id = bayIds.find((id) =>
    planFormSlots(schedule, { ...values, bay_id: id }).every(isBayFree),
  );

  return { ...values, bay_id: bay_id ?? null };
}

/** Unless the user chose the time, also moves the job to the nearest slot that fits it. */
export function applyDuration(
  schedule: BookableSchedule,
  values: BookingFormValues,
  durationMinutes: number,
): BookingFormValues {
  const mechanicIds = values.order_id
    ? [values.mechanic_id]
    : union([values.mechanic_id], schedule.mechanicIds);
  const slots = values.is_time_chosen
    ? undefined
    : findJobSlots(schedule, mechanicIds, {
        durationMinutes,
        earliestStart: Date.parse(convertValuesToSlot(values, schedule.timeZone).start),
        bayIds: values.is_bay_chosen ? compact([values.bay_id]) : schedule.bayIds,
      });
  const slotValues = slots?.[0] && convertSlotToValues(slots[0], schedule.timeZone);

  return assignFreeBay(schedule, { ...values, ...slotValues, duration_minutes: durationMinutes });
}

/** Sets the duration from the work's labour time, but never below a chosen one. */
export function applyLabourTime(
  schedule: BookableSchedule,
  values: BookingFormValues,
  labourMinutes: number,
): BookingFormValues {
  const defaultMinutes = Math.min(values.duration_minutes, DEFAULT_DURATION_MINUTES);
  return applyDuration(
    schedule,
    values,
    Math.max(values.chosen_minutes, labourMinutes) || defaultMinutes,
  );
}
