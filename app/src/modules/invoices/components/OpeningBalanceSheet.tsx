import { openingBalanceSchema } from '@domkrat/core/balances/schemas';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useFormSubmit } from '../../../common/useFormSubmit';
import { useToday } from '../../../common/useNow';
import { showToast } from '../../../stores/toastStore';
import { FormChipField, FormDateField, FormMoneyField } from '../../../ui';
import { MoneyFormSheet } from '../../../ui/MoneyFormSheet';
import { useOpeningBalanceWrite } from '../hooks/useAccountWrites';

const KIND_OPTIONS = [
  { value: 'debt', label: 'Долг клиента' },
  { value: 'advance', label: 'Аванс клиента' },
];

export function OpeningBalanceSheet({
  clientId,
  onClose,
}: {
  clientId: string;
  onClose: () => void;
}): ReactNode {
  const moneyWrite = useOpeningBalanceWrite(clientId);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(openingBalanceSchema),
    defaultValues: { kind: 'debt', due_date: useToday() },
  });
  const isDebt = useWatch({ control, name: 'kind' }) === 'debt';

  const submitForm = useFormSubmit(handleSubmit, moneyWrite.sendWrite, () => {
    showToast('success', 'Начальный остаток внесён');
    onClose();
  });

  return (
    <MoneyFormSheet
      title="Начальный остаток"
      submitLabel="Внести"
      moneyWrite={moneyWrite}
      hasUnsavedInput={formState.isDirty}
      onSubmit={submitForm}
      onClose={onClose}
    >
      <FormChipField
        control={control}
        name="kind"
        label="Что осталось из прежнего учёта"
        options={KIND_OPTIONS}
      />
      <FormMoneyField
        control={control}
        name="amount"
        label="Сумма"
        hint="Не попадёт в продажи, выручку и кассу"
      />
      {isDebt && <FormDateField control={control} name="due_date" label="Оплатить до" />}
    </MoneyFormSheet>
  );
}
