import type { RowRejection } from '@domkrat/core/imports/RowRejection';
import type {
  FileLayout,
  ImportResult,
  RecordChange,
  RowError,
  RowMessage,
} from '@domkrat/core/imports/schemas';
import type { RowPlan } from './entities/importer';

const MAX_LISTED_RECORD_COUNT = 200;
const MAX_LISTED_MESSAGE_COUNT = 1000;

interface ImportReport {
  addPlan(rowNumber: number, plan: RowPlan<unknown>): void;
  addNotice(rowNumber: number, message: string): void;
  addRejection(rowNumber: number, rejection: RowRejection): void;
  buildSummary(): Omit<ImportResult, keyof FileLayout>;
}

/** Counts records, so a client with several rows of vehicles counts once. */
export function createImportReport(): ImportReport {
  const recordIds = new Set<string>();
  const created = { ids: new Set<string>(), records: new Array<RecordChange>() };
  const updated = { ids: new Set<string>(), records: new Array<RecordChange>() };
  const errors: RowError[] = [];
  const notices: RowMessage[] = [];

  return {
    addPlan(row_number, { recordId, isNewRecord, name, values }) {
      recordIds.add(recordId);
      if (Object.keys(values).length === 0) return;

      const { ids, records } = isNewRecord || created.ids.has(recordId) ? created : updated;
      ids.add(recordId);
      if (records.length < MAX_LISTED_RECORD_COUNT) records.push({ row_number, name, values });
    },

    addNotice(row_number, message) {
      notices.push({ row_number, message });
    },

    addRejection(row_number, { code, message }) {
      errors.push({ row_number, code, message });
    },

    buildSummary: () => ({
      created_count: created.ids.size,
      updated_count: updated.ids.size,
      unchanged_count: recordIds.size - created.ids.size - updated.ids.size,
      rejected_count: errors.length,
      notice_count: notices.length,
      created_records: created.records,
      updated_records: updated.records,
      row_errors: errors.slice(0, MAX_LISTED_MESSAGE_COUNT),
      row_notices: notices.slice(0, MAX_LISTED_MESSAGE_COUNT),
    }),
  };
}
