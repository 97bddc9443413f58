import { supplierOpeningDebtSchema, type Supplier } from '@domkrat/core/suppliers/schemas';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useFormSubmit } from '../../../common/useFormSubmit';
import { FormMoneyField, FormTextField, Text } from '../../../ui';
import { MoneyFormSheet } from '../../../ui/MoneyFormSheet';
import { useOpeningDebtWrite } from '../hooks/useSupplierWrites';
import { describeDebt } from '../model/supplierLabels';

interface Props {
  supplier: Supplier;
  onClose: () => void;
}

export function OpeningDebtSheet({ supplier, onClose }: Props): ReactNode {
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(supplierOpeningDebtSchema),
    defaultValues: { supplier_id: supplier.id, amount: undefined, comment: '' },
  });
  const moneyWrite = useOpeningDebtWrite(supplier);
  const submitForm = useFormSubmit(handleSubmit, moneyWrite.sendWrite, () => onClose());

  return (
    <MoneyFormSheet
      title="Долг на начало учёта"
      submitLabel="Записать долг"
      moneyWrite={moneyWrite}
      hasUnsavedInput={formState.isDirty}
      onSubmit={submitForm}
      onClose={onClose}
    >
      <Text color="secondary">
        Сколько вы были должны поставщику до перехода на Домкрат. Склад, касса и прибыль не
        изменятся.
      </Text>
      <FormMoneyField
        control={control}
        name="amount"
        label="Сумма"
        hint={`Сейчас ${describeDebt(supplier.debt)}`}
      />
      <FormTextField control={control} name="comment" label="Комментарий" />
    </MoneyFormSheet>
  );
}
