import { addMilliseconds, DAY_MS } from '@domkrat/core/common/localTime';
import { and, eq, isNotNull, isNull, lt, max, ne, notExists } from 'drizzle-orm';
import { matchReference } from '../../database/conditions';
import { deleteInBatches } from '../../database/deleteInBatches';
import { fiscalAttempts, fiscalDocuments } from '../../database/schema/fiscal';
import { processAllItems } from '../../jobs/processAllItems';
import type { Services } from '../../services';

const ATTEMPT_RETENTION_MS = 90 * DAY_MS;

/** Keeps each organisation's last attempt, from which the worker numbers and plans the next. */
export async function deleteOldAttempts({ database, clock }: Services): Promise<void> {
  const minCreationTime = addMilliseconds(clock.now(), -ATTEMPT_RETENTION_MS);
  const unresolvedDocument = database
    .select()
    .from(fiscalDocuments)
    .where(
      and(
        matchReference(fiscalAttempts, fiscalAttempts.document_id, fiscalDocuments),
        isNotNull(fiscalDocuments.next_attempt_at),
      ),
    );
  const rows = await database
    .select({ orgId: fiscalAttempts.org_id, lastNumber: max(fiscalAttempts.number) })
    .from(fiscalAttempts)
    .groupBy(fiscalAttempts.org_id);

  await processAllItems(rows, ({ orgId, lastNumber }) =>
    deleteInBatches(
      database,
      fiscalAttempts,
      eq(fiscalAttempts.org_id, orgId),
      lt(fiscalAttempts.number, lastNumber ?? 0),
      lt(fiscalAttempts.created_at, minCreationTime),
      ne(fiscalAttempts.status, 'unknown'),
      isNull(fiscalAttempts.follow_up_at),
      notExists(unresolvedDocument),
    ),
  );
}
