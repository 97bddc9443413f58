import { receivedItemSchema, type ReceivedItemInput } from '@domkrat/core/suppliers/schemas';
import { zodResolver } from '@hookform/resolvers/zod';
import { randomUUID } from 'expo-crypto';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useFormSubmit } from '../../../../common/useFormSubmit';
import { Button, FormChipField, FormMoneyField, FormTextField, Sheet } from '../../../../ui';
import { ITEM_UNIT_OPTIONS } from '../../../stock/model/stockLabels';

const formSchema = receivedItemSchema.omit({ id: true });

interface Props {
  /** The search text that found no item. */
  query: string;
  onAdd: (item: ReceivedItemInput) => void;
  onClose: () => void;
}

/** Describes an item that the goods receipt creates when it is posted. */
export function NewItemSheet({ query, onAdd, onClose }: Props): ReactNode {
  const isName = /[а-яё]{3}/i.test(query);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: {
      name: isName ? query : '',
      sku: isName ? '' : query,
      manufacturer: '',
      unit: 'piece',
      price: null,
    },
  });

  const submitForm = useFormSubmit(
    handleSubmit,
    (fields) => Promise.resolve({ ...fields, id: randomUUID() }),
    onAdd,
  );

  return (
    <Sheet
      title="Новый товар"
      hasUnsavedInput={formState.isDirty}
      onClose={onClose}
      footer={<Button label="Добавить" size="large" onPress={submitForm} />}
    >
      <FormTextField control={control} name="name" label="Название" />
      <FormTextField
        control={control}
        name="sku"
        label="Артикул"
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <FormTextField control={control} name="manufacturer" label="Производитель" />
      <FormChipField control={control} name="unit" label="Единица" options={ITEM_UNIT_OPTIONS} />
      <FormMoneyField
        control={control}
        name="price"
        label="Цена продажи"
        hint="Оставьте пустой, чтобы посчитать по наценке"
      />
    </Sheet>
  );
}
