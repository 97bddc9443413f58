import { isOrderActive } from '@domkrat/core/orders/orderStatus';
import { useMemo } from 'react';
import { useToday } from '../../../common/useNow';
import { listRows } from '../../../sync/tables';
import { useOrganisation, useRows } from '../../../sync/useCache';
import { filterMechanicOrders, searchOrders } from '../../orders/model/orderSearch';
import { filterBoardOrders, groupOrdersByColumn, type ColumnOrders } from '../model/boardColumns';
import { useBoardTables } from './useBoardTables';

interface Board {
  groups: ColumnOrders[];
  /** Counted before the search and the mechanic filter. */
  activeOrderCount: number;
}

export function useBoard(query: string, mechanicId: string | null): Board {
  const orders = useRows('work_orders');
  const columns = useRows('board_columns');
  const tables = useBoardTables();
  const today = useToday();
  const { time_zone } = useOrganisation();

  return useMemo(() => {
    const boardOrders = filterBoardOrders(orders, today, time_zone);
    const mechanicOrders = mechanicId
      ? filterMechanicOrders(boardOrders, mechanicId, listRows(tables.bookings))
      : boardOrders;

    return {
      groups: groupOrdersByColumn(searchOrders(mechanicOrders, query, tables), columns),
      activeOrderCount: boardOrders.filter(isOrderActive).length,
    };
  }, [orders, columns, tables, today, time_zone, query, mechanicId]);
}
