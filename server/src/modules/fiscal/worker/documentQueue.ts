import { CONTENT_FAILURE_REASONS, isContentFailure } from '@domkrat/core/fiscal/failureReasons';
import { and, eq, notInArray, or, type SQL } from 'drizzle-orm';
import type { TenantContext, TenantWriteContext } from '../../../context';
import { matchTenant } from '../../../database/conditions';
import { fiscalDocuments, type FiscalDocumentRow } from '../../../database/schema/fiscal';
import { IS_UNRESOLVED } from '../queries';

export type QueuedDocument = Pick<
  FiscalDocumentRow,
  | 'id'
  | 'kind'
  | 'status'
  | 'order_id'
  | 'shift_id'
  | 'failure_reason'
  | 'next_attempt_at'
  | 'created_at'
>;

/** The values of a document that leaves the queue. */
export const DEQUEUED_FIELDS = {
  failure_reason: null,
  failure_detail: null,
  next_attempt_at: null,
};

export function matchQueuedDocuments(context: TenantContext, condition?: SQL): SQL | undefined {
  return and(matchTenant(context, fiscalDocuments), IS_UNRESOLVED, condition);
}

/** Returns the pending and failed documents in creation order. */
export function listQueuedDocuments(context: TenantContext): Promise<QueuedDocument[]> {
  const { id, kind, status, order_id, shift_id, failure_reason, next_attempt_at, created_at } =
    fiscalDocuments;

  return context.database
    .select({ id, kind, status, order_id, shift_id, failure_reason, next_attempt_at, created_at })
    .from(fiscalDocuments)
    .where(matchQueuedDocuments(context))
    .orderBy(fiscalDocuments.sequence);
}

export function isDue(dueAt: string | null | undefined, now: string): boolean {
  return !!dueAt && dueAt <= now;
}

function getBlockingKey(document: QueuedDocument): string {
  return document.order_id ?? document.id;
}

/**
 * Any due document restarts the queue from its head. Documents stopped by a content rejection are
 * passed over until one of their own order is due.
 */
export function selectNextDocument(
  queue: QueuedDocument[],
  now: string,
): QueuedDocument | undefined {
  const dueKeys = new Set(
    queue
      .filter(({ status, next_attempt_at }) => status === 'pending' || isDue(next_attempt_at, now))
      .map(getBlockingKey),
  );
  if (dueKeys.size === 0) {
    return undefined;
  }

  const candidates = queue.filter(
    (document) =>
      !isContentFailure(document.failure_reason) || dueKeys.has(getBlockingKey(document)),
  );
  // A reversal goes first, so that a queued Z report includes it together with the duplicate.
  return candidates.find((document) => document.kind === 'reversal') ?? candidates[0];
}

/** Makes the failed documents that satisfy `condition` pending and due. */
export async function requeueFailedDocuments(
  context: TenantWriteContext,
  condition?: SQL,
): Promise<void> {
  await context.database
    .update(fiscalDocuments)
    .set({
      status: 'pending',
      failure_reason: null,
      failure_detail: null,
      next_attempt_at: context.now,
    })
    .where(matchQueuedDocuments(context, and(eq(fiscalDocuments.status, 'failed'), condition)));
}

/** Requeues the documents that waited for the register, and all those of `orderId`. */
export function requeueRetryableDocuments(
  context: TenantWriteContext,
  orderId: string | null = null,
): Promise<void> {
  return requeueFailedDocuments(
    context,
    or(
      notInArray(fiscalDocuments.failure_reason, [...CONTENT_FAILURE_REASONS]),
      orderId ? eq(fiscalDocuments.order_id, orderId) : undefined,
    ),
  );
}
