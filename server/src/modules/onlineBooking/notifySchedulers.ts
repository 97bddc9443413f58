import { joinDetails } from '@domkrat/core/common/joinDetails';
import { buildVisitValues } from '@domkrat/core/messages/placeholderValues';
import type { Notification } from '@domkrat/core/notifications/schemas';
import type { TenantWriteContext } from '../../context';
import type { BookingRow } from '../../database/schema/schedule';
import { listEmployeeIdsWithPermission, notifyEmployees } from '../notifications/notifyEmployees';

/** Notifies every employee with `schedule.edit` of a visitor's action. */
export async function notifySchedulers(
  context: TenantWriteContext,
  booking: BookingRow,
  heading: Pick<Notification, 'kind' | 'title'>,
): Promise<void> {
  const { date, time } = buildVisitValues(booking.start, context.organisation.time_zone);

  await notifyEmployees(context, await listEmployeeIdsWithPermission(context, 'schedule.edit'), {
    ...heading,
    body: joinDetails([`${date}, ${time}`, booking.contact_name, booking.vehicle_name]),
    screen_path: `booking/${booking.id}`,
  });
}
