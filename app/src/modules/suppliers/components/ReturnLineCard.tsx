import { joinDetails } from '@domkrat/core/common/joinDetails';
import { formatMoney, formatQuantity } from '@domkrat/core/common/numberFormat';
import { getUnitLabel } from '@domkrat/core/common/quantity';
import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useDateTimeFormatter } from '../../../common/useNow';
import { useRow } from '../../../sync/useCache';
import {
  Card,
  FormMoneyField,
  FormNumberField,
  IconButton,
  Notice,
  Row,
  SelectField,
  Text,
} from '../../../ui';
import { useReturnableLinesQuery, type ReturnForm } from '../hooks/useReturnForm';

interface Props {
  form: ReturnForm['form'];
  index: number;
  supplierId: string;
  itemId: string;
  onRemove: () => void;
}

export function ReturnLineCard({
  form: { control, setValue },
  index,
  supplierId,
  itemId,
  onRemove,
}: Props): ReactNode {
  const { name = 'Товар', unit = 'piece' } = useRow('items', itemId) ?? {};
  const formatDateTime = useDateTimeFormatter();
  const { data: deliveries = [] } = useReturnableLinesQuery(supplierId, itemId);
  const qty = useWatch({ control, name: `lines.${index}.qty` });
  const deliveryId = useWatch({ control, name: `lines.${index}.goods_receipt_line_id` });
  const delivery = deliveries.find(({ id }) => id === deliveryId);

  const options = deliveries.map((line) => ({
    value: line.id,
    label: joinDetails([`По ${formatMoney(line.price)}`, formatDateTime(line.received_at)]),
    description: joinDetails([
      line.invoice_no && `Накладная № ${line.invoice_no}`,
      formatQuantity(line.qty, unit),
    ]),
  }));

  function selectDelivery(lineId: string): void {
    setValue(`lines.${index}.goods_receipt_line_id`, lineId, { shouldDirty: true });
    setValue(`lines.${index}.price`, deliveries.find(({ id }) => id === lineId)?.price ?? 0);
  }

  return (
    <Card>
      <Row>
        <Text fill variant="rowTitle">
          {name}
        </Text>
        <IconButton icon={TrashIcon} label={`Убрать: ${name}`} onPress={onRemove} />
      </Row>
      {deliveryId ? (
        <SelectField
          label="Из какого прихода"
          options={options}
          value={deliveryId}
          onChange={selectDelivery}
        />
      ) : (
        <Notice
          tone="warning"
          message="Этот поставщик такой товар не привозил. Проверьте поставщика и цену."
        />
      )}
      <Row gap={12} align="flex-start">
        <FormNumberField
          fill
          control={control}
          name={`lines.${index}.qty`}
          label="Количество"
          suffix={getUnitLabel(unit)}
        />
        {!deliveryId && (
          <FormMoneyField fill control={control} name={`lines.${index}.price`} label="Цена" />
        )}
      </Row>
      {delivery && qty > delivery.qty && (
        <Notice
          tone="warning"
          message={`Из этого прихода не возвращено только ${formatQuantity(delivery.qty, unit)}. Проверьте количество.`}
        />
      )}
    </Card>
  );
}
