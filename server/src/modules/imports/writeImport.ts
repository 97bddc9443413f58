import type { ImportProgress, ImportResult } from '@domkrat/core/imports/schemas';
import { and, getTableName, gt } from 'drizzle-orm';
import { chunk, pick } from 'es-toolkit';
import type { TenantContext, TenantWriteContext } from '../../context';
import { matchAny, matchTenant } from '../../database/conditions';
import { rowChanges } from '../../database/schema/sync';
import { ConflictError } from '../../errors';
import { runTenantWrite } from '../../writes/runTenantWrite';
import type { Importer } from './entities/importer';
import { buildImportResult, hasChanges } from './importReport';
import { planImport, type ImportPlan, type ImportSource } from './planImport';

const WRITE_BATCH_SIZE = 500;
const MAX_PLAN_COUNT = 10;

export interface ImportJob extends ImportSource {
  /** Omitted by the CLI. */
  author?: Pick<TenantWriteContext, 'employee' | 'sessionId'>;
  /** Called after each committed batch. */
  onProgress: (progress: ImportProgress) => unknown;
}

/** True when another write after `revision` has added a record that a row could match. */
async function isPlanOutdated<Write>(
  context: TenantWriteContext,
  { tables }: Importer<Write>,
  { hasRecord }: ImportPlan<Write>,
  revision: number,
): Promise<boolean> {
  if (context.revision === revision + 1) {
    return false;
  }

  const changes = await context.database
    .select({ id: rowChanges.row_id })
    .from(rowChanges)
    .where(
      and(
        matchTenant(context, rowChanges),
        gt(rowChanges.change_revision, revision),
        matchAny(rowChanges.table_name, tables.map(getTableName)),
      ),
    );
  return changes.some(({ id }) => !hasRecord(id));
}

/** Writes the rows from `firstRowNumber`. Stops at `outdatedRowNumber` when the plan is outdated. */
async function writePlan<Write>(
  { services, organisation }: TenantContext,
  job: ImportJob & { importer: Importer<Write> },
  importPlan: ImportPlan<Write>,
  firstRowNumber: number,
): Promise<{ result: ImportResult; outdatedRowNumber?: number }> {
  const result = await buildImportResult(job, importPlan);
  const details = {
    entity_type: job.options.entity_type,
    ...pick(result, ['created_count', 'updated_count']),
  };
  const changedRows = importPlan.plans.filter(({ plan }) => hasChanges(plan));
  const pendingRows = changedRows.filter(({ row_number }) => row_number >= firstRowNumber);
  let writtenCount = changedRows.length - pendingRows.length;
  let { revision } = importPlan;

  async function writeBatch(context: TenantWriteContext, writes: Write[]): Promise<boolean> {
    if (await isPlanOutdated(context, job.importer, importPlan, revision)) return false;

    await job.importer.writeBatch(context, writes);
    revision = context.revision;
    writtenCount += writes.length;
    if (writtenCount === changedRows.length) {
      context.auditEvents.push({ action: 'import.completed', entity_id: organisation.id, details });
    }
    return true;
  }

  for (const batch of chunk(pendingRows, WRITE_BATCH_SIZE)) {
    const writes = batch.map(({ plan }) => plan.write);
    const isWritten = await runTenantWrite(
      services,
      organisation.id,
      (context) => writeBatch(context, writes),
      job.author,
    );
    if (!isWritten) return { result, outdatedRowNumber: batch[0]?.row_number };

    await job.onProgress({ written_count: writtenCount, total_count: changedRows.length });
  }
  return { result };
}

function replaceRowsFrom<Row extends { row_number: number }>(
  rowNumber: number,
  rows: Row[],
  newRows: Row[],
): Row[] {
  return [
    ...rows.filter(({ row_number }) => row_number < rowNumber),
    ...newRows.filter(({ row_number }) => row_number >= rowNumber),
  ];
}

/** Plans and writes a file. When a record is added meanwhile, it plans the remaining rows again. */
export async function writeImport<Write>(
  context: TenantContext,
  job: ImportJob,
  importer: Importer<Write>,
): Promise<ImportResult> {
  let importPlan = await planImport(context, job, importer);
  let firstRowNumber = 0;

  for (let planCount = 1; planCount <= MAX_PLAN_COUNT; planCount += 1) {
    const { result, outdatedRowNumber } = await writePlan(
      context,
      { ...job, importer },
      importPlan,
      firstRowNumber,
    );
    if (outdatedRowNumber === undefined) return result;

    const newPlan = await planImport(context, job, importer);
    firstRowNumber = outdatedRowNumber;
    importPlan = {
      ...newPlan,
      plans: replaceRowsFrom(firstRowNumber, importPlan.plans, newPlan.plans),
      errors: replaceRowsFrom(firstRowNumber, importPlan.errors, newPlan.errors),
    };
  }

  throw new ConflictError(
    'import_interrupted',
    `Other writes added records during each of ${MAX_PLAN_COUNT} attempts; rows from ${firstRowNumber} are not imported`,
  );
}
