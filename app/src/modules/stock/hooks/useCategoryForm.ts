import type { WriteRequest } from '@domkrat/core/api/buildRequest';
import {
  categoryFieldsSchema,
  type Category,
  type CategoryFields,
} from '@domkrat/core/stock/schemas';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { getErrorMessage } from '../../../api/getErrorMessage';
import { useOnlineWrite } from '../../../api/useOnlineWrite';
import type { SubmittableForm } from '../../../common/submittableForm';
import { useFormSubmit } from '../../../common/useFormSubmit';
import { requestConfirmation } from '../../../stores/confirmationStore';
import {
  buildCreateCategoryRequest,
  buildDeleteCategoryRequest,
  buildUpdateCategoryRequest,
} from '../services/categoryRequests';

export interface CategoryFormOptions {
  /** Omit it to create a category. */
  category?: Category;
  onSaved?: (category: Category) => void;
  onClose: () => void;
}

interface CategoryForm extends SubmittableForm<CategoryFields> {
  isDirty: boolean;
  confirmDeletion: (category: Category) => Promise<void>;
}

export function useCategoryForm({ category, onSaved, onClose }: CategoryFormOptions): CategoryForm {
  const { control, handleSubmit, formState, setError } = useForm({
    resolver: zodResolver(categoryFieldsSchema),
    defaultValues: { name: category?.name ?? '' },
  });
  const save = useOnlineWrite(buildSaveRequest, { onError: reportError });
  const deletion = useOnlineWrite(buildDeleteCategoryRequest, { onError: reportError });

  function buildSaveRequest(fields: CategoryFields): WriteRequest<Category> {
    return category
      ? buildUpdateCategoryRequest(category.id, fields)
      : buildCreateCategoryRequest(fields);
  }

  function reportError(error: unknown): void {
    setError('name', { message: getErrorMessage(error) });
  }

  const submitForm = useFormSubmit(handleSubmit, save.sendWrite, ({ data }) => {
    onSaved?.(data);
    onClose();
  });

  async function confirmDeletion({ id, name }: Category): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: 'Удалить категорию?',
      message: `Товары из категории «${name}» останутся на складе без категории.`,
      confirmLabel: 'Удалить',
      isDestructive: true,
    });

    if (isConfirmed && (await deletion.sendWrite(id))) onClose();
  }

  return {
    control,
    isDirty: formState.isDirty,
    submitForm,
    confirmDeletion,
    isSending: save.isSending || deletion.isSending,
  };
}
