import type { ReactNode } from 'react';
import { useRow } from '../../../sync/useCache';
import { FormTextField, ScrollContent, StackScreen } from '../../../ui';
import { UnconfirmedWriteNotice } from '../../../ui/UnconfirmedWriteNotice';
import { useStockEntryForm, type StockEntryFormOptions } from '../hooks/useStockEntryForm';
import { STOCK_ENTRY_LABELS } from '../model/supplierLabels';
import { SupplyFormFooter } from './SupplyFormFooter';
import { SupplyLinesEditor } from './SupplyLinesEditor';

/** The screen that posts a goods receipt or a return. */
export function StockEntryForm({ type, supplierId, order }: StockEntryFormOptions): ReactNode {
  const { title, submitLabel } = STOCK_ENTRY_LABELS[type];
  const supplier = useRow('suppliers', supplierId);
  const { form, expectedLines, unconfirmedWrite, submitForm, isSending, closeForm } =
    useStockEntryForm({ type, supplierId, order });
  const { control } = form;

  if (unconfirmedWrite) {
    return (
      <StackScreen title={title} subtitle={supplier?.name}>
        <ScrollContent>
          <UnconfirmedWriteNotice write={unconfirmedWrite} onConfirmed={closeForm} />
        </ScrollContent>
      </StackScreen>
    );
  }

  return (
    <StackScreen
      title={order ? `${title} по заказу № ${order.number}` : title}
      subtitle={supplier?.name}
      footer={
        <SupplyFormFooter
          control={control}
          submitLabel={submitLabel}
          isSending={isSending}
          onSubmit={submitForm}
        />
      }
    >
      <ScrollContent isRefreshable={false}>
        {type === 'goods_receipt' && (
          <FormTextField
            control={control}
            name="invoice_no"
            label="Номер накладной"
            hint="Количество и цены ниже сверьте с накладной"
            autoCapitalize="characters"
            autoCorrect={false}
          />
        )}
        <SupplyLinesEditor form={form} expectedLines={expectedLines} />
        <FormTextField control={control} name="comment" label="Комментарий" />
      </ScrollContent>
    </StackScreen>
  );
}
