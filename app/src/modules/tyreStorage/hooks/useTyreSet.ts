import type { TyreSet } from '@domkrat/core/tyreStorage/schemas';
import type { UseQueryResult } from '@tanstack/react-query';
import { useServerQuery } from '../../../api/useServerQuery';
import { useRow } from '../../../sync/useCache';
import { useRowWithEdits } from '../../../sync/useRowWithEdits';
import { buildGetTyreSetRequest } from '../../tyreSets/services/tyreSetOperations';

/** A label can name a set that has left the cache, which is then read from the server. */
export function useTyreSet(id: string): {
  tyreSet: TyreSet | undefined;
  query: UseQueryResult<TyreSet>;
} {
  const cachedSet = useRow('tyre_sets', id);
  const query = useServerQuery(buildGetTyreSetRequest(id), { enabled: !cachedSet });
  const fetchedSet = useRowWithEdits('tyre_sets', cachedSet ? undefined : query.data);

  return { tyreSet: cachedSet ?? fetchedSet, query };
}
