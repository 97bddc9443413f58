import { OPERATION_TYPES, type ReceiptQrFields } from '@domkrat/core/fiscal/receiptQr';
import type { FiscalDocument } from '@domkrat/core/fiscal/schemas';
import { zodResolver } from '@hookform/resolvers/zod';
import { useCallback } from 'react';
import { useForm } from 'react-hook-form';
import { ApiError } from '../../../api/ApiError';
import { getErrorMessage } from '../../../api/getErrorMessage';
import { useOnlineWrite } from '../../../api/useOnlineWrite';
import type { SchemaControl } from '../../../common/SchemaControl';
import { useFormExit } from '../../../common/useFormExit';
import { useFormSubmit } from '../../../common/useFormSubmit';
import { useToday } from '../../../common/useNow';
import { showErrorToast, showToast } from '../../../stores/toastStore';
import { convertQrToFormValues, manualReceiptFormSchema } from '../model/manualReceiptForm';
import { buildResolveRequest } from '../services/receiptRequests';

const FIELDS_BY_ERROR_CODE = new Map<string, 'amount' | 'operation_type' | 'document_number'>([
  ['receipt_amount_mismatch', 'amount'],
  ['receipt_operation_mismatch', 'operation_type'],
  ['receipt_already_recorded', 'document_number'],
]);

interface ManualReceiptForm {
  control: SchemaControl<typeof manualReceiptFormSchema>;
  isSending: boolean;
  fillForm: (fields: ReceiptQrFields) => void;
  submitForm: () => Promise<void>;
}

export function useManualReceiptForm(document: FiscalDocument): ManualReceiptForm {
  const today = useToday();
  const { control, handleSubmit, formState, reset, setError } = useForm({
    resolver: zodResolver(manualReceiptFormSchema),
    defaultValues: {
      date: today,
      amount: document.amount,
      operation_type:
        document.kind === 'return' ? OPERATION_TYPES.saleReturn : OPERATION_TYPES.sale,
      fn_number: '',
      document_number: '',
      fiscal_sign: '',
    },
  });
  const exitForm = useFormExit(formState.isDirty);

  const { sendWrite, isSending } = useOnlineWrite(
    (qr: string) => buildResolveRequest(document.id, qr),
    {
      onError(error) {
        const fieldName = error instanceof ApiError && FIELDS_BY_ERROR_CODE.get(error.code);
        if (fieldName) {
          setError(fieldName, { message: getErrorMessage(error) }, { shouldFocus: true });
        } else {
          showErrorToast(error);
        }
      },
    },
  );

  const fillForm = useCallback(
    (fields: ReceiptQrFields) => reset(convertQrToFormValues(fields), { keepDefaultValues: true }),
    [reset],
  );

  const submitForm = useFormSubmit(
    handleSubmit,
    ({ qr }) => sendWrite(qr),
    () => {
      showToast('success', 'Чек записан');
      exitForm();
    },
  );

  return { control, isSending, fillForm, submitForm };
}
