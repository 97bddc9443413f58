import { sumBy } from 'es-toolkit';
import { RowChunk, type ChunkRow } from './RowChunk';

/** A table is split into 16 chunks above the first row count, and into 256 above the second. */
const SPLIT_ROW_COUNTS = [32, 512];

/**
 * A map of rows by id, divided into chunks by the last hex digits of the id. A copy shares every
 * chunk that it does not change, so the cost of an edit does not grow with the table.
 */
export class RowTable<Row extends ChunkRow> implements ReadonlyMap<string, Row> {
  private readonly ownChunks = new Set<RowChunk<Row>>();
  private suffixLength: number;
  private rows?: readonly Row[];

  constructor(
    /** Keyed by the suffix of their ids. All suffixes have the same length. */
    readonly chunks = new Map<string, RowChunk<Row>>(),
    private rowCount = sumBy([...chunks.values()], (chunk) => chunk.getSummary().rowCount),
  ) {
    const [suffix = ''] = chunks.keys();
    this.suffixLength = suffix.length;
  }

  copyTable(): RowTable<Row> {
    return new RowTable(new Map(this.chunks), this.rowCount);
  }

  setRow(row: Row): void {
    const chunk = this.getWritableChunk(row.id);
    if (!chunk.findRow(row.id)) this.rowCount += 1;
    chunk.setRow(row);

    if (this.rowCount > (SPLIT_ROW_COUNTS[this.suffixLength] ?? Infinity)) {
      this.splitChunks();
    }
  }

  deleteRow(id: string): void {
    if (this.has(id)) {
      this.getWritableChunk(id).deleteRow(id);
      this.rowCount -= 1;
    }
  }

  listRows(): readonly Row[] {
    return (this.rows ??= Array<Row>().concat(
      ...Array.from(this.chunks.values(), (chunk) => chunk.listRows()),
    ));
  }

  get size(): number {
    return this.rowCount;
  }

  get(id: string): Row | undefined {
    return this.chunks.get(this.getSuffix(id))?.findRow(id);
  }

  has(id: string): boolean {
    return this.get(id) !== undefined;
  }

  forEach(visitRow: (row: Row, id: string, table: ReadonlyMap<string, Row>) => void): void {
    this.listRows().forEach((row) => visitRow(row, row.id, this));
  }

  keys(): MapIterator<string> {
    return this.listRows()
      .map((row) => row.id)
      .values();
  }

  values(): MapIterator<Row> {
    return this.listRows().values();
  }

  entries(): MapIterator<[string, Row]> {
    return this.listRows()
      .map((row): [string, Row] => [row.id, row])
      .values();
  }

  [Symbol.iterator](): MapIterator<[string, Row]> {
    return this.entries();
  }

  private getSuffix(id: string): string {
    return id.slice(id.length - this.suffixLength);
  }

  private getWritableChunk(id: string): RowChunk<Row> {
    const suffix = this.getSuffix(id);
    let chunk = this.chunks.get(suffix);

    if (!chunk || !this.ownChunks.has(chunk)) {
      chunk = chunk?.copyChunk() ?? new RowChunk();
      this.chunks.set(suffix, chunk);
      this.ownChunks.add(chunk);
    }
    this.rows = undefined;
    return chunk;
  }

  private splitChunks(): void {
    const rows = this.listRows();

    this.chunks.clear();
    this.ownChunks.clear();
    this.suffixLength += 1;
    rows.forEach((row) => this.getWritableChunk(row.id).setRow(row));
  }
}
