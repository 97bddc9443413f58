import type { ClientContacts, ContactPurpose } from '@domkrat/core/clients/schemas';
import { isOrderFinished } from '@domkrat/core/orders/orderStatus';
import type { WorkOrder } from '@domkrat/core/orders/schemas';
import { useOnlineWrite } from '../../../api/useOnlineWrite';
import { useHasPermission } from '../../../sync/useCache';
import { buildContactsRequest } from '../services/clientRequests';

interface OrderContacts {
  /** True when the cache lacks the client's contacts and the server gives them for this order. */
  canRequestContacts: boolean;
  /** The server audits the request. Resolves to null after reporting a failure. */
  requestContacts: (purpose: ContactPurpose) => Promise<ClientContacts | null>;
  isRequesting: boolean;
}

/** The result serves one call or document and is never stored. */
export function useOrderContacts(order: Pick<WorkOrder, 'id' | 'status'>): OrderContacts {
  const canViewContacts = useHasPermission('clients.view_contacts');
  const { sendWrite, isSending } = useOnlineWrite((purpose: ContactPurpose) =>
    buildContactsRequest(order.id, purpose),
  );

  return {
    canRequestContacts: !canViewContacts && !isOrderFinished(order),
    requestContacts: async (purpose) => (await sendWrite(purpose))?.data ?? null,
    isRequesting: isSending,
  };
}
