import type { ReactNode } from 'react';
import { Button, Card, Column, Row, Text } from '../../../../ui';

interface Props {
  name: string;
  details: string;
  openLabel: string;
  onOpen: () => void;
  /** Omitted for an employee who may not enter the cost. */
  onEnterCost?: () => void;
}

export function UnknownCostCard({
  name,
  details,
  openLabel,
  onOpen,
  onEnterCost,
}: Props): ReactNode {
  return (
    <Card>
      <Column gap={2}>
        <Text variant="rowTitle" numberOfLines={3}>
          {name}
        </Text>
        <Text variant="detail" color="secondary">
          {details}
        </Text>
      </Column>
      <Row wrap>
        {onEnterCost && (
          <Button
            label="Указать цену"
            accessibilityLabel={`Указать цену: ${name}`}
            size="small"
            onPress={onEnterCost}
          />
        )}
        <Button label={openLabel} variant="outlined" size="small" onPress={onOpen} />
      </Row>
    </Card>
  );
}
