import { formatMoney } from '@domkrat/core/common/numberFormat';
import {
  CASH_COLLECTION_LABELS,
  cashTransferSchema,
  type CashShift,
  type CashTransferKind,
} from '@domkrat/core/shifts/schemas';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useFormSubmit } from '../../../common/useFormSubmit';
import { FormMoneyField, FormTextField } from '../../../ui';
import { MoneyFormSheet } from '../../../ui/MoneyFormSheet';
import { useCashTransferWrite } from '../hooks/useShiftWrites';
import { reportTillError } from './reportTillError';

const SUBMIT_LABELS: Record<CashTransferKind, string> = {
  collection: 'Изъять из кассы',
  deposit: 'Внести в кассу',
};

interface Props {
  shift: CashShift;
  kind: CashTransferKind;
  onClose: () => void;
}

export function CashTransferSheet({ shift, kind, onClose }: Props): ReactNode {
  const title = CASH_COLLECTION_LABELS[kind];
  const { control, handleSubmit, formState, setError } = useForm({
    resolver: zodResolver(cashTransferSchema),
    defaultValues: { kind, amount: undefined, comment: '' },
  });
  const moneyWrite = useCashTransferWrite(shift.id, {
    onError: (error) => reportTillError(error, (message) => setError('amount', { message })),
  });

  const submitForm = useFormSubmit(handleSubmit, moneyWrite.sendWrite, () => onClose());

  return (
    <MoneyFormSheet
      title={title}
      submitLabel={SUBMIT_LABELS[kind]}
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
          shift.expected_cash === undefined
            ? undefined
            : `Сейчас в кассе ${formatMoney(shift.expected_cash)}`
        }
      />
      <FormTextField control={control} name="comment" label="Комментарий" />
    </MoneyFormSheet>
  );
}
