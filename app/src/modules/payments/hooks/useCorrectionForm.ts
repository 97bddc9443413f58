import { idSchema } from '@domkrat/core/common/fieldSchemas';
import type { WorkOrder } from '@domkrat/core/orders/schemas';
import { listTenderMethods } from '@domkrat/core/payments/clientTerms';
import { correctPaymentSchema } from '@domkrat/core/payments/requestSchemas';
import type { Payment, PaymentMethod, TenderMethod } from '@domkrat/core/payments/schemas';
import { zodResolver } from '@hookform/resolvers/zod';
import { useController, useForm, useWatch } from 'react-hook-form';
import type { SchemaControl } from '../../../common/SchemaControl';
import { useFormSubmit } from '../../../common/useFormSubmit';
import { showToast } from '../../../stores/toastStore';
import { useRow } from '../../../sync/useCache';
import type { CorrectionWrite } from './usePaymentWrites';

const formSchema = correctPaymentSchema.extend({ payment_id: idSchema });

interface CorrectionForm {
  control: SchemaControl<typeof formSchema>;
  /** Every tender method except that of the selected payment. */
  methods: TenderMethod[];
  selectedMethod: TenderMethod | undefined;
  selectMethod: (method: TenderMethod) => void;
  methodError: string | undefined;
  isDirty: boolean;
  submitForm: () => Promise<void>;
}

export function useCorrectionForm(
  order: WorkOrder,
  payments: Payment[],
  moneyWrite: CorrectionWrite,
  onSaved: () => void,
): CorrectionForm {
  function getRecordedMethod(paymentId: string): PaymentMethod | undefined {
    return payments.find(({ id }) => id === paymentId)?.method;
  }

  // Switching to a payment made by the selected method leaves no method selected.
  const correctionSchema = formSchema.refine(
    ({ payment_id, method }) => method !== getRecordedMethod(payment_id),
    { path: ['method'], error: 'Выберите способ оплаты' },
  );

  const client = useRow('clients', order.client_id);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(correctionSchema),
    defaultValues: { payment_id: payments.at(-1)?.id },
  });
  const { field: methodField, fieldState } = useController({ control, name: 'method' });
  const recordedMethod = getRecordedMethod(useWatch({ control, name: 'payment_id' }));

  const submitForm = useFormSubmit(handleSubmit, moneyWrite.sendWrite, () => {
    showToast('success', 'Способ оплаты исправлен');
    onSaved();
  });

  return {
    control,
    methods: listTenderMethods(client).filter((method) => method !== recordedMethod),
    selectedMethod: methodField.value,
    selectMethod: methodField.onChange,
    methodError: fieldState.error?.message,
    isDirty: formState.isDirty,
    submitForm,
  };
}
