import {
  getInstant,
  getLocalDate,
  getLocalMinutes,
  type LocalDate,
} from '@domkrat/core/common/localTime';
import type { ReactNode } from 'react';
import { useToday } from '../../../common/useNow';
import { useOrganisation } from '../../../sync/useCache';
import { Button, Column, DateField, Row, TimeField } from '../../../ui';

const DEFAULT_MINUTES = 18 * 60;

interface Props {
  value: string | null;
  onChange: (instant: string | null) => void;
}

export function PromisedTimeField({ value, onChange }: Props): ReactNode {
  const { time_zone } = useOrganisation();
  const today = useToday();
  const date = value ? getLocalDate(value, time_zone) : null;
  const minutes = value ? getLocalMinutes(value, time_zone) : null;

  function changeInstant(nextDate: LocalDate | null, nextMinutes: number | null): void {
    onChange(
      getInstant(nextDate ?? today, nextMinutes ?? DEFAULT_MINUTES, time_zone).toISOString(),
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
      {value !== null && (
        <Row>
          <Button label="Убрать срок" variant="text" size="small" onPress={() => onChange(null)} />
        </Row>
      )}
    </Column>
  );
}
