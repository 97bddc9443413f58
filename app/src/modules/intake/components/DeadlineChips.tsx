import { useState, type ReactNode } from 'react';
import { useNow } from '../../../common/useNow';
import { useOrganisation } from '../../../sync/useCache';
import { Chip, FieldFrame, Row } from '../../../ui';
import { suggestDeadlines } from '../model/deadlines';
import { PromisedTimeField } from './PromisedTimeField';

interface Props {
  value: string | null;
  error: string | undefined;
  onChange: (instant: string | null) => void;
}

/** Sets a usual deadline in one tap, and any other with the date and time pickers. */
export function DeadlineChips({ value, error, onChange }: Props): ReactNode {
  const { time_zone } = useOrganisation();
  const now = useNow();
  // Fixed when the form opens, so that the selected chip does not disappear.
  const [options] = useState(() => suggestDeadlines(now, time_zone));
  const [isPicking, setIsPicking] = useState(false);

  function changePickedTime(instant: string | null): void {
    setIsPicking(instant !== null);
    onChange(instant);
  }

  if (isPicking || (value !== null && !options.some((option) => option.value === value))) {
    return <PromisedTimeField value={value} error={error} onChange={changePickedTime} />;
  }

  return (
    <FieldFrame label="Срок готовности" error={error}>
      <Row wrap>
        {options.map((option) => (
          <Chip
            key={option.value}
            label={option.label}
            isSelected={option.value === value}
            onPress={() => onChange(option.value === value ? null : option.value)}
          />
        ))}
        <Chip label="Другой срок" onPress={() => setIsPicking(true)} />
      </Row>
    </FieldFrame>
  );
}
