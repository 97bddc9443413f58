import type { ReactNode } from 'react';
import { sortByName } from '../../../common/sortByName';
import { useRows } from '../../../sync/useCache';
import { Chip, FieldFrame, Row } from '../../../ui';

interface Props {
  value: string | null;
  onChange: (mechanicId: string | null) => void;
}

export function MechanicChips({ value, onChange }: Props): ReactNode {
  const mechanics = sortByName(useRows('employees')).filter(
    ({ active, role }) => active && role === 'mechanic',
  );
  if (mechanics.length === 0) {
    return null;
  }

  return (
    <FieldFrame label="Механик">
      <Row wrap>
        {mechanics.map(({ id, name }) => (
          <Chip
            key={id}
            label={name}
            isSelected={id === value}
            onPress={() => onChange(id === value ? null : id)}
          />
        ))}
      </Row>
    </FieldFrame>
  );
}
