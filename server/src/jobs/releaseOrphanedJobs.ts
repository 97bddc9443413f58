import { sql } from 'drizzle-orm';
import { runTransaction, type Database } from '../database/connection';
import type { Services } from '../services';

/** A running worker pool holds an advisory lock on its id, so a free lock marks an ended one. */
async function listEndedWorkerPoolIds(database: Database): Promise<string[]> {
  const { rows } = await database.execute<{ locked_by: string }>(sql`
    select locked_by
    from (
      select distinct locked_by from graphile_worker.jobs
      where locked_at < now() - interval '2 seconds'
    ) as worker_pools
    where pg_try_advisory_xact_lock(hashtextextended(locked_by, 0))
  `);
  return rows.map((row) => row.locked_by);
}

/** Unlocks the jobs of a killed process, which graphile-worker would keep locked for 4 hours. */
export async function releaseOrphanedJobs(services: Services): Promise<void> {
  const workerPoolIds = await listEndedWorkerPoolIds(services.database);
  if (workerPoolIds.length === 0) {
    return;
  }

  await runTransaction(services.pool, 'write', async (database) => {
    await database.execute(
      sql`select graphile_worker.force_unlock_workers(${sql.param(workerPoolIds)})`,
    );

    // An interrupted job of a named queue is deleted and not retried. A pool that only lost its
    // connection still completes it, after which the retrying pool could not unlock the queue.
    await database.execute(sql`
      select from graphile_worker.complete_jobs(array(
        select id from graphile_worker.jobs
        where queue_name is not null and attempts > 0 and locked_at is null
      ))
    `);
  });
}
