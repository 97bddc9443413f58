import { amountSchema, nameSchema, qtySchema, unitSchema } from '@domkrat/core/common/fieldSchemas';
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
    qty: qtySchema,
    total: amountSchema,
  })
  .refine(({ target, item_id, qty }) => target !== 'item' || item_id !== null || qty === 0, {
    path: ['item_id'],
    error: 'Выберите товар',
  });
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
    },
  });
  const values = useWatch({ control, compute: (formValues: FormValues) => ({ ...formValues }) });

  function saveLine({ target, item_id, total, ...fields }: FormValues): void {
    onSave({
      ...line,
      ...fields,
      item_id: target === 'item' ? item_id : null,
      suggested_item_id: null,
      is_service: target === 'service',
      total: fields.qty === 0 ? 0 : total,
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
