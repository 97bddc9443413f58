import { addMilliseconds, SECOND_MS } from '@domkrat/core/common/localTime';
import { compact, uniqBy } from 'es-toolkit';
import type { TenantContext, TenantWriteContext } from '../../context';
import type { ClientRow } from '../../database/schema/clients';
import { updateClient } from '../clients/clientWrites';
import { listSenderClients, type Sender } from '../messages/conversations/senders';

/** An opt-out in Telegram also covers the other clients with the phone of the chat's client. */
async function listCoveredClients(context: TenantContext, sender: Sender): Promise<ClientRow[]> {
  const clients = await listSenderClients(context, sender);

  if (sender.channel === 'telegram') {
    for (const phone of compact(clients.map((client) => client.phone))) {
      clients.push(
        ...(await listSenderClients(context, { channel: 'whatsapp', sender_address: phone })),
      );
    }
  }
  return uniqBy(clients, (client) => client.id);
}

/** A consent given after `requestedAt` stays, so a redelivered opt-out changes nothing. */
export async function withdrawConsent(
  context: TenantWriteContext,
  sender: Sender,
  requestedAt: string,
): Promise<void> {
  // Messengers report whole seconds.
  const endOfSecond = addMilliseconds(requestedAt, SECOND_MS);

  for (const { id, name, marketing_consent_at } of await listCoveredClients(context, sender)) {
    if (marketing_consent_at !== null && marketing_consent_at <= endOfSecond) {
      await updateClient(context, id, { changed_fields: { marketing_consent_at: null } });
      context.auditEvents.push({
        action: 'client.consent_withdrawn',
        entity_id: id,
        details: { name },
      });
    }
  }
}
