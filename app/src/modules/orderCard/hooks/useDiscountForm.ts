import { lineFieldsSchema } from '@domkrat/core/orders/inputSchemas';
import type { OrderLine } from '@domkrat/core/orders/schemas';
import { calculateOrderTotal } from '@domkrat/core/orders/totals';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';
import type { SchemaControl } from '../../../common/SchemaControl';
import { useFormSubmit } from '../../../common/useFormSubmit';

const formSchema = lineFieldsSchema.pick({ discount_pct: true });

interface DiscountForm {
  control: SchemaControl<typeof formSchema>;
  isDirty: boolean;
  /** Undefined while the field is invalid. */
  discountPercent: number | undefined;
  /** The order's total with the entered discount. */
  total: number;
  selectDiscount: (percent: number) => void;
  submitForm: () => Promise<void>;
}

export function useDiscountForm(
  lines: OrderLine[],
  saveDiscount: (fields: { discount_pct: number }) => Promise<boolean>,
  onSaved: () => void,
): DiscountForm {
  const { control, handleSubmit, setValue, formState } = useForm({
    resolver: zodResolver(formSchema),
  });
  const discount = formSchema.safeParse(useWatch({ control })).data;
  const submitForm = useFormSubmit(handleSubmit, saveDiscount, onSaved);

  const total = calculateOrderTotal(lines.map((line) => ({ ...line, ...discount })));

  return {
    control,
    isDirty: formState.isDirty,
    discountPercent: discount?.discount_pct,
    total,
    selectDiscount: (percent) => setValue('discount_pct', percent, { shouldValidate: true }),
    submitForm,
  };
}
