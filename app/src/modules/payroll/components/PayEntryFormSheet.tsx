import { positiveAmountSchema } from '@domkrat/core/common/fieldSchemas';
import type { Employee } from '@domkrat/core/employees/schemas';
import { formatPayEntryPurpose, isPayout } from '@domkrat/core/payroll/payEntries';
import {
  createPayEntrySchema,
  type ManualPayEntryType,
  type PayBalance,
} from '@domkrat/core/payroll/schemas';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useFormSubmit } from '../../../common/useFormSubmit';
import { FormMoneyField, FormTextField, Text } from '../../../ui';
import { MoneyFormSheet } from '../../../ui/MoneyFormSheet';
import { PaymentSourceField } from '../../shifts/components/PaymentSourceField';
import { reportTillError } from '../../shifts/components/reportTillError';
import { useCreatePayEntryWrite } from '../hooks/usePayrollWrites';
import { describeRecipientAction } from '../model/payLabels';
import { PayEntryWarning } from './PayEntryWarning';
import { SalaryAmountChips } from './SalaryAmountChips';

const SUBMIT_LABELS: Record<ManualPayEntryType, string> = {
  bonus: 'Начислить премию',
  fine: 'Назначить штраф',
  advance: 'Выдать аванс',
  salary: 'Выплатить',
};

interface Props {
  type: ManualPayEntryType;
  employee: Employee;
  payBalance: PayBalance;
  onClose: () => void;
}

export function PayEntryFormSheet({ type, employee, payBalance, onClose }: Props): ReactNode {
  const { period, total_balance } = payBalance;
  const title = formatPayEntryPurpose({ type, period });
  const { control, handleSubmit, formState, setError, setValue } = useForm({
    resolver: zodResolver(createPayEntrySchema),
    defaultValues: {
      employee_id: employee.id,
      type,
      period,
      amount: type === 'salary' && total_balance > 0 ? total_balance : undefined,
      comment: '',
      payment_source: 'external',
    },
  });
  const validAmount = positiveAmountSchema.safeParse(useWatch({ control, name: 'amount' })).data;
  const moneyWrite = useCreatePayEntryWrite(employee, {
    onError: (error) =>
      reportTillError(error, (message) => setError('payment_source', { message })),
  });

  const submitForm = useFormSubmit(handleSubmit, moneyWrite.sendWrite, () => onClose());

  return (
    <MoneyFormSheet
      title={title}
      submitLabel={SUBMIT_LABELS[type]}
      moneyWrite={moneyWrite}
      hasUnsavedInput={formState.isDirty}
      onSubmit={submitForm}
      onClose={onClose}
    >
      <Text color="secondary">{describeRecipientAction(type, employee)}</Text>
      <FormMoneyField control={control} name="amount" label="Сумма" />
      {type === 'salary' && (
        <SalaryAmountChips
          employeeId={employee.id}
          value={validAmount}
          onChange={(amount) => setValue('amount', amount, { shouldValidate: true })}
        />
      )}
      {validAmount !== undefined && (
        <PayEntryWarning type={type} amount={validAmount} payBalance={payBalance} />
      )}
      {isPayout(type) && <PaymentSourceField control={control} name="payment_source" />}
      <FormTextField
        control={control}
        name="comment"
        label={type === 'fine' ? 'Причина' : 'Комментарий'}
      />
    </MoneyFormSheet>
  );
}
