import { formatMoney } from '@domkrat/core/common/numberFormat';
import { getUnitLabel } from '@domkrat/core/common/quantity';
import { itemFieldsSchema, type Item } from '@domkrat/core/stock/schemas';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useFormSubmit } from '../../../common/useFormSubmit';
import { Button, FormMoneyField, Sheet, Text } from '../../../ui';

const formSchema = itemFieldsSchema.pick({ cost: true });

interface Props {
  /** An item or an order line. */
  part: Pick<Item, 'name' | 'unit' | 'price'>;
  initialCost?: number;
  onSave: (cost: number) => Promise<boolean>;
  onClose: () => void;
}

export function CostSheet({ part, initialCost, onSave, onClose }: Props): ReactNode {
  const { control, handleSubmit, formState } = useForm<{ cost: number }>({
    resolver: zodResolver(formSchema),
    defaultValues: { cost: initialCost },
  });
  const submitForm = useFormSubmit(handleSubmit, ({ cost }) => onSave(cost), onClose);

  return (
    <Sheet
      title="Закупочная цена"
      hasUnsavedInput={formState.isDirty}
      onClose={onClose}
      footer={
        <Button
          label="Сохранить"
          size="large"
          isLoading={formState.isSubmitting}
          onPress={submitForm}
        />
      }
    >
      <Text variant="rowTitle">{part.name}</Text>
      <FormMoneyField
        control={control}
        name="cost"
        label={`Закупка за 1 ${getUnitLabel(part.unit)}`}
        hint={`Цена продажи ${formatMoney(part.price)}`}
      />
    </Sheet>
  );
}
