import { chunk, delay } from 'es-toolkit';
import { sortByName } from '../common/sortByName';
import {
  getClientDirectory,
  getClientSearchKey,
  getVehicleSearchKey,
} from '../modules/clients/clientDirectory';
import { getItemSearchKey, searchItems } from '../modules/stock/itemSearch';
import { listRows, type Tables } from '../sync/tables';

/** The search keys of this many rows take about one frame. */
const BATCH_SIZE = 1000;

async function prepareKeys<Row>(
  rows: readonly Row[],
  getKey: (row: Row) => string,
  signal: AbortSignal,
): Promise<void> {
  for (const batch of chunk(rows, BATCH_SIZE)) {
    await delay(0, { signal });
    batch.forEach(getKey);
  }
}

/**
 * Fills the memoised search keys and indexes in steps that yield to the event loop, so that the
 * first search does not compute them all at once. Rejects when `signal` is aborted.
 */
export async function prepareSearchIndexes(
  getTables: () => Tables,
  signal: AbortSignal,
): Promise<void> {
  await prepareKeys(listRows(getTables().clients), getClientSearchKey, signal);
  await prepareKeys(listRows(getTables().vehicles), getVehicleSearchKey, signal);
  await prepareKeys(listRows(getTables().items), getItemSearchKey, signal);

  const indexBuilders = [
    ({ clients }: Tables) => sortByName(listRows(clients)),
    ({ clients, vehicles }: Tables) => getClientDirectory(clients, vehicles),
    ({ items }: Tables) => searchItems(listRows(items), ''),
  ];
  for (const buildIndex of indexBuilders) {
    await delay(0, { signal });
    buildIndex(getTables());
  }
}
