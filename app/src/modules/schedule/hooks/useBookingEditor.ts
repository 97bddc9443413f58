import { listJobParts, omitBookings, sortSlots } from '@domkrat/core/schedule/jobs';
import type { Booking, Slot } from '@domkrat/core/schedule/schemas';
import { isEqual, partition } from 'es-toolkit';
import { useMemo, useState } from 'react';
import { useOnlineWrite } from '../../../api/useOnlineWrite';
import { useFormExit } from '../../../common/useFormExit';
import { useFormSubmit } from '../../../common/useFormSubmit';
import { useNow } from '../../../common/useNow';
import { useDraft, type DraftOffer } from '../../../drafts/useDraft';
import { useSession } from '../../../session/SessionContext';
import { showToast } from '../../../stores/toastStore';
import {
  bookingFormSchema,
  convertJobToValues,
  convertValuesToFields,
  convertValuesToSlot,
  type BookingFormOutput,
} from '../model/bookingFormValues';
import { planFormSlots } from '../model/formSlots';
import { getNewBookingValues, type BookingFormParams } from '../model/newBookingValues';
import { buildSaveBookingRequest } from '../services/scheduleRequests';
import { useBookingForm, type BookingForm } from './useBookingForm';
import { useLineReassignment } from './useLineReassignment';
import { useSchedule } from './useSchedule';
import { useJobFormatter } from './useSlotFormatter';

interface BookingEditor {
  form: BookingForm;
  initialBooking: Booking | undefined;
  /** The slots that saving would book. */
  slots: Slot[];
  draftOffer: DraftOffer | undefined;
  isSending: boolean;
  submitForm: () => Promise<void>;
}

/** Returns the parts that have been worked, and those that the form edits, which include the last. */
function partitionWorkedParts(parts: Booking[], now: number): [Booking[], Booking[]] {
  return partition(
    parts,
    (part) => part.order_id !== null && Date.parse(part.end) <= now && part !== parts.at(-1),
  );
}

/** Edits the job of `booking`, or creates one from `params` when it is undefined. */
export function useBookingEditor(
  params: BookingFormParams,
  booking: Booking | undefined,
): BookingEditor {
  const { store } = useSession().sync;
  const schedule = useSchedule();
  const now = useNow();
  const formatJob = useJobFormatter();
  const { sendWrite, isSending } = useOnlineWrite(buildSaveBookingRequest);
  const { offerReassignment } = useLineReassignment();
  const { timeZone } = schedule;

  // The form keeps the rows that it opened with, so a background sync changes nothing in it.
  const [initialParts] = useState(() => (booking ? listJobParts(schedule.bookings, booking) : []));
  const [[workedParts, editedParts]] = useState(() => partitionWorkedParts(initialParts, now));
  const [initialBooking, ...laterParts] = editedParts;
  const [initialValues] = useState(() =>
    initialBooking
      ? convertJobToValues(initialBooking, laterParts, schedule)
      : getNewBookingValues(params, schedule, store.getState().tables, now),
  );

  const freeSchedule = useMemo(() => omitBookings(schedule, editedParts), [schedule, editedParts]);
  const form = useBookingForm(initialValues, freeSchedule);
  const draft = useDraft({
    formName: 'booking',
    record: initialBooking,
    schema: bookingFormSchema,
    values: form.values,
    hasInput: form.isDirty,
    onRestore: form.changeValues,
  });
  const exitForm = useFormExit(form.isDirty, draft.clearDraft);

  const hasInitialTime =
    form.values.is_spread === initialValues.is_spread &&
    isEqual(
      convertValuesToSlot(form.values, timeZone),
      convertValuesToSlot(initialValues, timeZone),
    );
  const slots =
    initialBooking && hasInitialTime ? editedParts : planFormSlots(freeSchedule, form.values);

  async function saveBooking(values: BookingFormOutput): Promise<Slot[] | null> {
    // A new booking is in the cache when an earlier save was committed but its response was lost.
    const createdBooking = store.getState().tables.bookings.get(draft.id);
    const savedParts = createdBooking
      ? listJobParts(schedule.bookings, createdBooking)
      : initialParts;
    const nextSlots = createdBooking
      ? planFormSlots(omitBookings(schedule, savedParts), form.values)
      : sortSlots([...workedParts, ...slots]);

    const fields = convertValuesToFields(values, timeZone);
    const response = await sendWrite({ id: draft.id, fields, slots: nextSlots, savedParts });
    if (response) {
      await offerReassignment([
        { booking_id: response.data.id, expected_slots: savedParts, slots: nextSlots },
      ]);
    }
    return response && nextSlots.slice(workedParts.length);
  }

  const submitForm = useFormSubmit(form.handleSubmit, saveBooking, (savedSlots) => {
    const { timeText, resourceText } = formatJob(savedSlots);
    showToast(
      'success',
      initialBooking ? 'Запись изменена' : 'Клиент записан',
      `${timeText}\n${resourceText}`,
    );
    exitForm();
  });

  return { form, initialBooking, slots, draftOffer: draft.offer, isSending, submitForm };
}
