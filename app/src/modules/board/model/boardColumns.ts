import type { BoardColumn } from '@domkrat/core/board/schemas';
import { addDays, getDayStart, type LocalDate } from '@domkrat/core/common/localTime';
import { memoizeByReference } from '@domkrat/core/common/memoizeByReference';
import { isOrderActive } from '@domkrat/core/orders/orderStatus';
import type { WorkOrder } from '@domkrat/core/orders/schemas';
import { groupBy, orderBy, partition, sortBy } from 'es-toolkit';

export interface ColumnOrders {
  column: BoardColumn;
  orders: WorkOrder[];
}

export const sortColumns = memoizeByReference((columns: readonly BoardColumn[]) =>
  sortBy(columns, ['position']),
);

/** Keeps the active orders and those handed over today or yesterday. */
export function filterBoardOrders(
  orders: readonly WorkOrder[],
  today: LocalDate,
  timeZone: string,
): WorkOrder[] {
  const yesterdayStart = getDayStart(addDays(today, -1), timeZone).toISOString();

  return orders.filter(
    (order) =>
      isOrderActive(order) ||
      (order.status === 'closed' &&
        order.kind !== 'counter_sale' &&
        order.closed_at !== null &&
        order.closed_at >= yesterdayStart),
  );
}

/** Promised orders come first, earliest promise on top. The others follow, newest on top. */
function sortColumnOrders(column: BoardColumn, orders: WorkOrder[]): WorkOrder[] {
  if (column.system_status === 'handed_over') {
    return orderBy(orders, ['closed_at'], ['desc']);
  }

  const [promisedOrders, otherOrders] = partition(orders, (order) => order.promised_at !== null);
  return [
    ...sortBy(promisedOrders, ['promised_at']),
    ...orderBy(otherOrders, ['created_at'], ['desc']),
  ];
}

export function groupOrdersByColumn(
  orders: readonly WorkOrder[],
  columns: readonly BoardColumn[],
): ColumnOrders[] {
  const ordersByColumnId = groupBy(orders, (order) => order.column_id ?? '');

  return sortColumns(columns).map((column) => ({
    column,
    orders: sortColumnOrders(column, ordersByColumnId[column.id] ?? []),
  }));
}
