import type { LocalDate } from '@domkrat/core/common/localTime';
import { memoizeByReference } from '@domkrat/core/common/memoizeByReference';
import { buildSearchKey, createQueryMatcher } from '@domkrat/core/common/search';
import type { TyreSet } from '@domkrat/core/tyreStorage/schemas';
import { compact, orderBy, partition, sortBy } from 'es-toolkit';
import { findRow } from '../../../sync/findRow';
import type { Tables } from '../../../sync/tables';
import { getClientSearchKey, getVehicleSearchKey } from '../../clients/model/clientDirectory';
import { formatSetName, isSetOverdue } from '../../tyreSets/model/tyreSetLabels';

export type TyreSetSections = Record<'stored' | 'overdue' | 'closed', TyreSet[]>;

const getSetSearchKey = memoizeByReference((tyreSet: TyreSet) =>
  buildSearchKey([
    tyreSet.number?.toString(),
    tyreSet.location,
    formatSetName(tyreSet),
    tyreSet.brand,
  ]),
);

/** Returns the newest first, after the sets whose number or location equals `query`. */
export function searchTyreSets(
  tyreSets: readonly TyreSet[],
  { clients, vehicles }: Pick<Tables, 'clients' | 'vehicles'>,
  query: string,
): TyreSet[] {
  const sortedSets = orderBy(tyreSets, [(row) => row.closed_at ?? row.accepted_at], ['desc']);
  if (query === '') {
    return sortedSets;
  }

  const matchesQuery = createQueryMatcher(query);
  const matches = sortedSets.filter((tyreSet) => {
    const client = clients.get(tyreSet.client_id);
    const vehicle = findRow(vehicles, tyreSet.vehicle_id);
    const ownerKeys = compact([
      client && getClientSearchKey(client),
      vehicle && getVehicleSearchKey(vehicle),
    ]);

    return matchesQuery([getSetSearchKey(tyreSet), ...ownerKeys].join('\n'));
  });

  const queryKey = buildSearchKey([query]);
  return partition(
    matches,
    ({ number, location }) =>
      String(number) === queryKey || buildSearchKey([location]) === queryKey,
  ).flat();
}

export function groupTyreSets(tyreSets: TyreSet[], today: LocalDate): TyreSetSections {
  const [stored, closed] = partition(tyreSets, ({ status }) => status === 'stored');
  const overdue = sortBy(
    stored.filter((tyreSet) => isSetOverdue(tyreSet, today)),
    ['end_date'],
  );

  return { stored, overdue, closed };
}
