import { positiveAmountSchema } from '@domkrat/core/common/fieldSchemas';
import { MAX_AMOUNT } from '@domkrat/core/common/money';
import { partFieldsSchema, type PartFields } from '@domkrat/core/parts/schemas';
import { calculateSalePrice } from '@domkrat/core/stock/markup';
import { zodResolver } from '@hookform/resolvers/zod';
import { useRef } from 'react';
import { useForm, type Control } from 'react-hook-form';
import { useFormSubmit } from '../../../common/useFormSubmit';
import { useHasPermission, useOrganisation } from '../../../sync/useCache';

const pricedPartSchema = partFieldsSchema
  .refine(({ price }) => price, { path: ['price'], error: 'Введите сумму' })
  .refine(({ qty, price }) => qty * (price ?? 0) <= MAX_AMOUNT, {
    path: ['qty'],
    error: 'Слишком большая сумма',
  });

interface PartForm {
  control: Control<PartFields>;
  canPrice: boolean;
  isDirty: boolean;
  /** Also sets the sale price by the markup, unless the employee has typed another. */
  changeCost: (cost: number | null) => void;
  submitForm: () => Promise<void>;
}

export function usePartForm(
  part: PartFields,
  savePart: (fields: PartFields) => Promise<boolean>,
  onSaved: () => void,
): PartForm {
  const canPrice = useHasPermission('cost.view');
  const { markup_tiers } = useOrganisation();
  const suggestedPrice = useRef<number | null>(null);
  const { control, handleSubmit, formState, getValues, setValue } = useForm<PartFields>({
    resolver: zodResolver(canPrice ? pricedPartSchema : partFieldsSchema),
    defaultValues: {
      sku: '',
      manufacturer: '',
      supplier_id: null,
      expected_cost: null,
      price: null,
      ...part,
    },
  });
  const { isDirty, isSubmitted } = formState;
  const submitForm = useFormSubmit(handleSubmit, savePart, onSaved);

  function changeCost(cost: number | null): void {
    const options = { shouldDirty: true, shouldValidate: isSubmitted };
    const price = getValues('price');
    const validCost = positiveAmountSchema.safeParse(cost).data;

    setValue('expected_cost', cost, options);
    if (!price || price === suggestedPrice.current) {
      suggestedPrice.current = validCost ? calculateSalePrice(validCost, markup_tiers) : null;
      setValue('price', suggestedPrice.current, options);
    }
  }

  return { control, canPrice, isDirty, changeCost, submitForm };
}
