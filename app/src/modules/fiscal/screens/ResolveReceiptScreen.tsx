import { formatMoney } from '@domkrat/core/common/numberFormat';
import { OPERATION_TYPES, type ReceiptQrFields } from '@domkrat/core/fiscal/receiptQr';
import type { FiscalDocument } from '@domkrat/core/fiscal/schemas';
import { zodResolver } from '@hookform/resolvers/zod';
import { useCallback, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { ApiError } from '../../../api/ApiError';
import { getErrorMessage } from '../../../api/getErrorMessage';
import { useOnlineWrite } from '../../../api/legacy/useOnlineWrite';
import { useFormExit } from '../../../common/useFormExit';
import { useFormSubmit } from '../../../common/useFormSubmit';
import { useToday } from '../../../common/useNow';
import { useRouteParams } from '../../../navigation/routeParams';
import { showErrorToast, showToast } from '../../../stores/toastStore';
import {
  Button,
  FormChipField,
  FormDateField,
  FormMoneyField,
  FormTextField,
  FormTimeField,
  Notice,
  QueryContent,
  Row,
  ScrollContent,
  StackScreen,
} from '../../../ui';
import { ReceiptScanner } from '../components/ReceiptScanner';
import { useFiscalDocument } from '../hooks/useFiscalDocument';
import { convertQrToFormValues, manualReceiptFormSchema } from '../model/manualReceiptForm';
import { buildResolveRequest } from '../services/receiptRequests';

const TITLE = 'Чек пробит вручную';

const OPERATION_OPTIONS = [
  { value: OPERATION_TYPES.sale, label: 'Приход' },
  { value: OPERATION_TYPES.saleReturn, label: 'Возврат прихода' },
];

const FIELDS_BY_ERROR_CODE = new Map<string, 'amount' | 'operation_type' | 'document_number'>([
  ['receipt_amount_mismatch', 'amount'],
  ['receipt_operation_mismatch', 'operation_type'],
  ['receipt_already_recorded', 'document_number'],
]);

function ResolveReceiptForm({ document }: { document: FiscalDocument }): ReactNode {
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

  const { sendWrite, isSending } = useOnlineWrite({
    onError(error) {
      const fieldName = error instanceof ApiError && FIELDS_BY_ERROR_CODE.get(error.code);
      if (fieldName) {
        setError(fieldName, { message: getErrorMessage(error) }, { shouldFocus: true });
      } else {
        showErrorToast(error);
      }
    },
  });

  const fillForm = useCallback(
    (fields: ReceiptQrFields) => reset(convertQrToFormValues(fields), { keepDefaultValues: true }),
    [reset],
  );

  const submitForm = useFormSubmit(
    handleSubmit,
    ({ qr }) => sendWrite(buildResolveRequest(document.id, qr)),
    () => {
      showToast('success', 'Чек записан');
      exitForm();
    },
  );

  return (
    <StackScreen
      title={TITLE}
      subtitle={`Заказ № ${document.order_number} · ${formatMoney(document.amount)}`}
      footer={
        <Button label="Записать чек" size="large" isLoading={isSending} onPress={submitForm} />
      }
    >
      <ScrollContent isRefreshable={false}>
        <Notice
          tone="brand"
          message="Если этот чек пробили на другой кассе или без «Домкрата», запишите его здесь. Повторы прекратятся."
        />
        <ReceiptScanner onScanned={fillForm} />
        <Row gap={10} align="flex-start">
          <FormDateField control={control} name="date" label="Дата" maxDate={today} fill />
          <FormTimeField control={control} name="minutes" label="Время" fill />
        </Row>
        <FormMoneyField control={control} name="amount" label="Итог чека" />
        <FormChipField
          control={control}
          name="operation_type"
          label="Признак расчёта"
          options={OPERATION_OPTIONS}
        />
        <FormTextField
          control={control}
          name="fn_number"
          label="ФН"
          inputMode="numeric"
          maxLength={16}
        />
        <Row gap={10} align="flex-start">
          <FormTextField
            control={control}
            name="document_number"
            label="ФД"
            inputMode="numeric"
            maxLength={10}
            fill
          />
          <FormTextField
            control={control}
            name="fiscal_sign"
            label="ФП"
            inputMode="numeric"
            maxLength={10}
            fill
          />
        </Row>
      </ScrollContent>
    </StackScreen>
  );
}

export function ResolveReceiptScreen(): ReactNode {
  const query = useFiscalDocument(useRouteParams('ResolveReceipt').documentId);

  return query.data ? (
    <ResolveReceiptForm document={query.data} />
  ) : (
    <StackScreen title={TITLE}>
      <QueryContent query={query}>{() => null}</QueryContent>
    </StackScreen>
  );
}
