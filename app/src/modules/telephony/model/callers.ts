import type { Client } from '@domkrat/core/clients/schemas';
import { memoizeByReference } from '@domkrat/core/common/memoizeByReference';
import { formatPhone } from '@domkrat/core/common/phone';
import { groupBy, orderBy } from 'es-toolkit';

const groupClientsByPhone = memoizeByReference((clients: readonly Client[]) =>
  groupBy(clients, (client) => client.phone ?? ''),
);

/** Among the clients who share `phone`, prefers the newest one that is not archived. */
export function findCaller(clients: readonly Client[], phone: string | null): Client | undefined {
  const matchingClients = phone ? groupClientsByPhone(clients)[phone] : undefined;
  return orderBy(matchingClients ?? [], ['archived', 'created_at'], ['asc', 'desc'])[0];
}

export function formatCallerPhone(phone: string | null): string {
  return phone ? formatPhone(phone) : 'Номер скрыт';
}
