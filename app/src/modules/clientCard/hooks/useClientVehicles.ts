import type { Vehicle } from '@domkrat/core/clients/schemas';
import { sortBy } from 'es-toolkit';
import { useMemo } from 'react';
import { useRows } from '../../../sync/useCache';

/** Sorted by plate, with the archived ones last. */
export function useClientVehicles(clientId: string): Vehicle[] {
  const vehicles = useRows('vehicles');

  return useMemo(
    () =>
      sortBy(
        vehicles.filter((vehicle) => vehicle.client_id === clientId),
        ['archived', 'plate'],
      ),
    [vehicles, clientId],
  );
}
