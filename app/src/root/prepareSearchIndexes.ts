import { runStepsInBackground } from '../common/steps';
import { getClientDirectoryInSteps } from '../modules/clients/model/clientDirectory';
import { getActiveItemIndexInSteps } from '../modules/stock/model/itemSearch';
import { listRows, type Tables } from '../sync/tables';

/**
 * Builds the memoised search indexes without blocking the event loop, so that the first search
 * does not compute them all at once. Rejects when `signal` is aborted.
 */
export async function prepareSearchIndexes(
  getTables: () => Tables,
  signal: AbortSignal,
  onDirectoryPrepared?: () => void,
): Promise<void> {
  await runStepsInBackground(getClientDirectoryInSteps(getTables()), signal);
  onDirectoryPrepared?.();
  await runStepsInBackground(getActiveItemIndexInSteps(listRows(getTables().items)), signal);
}
