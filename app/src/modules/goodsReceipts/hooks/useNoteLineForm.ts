import {
  amountSchema,
  nameSchema,
  positiveQtySchema,
  qtySchema,
  unitSchema,
} from '@domkrat/core/common/fieldSchemas';
import { convertPackQuantity } from '@domkrat/core/deliveryNotes/convertPackQuantity';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';
import type { SchemaControl } from '../../../common/SchemaControl';
import { useHasPermission } from '../../../sync/useCache';
import type { Option } from '../../../ui';
import type { NoteLine } from '../model/noteDraft';

const formSchema = z
  .object({
    target: z.enum(['item', 'new_item', 'service']),
    item_id: z.string().nullable(),
    order_line_id: z.string().nullable(),
    item_name: nameSchema,
    unit: unitSchema,
    sale_price: amountSchema.nullable(),
    /** In printed units. */
    pack_qty: qtySchema,
    pack_size: positiveQtySchema,
    total: amountSchema,
  })
  .refine(
    ({ target, item_id, pack_qty }) => target !== 'item' || item_id !== null || pack_qty === 0,
    {
      path: ['item_id'],
      error: 'Выберите товар',
    },
  );
type FormValues = z.output<typeof formSchema>;

const TARGET_OPTIONS: Option<FormValues['target']>[] = [
  { value: 'item', label: 'Наш товар' },
  { value: 'new_item', label: 'Новый товар' },
  { value: 'service', label: 'Услуга' },
];

interface NoteLineForm {
  control: SchemaControl<typeof formSchema>;
  values: FormValues;
  targetOptions: typeof TARGET_OPTIONS;
  itemError: string | undefined;
  isDirty: boolean;
  selectItem: (itemId: string) => void;
  setTotal: (total: number) => void;
  submitForm: () => Promise<void>;
}

export function useNoteLineForm(line: NoteLine, onSave: (line: NoteLine) => void): NoteLineForm {
  const canCreateItems = useHasPermission('stock.edit');
  const itemId = line.item_id ?? line.suggested_item_id;
  const goodsTarget = itemId || !canCreateItems ? 'item' : 'new_item';
  const { control, handleSubmit, formState, setValue } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: {
      ...line,
      target: line.is_service ? 'service' : goodsTarget,
      item_id: itemId,
      unit: line.unit ?? 'piece',
      pack_qty: convertPackQuantity(line.qty, line.pack_size, 1),
    },
  });
  const values = useWatch({ control, compute: (formValues: FormValues) => ({ ...formValues }) });

  function saveLine({ target, item_id, pack_qty, total, ...fields }: FormValues): void {
    onSave({
      ...line,
      ...fields,
      item_id: target === 'item' ? item_id : null,
      suggested_item_id: null,
      is_service: target === 'service',
      qty: convertPackQuantity(pack_qty, 1, fields.pack_size),
      total: pack_qty === 0 ? 0 : total,
    });
  }

  return {
    control,
    values,
    targetOptions: TARGET_OPTIONS.filter(({ value }) => canCreateItems || value !== 'new_item'),
    itemError: formState.errors.item_id?.message,
    isDirty: formState.isDirty,
    selectItem: (id) => setValue('item_id', id, { shouldDirty: true, shouldValidate: true }),
    setTotal: (total) => setValue('total', total, { shouldDirty: true }),
    submitForm: () => handleSubmit(saveLine)(),
  };
}
