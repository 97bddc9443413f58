import { formatMoney } from '@domkrat/core/common/numberFormat';
import {
  PAYMENT_SOURCE_LABELS,
  PAYMENT_SOURCES,
  type CashShift,
} from '@domkrat/core/shifts/schemas';
import type { ReactNode } from 'react';
import { useWatch, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { FormChipField } from '../../../ui';
import { useOpenShift } from '../hooks/useOpenShift';

const SOURCE_OPTIONS = PAYMENT_SOURCES.map((value) => ({
  value,
  label: PAYMENT_SOURCE_LABELS[value],
}));

interface Props<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

function describeTill(openShift: CashShift | undefined): string {
  if (!openShift) return 'Смена закрыта. Чтобы взять деньги из кассы, сначала откройте её';
  if (openShift.expected_cash === undefined) return 'Сумма спишется из наличных открытой смены';
  return `Сейчас в кассе ${formatMoney(openShift.expected_cash)}`;
}

/** Selects the `PaymentSource` of a payout, a supplier payment or an expense. */
export function PaymentSourceField<Values extends FieldValues, Output>({
  control,
  name,
}: Props<Values, Output>): ReactNode {
  const openShift = useOpenShift();
  const isTill = useWatch({ control, name }) === 'till';

  return (
    <FormChipField
      control={control}
      name={name}
      label="Откуда деньги"
      options={SOURCE_OPTIONS}
      hint={isTill ? describeTill(openShift) : 'Переводом или из сейфа: касса не изменится'}
    />
  );
}
