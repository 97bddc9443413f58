import type { ReactNode } from 'react';
import { Button, Card, Column, Divider, Row, Text } from '../../../ui';
import { useConflictActions } from '../hooks/useConflicts';
import type { ConflictDetails } from '../model/conflictDetails';

function ValueList({ label, values }: { label: string; values: string[] }): ReactNode {
  return (
    values.length > 0 && (
      <Column gap={2}>
        <Text variant="label" color="secondary">
          {label}
        </Text>
        <Text selectable>{values.join('\n')}</Text>
      </Column>
    )
  );
}

export function ConflictCard({ conflict }: { conflict: ConflictDetails }): ReactNode {
  const { restoreValues, dismissConflict } = useConflictActions();
  const { subject, outcome, savedValues, replacedValues, isLoser, restoration } = conflict;

  return (
    <Card gap={10}>
      <Column gap={2}>
        <Text variant="rowTitle">{subject}</Text>
        <Text variant="detail" color="warning">
          {outcome}
        </Text>
      </Column>
      <Divider />
      <ValueList label="Сохранено" values={savedValues} />
      <ValueList label={isLoser ? 'У вас было' : 'Было'} values={replacedValues} />
      <Row wrap>
        {restoration && (
          <Button fill label="Вернуть моё" size="small" onPress={() => restoreValues(conflict)} />
        )}
        <Button
          fill
          label={restoration ? 'Оставить' : 'Понятно'}
          variant="outlined"
          size="small"
          onPress={() => dismissConflict(conflict)}
        />
      </Row>
    </Card>
  );
}
