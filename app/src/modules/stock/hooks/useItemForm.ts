import { amountSchema, qtySchema } from '@domkrat/core/common/fieldSchemas';
import { formatQuantity } from '@domkrat/core/common/numberFormat';
import type { Unit } from '@domkrat/core/common/quantity';
import { photoIdsSchema } from '@domkrat/core/media/schemas';
import { itemFieldsSchema, type Item } from '@domkrat/core/stock/schemas';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, type Control, type DefaultValues } from 'react-hook-form';
import { z } from 'zod';
import { pickChangedFields } from '../../../common/formValues';
import { useFormExit } from '../../../common/useFormExit';
import { useFormSubmit } from '../../../common/useFormSubmit';
import type { DraftOffer } from '../../../drafts/useDraft';
import { useFormDraft } from '../../../drafts/useFormDraft';
import { requestConfirmation } from '../../../stores/confirmationStore';
import { showToast } from '../../../stores/toastStore';
import { useHasPermission } from '../../../sync/useCache';
import { useEnqueueOperation } from '../../../sync/useEnqueueOperation';
import { createItemOperation, updateItemOperation } from '../services/stockOperations';
import { useMovementList } from './useStockQueries';

function treatBlankAsZero(schema: z.ZodNumber): z.ZodType<number, number | null> {
  return schema.nullable().transform((value) => value ?? 0);
}

const formSchema = itemFieldsSchema.extend({
  alternative_skus: z
    .array(z.string())
    .transform((skus) => skus.filter((sku) => sku.trim() !== ''))
    .pipe(itemFieldsSchema.shape.alternative_skus.unwrap()),
  cost: amountSchema.nullable(),
  min_qty: treatBlankAsZero(qtySchema),
  opening_qty: treatBlankAsZero(qtySchema),
  photos: photoIdsSchema,
});
type FormInput = z.input<typeof formSchema>;
type FormOutput = z.output<typeof formSchema>;

const EMPTY_VALUES: DefaultValues<FormInput> = {
  name: '',
  category_id: null,
  sku: '',
  alternative_skus: [],
  supplier_id: null,
  barcode: '',
  manufacturer: '',
  storage_location: '',
  unit: 'piece',
  price: undefined,
  cost: null,
  promo_pct: null,
  min_qty: null,
  opening_qty: null,
  photos: [],
  is_marked: false,
  is_excisable: false,
  country_code: '',
  customs_declaration: '',
};

interface ItemForm {
  control: Control<FormInput, unknown, FormOutput>;
  canViewCost: boolean;
  draftOffer: DraftOffer | undefined;
  submitForm: () => Promise<void>;
}

function confirmUnitChange({ qty, unit }: Item, newUnit: Unit): Promise<boolean> {
  return requestConfirmation({
    title: 'Изменить единицу?',
    message: `Количество не пересчитается: остаток ${formatQuantity(qty, unit)} станет ${formatQuantity(qty, newUnit)}. Так же изменится вся история товара.`,
    confirmLabel: 'Изменить единицу',
  });
}

export function useItemForm(currentItem: Item | undefined): ItemForm {
  // The form keeps the row that it opened with, so a background sync changes nothing in it.
  const [item] = useState(currentItem);
  const savedValues = { ...item, ...(item?.is_cost_unknown && { cost: null }) };
  const canViewCost = useHasPermission('cost.view');
  const movements = useMovementList(item?.id ?? '', 1).rows;
  const enqueueOperation = useEnqueueOperation();
  const { control, handleSubmit, formState, reset } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { ...EMPTY_VALUES, ...savedValues },
  });
  const draft = useFormDraft(
    { control, reset },
    { formName: 'item', record: item, schema: formSchema },
  );
  const exitForm = useFormExit(formState.isDirty, draft.clearDraft);

  async function saveItem({
    opening_qty,
    photos,
    cost,
    ...otherFields
  }: FormOutput): Promise<boolean> {
    // A blank cost is unknown in a new item and unchanged in an existing one.
    const fields = { ...otherFields, ...(canViewCost && cost !== null && { cost }) };
    if (!item) {
      return enqueueOperation(createItemOperation, {
        ...fields,
        id: draft.id,
        opening_qty,
        photos,
      });
    }

    const canHaveMovements = item.qty !== 0 || movements?.length !== 0;
    if (
      fields.unit !== item.unit &&
      canHaveMovements &&
      !(await confirmUnitChange(item, fields.unit))
    ) {
      return false;
    }

    return enqueueOperation(updateItemOperation, {
      id: item.id,
      changed_fields: pickChangedFields(fields, savedValues),
      base_revision: item.revision,
    });
  }

  const submitForm = useFormSubmit(handleSubmit, saveItem, () => {
    if (!item) showToast('success', 'Товар добавлен');
    exitForm();
  });

  return { control, canViewCost, draftOffer: draft.offer, submitForm };
}
