import type { RevenueByDate } from '@domkrat/core/dashboard/schemas';
import { resolvePermissions } from '@domkrat/core/employees/permissions';
import { isOrderActive } from '@domkrat/core/orders/orderStatus';
import type { WorkOrder } from '@domkrat/core/orders/schemas';
import type { CashShift } from '@domkrat/core/shifts/schemas';
import { findRow } from '../../../sync/findRow';
import type { SyncState } from '../../../sync/syncState';
import { listRows } from '../../../sync/tables';
import { formatVehicleName } from '../../clients/model/clientLabels';

export interface OpenOrder extends Pick<WorkOrder, 'id' | 'number' | 'status' | 'created_at'> {
  /** Deferred, because reading every order's vehicle at the start would parse most of that table. */
  getVehicleName: () => string;
  columnTitle: string;
}

/** The part of the cache that the widgets and the activity show. */
export interface WidgetSource {
  timeZone: string;
  clockOffsetMs: number;
  /** Null without `revenue.view`. */
  revenueByDate: RevenueByDate | null;
  openOrders: OpenOrder[];
  openShift: Pick<CashShift, 'number' | 'expected_cash'> | undefined;
}

/** Returns null until the cache holds the organisation and the employee. */
export function selectWidgetSource(
  { tables, cache }: Pick<SyncState, 'tables' | 'cache'>,
  employeeId: string,
): WidgetSource | null {
  const [organisation] = listRows(tables.organisations);
  const employee = tables.employees.get(employeeId);
  if (!organisation || !employee) return null;

  const canViewRevenue = resolvePermissions(employee, organisation.till_mode).has('revenue.view');
  const openOrders = listRows(tables.work_orders)
    .filter(isOrderActive)
    .map(({ id, number, status, created_at, vehicle_id, column_id }) => ({
      id,
      number,
      status,
      created_at,
      getVehicleName: () =>
        formatVehicleName(findRow(tables.vehicles, vehicle_id) ?? { make: '', model: '' }),
      columnTitle: tables.board_columns.get(column_id ?? '')?.title ?? '',
    }));

  return {
    timeZone: organisation.time_zone,
    clockOffsetMs: cache.clockOffsetMs,
    revenueByDate: canViewRevenue ? cache.revenueByDate : null,
    openOrders,
    openShift: listRows(tables.cash_shifts).find(({ status }) => status === 'open'),
  };
}
