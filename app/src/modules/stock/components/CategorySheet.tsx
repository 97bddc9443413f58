import {
  categoryFieldsSchema,
  type Category,
  type CategoryFields,
} from '@domkrat/core/stock/schemas';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { getErrorMessage } from '../../../api/getErrorMessage';
import { useOnlineWrite } from '../../../api/legacy/useOnlineWrite';
import { useFormSubmit } from '../../../common/useFormSubmit';
import { requestConfirmation } from '../../../stores/confirmationStore';
import { Button, FormTextField, Sheet } from '../../../ui';
import {
  buildCreateCategoryRequest,
  buildDeleteCategoryRequest,
  buildUpdateCategoryRequest,
} from '../services/categoryRequests';

interface Props {
  /** Omit it to create a category. */
  category?: Category;
  onSaved?: (category: Category) => void;
  onClose: () => void;
}

export function CategorySheet({ category, onSaved, onClose }: Props): ReactNode {
  const { control, handleSubmit, formState, setError } = useForm({
    resolver: zodResolver(categoryFieldsSchema),
    defaultValues: { name: category?.name ?? '' },
  });
  const { sendWrite, isSending } = useOnlineWrite<Category>({
    onError: (error) => setError('name', { message: getErrorMessage(error) }),
  });

  const submitForm = useFormSubmit(
    handleSubmit,
    (fields: CategoryFields) =>
      sendWrite(
        category
          ? buildUpdateCategoryRequest(category.id, fields)
          : buildCreateCategoryRequest(fields),
      ),
    ({ data }) => {
      onSaved?.(data);
      onClose();
    },
  );

  async function confirmDeletion({ id, name }: Category): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: 'Удалить категорию?',
      message: `Товары из категории «${name}» останутся на складе без категории.`,
      confirmLabel: 'Удалить',
      isDestructive: true,
    });
    if (isConfirmed && (await sendWrite(buildDeleteCategoryRequest(id)))) onClose();
  }

  return (
    <Sheet
      title={category ? 'Категория' : 'Новая категория'}
      hasUnsavedInput={formState.isDirty}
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
