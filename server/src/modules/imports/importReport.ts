import type { ImportResult, RecordChange } from '@domkrat/core/imports/schemas';
import { compact, pick } from 'es-toolkit';
import { processInBatches } from '../../spreadsheets/processInBatches';
import type { RowPlan } from './entities/importer';
import type { ImportSource, PlannedRows } from './planImport';

const MAX_LISTED_RECORD_COUNT = 200;
const MAX_LISTED_MESSAGE_COUNT = 1000;

export function hasChanges({ values }: RowPlan<unknown>): boolean {
  return Object.keys(values).length > 0;
}

function describeChange(
  row_number: number,
  { name, values, storedValues }: RowPlan<unknown>,
): RecordChange {
  return {
    row_number,
    name,
    values,
    previous_values: storedValues && pick(storedValues, Object.keys(values)),
  };
}

/** Counts records, so a client with several rows of vehicles counts once. */
export async function buildImportResult(
  { table, outline }: ImportSource,
  { plans, errors }: PlannedRows<unknown>,
): Promise<ImportResult> {
  const recordIds = new Set<string>();
  const created = { ids: new Set<string>(), records: new Array<RecordChange>() };
  const updated = { ids: new Set<string>(), records: new Array<RecordChange>() };
  const notices = [...outline.notices];

  await processInBatches(plans, ({ row_number, plan }) => {
    recordIds.add(plan.recordId);
    compact(plan.notices ?? []).forEach((message) => notices.push({ row_number, message }));
    if (!hasChanges(plan)) return;

    const { ids, records } = plan.isNewRecord || created.ids.has(plan.recordId) ? created : updated;
    ids.add(plan.recordId);
    if (records.length < MAX_LISTED_RECORD_COUNT) records.push(describeChange(row_number, plan));
  });
  notices.sort((a, b) => a.row_number - b.row_number);

  return {
    ...table.layout,
    created_count: created.ids.size,
    updated_count: updated.ids.size,
    unchanged_count: recordIds.size - created.ids.size - updated.ids.size,
    rejected_count: errors.length,
    notice_count: notices.length,
    created_records: created.records,
    updated_records: updated.records,
    groups: outline.groups.slice(0, MAX_LISTED_MESSAGE_COUNT),
    row_errors: errors.slice(0, MAX_LISTED_MESSAGE_COUNT),
    row_notices: notices.slice(0, MAX_LISTED_MESSAGE_COUNT),
  };
}
