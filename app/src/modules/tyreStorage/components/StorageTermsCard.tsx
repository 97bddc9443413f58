import type { TyreSet } from '@domkrat/core/tyreStorage/schemas';
import { useState, type ReactNode } from 'react';
import { useToday } from '../../../common/useNow';
import { Badge, Button, Card, Row, Text } from '../../../ui';
import { getSetBadge } from '../../tyreSets/model/tyreSetLabels';
import { StorageTermsSheet, type StorageTerm } from './StorageTermsSheet';

export function StorageTermsCard({
  tyreSet,
  canEdit,
}: {
  tyreSet: TyreSet;
  canEdit: boolean;
}): ReactNode {
  const today = useToday();
  const [editedField, setEditedField] = useState<StorageTerm | null>(null);
  const isStored = tyreSet.status === 'stored';

  return (
    <Card>
      <Row wrap justify="space-between">
        <Text variant="label" color="secondary">
          {isStored ? 'Место' : 'Прежнее место'}
        </Text>
        <Badge {...getSetBadge(tyreSet, today)} />
      </Row>
      <Text variant="display" color={isStored && tyreSet.location ? 'text' : 'secondary'}>
        {tyreSet.location || 'Не указано'}
      </Text>
      {canEdit && isStored && (
        <Row>
          <Button
            fill
            label="Переместить"
            variant="outlined"
            size="small"
            onPress={() => setEditedField('location')}
          />
          <Button
            fill
            label="Продлить"
            variant="outlined"
            size="small"
            onPress={() => setEditedField('end_date')}
          />
        </Row>
      )}
      {editedField && (
        <StorageTermsSheet
          tyreSet={tyreSet}
          field={editedField}
          onClose={() => setEditedField(null)}
        />
      )}
    </Card>
  );
}
