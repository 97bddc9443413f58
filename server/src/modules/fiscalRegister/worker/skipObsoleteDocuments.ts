import { addMilliseconds, DAY_MS } from '@domkrat/core/common/localTime';
import { RECEIPT_KINDS } from '@domkrat/core/fiscal/schemas';
import { desc } from 'drizzle-orm';
import type { TenantContext } from '../../../context';
import { matchTenant } from '../../../database/conditions';
import { cashShifts } from '../../../database/schema/shifts';
import { runTenantWrite } from '../../../writes/runTenantWrite';
import { skipDocuments, type QueuedDocument } from '../../fiscal/documentQueue';

/** Keeps the documents that are 24 hours old and whose shift has a successor. */
async function filterOutdatedDocuments(
  context: TenantContext,
  documents: QueuedDocument[],
): Promise<QueuedDocument[]> {
  const maxCreationTime = addMilliseconds(context.now, -DAY_MS);
  const oldDocuments = documents.filter((document) => document.created_at <= maxCreationTime);
  if (oldDocuments.length === 0) {
    return [];
  }

  const [lastShift] = await context.database
    .select({ id: cashShifts.id })
    .from(cashShifts)
    .where(matchTenant(context, cashShifts))
    .orderBy(desc(cashShifts.number))
    .limit(1);
  return oldDocuments.filter((document) => document.shift_id !== lastShift?.id);
}

/** Skips opening, cash and Z documents that are obsolete. Returns their count. */
export async function skipObsoleteDocuments(
  context: TenantContext,
  unsentDocuments: QueuedDocument[],
  hasRegister: boolean,
): Promise<number> {
  const candidates = unsentDocuments.filter(
    (document) => !RECEIPT_KINDS.some((kind) => kind === document.kind),
  );
  const documents = hasRegister ? await filterOutdatedDocuments(context, candidates) : candidates;
  const ids = documents.map((document) => document.id);

  if (ids.length > 0) {
    await runTenantWrite(context.services, context.organisation.id, (writeContext) =>
      skipDocuments(writeContext, ids),
    );
  }
  return ids.length;
}
