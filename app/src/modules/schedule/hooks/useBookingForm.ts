import type { Slot } from '@domkrat/core/schedule/schemas';
import type { BookableSchedule } from '@domkrat/core/schedule/workingHours';
import { zodResolver } from '@hookform/resolvers/zod';
import { isEqual } from 'es-toolkit';
import { useForm, useWatch, type Control, type UseFormHandleSubmit } from 'react-hook-form';
import {
  bookingFormSchema,
  convertSlotToValues,
  type BookingFormOutput,
  type BookingFormValues,
} from '../model/bookingFormValues';
import { applyDuration, applyLabourTime, assignFreeBay } from '../model/formSlots';

type Changes = Partial<BookingFormValues>;

export interface BookingForm {
  control: Control<BookingFormValues, unknown, BookingFormOutput>;
  handleSubmit: UseFormHandleSubmit<BookingFormValues, BookingFormOutput>;
  values: BookingFormValues;
  /** Without the job that is being edited. */
  schedule: BookableSchedule;
  isDirty: boolean;
  changeValues: (changes: Changes) => void;
  /** For the date, the start and the mechanic. */
  changeTime: (changes: Changes) => void;
  /** For the services and the order. */
  changeWork: (changes: Changes, labourMinutes: number) => void;
  changeDuration: (minutes: number) => void;
  selectSlot: (slot: Slot) => void;
}

export function useBookingForm(
  initialValues: BookingFormValues,
  schedule: BookableSchedule,
): BookingForm {
  const { control, handleSubmit, getValues, reset } = useForm({
    resolver: zodResolver(bookingFormSchema),
    defaultValues: initialValues,
  });
  const values = { ...initialValues, ...useWatch({ control }) };

  function changeValues(changes: Changes): void {
    reset({ ...getValues(), ...changes }, { keepDefaultValues: true });
  }

  function selectSlot(slot: Slot): void {
    const slotValues = convertSlotToValues(slot, schedule.timeZone);
    const hasNewDuration = slotValues.duration_minutes !== values.duration_minutes;

    changeValues({
      ...slotValues,
      chosen_minutes: hasNewDuration ? slotValues.duration_minutes : values.chosen_minutes,
      is_time_chosen: true,
      is_bay_chosen: slot.bay_id === null,
      is_spread: null,
    });
  }

  return {
    control,
    handleSubmit,
    values,
    schedule,
    isDirty: !isEqual(values, initialValues),
    changeValues,
    changeTime: (changes) =>
      changeValues(assignFreeBay(schedule, { ...getValues(), ...changes, is_time_chosen: true })),
    changeWork: (changes, labourMinutes) =>
      changeValues(applyLabourTime(schedule, { ...getValues(), ...changes }, labourMinutes)),
    changeDuration: (minutes) =>
      changeValues(applyDuration(schedule, { ...getValues(), chosen_minutes: minutes }, minutes)),
    selectSlot,
  };
}
