import type { Vehicle } from '@domkrat/core/clients/schemas';
import { joinDetails } from '@domkrat/core/common/joinDetails';
import { memoizeByReference } from '@domkrat/core/common/memoizeByReference';
import { listOrderMechanicIds } from '@domkrat/core/orders/listOrderMechanicIds';
import type { WorkOrder } from '@domkrat/core/orders/schemas';
import { isActiveBooking } from '@domkrat/core/schedule/bookings';
import { compact, groupBy, uniq } from 'es-toolkit';
import { findRow } from '../../../sync/findRow';
import { listRows, type Table, type Tables } from '../../../sync/tables';
import { formatVehicleName } from '../../clients/model/clientLabels';
import { summarizeOrder } from '../../orders/model/orderLabels';

export type BoardTables = Pick<Tables, 'clients' | 'vehicles' | 'employees' | 'bookings'>;

export interface BoardCardData {
  vehicle: Vehicle | undefined;
  title: string;
  subtitle: string;
  mechanicNames: string[];
}

const groupBookingsByOrderId = memoizeByReference((bookings: Table<'bookings'>) =>
  groupBy(listRows(bookings).filter(isActiveBooking), (booking) => booking.order_id ?? ''),
);

/** Shortens `Фёдоров Игорь` to `Фёдоров И.` and leaves a company name as it is. */
function abbreviateClientName(name: string): string {
  return name.replace(/^([А-ЯЁ][а-яё]\S*) ([А-ЯЁ])[а-яё]+( [А-ЯЁ][а-яё]+)?$/, '$1 $2.');
}

/** Returns the mechanics of the order's lines and of its bookings. */
export function listAssignedMechanicIds(order: WorkOrder, bookings: Table<'bookings'>): string[] {
  const orderBookings = groupBookingsByOrderId(bookings)[order.id] ?? [];

  return uniq([...listOrderMechanicIds(order), ...orderBookings.map((row) => row.mechanic_id)]);
}

export function buildBoardCard(order: WorkOrder, tables: BoardTables): BoardCardData {
  const vehicle = findRow(tables.vehicles, order.vehicle_id);
  const client = findRow(tables.clients, order.client_id);
  const mechanicIds = listAssignedMechanicIds(order, tables.bookings);

  return {
    vehicle,
    title: vehicle ? formatVehicleName(vehicle) : 'Без автомобиля',
    subtitle: joinDetails([client && abbreviateClientName(client.name), summarizeOrder(order)]),
    mechanicNames: compact(mechanicIds.map((id) => tables.employees.get(id)?.name)),
  };
}
