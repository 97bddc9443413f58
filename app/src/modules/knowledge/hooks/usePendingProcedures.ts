import { listPendingProcedures } from '@domkrat/core/knowledge/acknowledgements';
import type { Doc } from '@domkrat/core/knowledge/schemas';
import { useMemo } from 'react';
import { useSession } from '../../../session/SessionContext';
import { useRows } from '../../../sync/useCache';

/** Returns the procedures that the signed-in employee must acknowledge, oldest first. */
export function usePendingProcedures(): Doc[] {
  const { employeeId } = useSession();
  const docs = useRows('docs');
  const acknowledgements = useRows('acknowledgements');

  return useMemo(
    () => listPendingProcedures(docs, acknowledgements, employeeId),
    [docs, acknowledgements, employeeId],
  );
}
