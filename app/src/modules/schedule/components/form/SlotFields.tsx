import { useState, type ReactNode } from 'react';
import {
  Button,
  FormDateField,
  FormSelectField,
  FormTimeField,
  Row,
  Section,
} from '../../../../ui';
import type { BookingForm } from '../../hooks/useBookingForm';
import { useSchedule } from '../../hooks/useSchedule';
import { convertSlotToValues, listDurationOptions } from '../../model/bookingFormValues';
import { SlotSearchSheet } from '../SlotSearchSheet';

interface Props {
  form: BookingForm;
  bookingId: string;
}

export function SlotFields({
  form: { control, values, changeValues },
  bookingId,
}: Props): ReactNode {
  const { mechanics, bays, timeZone } = useSchedule();
  const [isSearchOpen, setIsSearchOpen] = useState(false);

  const mechanicOptions = mechanics.map(({ id, name }) => ({ value: id, label: name }));
  const bayOptions = bays.map(({ id, name }) => ({ value: id, label: name }));

  return (
    <Section
      title="Время и механик"
      action={
        <Button
          label="Найти время"
          variant="text"
          size="small"
          onPress={() => setIsSearchOpen(true)}
        />
      }
    >
      <Row align="flex-start">
        <FormDateField fill control={control} name="date" label="Дата" />
        <FormTimeField fill control={control} name="start_minutes" label="Начало" />
      </Row>
      <Row align="flex-start">
        <FormSelectField
          fill
          control={control}
          name="duration_minutes"
          label="Длительность"
          options={listDurationOptions(values.duration_minutes)}
        />
        {(bays.length > 0 || values.bay_id !== null) && (
          <FormSelectField
            fill
            control={control}
            name="bay_id"
            label="Пост"
            options={[{ value: null, label: 'Без поста' }, ...bayOptions]}
          />
        )}
      </Row>
      <FormSelectField
        control={control}
        name="mechanic_id"
        label="Механик"
        options={mechanicOptions}
      />
      {isSearchOpen && (
        <SlotSearchSheet
          initialDurationMinutes={values.duration_minutes}
          initialDate={values.date}
          ignoredBookingId={bookingId}
          onSelect={(slot) => changeValues(convertSlotToValues(slot, timeZone))}
          onClose={() => setIsSearchOpen(false)}
        />
      )}
    </Section>
  );
}
