import {
  getInstant,
  getLocalDate,
  getLocalMinutes,
  type LocalDate,
} from '@domkrat/core/common/localTime';
import type { ReactNode } from 'react';
import { useToday } from '../../../common/useNow';
import { useOrganisation } from '../../../sync/useCache';
import { Button, Column, DateField, ErrorText, Row, TimeField } from '../../../ui';
import { EVENING_MINUTES } from '../model/deadlines';

interface Props {
  value: string | null;
  error: string | undefined;
  onChange: (instant: string | null) => void;
}

export function PromisedTimeField({ value, error, onChange }: Props): ReactNode {
  const { time_zone } = useOrganisation();
  const today = useToday();
  const date = value ? getLocalDate(value, time_zone) : null;
  const minutes = value ? getLocalMinutes(value, time_zone) : null;

  function changeInstant(nextDate: LocalDate | null, nextMinutes: number | null): void {
    onChange(
      getInstant(nextDate ?? today, nextMinutes ?? EVENING_MINUTES, time_zone).toISOString(),
    );
  }

  return (
    <Column>
      <Row align="flex-start">
        <DateField
          fill
          label="Срок готовности"
          value={date}
          minDate={today}
          onChange={(nextDate) => changeInstant(nextDate, minutes)}
        />
        <TimeField
          fill
          label="Время"
          value={minutes}
          onChange={(nextMinutes) => changeInstant(date, nextMinutes)}
        />
      </Row>
      <ErrorText message={error} />
      {value !== null && (
        <Row>
          <Button label="Убрать срок" variant="text" size="small" onPress={() => onChange(null)} />
        </Row>
      )}
    </Column>
  );
}
