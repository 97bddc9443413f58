import { formatMoney } from '@domkrat/core/common/numberFormat';
import { createExpenseSchema } from '@domkrat/core/finance/expenseSchemas';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useFormSubmit } from '../../../common/useFormSubmit';
import { useToday } from '../../../common/useNow';
import { showToast } from '../../../stores/toastStore';
import { ChipGroup, FormDateField, FormMoneyField, FormTextField } from '../../../ui';
import { MoneyFormSheet } from '../../../ui/MoneyFormSheet';
import { PaymentSourceField } from '../../shifts/components/PaymentSourceField';
import { reportTillError } from '../../shifts/components/reportTillError';
import { useExpenseCategories } from '../hooks/useExpenseQueries';
import { useCreateExpenseWrite } from '../hooks/useExpenseWrites';

const MAX_SUGGESTION_COUNT = 8;

export function ExpenseFormSheet({ onClose }: { onClose: () => void }): ReactNode {
  const today = useToday();
  const categories = useExpenseCategories();
  const { control, handleSubmit, formState, setError, setValue } = useForm({
    resolver: zodResolver(createExpenseSchema),
    defaultValues: {
      amount: undefined,
      category: '',
      date: today,
      comment: '',
      payment_source: 'external',
    },
  });
  const [category, paymentSource] = useWatch({ control, name: ['category', 'payment_source'] });
  const moneyWrite = useCreateExpenseWrite({
    onError: (error) =>
      reportTillError(error, (message) => setError('payment_source', { message })),
  });

  const submitForm = useFormSubmit(handleSubmit, moneyWrite.sendWrite, ({ data }) => {
    showToast('success', 'Расход записан', `${data.category}: ${formatMoney(data.amount)}`);
    onClose();
  });

  return (
    <MoneyFormSheet
      title="Новый расход"
      submitLabel="Записать расход"
      moneyWrite={moneyWrite}
      hasUnsavedInput={formState.isDirty}
      onSubmit={submitForm}
      onClose={onClose}
    >
      <FormMoneyField
        control={control}
        name="amount"
        label="Сумма"
        hint="Зарплата и запчасти уже учтены, их вносить не нужно"
      />
      <FormTextField
        control={control}
        name="category"
        label="Статья"
        placeholder="Выберите ниже или введите свою"
      />
      <ChipGroup
        layout="wrap"
        options={categories
          .slice(0, MAX_SUGGESTION_COUNT)
          .map((value) => ({ value, label: value }))}
        value={category}
        onChange={(value) =>
          setValue('category', value, { shouldDirty: true, shouldValidate: true })
        }
      />
      <PaymentSourceField control={control} name="payment_source" />
      {paymentSource === 'external' && (
        <FormDateField control={control} name="date" label="Дата" maxDate={today} />
      )}
      <FormTextField control={control} name="comment" label="Комментарий" />
    </MoneyFormSheet>
  );
}
