import type { Booking } from '@domkrat/core/schedule/schemas';
import { randomUUID } from 'expo-crypto';
import { useState, type ReactNode } from 'react';
import { useOnlineWrite } from '../../../api/legacy/useOnlineWrite';
import { useServerQuery } from '../../../api/legacy/useServerQuery';
import { useFormExit } from '../../../common/useFormExit';
import { useFormSubmit } from '../../../common/useFormSubmit';
import { useNow } from '../../../common/useNow';
import { useRouteParams } from '../../../navigation/routeParams';
import { useSession } from '../../../session/SessionContext';
import { showToast } from '../../../stores/toastStore';
import { useRow } from '../../../sync/useCache';
import { Button, FormTextField, QueryContent, ScrollContent, StackScreen } from '../../../ui';
import { ServicesField } from '../components/form/ServicesField';
import { SlotAvailability } from '../components/form/SlotAvailability';
import { SlotFields } from '../components/form/SlotFields';
import { SubjectFields } from '../components/form/SubjectFields';
import { useBookingForm } from '../hooks/useBookingForm';
import { useLineReassignment } from '../hooks/useLineReassignment';
import { useSchedule } from '../hooks/useSchedule';
import { useSlotFormatter } from '../hooks/useSlotFormatter';
import {
  convertBookingToValues,
  convertSlotToValues,
  convertValuesToFields,
  convertValuesToSlot,
  getNewBookingValues,
  pickBookingChanges,
  type BookingFormOutput,
  type BookingFormParams,
} from '../model/bookingFormValues';
import { buildCreateBookingRequest, buildUpdateBookingRequest } from '../services/scheduleRequests';

function BookingEditor(props: { params: BookingFormParams; booking?: Booking }): ReactNode {
  const { store } = useSession().sync;
  const schedule = useSchedule();
  const now = useNow();
  const formatSlot = useSlotFormatter();
  const { sendWrite, isSending } = useOnlineWrite<Booking>();
  const { offerReassignment } = useLineReassignment();
  const { timeZone } = schedule;

  // The form keeps the row that it opened with, so a background sync changes nothing in it.
  const [initialBooking] = useState(props.booking);
  const [bookingId] = useState(() => initialBooking?.id ?? randomUUID());
  const [initialValues] = useState(() =>
    initialBooking
      ? convertBookingToValues(initialBooking, timeZone)
      : getNewBookingValues(props.params, schedule, store.getState().tables, now),
  );
  const form = useBookingForm(initialValues);
  const exitForm = useFormExit(form.isDirty);

  async function saveBooking(values: BookingFormOutput): Promise<Booking | null> {
    const fields = convertValuesToFields(values, timeZone);
    // A new booking is in the cache when an earlier save was committed but its response was lost.
    const savedBooking = initialBooking ?? store.getState().tables.bookings.get(bookingId);

    const response = await sendWrite(
      savedBooking
        ? buildUpdateBookingRequest(bookingId, pickBookingChanges(fields, savedBooking))
        : buildCreateBookingRequest({ ...fields, id: bookingId }),
    );
    if (response && savedBooking) {
      await offerReassignment(savedBooking, fields.mechanic_id);
    }
    return response && response.data;
  }

  const submitForm = useFormSubmit(form.handleSubmit, saveBooking, (booking) => {
    const { timeText, resourceText } = formatSlot(booking);
    showToast(
      'success',
      initialBooking ? 'Запись изменена' : 'Клиент записан',
      `${timeText}\n${resourceText}`,
    );
    exitForm();
  });

  const footer = (
    <>
      <SlotAvailability
        slot={convertValuesToSlot(form.values, timeZone)}
        bookingId={bookingId}
        onSelectAlternative={(slot) => form.changeValues(convertSlotToValues(slot, timeZone))}
      />
      <Button
        label={initialBooking ? 'Сохранить' : 'Записать'}
        size="large"
        isLoading={isSending}
        onPress={submitForm}
      />
    </>
  );

  return (
    <StackScreen title={initialBooking ? 'Запись' : 'Новая запись'} footer={footer}>
      <ScrollContent isRefreshable={false}>
        <SubjectFields form={form} isLocked={initialBooking?.status === 'arrived'} />
        {form.values.order_id === null && <ServicesField form={form} />}
        <SlotFields form={form} bookingId={bookingId} />
        <FormTextField
          control={form.control}
          name="notes"
          label={form.values.order_id ? 'Заметка' : 'Причина обращения'}
          multiline
        />
      </ScrollContent>
    </StackScreen>
  );
}

export function BookingFormScreen(): ReactNode {
  const params = useRouteParams('BookingForm') ?? {};
  const cachedBooking = useRow('bookings', params.bookingId);
  const query = useServerQuery<Booking>(
    `/bookings/${params.bookingId}`,
    {},
    { enabled: !!params.bookingId && !cachedBooking },
  );
  const booking = cachedBooking ?? query.data;

  return params.bookingId && !booking ? (
    <StackScreen title="Запись">
      <ScrollContent>
        <QueryContent query={query}>{() => null}</QueryContent>
      </ScrollContent>
    </StackScreen>
  ) : (
    <BookingEditor params={params} booking={booking} />
  );
}
