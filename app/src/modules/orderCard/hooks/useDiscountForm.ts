import { calculateUnroundedTotal, DISCOUNT_FIELDS } from '@domkrat/core/orders/discounts';
import type { WorkOrder } from '@domkrat/core/orders/schemas';
import { zodResolver } from '@hookform/resolvers/zod';
import { pick } from 'es-toolkit';
import { useForm, useWatch, type Control } from 'react-hook-form';
import { useFormSubmit } from '../../../common/useFormSubmit';
import { useEnqueueOperation } from '../../../sync/useEnqueueOperation';
import { useOrderPatch } from '../../orders/hooks/useOrderPatch';
import { useOrderRepair } from '../../orders/hooks/useOrderRepair';
import { roundTotalOperation } from '../../orders/services/lineOperations';
import {
  calculateDiscountedTotal,
  createDiscountSchema,
  getDefaultDiscountValues,
  type Discount,
  type DiscountValues,
} from '../model/discountForm';
import { useAllLinesEditor } from './useAllLinesEditor';

export interface DiscountForm {
  control: Control<DiscountValues, unknown, Discount>;
  values: Partial<DiscountValues>;
  /** The order's total with the entered discount, or its current total while a field is invalid. */
  total: number;
  selectMode: (mode: Discount['mode']) => void;
  selectValue: (name: 'discount_pct' | 'target_total', value: number) => void;
  submitForm: () => Promise<void>;
}

export function useDiscountForm(order: WorkOrder, onSaved: () => void): DiscountForm {
  const enqueueOperation = useEnqueueOperation();
  const saveFields = useOrderPatch(order);
  const { updateAllLines } = useAllLinesEditor(order);

  const schema = createDiscountSchema(order);
  const { control, handleSubmit, setValue } = useForm<DiscountValues, unknown, Discount>({
    resolver: zodResolver(schema),
    defaultValues: { ...getDefaultDiscountValues(order), ...useOrderRepair().discountValues },
  });
  const values = useWatch({ control });
  const enteredDiscount = schema.safeParse(values).data;

  function saveDiscount(discount: Discount): Promise<boolean> {
    switch (discount.mode) {
      case 'percent':
        return updateAllLines({ discount_pct: discount.discount_pct });
      case 'split':
        return saveFields(pick(discount, DISCOUNT_FIELDS));
      case 'round':
        return enqueueOperation(roundTotalOperation, {
          orderId: order.id,
          target_total: discount.target_total,
          expected_total: calculateUnroundedTotal(order.lines),
        });
    }
  }

  return {
    control,
    values,
    total: enteredDiscount ? calculateDiscountedTotal(order, enteredDiscount) : order.total,
    selectMode: (mode) => setValue('mode', mode),
    selectValue: (name, value) => setValue(name, value, { shouldValidate: true }),
    submitForm: useFormSubmit(handleSubmit, saveDiscount, onSaved),
  };
}
