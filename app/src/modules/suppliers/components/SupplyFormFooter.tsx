import { formatMoney } from '@domkrat/core/common/numberFormat';
import type { SupplyLine } from '@domkrat/core/suppliers/schemas';
import { calculateSupplyTotal } from '@domkrat/core/suppliers/supplyTotal';
import type { ReactNode } from 'react';
import { useWatch, type Control, type FieldPathByValue, type FieldValues } from 'react-hook-form';
import { Button, Column, ValueRow, type PressHandler } from '../../../ui';
import { formatLineCount } from '../model/supplierLabels';

interface Props<Values extends FieldValues> {
  control: Control<Values>;
  name: FieldPathByValue<Values, SupplyLine[]>;
  submitLabel: string;
  isSending: boolean;
  onSubmit: PressHandler;
}

export function SupplyFormFooter<Values extends FieldValues>({
  control,
  name,
  submitLabel,
  isSending,
  onSubmit,
}: Props<Values>): ReactNode {
  const lines: SupplyLine[] = useWatch({ control, name });
  // A number that is being typed can be null or NaN.
  const total = calculateSupplyTotal(lines.filter(({ qty, price }) => qty > 0 && price > 0));

  return (
    <Column gap={10}>
      <ValueRow
        isTotal
        label={`Итого, ${formatLineCount(lines.length)}`}
        value={formatMoney(total)}
      />
      <Button label={submitLabel} size="large" isLoading={isSending} onPress={onSubmit} />
    </Column>
  );
}
