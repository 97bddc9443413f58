import type { BoardColumn } from '@domkrat/core/board/schemas';
import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import type { ReactNode } from 'react';
import { Button, FormTextField, Sheet } from '../../../ui';
import { useColumnForm } from '../hooks/useColumnForm';

interface Props {
  /** Undefined for a new column. */
  column: BoardColumn | undefined;
  onDeletePress: (column: BoardColumn) => void;
  onClose: () => void;
}

export function ColumnFormSheet({ column, onDeletePress, onClose }: Props): ReactNode {
  const { control, isDirty, isSending, submitForm } = useColumnForm(column, onClose);

  return (
    <Sheet
      title={column ? 'Этап' : 'Новый этап'}
      hasUnsavedInput={isDirty}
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
