import { formatMoney } from '@domkrat/core/common/numberFormat';
import { OPERATION_TYPES } from '@domkrat/core/fiscal/receiptQr';
import { formatReceiptSubject, type FiscalDocument } from '@domkrat/core/fiscal/schemas';
import type { ReactNode } from 'react';
import { useToday } from '../../../common/useNow';
import { useRouteParams } from '../../../navigation/routeParams';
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
import { useManualReceiptForm } from '../hooks/useManualReceiptForm';

const TITLE = 'Чек пробит вручную';

const OPERATION_OPTIONS = [
  { value: OPERATION_TYPES.sale, label: 'Приход' },
  { value: OPERATION_TYPES.saleReturn, label: 'Возврат прихода' },
];

function ResolveReceiptForm({ document }: { document: FiscalDocument }): ReactNode {
  const today = useToday();
  const { control, isSending, fillForm, submitForm } = useManualReceiptForm(document);

  return (
    <StackScreen
      title={TITLE}
      subtitle={`По ${formatReceiptSubject(document.order_number)} · ${formatMoney(document.amount)}`}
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
