import { formatMoney } from '@domkrat/core/common/numberFormat';
import { openShiftSchema, type OpenShiftInput } from '@domkrat/core/shifts/schemas';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useFormSubmit } from '../../../common/useFormSubmit';
import { requestConfirmation } from '../../../stores/confirmationStore';
import { FormMoneyField } from '../../../ui';
import { MoneyFormSheet } from '../../../ui/MoneyFormSheet';
import { useLastShift } from '../hooks/useLastShift';
import { useOpenShiftWrite } from '../hooks/useShiftWrites';
import { describeFloatDifference } from '../model/shiftLabels';

interface Props {
  onClose: () => void;
  /** Called instead of `onClose` once the shift is open. */
  onOpened?: () => void;
}

function confirmFloat(float: number, countedCash: number): Promise<boolean> {
  return requestConfirmation({
    title: `${describeFloatDifference(float - countedCash)} остатка`,
    message: `Прошлую смену закрыли с ${formatMoney(countedCash)}, а эту открывают с ${formatMoney(float)}. Разница останется в истории смен и в журнале.`,
    confirmLabel: 'Открыть с разницей',
    cancelLabel: 'Пересчитать',
  });
}

export function OpenShiftSheet({ onClose, onOpened = onClose }: Props): ReactNode {
  const lastShift = useLastShift();
  const [lastCountedCash] = useState(lastShift?.counted_cash ?? undefined);
  const moneyWrite = useOpenShiftWrite((lastShift?.number ?? 0) + 1);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(openShiftSchema),
    defaultValues: { float: lastCountedCash ?? 0 },
  });

  async function openShift(input: OpenShiftInput): Promise<boolean> {
    const countedCash = lastShift?.counted_cash ?? input.float;
    if (input.float !== countedCash && !(await confirmFloat(input.float, countedCash))) {
      return false;
    }
    return (await moneyWrite.sendWrite(input)) !== null;
  }

  const submitForm = useFormSubmit(handleSubmit, openShift, () => onOpened());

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
