import { z } from 'zod';
import type { Database } from '../../database/connection';
import { enqueueJob } from '../../jobs/job';

export const fiscalQueueJob = {
  name: 'process_fiscal_queue',
  payloadSchema: z.null(),
  workerPool: 'receipts',
} as const;

export function getFiscalJobKey(orgId: string): string {
  return `fiscal:${orgId}`;
}

/** Queues one run of the organisation's worker. */
export function enqueueFiscalQueueJob(database: Database, orgId: string): Promise<void> {
  const key = getFiscalJobKey(orgId);

  return enqueueJob({ database, organisation: { id: orgId } }, fiscalQueueJob, null, {
    queueName: key,
    jobKey: key,
  });
}
