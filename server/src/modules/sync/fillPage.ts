import { promisify } from 'node:util';
import { constants, gzip } from 'node:zlib';
import type { RowFormat } from '@domkrat/core/sync/schemas';
import { difference, range, sumBy, union } from 'es-toolkit';
import type { EmployeeContext } from '../../context';
import type { SyncSource } from '../../syncSource';
import { encodeChanges, type Changes } from './encodeChanges';
import { loadSourceRows } from './loadSourceRows';
import type { RowSelection, SyncCursor } from './syncCursor';

/** With its envelope a page stays within 200 KB, which takes about 5 s at 300 kbit/s. */
const MAX_PAGE_BYTES = 195_000;
const MAX_PAGE_ROW_COUNT = 2000;
const BATCH_ROW_COUNT = 1000;
/** A smaller batch is counted at its plain size, which saves compressing an ordinary pull twice. */
const MIN_COMPRESSED_BYTES = 20_000;
/** The thread pool compresses the parts of a batch in parallel, each in one task. */
const ESTIMATE_PART_BYTES = 100_000;
const ESTIMATE_OPTIONS = { level: constants.Z_BEST_SPEED, chunkSize: ESTIMATE_PART_BYTES };

const compress = promisify(gzip);

interface PageRows {
  changes: Changes;
  deletions: Record<string, string[]>;
}

interface PageContent extends PageRows, Omit<RowSelection, 'idsByTable'> {
  tableNames: string[];
}

async function loadSelectedRows(
  context: EmployeeContext,
  sources: SyncSource[],
  { idsByTable }: RowSelection,
  format: RowFormat,
): Promise<PageRows> {
  const changes: PageRows['changes'] = {};
  const deletions: PageRows['deletions'] = {};

  for (const source of sources) {
    const ids = idsByTable[source.name];
    if (!ids?.length) continue;

    const rows = await loadSourceRows(context, source, ids);
    const missingIds = difference(
      ids,
      rows.map((row) => row.id),
    );
    if (rows.length > 0) changes[source.name] = rows;
    if (missingIds.length > 0) deletions[source.name] = missingIds;
  }

  return { changes: encodeChanges(context, changes, format), deletions };
}

/** An upper bound: the response is compressed as a whole and at a higher level. */
async function estimateResponseBytes(rows: PageRows): Promise<number> {
  const json = Buffer.from(JSON.stringify(rows));
  if (json.length < MIN_COMPRESSED_BYTES) {
    return json.length;
  }

  const parts = await Promise.all(
    range(0, json.length, ESTIMATE_PART_BYTES).map((start) =>
      compress(json.subarray(start, start + ESTIMATE_PART_BYTES), ESTIMATE_OPTIONS),
    ),
  );
  return sumBy(parts, (part) => part.length);
}

function appendByTable<Value>(
  target: Record<string, Value[]>,
  addition: Record<string, Value[]>,
): void {
  for (const [name, values] of Object.entries(addition)) {
    target[name] = [...(target[name] ?? []), ...values];
  }
}

/** Adds batches of rows until the page is full. Only a page of one row can exceed the limit. */
export async function fillPage(
  context: EmployeeContext,
  sources: SyncSource[],
  cursor: SyncCursor,
  format: RowFormat,
  selectRows: (cursor: SyncCursor, limit: number) => Promise<RowSelection>,
): Promise<PageContent> {
  const page: PageContent = {
    changes: {},
    deletions: {},
    tableNames: [],
    nextCursor: cursor,
    hasMore: true,
  };
  let batchRowCount = BATCH_ROW_COUNT;
  let pageRowCount = 0;
  let pageBytes = 0;

  while (pageRowCount < MAX_PAGE_ROW_COUNT) {
    const limit = Math.min(batchRowCount, MAX_PAGE_ROW_COUNT - pageRowCount);
    const selection = await selectRows(page.nextCursor, limit);
    const selectedCount = Object.values(selection.idsByTable).flat().length;
    const rows = await loadSelectedRows(context, sources, selection, format);
    const batchBytes = await estimateResponseBytes(rows);

    const isTooLarge = pageBytes + batchBytes > MAX_PAGE_BYTES;
    if (isTooLarge && pageRowCount > 0) break;
    if (isTooLarge && selectedCount > 1) {
      batchRowCount = Math.floor(selectedCount / 2);
      continue;
    }

    appendByTable(page.changes, rows.changes);
    appendByTable(page.deletions, rows.deletions);
    page.tableNames = union(page.tableNames, Object.keys(selection.idsByTable));
    page.nextCursor = selection.nextCursor;
    page.hasMore = selection.hasMore;
    pageRowCount += selectedCount;
    pageBytes += batchBytes;

    const isLastBatch = !page.nextCursor.snapshotKey && !page.nextCursor.changeKey;
    // A next batch of the same size would be loaded in vain.
    if (isLastBatch || pageBytes + batchBytes > MAX_PAGE_BYTES) break;
  }

  return page;
}
