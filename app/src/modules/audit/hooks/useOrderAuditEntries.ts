import type { AuditEntry } from '@domkrat/core/audit/schemas';
import { type ServerList, useServerList } from '../../../api/useServerQuery';
import { useRow } from '../../../sync/useCache';
import { buildListOrderHistoryRequest } from '../services/auditRequests';

/** An order that the server has not received has no entries. */
export function useOrderAuditEntries(orderId: string): ServerList<AuditEntry> {
  const isUnsent = useRow('work_orders', orderId)?.number === null;
  const list = useServerList(buildListOrderHistoryRequest(orderId), { enabled: !isUnsent });

  return isUnsent ? { ...list, rows: [] } : list;
}
