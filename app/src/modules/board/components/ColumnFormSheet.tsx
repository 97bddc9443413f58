import {
  columnFieldsSchema,
  type BoardColumn,
  type ColumnFields,
} from '@domkrat/core/board/schemas';
import { zodResolver } from '@hookform/resolvers/zod';
import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { getErrorMessage } from '../../../api/getErrorMessage';
import { useOnlineWrite } from '../../../api/legacy/useOnlineWrite';
import { useFormSubmit } from '../../../common/useFormSubmit';
import { Button, FormTextField, Sheet } from '../../../ui';
import { buildCreateColumnRequest, buildUpdateColumnRequest } from '../services/columnRequests';

interface Props {
  /** Undefined for a new column. */
  column: BoardColumn | undefined;
  onDeletePress: (column: BoardColumn) => void;
  onClose: () => void;
}

export function ColumnFormSheet({ column, onDeletePress, onClose }: Props): ReactNode {
  const { control, handleSubmit, formState, setError } = useForm({
    resolver: zodResolver(columnFieldsSchema),
    defaultValues: { title: column?.title ?? '' },
  });
  const { sendWrite, isSending } = useOnlineWrite({
    onError: (error) => setError('title', { message: getErrorMessage(error) }),
  });

  function saveColumn(fields: ColumnFields): Promise<unknown> {
    return sendWrite(
      column ? buildUpdateColumnRequest(column.id, fields) : buildCreateColumnRequest(fields),
    );
  }

  const submitForm = useFormSubmit(handleSubmit, saveColumn, onClose);

  return (
    <Sheet
      title={column ? 'Этап' : 'Новый этап'}
      hasUnsavedInput={formState.isDirty}
      onClose={onClose}
      footer={<Button label="Сохранить" size="large" isLoading={isSending} onPress={submitForm} />}
    >
      <FormTextField
        control={control}
        name="title"
        label="Название"
        placeholder="Например, «Ждём запчасти»"
      />
      {column?.system_status === 'custom' && (
        <Button
          label="Удалить этап"
          variant="destructiveText"
          icon={TrashIcon}
          onPress={() => onDeletePress(column)}
        />
      )}
    </Sheet>
  );
}
