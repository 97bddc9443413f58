import { formatMoney } from '@domkrat/core/common/numberFormat';
import { lineFieldsSchema } from '@domkrat/core/orders/inputSchemas';
import type { OrderLine } from '@domkrat/core/orders/schemas';
import { calculateOrderTotal } from '@domkrat/core/orders/totals';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useFormSubmit } from '../../../common/useFormSubmit';
import { Button, ChipGroup, FormNumberField, Sheet, ValueRow } from '../../../ui';

const formSchema = lineFieldsSchema.pick({ discount_pct: true });

const DISCOUNT_OPTIONS = [0, 5, 10, 15].map((value) => ({
  value,
  label: value === 0 ? 'Без скидки' : `${value}%`,
}));

interface Props {
  lines: OrderLine[];
  onSave: (fields: { discount_pct: number }) => Promise<boolean>;
  onClose: () => void;
}

export function DiscountSheet({ lines, onSave, onClose }: Props): ReactNode {
  const { control, handleSubmit, setValue, formState } = useForm({
    resolver: zodResolver(formSchema),
  });
  const discount = formSchema.safeParse(useWatch({ control })).data;
  const submitForm = useFormSubmit(handleSubmit, onSave, onClose);

  const total = calculateOrderTotal(lines.map((line) => ({ ...line, ...discount })));

  return (
    <Sheet
      title="Скидка на весь заказ"
      hasUnsavedInput={formState.isDirty}
      footer={<Button label="Применить" size="large" onPress={submitForm} />}
      onClose={onClose}
    >
      <FormNumberField
        control={control}
        name="discount_pct"
        label="Скидка"
        suffix="%"
        hint="Заменит скидки во всех позициях"
      />
      <ChipGroup
        layout="wrap"
        options={DISCOUNT_OPTIONS}
        value={discount?.discount_pct}
        onChange={(percent) => setValue('discount_pct', percent, { shouldValidate: true })}
      />
      <ValueRow isTotal label="Итого" value={formatMoney(total)} />
    </Sheet>
  );
}
