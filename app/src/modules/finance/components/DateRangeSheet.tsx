import {
  CALENDAR_UNITS,
  dateRangeSchema,
  getLastCompleteRange,
  type CalendarUnit,
  type DateRange,
} from '@domkrat/core/finance/dateRanges';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useToday } from '../../../common/useNow';
import { Button, Chip, FormDateField, Row, Sheet } from '../../../ui';

const PRESET_LABELS: Record<CalendarUnit, string> = {
  day: 'Вчера',
  week: 'Прошлая неделя',
  month: 'Прошлый месяц',
  year: 'Прошлый год',
};

interface Props {
  schema?: typeof dateRangeSchema;
  initialRange: DateRange;
  onSelect: (range: DateRange) => void;
  onClose: () => void;
}

export function DateRangeSheet({
  schema = dateRangeSchema,
  initialRange,
  onSelect,
  onClose,
}: Props): ReactNode {
  const today = useToday();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(schema),
    defaultValues: initialRange,
  });

  function applyRange(range: DateRange): void {
    onSelect(range);
    onClose();
  }

  return (
    <Sheet
      title="Период"
      onClose={onClose}
      footer={<Button label="Показать" size="large" onPress={() => handleSubmit(applyRange)()} />}
    >
      <Row wrap>
        {CALENDAR_UNITS.map((unit) => (
          <Chip
            key={unit}
            label={PRESET_LABELS[unit]}
            onPress={() => applyRange(getLastCompleteRange(unit, today))}
          />
        ))}
      </Row>
      <FormDateField control={control} name="start_date" label="Начало" maxDate={today} />
      <FormDateField control={control} name="end_date" label="Конец" maxDate={today} />
    </Sheet>
  );
}
