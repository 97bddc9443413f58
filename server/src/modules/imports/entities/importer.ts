import type { RecordChange } from '@domkrat/core/imports/schemas';
import type { TenantContext, TenantWriteContext } from '../../../context';
import type { FieldReader } from '../table/rowReader';

export interface ImportRow {
  rowNumber: number;
  /** The title of the nearest group row above. */
  groupTitle: string | undefined;
  /** The title of each mapped column, by field. */
  columnTitles: Partial<Record<string, string>>;
  readField: FieldReader;
}

export interface RowPlan<Write> extends Pick<RecordChange, 'name' | 'values'> {
  /** Shared by the rows that list the vehicles of one client. */
  recordId: string;
  isNewRecord: boolean;
  /** Explains each value that is deliberately not applied. A false entry is skipped. */
  notices?: (string | false)[];
  /** Ignored when `values` is empty. */
  write: Write;
}

/** Throws a RowRejection, and then leaves its state as it was. */
export type RowPlanner<Write> = (row: ImportRow) => RowPlan<Write>;

export interface Importer<Write> {
  createPlanner: (context: TenantContext) => Promise<RowPlanner<Write>>;
  writeBatch: (context: TenantWriteContext, writes: Write[]) => Promise<void>;
}
