import type { Booking } from '@domkrat/core/schedule/schemas';
import type { ReactNode } from 'react';
import { useRouteParams } from '../../../navigation/routeParams';
import {
  Button,
  DraftNotice,
  FormTextField,
  QueryContent,
  ScrollContent,
  StackScreen,
} from '../../../ui';
import { ServicesField } from '../components/form/ServicesField';
import { SlotAvailability } from '../components/form/SlotAvailability';
import { SlotFields } from '../components/form/SlotFields';
import { SubjectFields } from '../components/form/SubjectFields';
import { useBooking } from '../hooks/useBooking';
import { useBookingEditor } from '../hooks/useBookingEditor';
import type { BookingFormParams } from '../model/newBookingValues';

function BookingEditor({
  params,
  booking,
}: {
  params: BookingFormParams;
  booking?: Booking;
}): ReactNode {
  const { form, initialBooking, slots, draftOffer, isSending, submitForm } = useBookingEditor(
    params,
    booking,
  );

  const footer = (
    <>
      <SlotAvailability form={form} slots={slots} />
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
        <DraftNotice offer={draftOffer} />
        <SubjectFields form={form} isLocked={initialBooking?.status === 'arrived'} />
        {form.values.order_id === null && <ServicesField form={form} />}
        <SlotFields form={form} slots={slots} />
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
  const { booking, query } = useBooking(params.bookingId);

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
