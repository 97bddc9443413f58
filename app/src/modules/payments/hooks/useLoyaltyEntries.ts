import type { LoyaltyEntry } from '@domkrat/core/payments/schemas';
import { useServerList, type ServerList } from '../../../api/useServerQuery';
import { buildListLoyaltyEntriesRequest } from '../services/paymentRequests';

export function useLoyaltyEntries(clientId: string): ServerList<LoyaltyEntry> {
  return useServerList(buildListLoyaltyEntriesRequest(clientId));
}
