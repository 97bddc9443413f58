import type {
  UnmatchedReceipt,
  UnmatchedReceiptStatus,
} from '@domkrat/core/fiscal/unmatchedReceipts';
import { useServerList, type ServerList } from '../../../api/useServerQuery';
import { useHasPermission } from '../../../sync/useCache';
import { buildListUnmatchedRequest } from '../services/unmatchedReceiptRequests';

/** Has no rows for an employee without `settings.manage`. */
export function useUnmatchedReceipts(status: UnmatchedReceiptStatus): ServerList<UnmatchedReceipt> {
  const enabled = useHasPermission('settings.manage');
  return useServerList(buildListUnmatchedRequest(status), { enabled });
}
