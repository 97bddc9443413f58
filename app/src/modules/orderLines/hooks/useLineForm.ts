import { MAX_AMOUNT } from '@domkrat/core/common/money';
import type { Unit } from '@domkrat/core/common/quantity';
import {
  editableLineSchema,
  lineFieldsSchema,
  type LineFields,
  type NewLine,
} from '@domkrat/core/orders/inputSchemas';
import { hasSamePricing } from '@domkrat/core/orders/lines';
import { completeAssignment, listMechanicShares } from '@domkrat/core/orders/mechanicShares';
import { calculateLineTotal } from '@domkrat/core/orders/totals';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch, type Control } from 'react-hook-form';
import type { z } from 'zod';
import { useFormSubmit } from '../../../common/useFormSubmit';

const pricingSchema = lineFieldsSchema.pick({ qty: true, price: true }).extend({
  discount_pct: lineFieldsSchema.shape.discount_pct.nullable().transform((percent) => percent ?? 0),
});

const formSchema = editableLineSchema
  .omit({ mechanic_id: true })
  .extend(pricingSchema.shape)
  .refine(({ qty, price }) => qty * price <= MAX_AMOUNT, {
    path: ['qty'],
    error: 'Слишком большая сумма',
  })
  .transform((fields) => ({ ...fields, ...completeAssignment(fields) }));

/** An existing line, or what is already known about a new one. */
export type LineDraft = Partial<NewLine> & Pick<NewLine, 'kind'> & { discount_amount?: number };

interface LineForm {
  control: Control<z.input<typeof formSchema>, unknown, LineFields>;
  isDirty: boolean;
  unit: Unit | undefined;
  /** Null while the quantity, the price or the discount is invalid. */
  total: number | null;
  submitForm: () => Promise<void>;
}

export function useLineForm(
  line: LineDraft,
  saveLine: (fields: LineFields) => Promise<boolean>,
  onSaved: () => void,
): LineForm {
  const { control, handleSubmit, formState } = useForm<
    z.input<typeof formSchema>,
    unknown,
    LineFields
  >({
    resolver: zodResolver(formSchema),
    defaultValues: {
      name: line.name ?? '',
      unit: line.unit ?? 'piece',
      qty: line.qty ?? 1,
      price: line.is_client_part ? 0 : line.price,
      discount_pct: line.discount_pct || null,
      mechanic_shares: listMechanicShares(line),
      expected_cost: line.expected_cost,
    },
  });
  const values = useWatch({ control });
  const submitForm = useFormSubmit(handleSubmit, saveLine, onSaved);

  const pricing = pricingSchema.safeParse(values).data;

  return {
    control,
    isDirty: formState.isDirty,
    unit: values.unit,
    total: pricing
      ? calculateLineTotal({
          ...pricing,
          discount_amount: hasSamePricing(line, pricing) ? line.discount_amount : 0,
        })
      : null,
    submitForm,
  };
}
