import { deleteColumnSchema, type BoardColumn } from '@domkrat/core/board/schemas';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useOnlineWrite } from '../../../api/legacy/useOnlineWrite';
import { useFormSubmit } from '../../../common/useFormSubmit';
import { useRows } from '../../../sync/useCache';
import { Button, FormChipField, Sheet, Text } from '../../../ui';
import { useBoardColumns } from '../hooks/useBoardColumns';
import { buildDeleteColumnRequest } from '../services/columnRequests';

interface Props {
  column: BoardColumn;
  onClose: () => void;
}

export function DeleteColumnSheet({ column, onClose }: Props): ReactNode {
  const columns = useBoardColumns();
  const orderCount = useRows('work_orders').filter((order) => order.column_id === column.id).length;
  const { sendWrite, isSending } = useOnlineWrite();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(deleteColumnSchema),
    defaultValues: { target_column_id: columns[column.position - 1]?.id ?? '' },
  });

  const targetOptions = columns
    .filter(({ id, system_status }) => id !== column.id && system_status !== 'handed_over')
    .map(({ id, title }) => ({ value: id, label: title }));
  const submitForm = useFormSubmit(
    handleSubmit,
    ({ target_column_id }) => sendWrite(buildDeleteColumnRequest(column.id, target_column_id)),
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
