import { SYNCED_TABLE_NAMES, type SyncedTableName } from '@domkrat/core/sync/syncedTables';
import { without } from 'es-toolkit';
import { runStepsInBackground, type Steps } from '../common/steps';
import { getClientDirectoryInSteps } from '../modules/clients/model/clientDirectory';
import { getActiveItemIndexInSteps } from '../modules/stock/model/itemSearch';
import { getChunks, listRows, type Tables } from '../sync/tables';

/** Screens read `check_histories` only by id, which parses one chunk. */
const LISTED_TABLE_NAMES = without(SYNCED_TABLE_NAMES, 'check_histories');

function* parseTablesInSteps(tables: Tables, names: SyncedTableName[]): Steps<void> {
  for (const chunk of names.flatMap((name) => [...getChunks(tables[name]).values()])) {
    chunk.prepareRows();
    yield;
  }
}

/**
 * Parses the stored rows and builds the memoised search indexes without blocking the event loop,
 * so that the first search does not compute them all at once. Rejects when `signal` is aborted.
 */
export async function prepareSearchIndexes(
  getTables: () => Tables,
  signal: AbortSignal,
  onDirectoryPrepared?: () => void,
): Promise<void> {
  await runStepsInBackground(parseTablesInSteps(getTables(), ['clients', 'vehicles']), signal);
  await runStepsInBackground(getClientDirectoryInSteps(getTables()), signal);
  onDirectoryPrepared?.();

  await runStepsInBackground(parseTablesInSteps(getTables(), LISTED_TABLE_NAMES), signal);
  await runStepsInBackground(getActiveItemIndexInSteps(listRows(getTables().items)), signal);
}
