import type { DateRange } from '@domkrat/core/finance/dateRanges';
import type { UnassignedLine } from '@domkrat/core/payroll/corrections';
import { useServerList, useServerQuery, type ServerList } from '../../../api/useServerQuery';
import { useActiveMechanics } from '../../employees/hooks/useActiveMechanics';
import {
  buildCountUnassignedLinesRequest,
  buildListUnassignedLinesRequest,
} from '../services/payrollRequests';

/** Returns 0 until the count is loaded, and for a shop without mechanics. */
export function useUnassignedLineCount(range: DateRange): number {
  const enabled = useActiveMechanics().length > 0;

  return useServerQuery(buildCountUnassignedLinesRequest(range), { enabled }).data?.line_count ?? 0;
}

export function useUnassignedLineList(range: DateRange): ServerList<UnassignedLine> {
  return useServerList(buildListUnassignedLinesRequest(range));
}
