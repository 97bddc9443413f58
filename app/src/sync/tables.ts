import { memoizeByReference } from '@domkrat/core/common/memoizeByReference';
import {
  SYNCED_TABLE_NAMES,
  type SyncedRow,
  type SyncedTableName,
} from '@domkrat/core/sync/syncedTables';
import { difference } from 'es-toolkit';
import { diffRows, type RowChanges } from '../common/createIncrementalSelector';
import type { ChunkRow, RowChunk } from './RowChunk';
import { RowTable } from './RowTable';

/** Rows by id. A table and its rows keep their identity until they change. */
export type Table<Name extends SyncedTableName> = ReadonlyMap<string, SyncedRow<Name>>;
export type Tables = { [Name in SyncedTableName]: Table<Name> };

export function createEmptyTables(): Tables {
  const entries = SYNCED_TABLE_NAMES.map((name) => [name, new RowTable()]);
  return Object.fromEntries(entries) as Tables;
}

const convertMap = memoizeByReference((rowsById: ReadonlyMap<string, ChunkRow>) => {
  const table = new RowTable();
  rowsById.forEach((row) => table.setRow(row));
  return table;
});

function getRowTable<Row extends ChunkRow>(table: ReadonlyMap<string, Row>): RowTable<Row> {
  return (table instanceof RowTable ? table : convertMap(table)) as RowTable<Row>;
}

/** Returns the same array for as long as `table` is unchanged. */
export function listRows<Row extends ChunkRow>(table: ReadonlyMap<string, Row>): readonly Row[] {
  return getRowTable(table).listRows();
}

/** Returns the chunks by the suffix of their ids. A chunk keeps its identity until it changes. */
export function getChunks(
  table: ReadonlyMap<string, ChunkRow>,
): ReadonlyMap<string, RowChunk<ChunkRow>> {
  return getRowTable(table).chunks;
}

/** `diffRows` for two versions of a table. It skips the chunks that they share. */
export function diffTables<Row extends ChunkRow>(
  previousTable: ReadonlyMap<string, Row>,
  table: ReadonlyMap<string, Row>,
): RowChanges<Row> | null {
  const previousChunks = [...getRowTable(previousTable).chunks.values()];
  const chunks = [...getRowTable(table).chunks.values()];

  return diffRows(
    difference(previousChunks, chunks).flatMap((chunk) => chunk.listRows()),
    difference(chunks, previousChunks).flatMap((chunk) => chunk.listRows()),
  );
}

/** Changes tables without mutating them: each is copied at its first change. */
export class TablesDraft {
  readonly tables: Tables;

  constructor(private readonly baseTables: Tables) {
    this.tables = { ...baseTables };
  }

  setRow<Name extends SyncedTableName>(name: Name, row: SyncedRow<Name>): void {
    this.getWritableTable(name).setRow(row);
  }

  /** Does nothing when the row is not cached. */
  updateRow<Name extends SyncedTableName>(
    name: Name,
    id: string,
    changes: Partial<SyncedRow<Name>>,
  ): void {
    const row = this.tables[name].get(id);
    if (row) {
      this.setRow(name, { ...row, ...changes });
    }
  }

  deleteRow(name: SyncedTableName, id: string): void {
    if (this.tables[name].has(id)) {
      this.getWritableTable(name).deleteRow(id);
    }
  }

  private getWritableTable<Name extends SyncedTableName>(name: Name): RowTable<SyncedRow<Name>> {
    if (this.tables[name] === this.baseTables[name]) {
      Object.assign(this.tables, {
        [name]: getRowTable<SyncedRow<Name>>(this.baseTables[name]).copyTable(),
      });
    }
    const table: Table<Name> = this.tables[name];
    return table as RowTable<SyncedRow<Name>>;
  }
}
