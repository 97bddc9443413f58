import { and, eq, lte, or } from 'drizzle-orm';
import { union } from 'drizzle-orm/pg-core';
import { fiscalAttempts, fiscalDocuments, IS_UNRESOLVED } from '../../../database/schema/fiscal';
import { listActiveJobKeys } from '../../../jobs/job';
import type { Services } from '../../../services';
import { enqueueFiscalQueueJob, getFiscalJobKey } from '../../fiscal/queueJob';

/** Enqueues the worker of each organisation that has something due by the injected clock. */
export async function enqueueDueQueues({ database, clock }: Services): Promise<void> {
  const now = clock.now().toISOString();

  const dueOrganisations = await union(
    database
      .select({ orgId: fiscalDocuments.org_id })
      .from(fiscalDocuments)
      .where(
        and(
          IS_UNRESOLVED,
          or(eq(fiscalDocuments.status, 'pending'), lte(fiscalDocuments.next_attempt_at, now)),
        ),
      ),
    database
      .select({ orgId: fiscalAttempts.org_id })
      .from(fiscalAttempts)
      .where(lte(fiscalAttempts.follow_up_at, now)),
  );
  if (dueOrganisations.length === 0) {
    return;
  }

  // Replacing a job wakes every worker pool of every process, which would slow down a backlog.
  const activeJobKeys = await listActiveJobKeys(database);
  for (const { orgId } of dueOrganisations) {
    if (!activeJobKeys.has(getFiscalJobKey(orgId))) {
      await enqueueFiscalQueueJob(database, orgId);
    }
  }
}
