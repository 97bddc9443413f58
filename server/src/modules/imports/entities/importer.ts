import type { ImportField } from '@domkrat/core/imports/fields';
import type { RecordChange } from '@domkrat/core/imports/schemas';
import type { PgTable } from 'drizzle-orm/pg-core';
import type { TenantContext, TenantWriteContext } from '../../../context';
import type { FieldReader } from '../table/rowReader';
import type { Table } from '../table/tableRows';

export interface ImportRow {
  rowNumber: number;
  /** The name of the nearest category row above. */
  groupName: string | undefined;
  /** The user has marked this row, which looks like a group, as a record. */
  isConfirmedRecord: boolean;
  /** The title of each mapped column, by field. */
  columnTitles: Partial<Record<string, string>>;
  readField: FieldReader;
  /** Returns the text of a cell without validating it. */
  readText: (field: ImportField) => string;
}

export interface RowPlan<Write> extends Pick<RecordChange, 'name' | 'values'> {
  /** Shared by the rows that list the vehicles of one client. */
  recordId: string;
  isNewRecord: boolean;
  /** The record before this row. */
  storedValues?: RecordChange['values'];
  /** Explains each value that is deliberately not applied. A false entry is skipped. */
  notices?: (string | false)[];
  /** Ignored when `values` is empty. */
  write: Write;
}

export interface Planner<Write> {
  /** `laterRows` share the record key of `row`. Throws a RowRejection, and then keeps its state. */
  planRecord: (row: ImportRow, laterRows: ImportRow[]) => RowPlan<Write>;
  /** True for a record that the planner has loaded or planned. */
  hasRecord: (id: string) => boolean;
}

/** Called for each row in order. Rows with one key are planned together; undefined joins no row. */
export type RecordKeyReader = (row: ImportRow) => string | undefined;

export interface Importer<Write> {
  /** The synced tables whose rows the planner matches. */
  tables: PgTable[];
  createKeyReader?: (file: { hasGroups: boolean }) => RecordKeyReader;
  createPlanner: (context: TenantContext, table: Table) => Promise<Planner<Write>>;
  writeBatch: (context: TenantWriteContext, writes: Write[]) => Promise<void>;
}
