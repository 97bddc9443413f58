import { listClientPhones } from '@domkrat/core/clients/clientFields';
import type { Client } from '@domkrat/core/clients/schemas';
import { memoizeByReference } from '@domkrat/core/common/memoizeByReference';
import type { Call } from '@domkrat/core/telephony/schemas';
import { orderBy } from 'es-toolkit';
import { formatClientPhone } from '../../clients/model/clientLabels';

const groupClientsByPhone = memoizeByReference((clients: readonly Client[]) => {
  const clientsByPhone = new Map<string, Client[]>();

  for (const client of clients) {
    for (const phone of listClientPhones(client)) {
      clientsByPhone.set(phone, [...(clientsByPhone.get(phone) ?? []), client]);
    }
  }
  return clientsByPhone;
});

/** Among the clients who share the call's phone, prefers the newest one that is not archived. */
export function findCaller(
  clients: readonly Client[],
  { phone, client_id }: Call,
): Client | undefined {
  if (client_id) {
    return clients.find(({ id, merged_ids }) => id === client_id || merged_ids.includes(client_id));
  }

  const matchingClients = phone ? groupClientsByPhone(clients).get(phone) : undefined;
  return orderBy(matchingClients ?? [], ['archived', 'created_at'], ['asc', 'desc'])[0];
}

export function formatCallerPhone({ phone, phone_suffix = null }: Call): string {
  return (phone ?? phone_suffix) ? formatClientPhone({ phone, phone_suffix }) : 'Номер скрыт';
}
