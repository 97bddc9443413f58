import { transferFieldsSchema } from '@domkrat/core/bankTransfers/schemas';
import type { Client } from '@domkrat/core/clients/schemas';
import { positiveAmountSchema } from '@domkrat/core/common/fieldSchemas';
import { formatMoney } from '@domkrat/core/common/numberFormat';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useFormSubmit } from '../../../common/useFormSubmit';
import { useToday } from '../../../common/useNow';
import { FormDateField, FormMoneyField, FormTextField, Text } from '../../../ui';
import { MoneyFormSheet } from '../../../ui/MoneyFormSheet';
import { useRepaymentWrite } from '../hooks/useAccountWrites';

export function RepaymentSheet({
  client,
  onClose,
}: {
  client: Client;
  onClose: () => void;
}): ReactNode {
  const today = useToday();
  const moneyWrite = useRepaymentWrite(client.id);
  const formSchema = transferFieldsSchema.extend({
    amount: positiveAmountSchema.max(
      client.advance_balance,
      `Не больше ${formatMoney(client.advance_balance)}`,
    ),
  });
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { amount: client.advance_balance, date: today, number: '' },
  });
  const submitForm = useFormSubmit(handleSubmit, moneyWrite.sendWrite, () => onClose());

  return (
    <MoneyFormSheet
      title="Возврат аванса"
      submitLabel="Записать возврат"
      moneyWrite={moneyWrite}
      hasUnsavedInput={formState.isDirty}
      onSubmit={submitForm}
      onClose={onClose}
    >
      <Text color="secondary">
        Отправьте деньги из своего банка и запишите перевод здесь.
        {client.kind === 'person' && ' Касса пробьёт чек возврата, поэтому нужна открытая смена.'}
      </Text>
      <FormMoneyField control={control} name="amount" label="Сумма" />
      <FormDateField control={control} name="date" label="Дата списания" maxDate={today} />
      <FormTextField
        control={control}
        name="number"
        label="Номер платёжного поручения"
        inputMode="numeric"
      />
    </MoneyFormSheet>
  );
}
