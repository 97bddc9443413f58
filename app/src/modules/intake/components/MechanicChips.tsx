import type { ReactNode } from 'react';
import { Chip, FieldFrame, Row } from '../../../ui';
import { useActiveMechanics } from '../../employees/hooks/useActiveMechanics';

interface Props {
  value: string | null;
  onChange: (mechanicId: string | null) => void;
}

export function MechanicChips({ value, onChange }: Props): ReactNode {
  const mechanics = useActiveMechanics();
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
