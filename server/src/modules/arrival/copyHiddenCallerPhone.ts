import type { WriteContext } from '../../context';
import type { BookingRow } from '../../database/schema/schedule';
import { updateClient } from '../clients/clientWrites';
import { getClient } from '../clients/queries';

/** An employee who cannot see the caller's phone creates the client without it, so it is added here. */
export async function copyHiddenCallerPhone(
  context: WriteContext,
  { contact_phone }: BookingRow,
  clientId: string | null,
): Promise<void> {
  if (!contact_phone || !clientId || context.permissions.has('clients.view_contacts')) {
    return;
  }

  if ((await getClient(context, clientId)).phone === null) {
    await updateClient(context, clientId, { changed_fields: { phone: contact_phone } });
  }
}
