import { positiveAmountSchema } from '@domkrat/core/common/fieldSchemas';
import { formatMoney } from '@domkrat/core/common/numberFormat';
import { supplierPaymentSchema, type Supplier } from '@domkrat/core/suppliers/schemas';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useMoneyWrite } from '../../../api/legacy/useMoneyWrite';
import { useFormSubmit } from '../../../common/useFormSubmit';
import { FormMoneyField, FormTextField } from '../../../ui';
import { MoneyFormSheet } from '../../../ui/MoneyFormSheet';
import { PaymentSourceField } from '../../shifts/components/PaymentSourceField';
import { reportTillError } from '../../shifts/components/reportTillError';
import { describeDebt } from '../model/supplierLabels';
import { buildSupplierPaymentRequest } from '../services/supplierRequests';

interface Props {
  supplier: Supplier;
  onClose: () => void;
}

export function SupplierPaymentSheet({ supplier: { id, name, debt }, onClose }: Props): ReactNode {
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

  const moneyWrite = useMoneyWrite(`supplier-payment:${id}`, {
    onError: (error) =>
      reportTillError(error, (message) => setError('payment_source', { message })),
  });
  const submitForm = useFormSubmit(
    handleSubmit,
    (input) =>
      moneyWrite.sendWrite(
        buildSupplierPaymentRequest(input),
        `Оплата поставщику «${name}» ${formatMoney(input.amount)}`,
      ),
    () => onClose(),
  );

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
