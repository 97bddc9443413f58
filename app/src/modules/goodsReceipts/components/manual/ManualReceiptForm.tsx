import { formatMoney } from '@domkrat/core/common/numberFormat';
import { sumBy } from 'es-toolkit';
import type { ReactNode } from 'react';
import { FormProvider, useWatch } from 'react-hook-form';
import { useRow } from '../../../../sync/useCache';
import {
  Button,
  Column,
  DraftNotice,
  FormTextField,
  Notice,
  ScrollContent,
  StackScreen,
  ValueRow,
} from '../../../../ui';
import { formatLineCount } from '../../../suppliers/model/supplierLabels';
import { useManualReceiptForm, type ReceiptSource } from '../../hooks/useManualReceiptForm';
import { calculateManualLineTotal, type ManualReceipt } from '../../model/manualReceipt';
import { ReceiptHeadingFields } from '../ReceiptHeadingFields';
import { UnconfirmedReceipt } from '../UnconfirmedReceipt';
import { ReceiptLinesEditor } from './ReceiptLinesEditor';

interface Props {
  title: string;
  source: ReceiptSource;
  header?: ReactNode;
}

function TotalRow(): ReactNode {
  const lines = useWatch<ManualReceipt, 'lines'>({ name: 'lines' });
  const total = sumBy(lines, calculateManualLineTotal);

  return (
    <ValueRow
      isTotal
      label={`Итого, ${formatLineCount(lines.length)}`}
      value={formatMoney(total)}
    />
  );
}

export function ManualReceiptForm({ title, source, header }: Props): ReactNode {
  const supplier = useRow('suppliers', source.supplierId);
  const { form, draftOffer, unconfirmedWrite, submitForm, isSending, closeForm } =
    useManualReceiptForm(source);

  if (unconfirmedWrite) {
    return <UnconfirmedReceipt write={unconfirmedWrite} onConfirmed={closeForm} />;
  }

  return (
    <FormProvider {...form}>
      <StackScreen
        title={title}
        subtitle={supplier?.name}
        footer={
          <Column gap={10}>
            <TotalRow />
            <Button
              label={source.entry ? 'Сохранить исправление' : 'Принять на склад'}
              size="large"
              isLoading={isSending}
              onPress={submitForm}
            />
          </Column>
        }
      >
        <ScrollContent isRefreshable={false}>
          <DraftNotice offer={draftOffer} />
          {header}
          {source.entry && (
            <Notice
              tone="neutral"
              message="Прежняя запись останется в истории как отменённая. Остатки, себестоимость и долг пересчитаются."
            />
          )}
          <ReceiptHeadingFields isSupplierFixed={!!supplier} />
          <ReceiptLinesEditor />
          <FormTextField control={form.control} name="comment" label="Комментарий" />
        </ScrollContent>
      </StackScreen>
    </FormProvider>
  );
}
