import type { Slot } from '@domkrat/core/schedule/schemas';
import { useState, type ReactNode } from 'react';
import { useFormState } from 'react-hook-form';
import { Button, Card, DateField, Row, Section, SelectField, TimeField } from '../../../../ui';
import type { BookingForm } from '../../hooks/useBookingForm';
import { useSchedule } from '../../hooks/useSchedule';
import { listDurationOptions } from '../../model/bookingFormValues';
import { JobPartRows } from '../JobPartRows';
import { SlotSearchSheet } from '../SlotSearchSheet';

export function SlotFields({ form, slots }: { form: BookingForm; slots: Slot[] }): ReactNode {
  const { control, values, changeTime } = form;
  const { errors } = useFormState({ control, name: 'mechanic_id' });
  const { mechanics, bays } = useSchedule();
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
        <DateField
          fill
          label="Дата"
          value={values.date}
          onChange={(date) => changeTime({ date })}
        />
        <TimeField
          fill
          label="Начало"
          value={values.start_minutes}
          onChange={(start_minutes) => changeTime({ start_minutes })}
        />
      </Row>
      <Row align="flex-start">
        <SelectField
          fill
          label="Длительность"
          options={listDurationOptions(values.duration_minutes)}
          value={values.duration_minutes}
          onChange={form.changeDuration}
        />
        {(bays.length > 0 || values.bay_id !== null) && (
          <SelectField
            fill
            label="Пост"
            options={[{ value: null, label: 'Без поста' }, ...bayOptions]}
            value={values.bay_id}
            onChange={(bay_id) => form.changeValues({ bay_id, is_bay_chosen: true })}
          />
        )}
      </Row>
      <SelectField
        label="Механик"
        options={mechanicOptions}
        value={values.mechanic_id}
        error={errors.mechanic_id?.message}
        onChange={(mechanic_id) => changeTime({ mechanic_id })}
      />
      {slots.length > 1 && (
        <Card gap={0}>
          <JobPartRows slots={slots} />
        </Card>
      )}
      {isSearchOpen && (
        <SlotSearchSheet
          schedule={form.schedule}
          initialFilter={{
            durationMinutes: values.duration_minutes,
            date: values.date,
            mechanicId: values.mechanic_id,
          }}
          onSelect={form.selectSlot}
          onClose={() => setIsSearchOpen(false)}
        />
      )}
    </Section>
  );
}
