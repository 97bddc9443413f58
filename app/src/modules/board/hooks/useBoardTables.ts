import { useMemo } from 'react';
import { useTable } from '../../../sync/useCache';
import type { BoardTables } from '../model/boardCard';

export function useBoardTables(): BoardTables {
  const clients = useTable('clients');
  const vehicles = useTable('vehicles');
  const employees = useTable('employees');
  const bookings = useTable('bookings');

  return useMemo(
    () => ({ clients, vehicles, employees, bookings }),
    [clients, vehicles, employees, bookings],
  );
}
