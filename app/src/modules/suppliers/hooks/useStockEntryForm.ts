import { formatMoney } from '@domkrat/core/common/numberFormat';
import { type SupplierOrder, type SupplyLine } from '@domkrat/core/suppliers/schemas';
import { listOutstandingLines } from '@domkrat/core/suppliers/supplierRules';
import { calculateSupplyTotal } from '@domkrat/core/suppliers/supplyTotal';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { type MoneyWriteState, useMoneyWrite } from '../../../api/useMoneyWrite';
import { useFormExit } from '../../../common/useFormExit';
import { useFormSubmit } from '../../../common/useFormSubmit';
import { STOCK_ENTRY_LABELS } from '../model/supplierLabels';
import { buildGoodsReceiptRequest, buildSupplierReturnRequest } from '../services/supplierRequests';
import { supplyFormSchema, type SupplyForm, type SupplyFormValues } from './useSupplyLines';

export interface StockEntryFormOptions {
  type: keyof typeof STOCK_ENTRY_LABELS;
  supplierId: string;
  order?: SupplierOrder;
}

interface StockEntryForm extends MoneyWriteState {
  form: SupplyForm;
  /** The lines of `order` that were outstanding when the form opened. */
  expectedLines: SupplyLine[];
  submitForm: () => Promise<void>;
  closeForm: () => void;
}

export function useStockEntryForm({
  type,
  supplierId,
  order,
}: StockEntryFormOptions): StockEntryForm {
  const [expectedLines] = useState(() => (order ? listOutstandingLines(order) : []));
  const { sendWrite, isSending, unconfirmedWrite } = useMoneyWrite<SupplyFormValues>({
    scope: `supplier-${type}:${supplierId}`,
    buildRequest: type === 'return' ? buildSupplierReturnRequest : buildGoodsReceiptRequest,
    describeWrite: ({ lines }) =>
      `${STOCK_ENTRY_LABELS[type].title} на ${formatMoney(calculateSupplyTotal(lines))}`,
  });
  const form = useForm<SupplyFormValues>({
    resolver: zodResolver(supplyFormSchema),
    defaultValues: {
      supplier_id: supplierId,
      supplier_order_id: order?.id,
      invoice_no: '',
      comment: '',
      lines: expectedLines,
    },
  });
  const exitForm = useFormExit(form.formState.isDirty && !unconfirmedWrite);

  function closeForm(): void {
    exitForm();
  }

  const submitForm = useFormSubmit(form.handleSubmit, sendWrite, closeForm);

  return {
    form,
    expectedLines,
    unconfirmedWrite,
    submitForm,
    isSending,
    closeForm,
  };
}
