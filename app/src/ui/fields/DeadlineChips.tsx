import { useState, type ReactNode } from 'react';
import { suggestDeadlines } from '../../common/suggestDeadlines';
import { useNow } from '../../common/useNow';
import { useOrganisation } from '../../sync/useCache';
import { Chip } from '../Chip';
import { Row } from '../layout';
import { FieldFrame } from './FieldFrame';
import { PromisedTimeField } from './PromisedTimeField';

interface Props {
  label?: string;
  value: string | null;
  error?: string;
  onChange: (instant: string | null) => void;
}

/** Sets a usual deadline in one tap, and any other with the date and time pickers. */
export function DeadlineChips({
  label = 'Срок готовности',
  value,
  error,
  onChange,
}: Props): ReactNode {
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
    return (
      <PromisedTimeField label={label} value={value} error={error} onChange={changePickedTime} />
    );
  }

  return (
    <FieldFrame label={label} error={error}>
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
