import type { OrganisationSummary } from '@domkrat/core/dashboard/schemas';
import { useQueries } from '@tanstack/react-query';
import { useServerQuery } from '../../../api/useServerQuery';
import { useSession } from '../../../session/SessionContext';
import { countUnsentEdits } from '../services/countUnsentEdits';
import { buildOrganisationListRequest } from '../services/organisationRequests';

export interface ListedOrganisation extends OrganisationSummary {
  isCurrent: boolean;
  /** The edits that are sent after a switch to this organisation; 0 for the current one. */
  unsentCount: number;
}

interface OrganisationList {
  data: ListedOrganisation[] | undefined;
  error: unknown;
  refetch: () => unknown;
}

export function useOrganisationList(): OrganisationList {
  const { employeeId } = useSession();
  const { data: summaries, error, refetch } = useServerQuery(buildOrganisationListRequest());
  const countQueries = useQueries({
    queries: (summaries ?? []).map(({ employee_id }) => ({
      queryKey: ['unsent-count', employee_id],
      queryFn: () => countUnsentEdits(employee_id),
      enabled: employee_id !== employeeId,
    })),
  });

  const data = summaries?.map((summary, index) => ({
    ...summary,
    isCurrent: summary.employee_id === employeeId,
    unsentCount: countQueries[index]?.data ?? 0,
  }));
  return { data, error, refetch };
}
