import { packRows, unpackRows, type PackedRows } from '@domkrat/core/sync/packedRows';
import type { CachedRow } from '@domkrat/core/sync/schemas';

/** Fewer rows are parsed and written faster as plain JSON. */
const MIN_PACKED_ROW_COUNT = 100;

export type ChunkRow = CachedRow & { merged_ids?: string[] };

/** What the app needs to know about every chunk at the start, before it parses any rows. */
interface ChunkSummary {
  rowCount: number;
  /** The earliest `cached_until` of the rows. */
  earliestExpiry?: string;
  merges: [mergedId: string, remainingId: string][];
}

type StoredSummary = ChunkSummary & { rowTextLength: number };

function summarizeRows(rows: readonly ChunkRow[]): ChunkSummary {
  const summary: ChunkSummary = { rowCount: rows.length, merges: [] };

  rows.forEach(({ id, cached_until, merged_ids }) => {
    if (cached_until && (!summary.earliestExpiry || cached_until < summary.earliestExpiry)) {
      summary.earliestExpiry = cached_until;
    }
    merged_ids?.forEach((mergedId) => summary.merges.push([mergedId, id]));
  });
  return summary;
}

/**
 * The rows of one storage key. They are parsed and indexed at their first use, because doing that
 * for the whole cache exceeds the target for the app start.
 */
export class RowChunk<Row extends ChunkRow> {
  private rowText?: string;
  private rows?: readonly Row[];
  private rowsById?: Map<string, Row>;
  private summary?: ChunkSummary;

  /** Reads the result of `serializeChunk`, and throws if `text` is anything else. */
  static parseChunk<Row extends ChunkRow>(text: string): RowChunk<Row> {
    const summaryEnd = text.indexOf('\n');
    const summary = JSON.parse(text.slice(0, summaryEnd)) as StoredSummary;
    const { rowTextLength } = summary;

    const chunk = new RowChunk<Row>();
    chunk.summary = summary;
    chunk.rowText = text.slice(summaryEnd + 1);
    if (chunk.rowText.length !== rowTextLength) {
      throw new Error(
        `The chunk has ${chunk.rowText.length} characters; expected ${rowTextLength}`,
      );
    }
    return chunk;
  }

  /** Returns two lines of JSON: the summary and the rows. */
  serializeChunk(allowsPacking: boolean): string {
    const rows = this.listRows();
    const isPacked = allowsPacking && rows.length >= MIN_PACKED_ROW_COUNT;
    const rowText = JSON.stringify(isPacked ? packRows(rows) : rows);
    const summary: StoredSummary = { ...this.getSummary(), rowTextLength: rowText.length };
    return `${JSON.stringify(summary)}\n${rowText}`;
  }

  copyChunk(): RowChunk<Row> {
    const copy = new RowChunk<Row>();
    copy.rows = this.listRows();
    return copy;
  }

  getSummary(): ChunkSummary {
    return (this.summary ??= summarizeRows(this.listRows()));
  }

  listRows(): readonly Row[] {
    if (this.rowText !== undefined) {
      const storedRows = JSON.parse(this.rowText) as Row[] | PackedRows;
      this.rows = Array.isArray(storedRows) ? storedRows : (unpackRows(storedRows) as Row[]);
      this.rowText = undefined;
    }
    return (this.rows ??= Array.from(this.rowsById?.values() ?? []));
  }

  findRow(id: string): Row | undefined {
    return this.getRowsById().get(id);
  }

  setRow(row: Row): void {
    this.getRowsById().set(row.id, row);
    this.rows = this.summary = undefined;
  }

  deleteRow(id: string): void {
    this.getRowsById().delete(id);
    this.rows = this.summary = undefined;
  }

  /** Parses and indexes the rows ahead of their first use. */
  prepareRows(): void {
    this.getRowsById();
  }

  private getRowsById(): Map<string, Row> {
    if (!this.rowsById) {
      const rowsById = new Map<string, Row>();
      this.listRows().forEach((row) => rowsById.set(row.id, row));
      this.rowsById = rowsById;
    }
    return this.rowsById;
  }
}
