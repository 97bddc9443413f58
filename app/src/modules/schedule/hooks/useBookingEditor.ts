import type { Booking, Slot } from '@domkrat/core/schedule/schemas';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useOnlineWrite } from '../../../api/useOnlineWrite';
import { useFormExit } from '../../../common/useFormExit';
import { useFormSubmit } from '../../../common/useFormSubmit';
import { useNow } from '../../../common/useNow';
import { useSession } from '../../../session/SessionContext';
import { showToast } from '../../../stores/toastStore';
import {
  convertBookingToValues,
  convertSlotToValues,
  convertValuesToFields,
  convertValuesToSlot,
  getNewBookingValues,
  type BookingFormOutput,
  type BookingFormParams,
} from '../model/bookingFormValues';
import { buildSaveBookingRequest } from '../services/scheduleRequests';
import { useBookingForm, type BookingForm } from './useBookingForm';
import { useLineReassignment } from './useLineReassignment';
import { useSchedule } from './useSchedule';
import { useSlotFormatter } from './useSlotFormatter';

interface BookingEditor {
  form: BookingForm;
  bookingId: string;
  initialBooking: Booking | undefined;
  slot: Slot;
  selectSlot: (slot: Slot) => void;
  isSending: boolean;
  submitForm: () => Promise<void>;
}

/** Edits `booking`, or creates one from `params` when it is undefined. */
export function useBookingEditor(
  params: BookingFormParams,
  booking: Booking | undefined,
): BookingEditor {
  const { store } = useSession().sync;
  const schedule = useSchedule();
  const now = useNow();
  const formatSlot = useSlotFormatter();
  const { sendWrite, isSending } = useOnlineWrite(buildSaveBookingRequest);
  const { offerReassignment } = useLineReassignment();
  const { timeZone } = schedule;

  // The form keeps the row that it opened with, so a background sync changes nothing in it.
  const [initialBooking] = useState(booking);
  const [bookingId] = useState(() => initialBooking?.id ?? randomUUID());
  const [initialValues] = useState(() =>
    initialBooking
      ? convertBookingToValues(initialBooking, timeZone)
      : getNewBookingValues(params, schedule, store.getState().tables, now),
  );
  const form = useBookingForm(initialValues);
  const exitForm = useFormExit(form.isDirty);

  async function saveBooking(values: BookingFormOutput): Promise<Booking | null> {
    const fields = convertValuesToFields(values, timeZone);
    // A new booking is in the cache when an earlier save was committed but its response was lost.
    const savedBooking = initialBooking ?? store.getState().tables.bookings.get(bookingId);

    const response = await sendWrite({ id: bookingId, fields, savedBooking });
    if (response && savedBooking) {
      await offerReassignment(savedBooking, fields.mechanic_id);
    }
    return response && response.data;
  }

  const submitForm = useFormSubmit(form.handleSubmit, saveBooking, (savedBooking) => {
    const { timeText, resourceText } = formatSlot(savedBooking);
    showToast(
      'success',
      initialBooking ? 'Запись изменена' : 'Клиент записан',
      `${timeText}\n${resourceText}`,
    );
    exitForm();
  });

  return {
    form,
    bookingId,
    initialBooking,
    slot: convertValuesToSlot(form.values, timeZone),
    selectSlot: (slot) => form.changeValues(convertSlotToValues(slot, timeZone)),
    isSending,
    submitForm,
  };
}
