import { buildVisitValues } from '@domkrat/core/messages/placeholderValues';
import type { TenantWriteContext } from '../../context';
import type { BookingRow } from '../../database/schema/schedule';
import { createClient, updateClient } from '../clients/clientWrites';
import { describeBookingMethod } from '../messages/describeBookingMethod';
import { findWhatsAppSettings } from '../messages/messengerSettings';
import { queueMessage } from '../messages/queueMessage';
import { findVisitorClient } from './queries';

/** Replaces a name from the public form, which could otherwise send any text to any phone. */
const VISITOR_SALUTATION = 'уважаемый клиент';

/** A message needs a client. The request can be spam, so the client is kept out of the lists. */
async function createArchivedClient(
  context: TenantWriteContext,
  { contact_name, contact_phone: phone }: BookingRow,
): Promise<string> {
  const id = await createClient(context, { name: contact_name || 'Без имени', phone });
  return updateClient(context, id, { changed_fields: { archived: true } });
}

/** Sends `booking_declined`, and creates the client if the phone has none. */
export async function notifyDeclinedVisitor(
  context: TenantWriteContext,
  booking: BookingRow,
): Promise<void> {
  if (!booking.contact_phone) {
    return;
  }

  // Only WhatsApp reaches someone who has never written to the shop.
  const client = await findVisitorClient(context, booking.contact_phone);
  if (!client && !(await findWhatsAppSettings(context))) {
    return;
  }

  await queueMessage(context, {
    template: 'booking_declined',
    client_id: client?.id ?? (await createArchivedClient(context, booking)),
    cause_id: booking.id,
    values: {
      ...buildVisitValues(booking.start, context.organisation.time_zone),
      client: client && !client.archived ? client.name : VISITOR_SALUTATION,
      booking_method: await describeBookingMethod(context),
    },
  });
}
