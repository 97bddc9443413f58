import { formatDayAndMonth, formatTime } from '@domkrat/core/common/dateFormat';
import { joinDetails } from '@domkrat/core/common/joinDetails';
import { getLocalDate } from '@domkrat/core/common/localTime';
import { compact } from 'es-toolkit';
import type { TenantContext, TenantWriteContext } from '../../context';
import { getRowById } from '../../database/rowsById';
import { vehicles } from '../../database/schema/clients';
import { employees } from '../../database/schema/employees';
import type { BookingRow } from '../../database/schema/schedule';
import { notifyEmployees } from '../notifications/notifyEmployees';

export type BookingAction =
  | 'booking.created'
  | 'booking.moved'
  | 'booking.arrived'
  | 'booking.missed'
  | 'booking.cancelled'
  | 'booking.restored';

/** Adds the event to the history of the booking's order. A booking without an order has none. */
export async function auditBooking(
  context: TenantWriteContext,
  action: BookingAction,
  { id, order_id, mechanic_id, start, end }: BookingRow,
  previousBooking?: BookingRow,
): Promise<void> {
  if (!order_id) {
    return;
  }

  const mechanic = await getRowById(context, employees, mechanic_id);
  const previousValues = previousBooking && {
    previous_mechanic_name: (await getRowById(context, employees, previousBooking.mechanic_id))
      .name,
    previous_start: previousBooking.start,
    previous_end: previousBooking.end,
  };

  context.auditEvents.push({
    action,
    entity_id: id,
    order_id,
    details: { mechanic_name: mechanic.name, start, end, ...previousValues },
  });
}

async function describeSubject(context: TenantContext, booking: BookingRow): Promise<string> {
  if (!booking.vehicle_id) {
    return booking.vehicle_name || booking.contact_name;
  }

  const { make, model, plate } = await getRowById(context, vehicles, booking.vehicle_id);
  return compact([make, model, plate]).join(' ');
}

export async function notifyAssignedMechanic(
  context: TenantWriteContext,
  booking: BookingRow,
): Promise<void> {
  const timeZone = context.organisation.time_zone;
  const date = getLocalDate(booking.start, timeZone);
  const startText = `${formatDayAndMonth(date)}, ${formatTime(booking.start, timeZone)}`;

  await notifyEmployees(context, [booking.mechanic_id], {
    kind: 'booking_assigned',
    title: 'Новая запись к вам',
    body: joinDetails([startText, await describeSubject(context, booking)]),
    screen_path: `schedule?date=${date}`,
  });
}
