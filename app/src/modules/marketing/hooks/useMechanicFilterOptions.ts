import { sortByName } from '../../../common/sortByName';
import { useRows } from '../../../sync/useCache';
import type { Option } from '../../../ui';

export function useMechanicFilterOptions(): Option<string | null>[] {
  const mechanics = sortByName(useRows('employees')).filter(
    ({ role, active }) => role === 'mechanic' && active,
  );
  return [
    { value: null, label: 'Все' },
    ...mechanics.map(({ id, name }) => ({ value: id, label: name })),
  ];
}
