import { memoizeByReference } from '@domkrat/core/common/memoizeByReference';
import type { SyncedRow, SyncedTableName } from '@domkrat/core/sync/syncedTables';
import { cloneDeepWith } from 'es-toolkit';
import {
  createIncrementalSelector,
  diffRows,
  type PreviousCall,
} from '../common/createIncrementalSelector';
import { forEachInSteps, runSteps, type Steps } from '../common/steps';
import { listRows, type Tables } from './tables';

type MergeableRow = { id: string; merged_ids: string[] };
type MergeableTable = ReadonlyMap<string, MergeableRow>;
type RemainingIds = ReadonlyMap<string, string>;

function hasMergedIds(row: MergeableRow): boolean {
  return row.merged_ids.length > 0;
}

function* buildRemainingIds(table: MergeableTable): Steps<RemainingIds> {
  const remainingIds = new Map<string, string>();
  yield* forEachInSteps(listRows(table).filter(hasMergedIds), (row) =>
    row.merged_ids.forEach((id) => remainingIds.set(id, row.id)),
  );
  return remainingIds;
}

/** Returns the previous index unless a changed row has `merged_ids`. */
function reuseRemainingIds(
  table: MergeableTable,
  previous: PreviousCall<MergeableTable, RemainingIds>,
): RemainingIds | null {
  const changes = diffRows(listRows(previous.source), listRows(table));
  const isCurrent = changes && ![...changes.removedRows, ...changes.addedRows].some(hasMergedIds);
  return isCurrent ? previous.result : null;
}

function createRemainingIdSelector(): (table: MergeableTable) => RemainingIds {
  const selectInSteps = createIncrementalSelector(buildRemainingIds, reuseRemainingIds);
  return memoizeByReference((table) => runSteps(selectInSteps(table)));
}

const getRemainingClientIds = createRemainingIdSelector();
const getRemainingVehicleIds = createRemainingIdSelector();

/** Returns the id of the client or the vehicle into which `id` was merged. */
function findRemainingId({ clients, vehicles }: Tables, id: string): string | undefined {
  return getRemainingClientIds(clients).get(id) ?? getRemainingVehicleIds(vehicles).get(id);
}

/** An open screen or a draft can name a client or a vehicle that a colleague has merged since. */
export function findRemainingRow<Name extends SyncedTableName>(
  tables: Tables,
  name: Name,
  id: string,
): SyncedRow<Name> | undefined {
  const row = tables[name].get(id);
  const isMergeable = name === 'clients' || name === 'vehicles';

  return !row && isMergeable ? tables[name].get(findRemainingId(tables, id) ?? id) : row;
}

/** Makes a pending operation name the remaining records, as the server will. */
export function replaceMergedIds(tables: Tables, payload: unknown): unknown {
  return cloneDeepWith(payload, (value) =>
    typeof value === 'string' ? findRemainingId(tables, value) : undefined,
  );
}
