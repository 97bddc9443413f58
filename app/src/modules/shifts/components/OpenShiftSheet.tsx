import { formatMoney } from '@domkrat/core/common/numberFormat';
import { openShiftSchema } from '@domkrat/core/shifts/schemas';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useFormSubmit } from '../../../common/useFormSubmit';
import { FormMoneyField } from '../../../ui';
import { MoneyFormSheet } from '../../../ui/MoneyFormSheet';
import { useLastShift } from '../hooks/useLastShift';
import { useOpenShiftWrite } from '../hooks/useShiftWrites';

interface Props {
  onClose: () => void;
  /** Called instead of `onClose` once the shift is open. */
  onOpened?: () => void;
}

export function OpenShiftSheet({ onClose, onOpened = onClose }: Props): ReactNode {
  const lastShift = useLastShift();
  const [lastCountedCash] = useState(lastShift?.counted_cash ?? undefined);
  const moneyWrite = useOpenShiftWrite((lastShift?.number ?? 0) + 1);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(openShiftSchema),
    defaultValues: { float: lastCountedCash ?? 0 },
  });

  const submitForm = useFormSubmit(handleSubmit, moneyWrite.sendWrite, () => onOpened());

  return (
    <MoneyFormSheet
      title="Открытие смены"
      submitLabel="Открыть смену"
      moneyWrite={moneyWrite}
      hasUnsavedInput={formState.isDirty}
      onSubmit={submitForm}
      onResent={onOpened}
      onClose={onClose}
    >
      <FormMoneyField
        control={control}
        name="float"
        label="Размен"
        hint={
          lastCountedCash === undefined
            ? 'Сколько наличных лежит в кассе сейчас'
            : `При закрытии прошлой смены в кассе было ${formatMoney(lastCountedCash)}`
        }
      />
    </MoneyFormSheet>
  );
}
