/**
 * A map of rows by id whose copy costs one array copy. `new Map(table)` hashes every id again,
 * which takes tens of milliseconds for a large table.
 */
export class RowTable<Row extends { id: string }> implements ReadonlyMap<string, Row> {
  private rows: Row[] = [];
  private indexById = new Map<string, number>();
  /** A table and its copy share `indexById` until one of them adds or deletes a row. */
  private isIndexShared = false;

  static copyTable<Row extends { id: string }>(source: ReadonlyMap<string, Row>): RowTable<Row> {
    const copy = new RowTable<Row>();

    if (source instanceof RowTable) {
      copy.rows = source.rows.slice() as Row[];
      copy.indexById = source.indexById;
      copy.isIndexShared = true;
      source.isIndexShared = true;
    } else {
      source.forEach((row) => copy.setRow(row));
    }
    return copy;
  }

  setRow(row: Row): void {
    const index = this.indexById.get(row.id);

    if (index === undefined) {
      this.getWritableIndex().set(row.id, this.rows.length);
      this.rows.push(row);
    } else {
      this.rows[index] = row;
    }
  }

  /** The last row takes the index of the deleted one. */
  deleteRow(id: string): void {
    const index = this.indexById.get(id);
    const lastRow = this.rows.at(-1);
    if (index === undefined || !lastRow) {
      return;
    }

    const indexById = this.getWritableIndex();
    indexById.set(lastRow.id, index);
    indexById.delete(id);
    this.rows[index] = lastRow;
    this.rows.pop();
  }

  listRows(): readonly Row[] {
    return this.rows;
  }

  get size(): number {
    return this.rows.length;
  }

  get(id: string): Row | undefined {
    const index = this.indexById.get(id);
    return index === undefined ? undefined : this.rows[index];
  }

  has(id: string): boolean {
    return this.indexById.has(id);
  }

  forEach(visitRow: (row: Row, id: string, table: ReadonlyMap<string, Row>) => void): void {
    this.rows.forEach((row) => visitRow(row, row.id, this));
  }

  keys(): MapIterator<string> {
    return this.rows.map((row) => row.id).values();
  }

  values(): MapIterator<Row> {
    return this.rows.values();
  }

  entries(): MapIterator<[string, Row]> {
    return this.rows.map((row): [string, Row] => [row.id, row]).values();
  }

  [Symbol.iterator](): MapIterator<[string, Row]> {
    return this.entries();
  }

  private getWritableIndex(): Map<string, number> {
    if (this.isIndexShared) {
      this.indexById = new Map(this.indexById);
      this.isIndexShared = false;
    }
    return this.indexById;
  }
}
