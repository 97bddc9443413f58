import type { Schedule } from '@domkrat/core/payments/instalments/schedule';
import type { PlanTerms } from '@domkrat/core/payments/requestSchemas';
import type { ReactNode } from 'react';
import type { FieldErrors } from 'react-hook-form';
import { useToday } from '../../../../common/useNow';
import { Card, ChipGroup, DateField, NumberField, Row } from '../../../../ui';
import { ScheduleList } from './ScheduleList';

const COUNT_OPTIONS = [2, 3, 4, 6, 12].map((value) => ({ value, label: String(value) }));

interface Props {
  value: PlanTerms;
  onChange: (terms: PlanTerms) => void;
  errors: FieldErrors<PlanTerms> | undefined;
  /** The preview; null while `value` is invalid. */
  schedule: Schedule | null;
}

export function PlanTermsFields({ value, onChange, errors, schedule }: Props): ReactNode {
  const today = useToday();

  function changeCount(count: number | null): void {
    onChange({ ...value, instalment_count: count ?? NaN });
  }

  return (
    <>
      <Row align="flex-start">
        <NumberField
          fill
          label="Число платежей"
          inputMode="numeric"
          value={value.instalment_count}
          error={errors?.instalment_count?.message}
          onChange={changeCount}
        />
        <DateField
          fill
          label="Первый платёж"
          minDate={today}
          value={value.first_due_date}
          error={errors?.first_due_date?.message}
          onChange={(first_due_date) => onChange({ ...value, first_due_date })}
        />
      </Row>
      <ChipGroup
        layout="wrap"
        options={COUNT_OPTIONS}
        value={value.instalment_count}
        onChange={changeCount}
      />
      {schedule && (
        <Card>
          <ScheduleList schedule={schedule} />
        </Card>
      )}
    </>
  );
}
