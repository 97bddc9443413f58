import { joinDetails } from '@domkrat/core/common/joinDetails';
import { getUnitLabel } from '@domkrat/core/common/quantity';
import type { SupplyLine } from '@domkrat/core/suppliers/schemas';
import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import type { ReactNode } from 'react';
import { useRow } from '../../../sync/useCache';
import { Card, Column, FormMoneyField, FormNumberField, IconButton, Row, Text } from '../../../ui';
import { formatItemDetails } from '../../stock/model/stockLabels';
import { useOrderLineLabel } from '../hooks/useOrderLineLabel';
import type { SupplyForm } from '../hooks/useSupplyLines';

interface Props {
  control: SupplyForm['control'];
  index: number;
  line: SupplyLine;
  onRemove: () => void;
}

export function SupplyLineCard({ control, index, line, onRemove }: Props): ReactNode {
  const item = useRow('items', line.item_id);
  const orderLabel = useOrderLineLabel(line.order_line_id);
  const name = item?.name ?? 'Товар';
  const details = joinDetails([item && formatItemDetails(item), orderLabel]);

  return (
    <Card>
      <Row>
        <Column fill gap={2}>
          <Text variant="rowTitle">{name}</Text>
          {!!details && (
            <Text variant="detail" color="secondary">
              {details}
            </Text>
          )}
        </Column>
        <IconButton icon={TrashIcon} label={`Убрать: ${name}`} onPress={onRemove} />
      </Row>
      <Row gap={12} align="flex-start">
        <FormNumberField
          fill
          control={control}
          name={`lines.${index}.qty`}
          label="Количество"
          suffix={getUnitLabel(item?.unit ?? 'piece')}
        />
        <FormMoneyField fill control={control} name={`lines.${index}.price`} label="Цена" />
      </Row>
    </Card>
  );
}
