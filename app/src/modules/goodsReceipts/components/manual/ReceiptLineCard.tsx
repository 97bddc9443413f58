import { joinDetails } from '@domkrat/core/common/joinDetails';
import { formatQuantity } from '@domkrat/core/common/numberFormat';
import { getUnitLabel } from '@domkrat/core/common/quantity';
import { ArrowsLeftRightIcon } from 'phosphor-react-native/src/icons/ArrowsLeftRight';
import { CopyIcon } from 'phosphor-react-native/src/icons/Copy';
import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import type { ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useRow } from '../../../../sync/useCache';
import {
  ActionMenu,
  Badge,
  Card,
  Column,
  FormMoneyField,
  FormNumberField,
  Row,
  Text,
} from '../../../../ui';
import { formatItemDetails } from '../../../stock/model/stockLabels';
import { useOrderLineLabel } from '../../../suppliers/hooks/useOrderLineLabel';
import { isLineUnscanned, type ManualLine, type ManualReceipt } from '../../model/manualReceipt';

interface Props {
  line: ManualLine;
  index: number;
  onReplace: () => void;
  onCopy: () => void;
  onRemove: () => void;
}

export function ReceiptLineCard({ line, index, onReplace, onCopy, onRemove }: Props): ReactNode {
  const { control, getValues } = useFormContext<ManualReceipt>();
  const qty = useWatch({ control, name: `lines.${index}.qty` });
  const item = useRow('items', line.item_id);
  const orderLabel = useOrderLineLabel(line.order_line_id);
  const { name = 'Товар', unit = 'piece' } = item ?? line.new_item ?? {};
  const details = joinDetails([
    item ? formatItemDetails(item) : line.new_item?.sku,
    line.ordered_qty !== undefined && `заказано ${formatQuantity(line.ordered_qty, unit)}`,
    orderLabel,
  ]);

  return (
    <Card>
      <Row>
        <Column fill gap={2} align="flex-start">
          <Text variant="rowTitle">{name}</Text>
          {!!details && (
            <Text variant="detail" color="secondary">
              {details}
            </Text>
          )}
          {line.new_item && <Badge label="Новый" />}
          {isLineUnscanned({ ...line, qty }, getValues('lines')) && (
            <Badge label="Не отсканировано" tone="warning" />
          )}
        </Column>
        <ActionMenu
          actions={[
            { label: 'Заменить товар', icon: ArrowsLeftRightIcon, onPress: onReplace },
            { label: 'Добавить по другой цене', icon: CopyIcon, onPress: onCopy },
            { label: 'Убрать из прихода', icon: TrashIcon, isDestructive: true, onPress: onRemove },
          ]}
        />
      </Row>
      <Row gap={12} align="flex-start">
        <FormNumberField
          fill
          control={control}
          name={`lines.${index}.qty`}
          label="Количество"
          suffix={getUnitLabel(unit)}
        />
        <FormMoneyField fill control={control} name={`lines.${index}.price`} label="Цена" />
      </Row>
    </Card>
  );
}
