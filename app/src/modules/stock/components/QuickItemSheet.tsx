import { itemFieldsSchema, type Item } from '@domkrat/core/stock/schemas';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useFormSubmit } from '../../../common/useFormSubmit';
import { Button, FormChipField, FormMoneyField, FormTextField, Sheet } from '../../../ui';
import { useCreateItem } from '../hooks/useItemWrites';
import { ITEM_UNIT_OPTIONS } from '../model/stockLabels';

const formSchema = itemFieldsSchema.pick({ name: true, price: true, unit: true, barcode: true });

interface Props {
  barcode: string;
  onCreated: (item: Item) => void;
  onClose: () => void;
}

/** Creates an item for a scanned code without leaving the scanner. */
export function QuickItemSheet({ barcode, onCreated, onClose }: Props): ReactNode {
  const createItem = useCreateItem();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { name: '', price: undefined, unit: 'piece', barcode },
  });

  const submitForm = useFormSubmit(handleSubmit, createItem, onCreated);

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
