import { positiveAmountSchema } from '@domkrat/core/common/fieldSchemas';
import { supplierPaymentSchema, type Supplier } from '@domkrat/core/suppliers/schemas';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useFormSubmit } from '../../../common/useFormSubmit';
import { FormMoneyField, FormTextField } from '../../../ui';
import { MoneyFormSheet } from '../../../ui/MoneyFormSheet';
import { PaymentSourceField } from '../../shifts/components/PaymentSourceField';
import { reportTillError } from '../../shifts/components/reportTillError';
import { useSupplierPaymentWrite } from '../hooks/useSupplierWrites';
import { describeDebt } from '../model/supplierLabels';

interface Props {
  supplier: Supplier;
  onClose: () => void;
}

export function SupplierPaymentSheet({ supplier, onClose }: Props): ReactNode {
  const { id, debt } = supplier;
  const { control, handleSubmit, formState, setError } = useForm({
    resolver: zodResolver(supplierPaymentSchema),
    defaultValues: {
      supplier_id: id,
      amount: debt > 0 ? debt : undefined,
      payment_source: 'external',
      comment: '',
    },
  });
  const validAmount = positiveAmountSchema.safeParse(useWatch({ control, name: 'amount' })).data;

  const moneyWrite = useSupplierPaymentWrite(supplier, {
    onError: (error) =>
      reportTillError(error, (message) => setError('payment_source', { message })),
  });
  const submitForm = useFormSubmit(handleSubmit, moneyWrite.sendWrite, () => onClose());

  return (
    <MoneyFormSheet
      title="Оплата поставщику"
      submitLabel="Провести оплату"
      moneyWrite={moneyWrite}
      hasUnsavedInput={formState.isDirty}
      onSubmit={submitForm}
      onClose={onClose}
    >
      <FormMoneyField
        control={control}
        name="amount"
        label="Сумма"
        hint={
          validAmount
            ? `После оплаты: ${describeDebt(debt - validAmount)}`
            : `Сейчас ${describeDebt(debt)}`
        }
      />
      <PaymentSourceField control={control} name="payment_source" />
      <FormTextField control={control} name="comment" label="Комментарий" />
    </MoneyFormSheet>
  );
}
