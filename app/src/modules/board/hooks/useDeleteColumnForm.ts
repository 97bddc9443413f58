import { deleteColumnSchema, type BoardColumn } from '@domkrat/core/board/schemas';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useOnlineWrite } from '../../../api/useOnlineWrite';
import type { SchemaControl } from '../../../common/SchemaControl';
import { useFormSubmit } from '../../../common/useFormSubmit';
import { useRows } from '../../../sync/useCache';
import type { Option } from '../../../ui';
import { findDefaultTargetColumn } from '../model/findDefaultTargetColumn';
import { buildDeleteColumnRequest } from '../services/columnRequests';
import { useBoardColumns } from './useBoardColumns';

interface DeleteColumnForm {
  control: SchemaControl<typeof deleteColumnSchema>;
  orderCount: number;
  /** The columns that can receive the deleted column's orders. */
  targetOptions: Option<string>[];
  isSending: boolean;
  submitForm: () => Promise<void>;
}

export function useDeleteColumnForm(column: BoardColumn, onDeleted: () => void): DeleteColumnForm {
  const columns = useBoardColumns();
  const orderCount = useRows('work_orders').filter((order) => order.column_id === column.id).length;
  const { sendWrite, isSending } = useOnlineWrite((targetColumnId: string) =>
    buildDeleteColumnRequest(column.id, targetColumnId),
  );
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(deleteColumnSchema),
    defaultValues: { target_column_id: findDefaultTargetColumn(columns, column)?.id ?? '' },
  });

  const targetOptions = columns
    .filter(({ id, system_status }) => id !== column.id && system_status !== 'handed_over')
    .map(({ id, title }) => ({ value: id, label: title }));
  const submitForm = useFormSubmit(
    handleSubmit,
    ({ target_column_id }) => sendWrite(target_column_id),
    onDeleted,
  );

  return { control, orderCount, targetOptions, isSending, submitForm };
}
