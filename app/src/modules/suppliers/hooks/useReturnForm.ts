import { formatMoney } from '@domkrat/core/common/numberFormat';
import { sumQuantities } from '@domkrat/core/common/quantity';
import type { Item } from '@domkrat/core/stock/schemas';
import {
  createLinesSchema,
  supplyDocumentSchema,
  supplyLineSchema,
  type ReturnableLine,
} from '@domkrat/core/suppliers/schemas';
import { calculateSupplyTotal } from '@domkrat/core/suppliers/supplyTotal';
import { zodResolver } from '@hookform/resolvers/zod';
import type { UseQueryResult } from '@tanstack/react-query';
import { useFieldArray, useForm, type UseFormReturn } from 'react-hook-form';
import { z } from 'zod';
import { useMoneyWrite, type MoneyWriteState } from '../../../api/useMoneyWrite';
import { useServerQuery } from '../../../api/useServerQuery';
import { useAsyncAction } from '../../../common/useAsyncAction';
import { useFormExit } from '../../../common/useFormExit';
import { useFormSubmit } from '../../../common/useFormSubmit';
import { useSession } from '../../../session/SessionContext';
import { buildListReturnableLinesRequest } from '../services/returnRequests';
import { buildSupplierReturnRequest } from '../services/supplierRequests';

export const returnLineSchema = supplyLineSchema
  .omit({ order_line_id: true })
  .extend({ goods_receipt_line_id: z.string().nullable() });
export type ReturnLine = z.output<typeof returnLineSchema>;

const formSchema = supplyDocumentSchema.extend({ lines: createLinesSchema(returnLineSchema) });
type ReturnValues = z.output<typeof formSchema>;

export interface ReturnForm extends MoneyWriteState {
  form: UseFormReturn<ReturnValues>;
  fields: (ReturnLine & { id: string })[];
  /** Starts from the latest delivery that is not returned yet. */
  addLine: (item: Item) => Promise<void>;
  addScannedItem: (item: Item) => Promise<void>;
  removeLine: (index: number) => void;
  submitForm: () => Promise<void>;
  closeForm: () => void;
}

export function useReturnableLinesQuery(
  supplierId: string,
  itemId: string,
): UseQueryResult<ReturnableLine[]> {
  return useServerQuery(buildListReturnableLinesRequest(supplierId, itemId));
}

export function useReturnForm(supplierId: string, initialLines: ReturnLine[]): ReturnForm {
  const { api } = useSession();
  const { runAction } = useAsyncAction();
  const { sendWrite, isSending, unconfirmedWrite } = useMoneyWrite<ReturnValues>({
    scope: `supplier-return:${supplierId}`,
    buildRequest: buildSupplierReturnRequest,
    describeWrite: ({ lines }) =>
      `Возврат поставщику на ${formatMoney(calculateSupplyTotal(lines))}`,
  });
  const form = useForm<ReturnValues>({
    resolver: zodResolver(formSchema),
    defaultValues: { supplier_id: supplierId, comment: '', lines: initialLines },
  });
  const { fields, append, remove } = useFieldArray({ control: form.control, name: 'lines' });
  const exitForm = useFormExit(form.formState.isDirty && !unconfirmedWrite);

  async function addLine({ id, cost = 0 }: Item): Promise<void> {
    const deliveries = await runAction(() =>
      api.readData(buildListReturnableLinesRequest(supplierId, id)),
    );
    if (!deliveries) {
      return;
    }

    const delivery = deliveries.find(({ qty }) => qty > 0) ?? deliveries[0];
    const line = { item_id: id, qty: 1, price: delivery?.price ?? cost };
    append({ ...line, goods_receipt_line_id: delivery?.id ?? null }, { shouldFocus: false });
  }

  async function addScannedItem(item: Item): Promise<void> {
    const lines = form.getValues('lines');
    const index = lines.findIndex((line) => line.item_id === item.id);

    if (index < 0) {
      await addLine(item);
    } else {
      // A quantity that is being typed can be null or NaN.
      const qty = sumQuantities([lines[index]?.qty || 0, 1]);
      form.setValue(`lines.${index}.qty`, qty, { shouldDirty: true, shouldValidate: true });
    }
  }

  function closeForm(): void {
    exitForm();
  }

  const submitForm = useFormSubmit(form.handleSubmit, sendWrite, closeForm);

  return {
    form,
    fields,
    addLine,
    addScannedItem,
    removeLine: remove,
    submitForm,
    closeForm,
    isSending,
    unconfirmedWrite,
  };
}
