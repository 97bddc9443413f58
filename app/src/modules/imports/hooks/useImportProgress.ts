import type { ImportProgress } from '@domkrat/core/imports/schemas';
import { useQuery } from '@tanstack/react-query';
import { useSession } from '../../../session/SessionContext';
import { buildGetImportProgressRequest } from '../services/importRequests';
import type { ImportAttempt } from './useFileImport';

const POLL_INTERVAL_MS = 700;

/** Polls the number of written records. A dry run writes none, so it has no progress. */
export function useImportProgress({
  idempotencyKey,
  options,
}: ImportAttempt): ImportProgress | undefined {
  const { api } = useSession();

  const query = useQuery({
    queryKey: ['import-progress', idempotencyKey],
    queryFn: () => api.readData(buildGetImportProgressRequest(idempotencyKey)),
    enabled: !options.dry_run,
    refetchInterval: POLL_INTERVAL_MS,
    persister: undefined,
  });

  return query.data;
}
