import {
  CONTENT_FAILURE_REASONS,
  isContentFailure,
  type FailureReason,
} from '@domkrat/core/fiscal/failureReasons';
import { and, eq, notInArray, or, sql, type SQL } from 'drizzle-orm';
import type { TenantContext, TenantWriteContext } from '../../context';
import { matchAny, matchRow, matchTenant } from '../../database/conditions';
import {
  fiscalDocuments,
  IS_UNRESOLVED,
  type FiscalDocumentRow,
} from '../../database/schema/fiscal';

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

/** The last delay repeats without limit. */
const RETRY_DELAYS_SECONDS = [5, 15, 30, 60];

/** The values of a document that leaves the queue. */
const DEQUEUED_FIELDS = {
  failure_reason: null,
  failure_detail: null,
  rejected_marking_codes: [],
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

type FiscalisedFields = Partial<
  Pick<FiscalDocumentRow, 'receipt_ref' | 'fiscal_details' | 'is_correction' | 'resolved_by'>
>;

/** Removes `document` from the queue and requeues the documents that waited behind it. */
export async function markFiscalised(
  context: TenantWriteContext,
  document: FiscalDocumentRow,
  fields: FiscalisedFields = {},
): Promise<void> {
  await context.database
    .update(fiscalDocuments)
    .set({ ...DEQUEUED_FIELDS, ...fields, status: 'fiscalised' })
    .where(matchRow(context, fiscalDocuments, document.id));
  await requeueRetryableDocuments(context, document.order_id);
}

export interface Failure {
  reason: FailureReason;
  detail: string | null;
  rejectedCodes?: string[];
}

/** Schedules the next attempt of the queued documents that satisfy `condition`. */
export async function failDocuments(
  context: TenantWriteContext,
  condition: SQL | undefined,
  { reason, detail, rejectedCodes = [] }: Failure,
): Promise<void> {
  const failureCount = sql`${fiscalDocuments.failure_count} + 1`;
  const delayIndex = sql`least(${failureCount}, ${RETRY_DELAYS_SECONDS.length})`;
  const delaySeconds = sql`(${sql.param(RETRY_DELAYS_SECONDS)}::int[])[${delayIndex}]`;

  await context.database
    .update(fiscalDocuments)
    .set({
      status: 'failed',
      failure_reason: reason,
      failure_detail: detail,
      rejected_marking_codes: rejectedCodes,
      is_tax_rejected: reason === 'tax_settings_rejected' ? true : undefined,
      failure_count: failureCount,
      next_attempt_at: sql`${context.now}::timestamptz + ${delaySeconds} * interval '1 second'`,
    })
    .where(matchQueuedDocuments(context, condition));
}

export async function skipDocuments(context: TenantWriteContext, ids: string[]): Promise<void> {
  await context.database
    .update(fiscalDocuments)
    .set({ ...DEQUEUED_FIELDS, status: 'skipped' })
    .where(matchQueuedDocuments(context, matchAny(fiscalDocuments.id, ids)));
}
