import type { Vehicle } from '@domkrat/core/clients/schemas';
import type { WorkOrder } from '@domkrat/core/orders/schemas';
import { isActiveBooking } from '@domkrat/core/schedule/bookings';
import { isUnstaffed } from '@domkrat/core/schedule/isUnstaffed';
import { listJobParts } from '@domkrat/core/schedule/jobs';
import type { Booking, BookingStatus } from '@domkrat/core/schedule/schemas';
import type { BookableSchedule } from '@domkrat/core/schedule/workingHours';
import { compact } from 'es-toolkit';
import { getEnumEntry } from '../../../common/getEnumEntry';
import type { Tables } from '../../../sync/tables';
import type { Tone } from '../../../theme/colors';
import { formatVehicleName } from '../../clients/model/clientLabels';
import {
  getOrderStatusLabel,
  getOrderStatusTone,
  summarizeOrder,
} from '../../orders/model/orderLabels';

interface BookingState {
  label: string;
  tone: Tone;
}

const BOOKING_STATES: Record<BookingStatus, BookingState> = {
  requested: { label: 'Заявка', tone: 'brand' },
  booked: { label: 'Записан', tone: 'warning' },
  arrived: { label: 'Приехал', tone: 'neutral' },
  no_show: { label: 'Не приехал', tone: 'error' },
  cancelled: { label: 'Отменена', tone: 'neutral' },
};

const UNSTAFFED_STATE: BookingState = { label: 'Без механика', tone: 'error' };

export interface BookingDescription {
  order: WorkOrder | undefined;
  vehicle: Vehicle | undefined;
  /** Empty when the make of the car is unknown. */
  vehicleName: string;
  clientName: string;
  phone: string | null;
  workText: string;
  /** The state of the order once the car is in the shop, and otherwise that of the booking. */
  state: BookingState;
  isAwaitingArrival: boolean;
  isRequest: boolean;
  isUnstaffed: boolean;
  /** `1 из 2` for a part of a group, and otherwise empty. */
  partText: string;
}

export type BookingTables = Pick<Tables, 'clients' | 'vehicles' | 'work_orders' | 'services'>;

function getBookingState(booking: Booking, order: WorkOrder | undefined): BookingState {
  return order && order.status !== 'draft' && isActiveBooking(booking)
    ? { label: getOrderStatusLabel(order.status), tone: getOrderStatusTone(order.status) }
    : getEnumEntry(BOOKING_STATES, booking.status, { label: 'Другой статус', tone: 'neutral' });
}

export function describeBooking(
  booking: Booking,
  tables: BookingTables,
  schedule: BookableSchedule<Booking>,
  now: number,
): BookingDescription {
  const order = tables.work_orders.get(booking.order_id ?? '');
  const client = tables.clients.get((order ?? booking).client_id ?? '');
  const vehicle = tables.vehicles.get((order ?? booking).vehicle_id ?? '');
  const serviceNames = compact(booking.service_ids.map((id) => tables.services.get(id)?.name));
  const parts = listJobParts(schedule.bookings, booking);
  const isFlagged = isUnstaffed(schedule, tables.work_orders, booking, now);

  return {
    order,
    vehicle,
    vehicleName: vehicle?.make ? formatVehicleName(vehicle) : booking.vehicle_name,
    clientName: client?.name ?? (booking.contact_name || 'Без имени'),
    phone: client?.phone ?? booking.contact_phone,
    workText: serviceNames.join(', ') || (order ? summarizeOrder(order) : ''),
    state: isFlagged ? UNSTAFFED_STATE : getBookingState(booking, order),
    isRequest: booking.status === 'requested',
    isUnstaffed: isFlagged,
    partText: parts.length > 1 ? `${parts.indexOf(booking) + 1} из ${parts.length}` : '',
    isAwaitingArrival:
      booking.status === 'booked' && (booking.order_id === null || order?.status === 'draft'),
  };
}
