import { convertLookalikesToCyrillic } from '@domkrat/core/common/lookalikeLetters';
import { parseTextCell } from '@domkrat/core/imports/cells/textCells';
import { RowRejection } from '@domkrat/core/imports/RowRejection';
import { pickBy, uniq } from 'es-toolkit';

export const ARCHIVED_RECORD_NOTICE = 'Такая запись уже есть в архиве и останется там';

interface IndexedRecord {
  name: string;
  archived: boolean;
}

export interface RecordIndex<Row> {
  addRecord(record: Row, keys: string[]): void;
  /**
   * Returns the record under the first key, or group of keys, that has one. Rejects the row when
   * several records remain.
   */
  findRecord(
    keys: (string | string[])[],
    name: string,
    selectCandidates?: (records: Row[]) => Row[],
  ): Row | undefined;
}

/** Ignores case, whitespace, ё/е and the alphabet of lookalike letters, but not punctuation. */
export function normalizeKey(text: string): string {
  return convertLookalikesToCyrillic(text.toUpperCase().replaceAll('Ё', 'Е').replace(/\s/g, ''));
}

/** False only when both values are set and differ. */
export function isCompatible(
  value: string | null | undefined,
  otherValue: string | null | undefined,
): boolean {
  return !value || !otherValue || normalizeKey(value) === normalizeKey(otherValue);
}

/** Returns the records that satisfy `isPreferred`, or all of them when none does. */
export function preferRecords<Row>(records: Row[], isPreferred: (record: Row) => boolean): Row[] {
  const preferredRecords = records.length > 1 ? records.filter(isPreferred) : records;
  return preferredRecords.length > 0 ? preferredRecords : records;
}

export function createRecordIndex<Row extends IndexedRecord>(): RecordIndex<Row> {
  const recordsByKey = new Map<string, Row[]>();
  const listRecords = (key: string): Row[] => recordsByKey.get(key) ?? [];

  return {
    addRecord(record, keys) {
      for (const key of keys) {
        const records = recordsByKey.get(key);
        if (!records) recordsByKey.set(key, [record]);
        else records.push(record);
      }
    },

    findRecord(keys, name, selectCandidates = (records) => records) {
      for (const key of keys) {
        const records = Array.isArray(key) ? key.flatMap(listRecords) : listRecords(key);
        if (records.length === 0) continue;

        const candidates = selectCandidates(uniq(records));
        const sameNameRecords = preferRecords(
          candidates,
          (record) => normalizeKey(record.name) === normalizeKey(name),
        );
        const [record, otherRecord] = preferRecords(sameNameRecords, ({ archived }) => !archived);

        if (otherRecord) {
          throw new RowRejection(
            'Строке подходят несколько записей. Уточните её или возьмите «Код в Домкрате» из выгрузки',
            'ambiguous_record',
          );
        }
        if (record) return record;
      }
      return undefined;
    },
  };
}

export function createDuplicateRejection(
  firstRowNumber: number,
  explanation: string,
): RowRejection {
  return new RowRejection(`Повтор строки ${firstRowNumber}: ${explanation}`, 'duplicate_row');
}

function isSameValue(value: unknown, storedValue: unknown): boolean {
  if (value === storedValue) return true;
  return (
    typeof value === 'string' &&
    typeof storedValue === 'string' &&
    parseTextCell(value) === parseTextCell(storedValue)
  );
}

/** Omits undefined values, so that an empty cell never erases a stored value. */
export function pickChangedValues<Values extends Record<string, unknown>>(
  values: Values,
  record: Partial<Record<keyof NoInfer<Values>, unknown>> = {},
): Partial<Values> {
  return pickBy(
    values,
    (value, field) => value !== undefined && !isSameValue(value, record[field]),
  );
}
