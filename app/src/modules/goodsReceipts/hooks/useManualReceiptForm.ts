import type { SupplierEntry, SupplierOrder } from '@domkrat/core/suppliers/schemas';
import { zodResolver } from '@hookform/resolvers/zod';
import { StackActions, useNavigation } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { useForm, type UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';
import type { MoneyWriteState } from '../../../api/useMoneyWrite';
import { useFormExit } from '../../../common/useFormExit';
import { useFormSubmit } from '../../../common/useFormSubmit';
import type { DraftOffer } from '../../../drafts/useDraft';
import { useFormDraft } from '../../../drafts/useFormDraft';
import { requestConfirmation } from '../../../stores/confirmationStore';
import { formatLineCount } from '../../suppliers/model/supplierLabels';
import {
  buildManualLines,
  buildOrderedLines,
  isLineUnscanned,
  manualReceiptSchema,
  type ManualLine,
  type ManualReceipt,
} from '../model/manualReceipt';
import { buildHeadingInput } from '../model/receiptHeading';
import { useReceiptWrite } from './useReceiptWrite';

export interface ReceiptSource {
  supplierId?: string;
  order?: SupplierOrder;
  /** The posted goods receipt to correct. */
  entry?: SupplierEntry;
}

interface ManualReceiptForm extends MoneyWriteState {
  form: UseFormReturn<ManualReceipt, unknown, z.output<typeof manualReceiptSchema>>;
  draftOffer: DraftOffer | undefined;
  submitForm: () => Promise<void>;
  closeForm: () => void;
}

function buildDefaultValues({ supplierId, order, entry }: ReceiptSource): ManualReceipt {
  return {
    supplier_id: entry?.supplier_id ?? supplierId ?? '',
    new_supplier_name: '',
    invoice_no: entry?.invoice_no ?? '',
    invoice_date: entry?.invoice_date ?? null,
    comment: entry?.comment ?? '',
    lines: entry?.lines ?? (order ? buildOrderedLines(order) : []),
  };
}

async function confirmUnscannedLines(lines: readonly ManualLine[]): Promise<boolean> {
  const unscannedCount = lines.filter((line) => isLineUnscanned(line, lines)).length;

  return (
    unscannedCount === 0 ||
    requestConfirmation({
      title: `Не отсканировано: ${formatLineCount(unscannedCount)}`,
      message: 'Если товар не привезли, уберите его из прихода.',
      confirmLabel: 'Всё равно принять',
      cancelLabel: 'Проверить',
    })
  );
}

export function useManualReceiptForm(source: ReceiptSource): ManualReceiptForm {
  const { supplierId, order, entry } = source;
  const navigation = useNavigation();
  const { postReceipt, ...writeState } = useReceiptWrite();
  const form = useForm({
    resolver: zodResolver(manualReceiptSchema),
    defaultValues: buildDefaultValues(source),
  });
  const draft = useFormDraft(form, {
    formName: `goods-receipt:${entry?.id ?? order?.id ?? supplierId ?? ''}`,
    schema: manualReceiptSchema,
  });
  const exitForm = useFormExit(
    form.formState.isDirty && !writeState.unconfirmedWrite,
    draft.clearDraft,
  );

  async function postValues(values: ManualReceipt): Promise<boolean> {
    // The order of a corrected entry belongs to that entry's supplier.
    const entryOrderId = values.supplier_id === entry?.supplier_id ? entry.supplier_order_id : null;

    return (
      (await confirmUnscannedLines(values.lines)) &&
      postReceipt({
        id: draft.id,
        supplier_order_id: entryOrderId ?? order?.id,
        replaced_entry_id: entry?.id,
        comment: values.comment,
        ...buildHeadingInput(values, randomUUID()),
        ...buildManualLines(values.lines),
      })
    );
  }

  function closeForm(): void {
    // The screen below a correction shows the entry that it has reversed.
    exitForm(
      entry &&
        (() => navigation.dispatch(StackActions.popTo('SupplierEntry', { entryId: draft.id }))),
    );
  }

  const submitForm = useFormSubmit(form.handleSubmit, postValues, closeForm);

  return { ...writeState, form, draftOffer: draft.offer, submitForm, closeForm };
}
