import type { ImportOptions, ImportProgress, ImportResult } from '@domkrat/core/imports/schemas';
import { chunk, pick } from 'es-toolkit';
import type { TenantContext, TenantWriteContext } from '../../context';
import { runTenantWrite } from '../../writes/runTenantWrite';
import { clientImporter } from './entities/clientImporter';
import { createItemPlanner } from './entities/createItemPlanner';
import type { Importer } from './entities/importer';
import { serviceImporter } from './entities/serviceImporter';
import { writeItems } from './entities/writeItems';
import { planImport } from './planImport';
import { runWithImportLock } from './runWithImportLock';
import { readTable, type Table } from './table/readTable';

export interface ImportRequest {
  bytes: Uint8Array;
  options: ImportOptions;
  canViewCost: boolean;
  /** Omitted by the CLI. */
  author?: Pick<TenantWriteContext, 'employee' | 'sessionId'>;
  /** Called after each committed batch. */
  onProgress: (progress: ImportProgress) => unknown;
}

const WRITE_BATCH_SIZE = 500;

async function runImporter<Write>(
  context: TenantContext,
  { options, author, onProgress }: ImportRequest,
  table: Table,
  { createPlanner, writeBatch }: Importer<Write>,
): Promise<ImportResult> {
  const { result, writes } = await planImport(table, options, await createPlanner(context));
  if (options.dry_run) {
    return result;
  }

  const { services, organisation } = context;
  const auditEvent = {
    action: 'import.completed',
    entity_id: organisation.id,
    details: {
      entity_type: options.entity_type,
      ...pick(result, ['created_count', 'updated_count']),
    },
  };

  for (const [batchIndex, batch] of chunk(writes, WRITE_BATCH_SIZE).entries()) {
    const writtenCount = batchIndex * WRITE_BATCH_SIZE + batch.length;
    await runTenantWrite(
      services,
      organisation.id,
      async (writeContext) => {
        await writeBatch(writeContext, batch);
        if (writtenCount === writes.length) writeContext.auditEvents.push(auditEvent);
      },
      author,
    );
    await onProgress({ written_count: writtenCount, total_count: writes.length });
  }
  return result;
}

function importTable(
  context: TenantContext,
  request: ImportRequest,
  table: Table,
): Promise<ImportResult> {
  switch (request.options.entity_type) {
    case 'items':
      return runImporter(context, request, table, {
        createPlanner: createItemPlanner,
        writeBatch: writeItems,
      });
    case 'services':
      return runImporter(context, request, table, serviceImporter);
    case 'clients':
      return runImporter(context, request, table, clientImporter);
  }
}

/**
 * Imports a file for the API and the CLI. Each batch is a transaction, so other writes run between
 * batches, and importing the file again completes an interrupted import.
 */
export function importFile(context: TenantContext, request: ImportRequest): Promise<ImportResult> {
  const { bytes, options, canViewCost } = request;

  return context.services.importExportQueue.runTask(context.organisation.id, async () => {
    const scope = { entityType: options.entity_type, canViewCost };
    const table = await readTable(context, bytes, scope, options);
    return options.dry_run
      ? importTable(context, request, table)
      : runWithImportLock(context, () => importTable(context, request, table));
  });
}
