import type { ReactNode } from 'react';
import { Button, FormTextField, Sheet } from '../../../ui';
import { useCategoryForm, type CategoryFormOptions } from '../hooks/useCategoryForm';

export function CategorySheet({ category, onSaved, onClose }: CategoryFormOptions): ReactNode {
  const { control, isDirty, submitForm, confirmDeletion, isSending } = useCategoryForm({
    category,
    onSaved,
    onClose,
  });

  return (
    <Sheet
      title={category ? 'Категория' : 'Новая категория'}
      hasUnsavedInput={isDirty}
      onClose={onClose}
      footer={<Button label="Сохранить" size="large" isLoading={isSending} onPress={submitForm} />}
    >
      <FormTextField control={control} name="name" label="Название категории" />
      {category && (
        <Button
          label="Удалить категорию"
          variant="destructiveText"
          onPress={() => confirmDeletion(category)}
        />
      )}
    </Sheet>
  );
}
