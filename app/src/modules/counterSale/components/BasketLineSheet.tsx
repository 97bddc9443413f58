import { getUnitLabel } from '@domkrat/core/common/quantity';
import { lineFieldsSchema } from '@domkrat/core/orders/inputSchemas';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { pickChangedFields } from '../../../common/formValues';
import { useHasPermission } from '../../../sync/useCache';
import { Button, FormNumberField, Row, Sheet } from '../../../ui';
import { MarkingRow } from '../../orders/components/marking/MarkingRow';
import { MarkingSheet } from '../../orders/components/marking/MarkingSheet';
import type { BasketEditor } from '../hooks/useBasket';
import type { SaleEntry } from '../model/pricedSale';

const formSchema = lineFieldsSchema.pick({ qty: true, discount_pct: true });

interface Props {
  entry: SaleEntry;
  basket: BasketEditor;
  onClose: () => void;
}

export function BasketLineSheet({ entry, basket, onClose }: Props): ReactNode {
  const { line, item } = entry;
  const canDiscount = useHasPermission('orders.manage');
  const [isScanning, setIsScanning] = useState(false);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { qty: line.qty, discount_pct: line.discount_pct },
  });

  const submitForm = handleSubmit((fields) => {
    basket.changeItem(item, pickChangedFields(fields, line));
    onClose();
  });

  function removeItem(): void {
    basket.removeItem(item);
    onClose();
  }

  const footer = (
    <Row gap={16}>
      <Button label="Убрать" variant="destructiveText" onPress={removeItem} />
      <Button fill label="Сохранить" size="large" onPress={submitForm} />
    </Row>
  );

  return (
    <Sheet title={line.name} hasUnsavedInput={formState.isDirty} footer={footer} onClose={onClose}>
      <Row align="flex-start">
        <FormNumberField
          fill
          control={control}
          name="qty"
          label="Количество"
          suffix={getUnitLabel(line.unit)}
        />
        {canDiscount && (
          <FormNumberField fill control={control} name="discount_pct" label="Скидка" suffix="%" />
        )}
      </Row>
      {item.is_marked && <MarkingRow entries={[entry]} onPress={() => setIsScanning(true)} />}
      {isScanning && (
        <MarkingSheet
          editor={{ ...basket.marking, entries: [entry] }}
          onClose={() => setIsScanning(false)}
        />
      )}
    </Sheet>
  );
}
