import { createHash } from 'node:crypto';
import type { ImportResult } from '@domkrat/core/imports/schemas';
import { and, eq, type SQL } from 'drizzle-orm';
import { noop } from 'es-toolkit';
import type { EmployeeContext } from '../../context';
import { matchTenant } from '../../database/conditions';
import { importRuns, type ImportRunRow } from '../../database/schema/imports';
import { NotFoundError, ValidationError } from '../../errors';
import { importFile } from './importFile';
import type { ImportUpload } from './receiveUpload';

function matchRun(context: EmployeeContext, key: string): SQL | undefined {
  return and(
    matchTenant(context, importRuns),
    eq(importRuns.employee_id, context.employee.id),
    eq(importRuns.key, key),
  );
}

async function updateImportRun(
  context: EmployeeContext,
  key: string,
  changes: Partial<ImportRunRow>,
): Promise<void> {
  await context.database.update(importRuns).set(changes).where(matchRun(context, key));
}

export async function getImportRun(context: EmployeeContext, key: string): Promise<ImportRunRow> {
  const [run] = await context.database.select().from(importRuns).where(matchRun(context, key));
  if (!run) {
    throw new NotFoundError('Import run', key);
  }
  return run;
}

/** With an idempotency `key`, records the progress, and answers a repeat with the first result. */
export async function importUpload(
  context: EmployeeContext,
  upload: ImportUpload,
  key: string | undefined,
): Promise<ImportResult> {
  const request = { ...upload, permissions: context.permissions, author: context };
  if (key === undefined || upload.options.dry_run) {
    return importFile(context, { ...request, onProgress: noop });
  }

  const requestHash = createHash('sha256')
    .update(JSON.stringify(upload.options))
    .update(upload.bytes)
    .digest('hex');
  await context.database
    .insert(importRuns)
    .values({
      org_id: context.organisation.id,
      employee_id: context.employee.id,
      key,
      request_hash: requestHash,
    })
    .onConflictDoNothing();

  const run = await getImportRun(context, key);
  if (run.request_hash !== requestHash) {
    throw new ValidationError(
      'idempotency_key_reused',
      `Idempotency-Key ${key} was used with a different file or options`,
    );
  }
  if (run.result) {
    return run.result;
  }

  const result = await importFile(context, {
    ...request,
    onProgress: (progress) => updateImportRun(context, key, progress),
  });
  await updateImportRun(context, key, { result });
  return result;
}
