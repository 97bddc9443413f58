const MAX_RECENT_INDEX_SIZE = 2000;

function indexRows(rows: readonly { id: string }[]): Map<string, number> {
  const indexById = new Map<string, number>();
  rows.forEach((row, index) => indexById.set(row.id, index));
  return indexById;
}

/**
 * A map of rows by id whose copy costs one array copy. `new Map(table)` hashes every id again,
 * which alone exceeds the large shop's targets for an edit and an insert.
 */
export class RowTable<Row extends { id: string }> implements ReadonlyMap<string, Row> {
  constructor(
    private readonly rows: Row[] = [],
    /** Shared by a table and its copies. An entry is valid only if its row still has that id. */
    private baseIndex: ReadonlyMap<string, number> = indexRows(rows),
    /** The rows added or moved since `baseIndex` was built. */
    private recentIndex = new Map<string, number>(),
  ) {}

  static copyTable<Row extends { id: string }>(source: ReadonlyMap<string, Row>): RowTable<Row> {
    if (!(source instanceof RowTable)) {
      return new RowTable([...source.values()]);
    }

    if (source.recentIndex.size > MAX_RECENT_INDEX_SIZE) {
      source.baseIndex =
        source.baseIndex.size > 0 ? indexRows(source.rows as Row[]) : source.recentIndex;
      source.recentIndex = new Map();
    }
    return new RowTable(
      source.rows.slice() as Row[],
      source.baseIndex,
      new Map(source.recentIndex),
    );
  }

  setRow(row: Row): void {
    const index = this.findIndex(row.id);

    if (index === undefined) {
      this.recentIndex.set(row.id, this.rows.length);
      this.rows.push(row);
    } else {
      this.rows[index] = row;
    }
  }

  /** The last row takes the index of the deleted one. */
  deleteRow(id: string): void {
    const index = this.findIndex(id);
    const lastRow = this.rows.at(-1);
    if (index === undefined || !lastRow) {
      return;
    }

    this.recentIndex.set(lastRow.id, index);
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
    const index = this.findIndex(id);
    return index === undefined ? undefined : this.rows[index];
  }

  has(id: string): boolean {
    return this.findIndex(id) !== undefined;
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

  private findIndex(id: string): number | undefined {
    const index = this.recentIndex.get(id) ?? this.baseIndex.get(id);
    return index !== undefined && this.rows[index]?.id === id ? index : undefined;
  }
}
