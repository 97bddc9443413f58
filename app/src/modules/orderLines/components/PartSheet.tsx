import { formatQuantity } from '@domkrat/core/common/numberFormat';
import type { PartFields } from '@domkrat/core/parts/schemas';
import { useDeferredValue, useMemo, type ReactNode } from 'react';
import { Controller, useWatch, type Control } from 'react-hook-form';
import { useHasPermission, useRows } from '../../../sync/useCache';
import {
  Button,
  FormMoneyField,
  FormNumberField,
  FormTextField,
  MoneyField,
  Notice,
  Row,
  Sheet,
  Text,
  type PressHandler,
} from '../../../ui';
import { listItemsWithSku } from '../../stock/model/itemSearch';
import { SupplierChips } from '../../suppliers/components/SupplierChips';
import { usePartForm } from '../hooks/usePartForm';

interface Props {
  part: PartFields;
  /** Set for a requested part that is being priced. */
  itemId?: string;
  onSave: (fields: PartFields) => Promise<boolean>;
  onDelete?: PressHandler;
  onClose: () => void;
}

function KnownSkuNotice({
  control,
  itemId,
}: {
  control: Control<PartFields>;
  itemId?: string;
}): ReactNode {
  const items = useRows('items');
  const sku = useDeferredValue(useWatch({ control, name: 'sku' }) ?? '');
  const item = useMemo(() => listItemsWithSku(items, sku), [items, sku]).find(
    ({ id }) => id !== itemId,
  );

  return (
    item && (
      <Notice
        tone="warning"
        message={`Такой артикул уже есть: «${item.name}», остаток ${formatQuantity(item.qty, item.unit)}. Его можно выбрать в поиске.`}
      />
    )
  );
}

/** Creates a made-to-order part, or prices a requested one. */
export function PartSheet({ part, itemId, onSave, onDelete, onClose }: Props): ReactNode {
  const canSelectSupplier = useHasPermission('suppliers.manage');
  const { control, canPrice, isDirty, changeCost, submitForm } = usePartForm(part, onSave, onClose);
  const addLabel = canPrice ? 'Добавить' : 'Запросить';

  const footer = (
    <Row gap={16}>
      {onDelete && <Button label="Удалить" variant="destructiveText" onPress={onDelete} />}
      <Button fill label={itemId ? 'Сохранить' : addLabel} size="large" onPress={submitForm} />
    </Row>
  );

  return (
    <Sheet title="Запчасть под заказ" hasUnsavedInput={isDirty} footer={footer} onClose={onClose}>
      <FormTextField control={control} name="name" label="Наименование" />
      <Row align="flex-start">
        <FormTextField
          fill
          control={control}
          name="sku"
          label="Артикул"
          autoCapitalize="characters"
          autoCorrect={false}
        />
        <FormTextField fill control={control} name="manufacturer" label="Производитель" />
      </Row>
      <KnownSkuNotice control={control} itemId={itemId} />
      {canPrice && (
        <Row align="flex-start">
          <Controller
            control={control}
            name="expected_cost"
            render={({ field, fieldState }) => (
              <MoneyField
                fill
                label="Закупочная цена"
                value={field.value ?? null}
                error={fieldState.error?.message}
                onChange={changeCost}
              />
            )}
          />
          <FormMoneyField
            fill
            control={control}
            name="price"
            label="Цена"
            placeholder="По наценке"
          />
        </Row>
      )}
      <FormNumberField control={control} name="qty" label="Количество" suffix="шт" />
      {canSelectSupplier && <SupplierChips control={control} name="supplier_id" />}
      {!canPrice && (
        <Text variant="detail" color="secondary">
          Администратор получит уведомление, укажет цену и закажет запчасть.
        </Text>
      )}
    </Sheet>
  );
}
