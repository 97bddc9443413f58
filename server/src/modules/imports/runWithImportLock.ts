import { DatabaseError } from 'pg';
import type { TenantContext } from '../../context';
import { ConflictError } from '../../errors';

const LOCK_NOT_AVAILABLE = '55P03';

/**
 * Runs one import of an organisation at a time, across processes. Two concurrent imports would
 * both plan to create the same records.
 */
export async function runWithImportLock<Result>(
  { services, organisation }: TenantContext,
  runImport: () => Promise<Result>,
): Promise<Result> {
  const client = await services.pool.connect();

  try {
    await client
      .query('select pg_advisory_lock(hashtextextended($1, 0))', [`import:${organisation.id}`])
      .catch((error: unknown) => {
        throw error instanceof DatabaseError && error.code === LOCK_NOT_AVAILABLE
          ? new ConflictError(
              'import_in_progress',
              `Organisation ${organisation.id} has a running import`,
            )
          : error;
      });
    return await runImport();
  } finally {
    // Destroying the connection releases the lock.
    client.release(true);
  }
}
