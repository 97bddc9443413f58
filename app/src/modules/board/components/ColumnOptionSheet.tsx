import type { BoardColumn } from '@domkrat/core/board/schemas';
import type { WorkOrder } from '@domkrat/core/orders/schemas';
import type { ReactNode } from 'react';
import { OptionSheet } from '../../../ui';
import { useBoardColumns } from '../hooks/useBoardColumns';

interface Props {
  order: WorkOrder;
  onSelect: (column: BoardColumn) => unknown;
  onClose: () => void;
}

/** The tap alternative to dragging a card. */
export function ColumnOptionSheet({ order, onSelect, onClose }: Props): ReactNode {
  const columns = useBoardColumns();
  const options = columns.map(({ id, title, system_status }) => ({
    value: id,
    label: title,
    description: system_status === 'handed_over' ? 'Оплата, чек и выдача автомобиля' : undefined,
  }));

  function selectColumn(columnId: string | null): void {
    const column = columns.find(({ id }) => id === columnId);
    if (column) onSelect(column);
  }

  return (
    <OptionSheet
      title="Переместить заказ"
      options={options}
      value={order.column_id}
      onSelect={selectColumn}
      onClose={onClose}
    />
  );
}
