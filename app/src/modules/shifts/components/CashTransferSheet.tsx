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
import { MoneyFormSheet } from '../../../ui/MoneyFormSheet';
import { useMoneyWrite } from '../../../api/legacy/useMoneyWrite';
import { useFormSubmit } from '../../../common/useFormSubmit';
import { FormMoneyField, FormTextField } from '../../../ui';
import { reportTillError } from './reportTillError';
import { buildCashTransferRequest } from '../services/shiftRequests';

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
  const moneyWrite = useMoneyWrite(`cash-transfer:${shift.id}`, {
    onError: (error) => reportTillError(error, (message) => setError('amount', { message })),
  });

  const submitForm = useFormSubmit(
    handleSubmit,
    (input) =>
      moneyWrite.sendWrite(
        buildCashTransferRequest(shift.id, input),
        `${title} ${formatMoney(input.amount)}`,
      ),
    () => onClose(),
  );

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
