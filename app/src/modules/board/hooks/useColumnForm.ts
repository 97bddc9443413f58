import {
  columnFieldsSchema,
  type BoardColumn,
  type ColumnFields,
} from '@domkrat/core/board/schemas';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { getErrorMessage } from '../../../api/getErrorMessage';
import { useOnlineWrite } from '../../../api/useOnlineWrite';
import type { SchemaControl } from '../../../common/SchemaControl';
import { useFormSubmit } from '../../../common/useFormSubmit';
import { buildCreateColumnRequest, buildUpdateColumnRequest } from '../services/columnRequests';

interface ColumnForm {
  control: SchemaControl<typeof columnFieldsSchema>;
  isDirty: boolean;
  isSending: boolean;
  submitForm: () => Promise<void>;
}

/** `column` is undefined for a new column. */
export function useColumnForm(column: BoardColumn | undefined, onSaved: () => void): ColumnForm {
  const { control, handleSubmit, formState, setError } = useForm({
    resolver: zodResolver(columnFieldsSchema),
    defaultValues: { title: column?.title ?? '' },
  });
  const { sendWrite, isSending } = useOnlineWrite(
    (fields: ColumnFields) =>
      column ? buildUpdateColumnRequest(column.id, fields) : buildCreateColumnRequest(fields),
    {
      onError: (error) => setError('title', { message: getErrorMessage(error) }),
    },
  );

  const submitForm = useFormSubmit(handleSubmit, sendWrite, onSaved);

  return { control, isDirty: formState.isDirty, isSending, submitForm };
}
