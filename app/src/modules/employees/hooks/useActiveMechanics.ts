import type { Employee } from '@domkrat/core/employees/schemas';
import { sortByName } from '../../../common/sortByName';
import { useRows } from '../../../sync/useCache';

/** Returns the active employees with the role of mechanic, sorted by name. */
export function useActiveMechanics(): Employee[] {
  return sortByName(useRows('employees')).filter(
    ({ active, role }) => active && role === 'mechanic',
  );
}
