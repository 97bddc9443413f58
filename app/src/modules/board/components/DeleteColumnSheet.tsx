import type { BoardColumn } from '@domkrat/core/board/schemas';
import type { ReactNode } from 'react';
import { Button, FormChipField, Sheet, Text } from '../../../ui';
import { useDeleteColumnForm } from '../hooks/useDeleteColumnForm';

interface Props {
  column: BoardColumn;
  onClose: () => void;
}

export function DeleteColumnSheet({ column, onClose }: Props): ReactNode {
  const { control, orderCount, targetOptions, isSending, submitForm } = useDeleteColumnForm(
    column,
    onClose,
  );

  return (
    <Sheet
      title={`Удалить этап «${column.title}»?`}
      onClose={onClose}
      footer={
        <Button
          label="Удалить"
          size="large"
          variant="destructive"
          isLoading={isSending}
          onPress={submitForm}
        />
      }
    >
      {orderCount > 0 ? (
        <FormChipField
          control={control}
          name="target_column_id"
          label={`Куда перенести заказы (${orderCount})`}
          options={targetOptions}
        />
      ) : (
        <Text color="secondary">На этом этапе нет заказов.</Text>
      )}
    </Sheet>
  );
}
