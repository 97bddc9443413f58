import { positiveAmountSchema } from '@domkrat/core/common/fieldSchemas';
import { MAX_AMOUNT } from '@domkrat/core/common/money';
import type { Organisation } from '@domkrat/core/organisations/schemas';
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

function suggestPrice(
  cost: PartFields['expected_cost'],
  { markup_tiers }: Organisation,
): number | null {
  const validCost = positiveAmountSchema.safeParse(cost).data;
  return validCost ? calculateSalePrice(validCost, markup_tiers) : null;
}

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
  const organisation = useOrganisation();
  const initialPrice = suggestPrice(part.expected_cost, organisation);
  const suggestedPrice = useRef(initialPrice);
  const { control, handleSubmit, formState, getValues, setValue } = useForm<PartFields>({
    resolver: zodResolver(canPrice ? pricedPartSchema : partFieldsSchema),
    defaultValues: {
      sku: '',
      manufacturer: '',
      supplier_id: null,
      expected_cost: null,
      price: initialPrice,
      ...part,
    },
  });
  const { isDirty, isSubmitted } = formState;
  const submitForm = useFormSubmit(handleSubmit, savePart, onSaved);

  function changeCost(cost: number | null): void {
    const options = { shouldDirty: true, shouldValidate: isSubmitted };
    const price = getValues('price');

    setValue('expected_cost', cost, options);
    if (!price || price === suggestedPrice.current) {
      suggestedPrice.current = suggestPrice(cost, organisation);
      setValue('price', suggestedPrice.current, options);
    }
  }

  return { control, canPrice, isDirty, changeCost, submitForm };
}
