import { partition } from 'es-toolkit';
import { getRoleLabel } from '../../../common/enumLabels';
import { sortByName } from '../../../common/sortByName';
import { useRows } from '../../../sync/useCache';
import type { Option } from '../../../ui';

/** Lists mechanics first. `selectedId` stays in the list after that employee is deactivated. */
export function useMechanicOptions(selectedId?: string | null): Option<string | null>[] {
  const employees = sortByName(useRows('employees')).filter(
    ({ id, active, role }) => id === selectedId || (active && role !== 'cashier'),
  );
  const [mechanics, otherEmployees] = partition(employees, ({ role }) => role === 'mechanic');

  return [
    ...[...mechanics, ...otherEmployees].map(({ id, name, role }) => ({
      value: id,
      label: name,
      description: getRoleLabel(role),
    })),
    { value: null, label: 'Не назначен' },
  ];
}
