import { formatMoney } from '@domkrat/core/common/numberFormat';
import { calculateUnroundedTotal } from '@domkrat/core/orders/discounts';
import type { WorkOrder } from '@domkrat/core/orders/schemas';
import type { ReactNode } from 'react';
import {
  Button,
  ChipGroup,
  FormMoneyField,
  FormNumberField,
  Row,
  SegmentedControl,
  Sheet,
  Text,
  ValueRow,
} from '../../../ui';
import { useDiscountForm, type DiscountForm } from '../hooks/useDiscountForm';
import { suggestRoundTotals } from '../model/discountForm';

const MODE_OPTIONS = [
  { value: 'percent', label: 'На всё' },
  { value: 'split', label: 'Раздельно' },
  { value: 'round', label: 'Округлить' },
] as const;

const PERCENT_OPTIONS = [0, 5, 10, 15].map((value) => ({
  value,
  label: value === 0 ? 'Без скидки' : `${value}%`,
}));

function PercentFields({
  form: { control, values, selectValue },
}: {
  form: DiscountForm;
}): ReactNode {
  return (
    <>
      <FormNumberField
        control={control}
        name="discount_pct"
        label="Скидка"
        suffix="%"
        hint="Заменит скидки во всех позициях и будет действовать на новые"
      />
      <ChipGroup
        layout="wrap"
        options={PERCENT_OPTIONS}
        value={values.discount_pct}
        onChange={(percent) => selectValue('discount_pct', percent)}
      />
    </>
  );
}

function SplitFields({ form: { control } }: { form: DiscountForm }): ReactNode {
  return (
    <>
      <Row align="flex-start">
        <FormNumberField
          fill
          control={control}
          name="service_discount_pct"
          label="На работы"
          suffix="%"
        />
        <FormNumberField
          fill
          control={control}
          name="goods_discount_pct"
          label="На запчасти"
          suffix="%"
        />
      </Row>
      <Text variant="detail" color="secondary">
        Будет действовать и на новые позиции. Позиции со своей скидкой не изменятся.
      </Text>
    </>
  );
}

function RoundFields({
  form,
  unroundedTotal,
}: {
  form: DiscountForm;
  unroundedTotal: number;
}): ReactNode {
  const options = [
    ...suggestRoundTotals(unroundedTotal).map((value) => ({ value, label: formatMoney(value) })),
    { value: unroundedTotal, label: 'Без округления' },
  ];

  return (
    <>
      <FormMoneyField
        control={form.control}
        name="target_total"
        label="Округлить до"
        hint={`Разница с ${formatMoney(unroundedTotal)} распределится по позициям`}
      />
      <ChipGroup
        layout="wrap"
        options={options}
        value={form.values.target_total}
        onChange={(total) => form.selectValue('target_total', total)}
      />
    </>
  );
}

export function DiscountSheet({
  order,
  onClose,
}: {
  order: WorkOrder;
  onClose: () => void;
}): ReactNode {
  const form = useDiscountForm(order, onClose);
  const { mode = 'percent' } = form.values;
  const unroundedTotal = calculateUnroundedTotal(order.lines);

  const footer = (
    <>
      <ValueRow isTotal label="Итого" value={formatMoney(form.total)} />
      <Button label="Применить" size="large" onPress={form.submitForm} />
    </>
  );

  return (
    <Sheet
      title="Скидка на весь заказ"
      hasUnsavedInput={form.total !== order.total}
      footer={footer}
      onClose={onClose}
    >
      <SegmentedControl
        variant="track"
        options={MODE_OPTIONS}
        value={mode}
        onChange={form.selectMode}
      />
      {mode === 'percent' && <PercentFields form={form} />}
      {mode === 'split' && <SplitFields form={form} />}
      {mode === 'round' && <RoundFields form={form} unroundedTotal={unroundedTotal} />}
      {mode !== 'round' && unroundedTotal !== order.total && (
        <Text variant="detail" color="warning">
          Новый процент снимет округление.
        </Text>
      )}
    </Sheet>
  );
}
