import { itemFieldsSchema, type Item } from '@domkrat/core/stock/schemas';
import { zodResolver } from '@hookform/resolvers/zod';
import { randomUUID } from 'expo-crypto';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import type { z } from 'zod';
import { useFormSubmit } from '../../../common/useFormSubmit';
import { useSession } from '../../../session/SessionContext';
import { useEnqueueOperation } from '../../../sync/useEnqueueOperation';
import { Button, FormChipField, FormMoneyField, FormTextField, Sheet } from '../../../ui';
import { ITEM_UNIT_OPTIONS } from '../model/stockLabels';
import { createItemOperation } from '../services/stockOperations';

const formSchema = itemFieldsSchema.pick({ name: true, price: true, unit: true, barcode: true });

interface Props {
  barcode: string;
  onCreated: (item: Item) => void;
  onClose: () => void;
}

/** Creates an item for a scanned code without leaving the scanner. */
export function QuickItemSheet({ barcode, onCreated, onClose }: Props): ReactNode {
  const { sync } = useSession();
  const enqueueOperation = useEnqueueOperation();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { name: '', price: undefined, unit: 'piece', barcode },
  });

  async function saveItem(fields: z.output<typeof formSchema>): Promise<Item | null> {
    const id = randomUUID();
    await enqueueOperation(createItemOperation, { ...fields, id });
    return sync.store.getState().tables.items.get(id) ?? null;
  }

  const submitForm = useFormSubmit(handleSubmit, saveItem, onCreated);

  return (
    <Sheet
      title="Новый товар"
      hasUnsavedInput={formState.isDirty}
      onClose={onClose}
      footer={<Button label="Сохранить" size="large" onPress={submitForm} />}
    >
      <FormTextField control={control} name="name" label="Название" />
      <FormMoneyField control={control} name="price" label="Цена" />
      <FormChipField control={control} name="unit" label="Единица" options={ITEM_UNIT_OPTIONS} />
      <FormTextField control={control} name="barcode" label="Штрихкод" autoCorrect={false} />
    </Sheet>
  );
}
