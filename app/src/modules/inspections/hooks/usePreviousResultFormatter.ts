import { getLocalDate } from '@domkrat/core/common/localTime';
import { findPreviousResult, listVisitResults } from '@domkrat/core/inspections/checkHistory';
import type { Inspection, InspectionCheck } from '@domkrat/core/inspections/schemas';
import { useToday } from '../../../common/useNow';
import { useOrganisation, useRow } from '../../../sync/useCache';
import { formatPreviousResult } from '../model/inspectionLabels';

/** The returned function describes a check's result at the vehicle's previous visit. */
export function usePreviousResultFormatter(
  inspection: Inspection,
  vehicleId: string | null,
): (check: InspectionCheck) => string | undefined {
  const results = listVisitResults(useRow('check_histories', vehicleId)?.visits ?? []);
  const { time_zone } = useOrganisation();
  const today = useToday();

  return (check) => {
    const result = findPreviousResult(results, inspection, check);
    return (
      result && formatPreviousResult(result, getLocalDate(result.inspected_at, time_zone), today)
    );
  };
}
