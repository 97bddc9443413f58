import { zodResolver } from '@hookform/resolvers/zod';
import { isEqual } from 'es-toolkit';
import { useForm, useWatch, type Control, type UseFormHandleSubmit } from 'react-hook-form';
import {
  bookingFormSchema,
  type BookingFormOutput,
  type BookingFormValues,
} from '../model/bookingFormValues';

export interface BookingForm {
  control: Control<BookingFormValues, unknown, BookingFormOutput>;
  handleSubmit: UseFormHandleSubmit<BookingFormValues, BookingFormOutput>;
  values: BookingFormValues;
  isDirty: boolean;
  changeValues: (changes: Partial<BookingFormValues>) => void;
}

export function useBookingForm(initialValues: BookingFormValues): BookingForm {
  const { control, handleSubmit, getValues, reset } = useForm({
    resolver: zodResolver(bookingFormSchema),
    defaultValues: initialValues,
  });
  const values = { ...initialValues, ...useWatch({ control }) };

  return {
    control,
    handleSubmit,
    values,
    isDirty: !isEqual(values, initialValues),
    changeValues: (changes) => reset({ ...getValues(), ...changes }, { keepDefaultValues: true }),
  };
}
