import { formatMoney } from '@domkrat/core/common/numberFormat';
import {
  goodsReceiptSchema,
  type GoodsReceiptInput,
  type SupplierOrder,
} from '@domkrat/core/suppliers/schemas';
import { listOutstandingLines } from '@domkrat/core/suppliers/supplierRules';
import { calculateSupplyTotal } from '@domkrat/core/suppliers/supplyTotal';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useMoneyWrite } from '../../../api/legacy/useMoneyWrite';
import { useFormExit } from '../../../common/useFormExit';
import { useFormSubmit } from '../../../common/useFormSubmit';
import { useRow } from '../../../sync/useCache';
import { FormTextField, ScrollContent, StackScreen } from '../../../ui';
import { UnconfirmedWriteNotice } from '../../../ui/UnconfirmedWriteNotice';
import { useInvoiceCheck } from '../hooks/useInvoiceCheck';
import { buildGoodsReceiptRequest, buildReturnRequest } from '../services/supplierRequests';
import { SupplyFormFooter } from './SupplyFormFooter';
import { SupplyLinesEditor } from './SupplyLinesEditor';

const FORM_VARIANTS = {
  goods_receipt: {
    title: 'Приход',
    submitLabel: 'Принять на склад',
    buildRequest: buildGoodsReceiptRequest,
  },
  return: {
    title: 'Возврат поставщику',
    submitLabel: 'Провести возврат',
    buildRequest: buildReturnRequest,
  },
};

interface Props {
  type: keyof typeof FORM_VARIANTS;
  supplierId: string;
  order?: SupplierOrder;
}

/** The screen that posts a goods receipt or a return. */
export function StockEntryForm({ type, supplierId, order }: Props): ReactNode {
  const { title, submitLabel, buildRequest } = FORM_VARIANTS[type];
  const supplier = useRow('suppliers', supplierId);
  const [expectedLines] = useState(() => (order ? listOutstandingLines(order) : []));
  const { confirmInvoice, isChecking } = useInvoiceCheck();
  const { sendWrite, isSending, unconfirmedWrite } = useMoneyWrite(
    `supplier-${type}:${supplierId}`,
  );

  const form = useForm<GoodsReceiptInput>({
    resolver: zodResolver(goodsReceiptSchema),
    defaultValues: {
      supplier_id: supplierId,
      supplier_order_id: order?.id,
      invoice_no: '',
      comment: '',
      lines: expectedLines,
    },
  });
  const { control, handleSubmit, formState } = form;
  const exitForm = useFormExit(formState.isDirty && !unconfirmedWrite);

  async function postEntry(input: GoodsReceiptInput): Promise<unknown> {
    const description = `${title} на ${formatMoney(calculateSupplyTotal(input.lines))}`;
    return (await confirmInvoice(input)) && sendWrite(buildRequest(input), description);
  }

  const submitForm = useFormSubmit(handleSubmit, postEntry, () => exitForm());

  if (unconfirmedWrite) {
    return (
      <StackScreen title={title} subtitle={supplier?.name}>
        <ScrollContent>
          <UnconfirmedWriteNotice write={unconfirmedWrite} onConfirmed={() => exitForm()} />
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
          isSending={isChecking || isSending}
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
