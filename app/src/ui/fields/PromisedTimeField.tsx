import {
  getInstant,
  getLocalDate,
  getLocalMinutes,
  type LocalDate,
} from '@domkrat/core/common/localTime';
import type { ReactNode } from 'react';
import { EVENING_MINUTES } from '../../common/suggestDeadlines';
import { useToday } from '../../common/useNow';
import { useOrganisation } from '../../sync/useCache';
import { Button } from '../Button';
import { Column, Row } from '../layout';
import { DateField, TimeField } from './DateField';
import { ErrorText } from './ErrorText';

interface Props {
  label?: string;
  value: string | null;
  error: string | undefined;
  onChange: (instant: string | null) => void;
}

export function PromisedTimeField({
  label = 'Срок готовности',
  value,
  error,
  onChange,
}: Props): ReactNode {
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
          label={label}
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
