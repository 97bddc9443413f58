import { formatMoney } from '@domkrat/core/common/numberFormat';
import { calculateSupplyTotal } from '@domkrat/core/suppliers/supplyTotal';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { Button, Column, ValueRow, type PressHandler } from '../../../ui';
import type { SupplyForm } from '../hooks/useSupplyLines';
import { formatLineCount } from '../model/supplierLabels';

interface Props {
  control: SupplyForm['control'];
  submitLabel: string;
  isSending: boolean;
  onSubmit: PressHandler;
}

export function SupplyFormFooter({ control, submitLabel, isSending, onSubmit }: Props): ReactNode {
  const lines = useWatch({ control, name: 'lines' });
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
