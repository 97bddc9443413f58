import { formatMoney } from '@domkrat/core/common/numberFormat';
import type { WorkOrder } from '@domkrat/core/orders/schemas';
import type { CreateRefundInput } from '@domkrat/core/payments/requestSchemas';
import { sumMoney } from '@domkrat/core/payments/tenders';
import { zodResolver } from '@hookform/resolvers/zod';
import { useController, useForm, type FieldErrors } from 'react-hook-form';
import { z } from 'zod';
import { useFormExit } from '../../../common/useFormExit';
import { useFormSubmit } from '../../../common/useFormSubmit';
import { requestConfirmation } from '../../../stores/confirmationStore';
import { showToast } from '../../../stores/toastStore';
import type { UnconfirmedWrite } from '../../../sync/syncState';
import { reportFirstIssue } from '../components/reportFirstIssue';
import { formatTender } from '../model/paymentLabels';
import {
  createRefundFormSchema,
  getDefaultRefundValues,
  type RefundFormValues,
} from '../model/refundForm';
import { useRefundWrite } from './usePaymentWrites';

function confirmRefund({ tenders }: CreateRefundInput): Promise<boolean> {
  const warning = 'Касса пробьёт чек возврата, отменить его нельзя.';

  return requestConfirmation({
    title: tenders.length > 0 ? `Вернуть ${formatMoney(sumMoney(tenders))}?` : 'Вернуть позиции?',
    message: [...tenders.map(formatTender), warning].join('. '),
    confirmLabel: 'Вернуть',
    isDestructive: true,
  });
}

interface RefundForm {
  values: RefundFormValues;
  changeValues: (values: RefundFormValues) => void;
  errors: FieldErrors<{ refund: RefundFormValues }>['refund'];
  isSending: boolean;
  unconfirmedWrite: UnconfirmedWrite | undefined;
  submitForm: () => Promise<void>;
  exitForm: () => void;
}

export function useRefundForm(order: WorkOrder): RefundForm {
  const { sendWrite, isSending, unconfirmedWrite } = useRefundWrite(order);

  const refundSchema = createRefundFormSchema(order);

  // The fields depend on each other, so they are one form value that is validated as a whole.
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(z.object({ refund: refundSchema })),
    defaultValues: { refund: getDefaultRefundValues(order) },
  });
  const { value: values, onChange: changeValues } = useController({
    control,
    name: 'refund',
  }).field;
  const exitForm = useFormExit(formState.isDirty && !unconfirmedWrite);

  async function saveRefund({ refund }: { refund: CreateRefundInput }): Promise<boolean> {
    return (await confirmRefund(refund)) && (await sendWrite(refund)) !== null;
  }

  const submitValidRefund = useFormSubmit(handleSubmit, saveRefund, () => {
    showToast('success', 'Возврат оформлен');
    exitForm();
  });

  function submitForm(): Promise<void> {
    reportFirstIssue(refundSchema, values);
    return submitValidRefund();
  }

  return {
    values,
    changeValues,
    errors: formState.errors.refund,
    isSending,
    unconfirmedWrite,
    submitForm,
    exitForm,
  };
}
