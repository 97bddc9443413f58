import { sql } from 'drizzle-orm';
import { z } from 'zod';
import type { TenantContext } from '../context';
import type { Database } from '../database/connection';
import { loadTenantContext } from '../database/organisationQueries';
import type { Services } from '../services';

/** Each pool has its own workers, so a messenger or a register that hangs delays no other job. */
export type WorkerPoolName = 'receipts' | 'messages' | 'general';

export interface JobDefinition<Payload> {
  name: string;
  payloadSchema: z.ZodType<Payload>;
  /** The default is `general`. */
  workerPool?: WorkerPoolName;
}

export interface JobOptions {
  /**
   * Jobs with one queue name run one at a time, in no guaranteed order. Such a job is discarded
   * after a crash, so a periodic task must enqueue it for as long as its work is due.
   */
  queueName?: string;
  /** Replaces a queued job that has the same key, and keeps its position: the oldest runs first. */
  jobKey?: string;
  /** Measured by PostgreSQL's clock. A business deadline belongs in a column instead. */
  delayMs?: number;
}

export interface JobHandler {
  name: string;
  workerPool?: WorkerPoolName;
  run(services: Services, envelope: unknown): Promise<void>;
}

/** Inside a write, the job is stored only if the transaction commits. */
export async function enqueueJob<Payload>(
  context: { database: Database; organisation: { id: string } },
  job: JobDefinition<Payload>,
  payload: Payload,
  { queueName, jobKey, delayMs = 0 }: JobOptions = {},
): Promise<void> {
  const envelope = JSON.stringify({ org_id: context.organisation.id, payload });

  await context.database.execute(sql`
    select from graphile_worker.add_job(
      identifier => ${job.name},
      payload => ${envelope},
      queue_name => ${queueName ?? null},
      job_key => ${jobKey ?? null},
      job_key_mode => 'preserve_run_at',
      run_at => now() + ${delayMs} * interval '1 millisecond'
    )
  `);
}

/** Returns the `jobKey` of each job that is running or waits for its first attempt. */
export async function listActiveJobKeys(database: Database): Promise<Set<string>> {
  const { rows } = await database.execute<{ key: string }>(sql`
    select key from graphile_worker.jobs
    where key is not null and (attempts = 0 or locked_at is not null)
  `);
  return new Set(rows.map((row) => row.key));
}

/** A job can run twice, even concurrently, after a crash or a lost connection. */
export function defineJobHandler<Payload>(
  job: JobDefinition<Payload>,
  handleJob: (context: TenantContext, payload: Payload) => Promise<void>,
): JobHandler {
  const envelopeSchema = z.object({ org_id: z.string(), payload: job.payloadSchema });

  return {
    name: job.name,
    workerPool: job.workerPool,
    async run(services, envelope) {
      const { org_id, payload } = envelopeSchema.parse(envelope);
      await handleJob(await loadTenantContext(services, org_id), payload);
    },
  };
}
