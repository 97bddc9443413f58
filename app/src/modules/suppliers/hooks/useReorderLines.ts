import type { SupplyLine } from '@domkrat/core/suppliers/schemas';
import { useAsyncAction } from '../../../common/useAsyncAction';
import { useSession } from '../../../session/SessionContext';
import { buildListReorderLinesRequest } from '../services/supplierOrderRequests';

interface ReorderLines {
  /** Resolves to null after reporting a failure. */
  loadReorderLines: () => Promise<SupplyLine[] | null>;
  isLoading: boolean;
}

export function useReorderLines(): ReorderLines {
  const { api } = useSession();
  const { runAction, isRunning } = useAsyncAction();

  return {
    loadReorderLines: () => runAction(() => api.readData(buildListReorderLinesRequest())),
    isLoading: isRunning,
  };
}
