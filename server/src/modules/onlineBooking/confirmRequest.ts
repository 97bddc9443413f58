import { buildVisitValues } from '@domkrat/core/messages/placeholderValues';
import { findMentionedVehicle, isOpenRequest } from '@domkrat/core/onlineBooking/requests';
import { and, eq } from 'drizzle-orm';
import type { WriteContext } from '../../context';
import { matchTenant } from '../../database/conditions';
import { vehicles } from '../../database/schema/clients';
import type { BookingRow } from '../../database/schema/schedule';
import { ConflictError } from '../../errors';
import { createClient, updateClient } from '../clients/clientWrites';
import { queueMessage } from '../messages/queueMessage';
import { getBooking, loadJobParts } from '../schedule/queries';
import { updateBooking } from '../schedule/updateBooking';
import { findVisitorClient } from './queries';

/** Restores an archived client instead of creating a duplicate. */
async function findOrCreateClient(
  context: WriteContext,
  { contact_name, contact_phone: phone }: BookingRow,
): Promise<string> {
  const name = contact_name || 'Без имени';
  if (!phone) {
    return createClient(context, { name });
  }

  const client = await findVisitorClient(context, phone);
  if (!client) {
    return createClient(context, { name, phone });
  }

  if (client.archived) {
    await updateClient(context, client.id, { changed_fields: { archived: false } });
  }
  return client.id;
}

async function findVehicleId(
  context: WriteContext,
  clientId: string,
  vehicleText: string,
): Promise<string | null> {
  const clientVehicles = await context.database
    .select()
    .from(vehicles)
    .where(and(matchTenant(context, vehicles), eq(vehicles.client_id, clientId)));

  return findMentionedVehicle(clientVehicles, vehicleText)?.id ?? null;
}

/** Changes nothing when the booking is confirmed already. */
export async function confirmRequest(context: WriteContext, id: string): Promise<string> {
  const addressedPart = await getBooking(context, id);
  const [booking = addressedPart] = await loadJobParts(context, addressedPart);
  const { status, start } = booking;
  if (status === 'booked' || status === 'arrived') {
    return booking.id;
  }
  if (!isOpenRequest(booking, Date.parse(context.now))) {
    throw new ConflictError(
      'booking_request_closed',
      `Booking ${id} with status ${status} and start ${start} is not an open request`,
    );
  }

  const client_id = booking.client_id ?? (await findOrCreateClient(context, booking));
  const vehicle_id =
    booking.vehicle_id ?? (await findVehicleId(context, client_id, booking.vehicle_name));
  await updateBooking(context, booking.id, { status: 'booked', client_id, vehicle_id });

  await queueMessage(context, {
    template: 'booking_confirmation',
    client_id,
    cause_id: booking.id,
    values: buildVisitValues(start, context.organisation.time_zone),
  });
  return booking.id;
}
