import { formatMoney } from '@domkrat/core/common/numberFormat';
import type { OrderLine } from '@domkrat/core/orders/schemas';
import type { ReactNode } from 'react';
import { Button, ChipGroup, FormNumberField, Sheet, ValueRow } from '../../../ui';
import { useDiscountForm } from '../hooks/useDiscountForm';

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
  const { control, isDirty, discountPercent, total, selectDiscount, submitForm } = useDiscountForm(
    lines,
    onSave,
    onClose,
  );

  return (
    <Sheet
      title="Скидка на весь заказ"
      hasUnsavedInput={isDirty}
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
        value={discountPercent}
        onChange={selectDiscount}
      />
      <ValueRow isTotal label="Итого" value={formatMoney(total)} />
    </Sheet>
  );
}
