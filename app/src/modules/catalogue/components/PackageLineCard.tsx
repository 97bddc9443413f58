import type { PackageLine } from '@domkrat/core/catalogue/schemas';
import { formatMoney } from '@domkrat/core/common/numberFormat';
import { getUnitLabel } from '@domkrat/core/common/quantity';
import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import type { ReactNode } from 'react';
import { Card, Column, IconButton, NumberField, Row, Text } from '../../../ui';
import { useCatalogueTables } from '../hooks/useCatalogueTables';
import { findLineEntry } from '../model/packageLines';

interface Props {
  line: PackageLine;
  qtyError: string | undefined;
  onQtyChange: (qty: number | null) => void;
  onRemove: () => void;
}

export function PackageLineCard({ line, qtyError, onQtyChange, onRemove }: Props): ReactNode {
  const entry = findLineEntry(line, useCatalogueTables());
  const name = entry?.name ?? 'Позиция недоступна';
  const unitLabel = getUnitLabel(entry?.unit ?? 'piece');

  return (
    <Card>
      <Row align="flex-start">
        <Column fill gap={2}>
          <Text variant="rowTitle">{name}</Text>
          {entry && (
            <Text variant="detail" color={entry.archived ? 'warning' : 'secondary'}>
              {formatMoney(entry.price)}/{unitLabel}
              {entry.archived && ' · в архиве'}
            </Text>
          )}
        </Column>
        <IconButton icon={TrashIcon} label={`Убрать: ${name}`} onPress={onRemove} />
      </Row>
      <NumberField
        label="Количество"
        suffix={unitLabel}
        value={line.qty}
        error={qtyError}
        onChange={onQtyChange}
      />
    </Card>
  );
}
