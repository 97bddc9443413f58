import type { Permission } from '@domkrat/core/employees/permissions';
import type { ImportResult } from '@domkrat/core/imports/schemas';
import type { TenantContext } from '../../context';
import { clientImporter } from './entities/clientImporter';
import type { Importer } from './entities/importer';
import { itemImporter } from './entities/itemImporter';
import { orderImporter } from './entities/orderImporter';
import { orderRemover } from './entities/orderRemover';
import { serviceImporter } from './entities/serviceImporter';
import { supplierImporter } from './entities/supplierImporter';
import { buildImportResult } from './importReport';
import { planImport } from './planImport';
import { runWithImportLock } from './runWithImportLock';
import { readOutline } from './table/readOutline';
import { readTable } from './table/readTable';
import { writeImport, type ImportJob } from './writeImport';

export interface ImportRequest extends Pick<ImportJob, 'options' | 'author' | 'onProgress'> {
  bytes: Uint8Array;
  permissions: ReadonlySet<Permission>;
}

async function runImporter<Write>(
  context: TenantContext,
  job: ImportJob,
  importer: Importer<Write>,
): Promise<ImportResult> {
  return job.options.dry_run
    ? buildImportResult(job, await planImport(context, job, importer))
    : runWithImportLock(context, () => writeImport(context, job, importer));
}

function runJob(context: TenantContext, job: ImportJob): Promise<ImportResult> {
  switch (job.options.entity_type) {
    case 'items':
      return runImporter(context, job, itemImporter);
    case 'services':
      return runImporter(context, job, serviceImporter);
    case 'clients':
      return runImporter(context, job, clientImporter);
    case 'suppliers':
      return runImporter(context, job, supplierImporter);
    case 'orders':
      return job.options.is_removal
        ? runImporter(context, job, orderRemover)
        : runImporter(context, job, orderImporter);
  }
}

/**
 * Imports a file for the API and the CLI. Each batch is a transaction, so other writes run between
 * batches, and importing the file again completes an interrupted import.
 */
export function importFile(context: TenantContext, request: ImportRequest): Promise<ImportResult> {
  const { bytes, options, permissions } = request;

  return context.services.importExportQueue.runTask(context.organisation.id, async () => {
    const scope = { entityType: options.entity_type, permissions };
    const table = await readTable(context, bytes, scope, options);
    return runJob(context, { ...request, table, outline: await readOutline(table, options) });
  });
}
