import { addMilliseconds, SECOND_MS } from '@domkrat/core/common/localTime';
import { and, desc, eq, isNotNull, or, type SQL } from 'drizzle-orm';
import type { TenantContext } from '../../../context';
import { matchRow, matchTenant } from '../../../database/conditions';
import { fiscalAttempts, type FiscalAttemptRow } from '../../../database/schema/fiscal';

const FOLLOW_UP_DELAY_MS = 5 * SECOND_MS;

export type NewAttempt = Pick<
  FiscalAttemptRow,
  'document_id' | 'task' | 'completes_document' | 'last_document_number' | 'cash_operation_count'
> & { id?: string };

type AttemptChanges = Partial<
  Pick<FiscalAttemptRow, 'status' | 'error_code' | 'is_print_pending' | 'follow_up_at'>
>;

function matchUnknownAttempt(context: TenantContext, attemptId: string): SQL | undefined {
  return and(matchRow(context, fiscalAttempts, attemptId), eq(fiscalAttempts.status, 'unknown'));
}

export async function findLastAttempt(
  context: TenantContext,
): Promise<FiscalAttemptRow | undefined> {
  const [attempt] = await context.database
    .select()
    .from(fiscalAttempts)
    .where(matchTenant(context, fiscalAttempts))
    .orderBy(desc(fiscalAttempts.number))
    .limit(1);
  return attempt;
}

export async function findPreviousErrorCode(
  context: TenantContext,
  attempt: FiscalAttemptRow,
): Promise<number | null> {
  const [previousAttempt] = await context.database
    .select({ errorCode: fiscalAttempts.error_code })
    .from(fiscalAttempts)
    .where(
      and(matchTenant(context, fiscalAttempts), eq(fiscalAttempts.number, attempt.number - 1)),
    );
  return previousAttempt?.errorCode ?? null;
}

/**
 * Commits the successor of `lastAttempt`. Returns undefined when another worker has done so first:
 * the unique number stops a worker from sending a task that it planned from outdated data.
 */
export async function insertNextAttempt(
  context: TenantContext,
  lastAttempt: FiscalAttemptRow | undefined,
  values: NewAttempt,
): Promise<FiscalAttemptRow | undefined> {
  const [attempt] = await context.database
    .insert(fiscalAttempts)
    .values({
      ...values,
      org_id: context.organisation.id,
      number: (lastAttempt?.number ?? 0) + 1,
      created_at: context.now,
    })
    .onConflictDoNothing()
    .returning();
  return attempt;
}

/** Stores the outcome of an attempt. Returns false when another worker has stored it first. */
export async function finishAttempt(
  context: TenantContext,
  attemptId: string,
  changes: AttemptChanges,
): Promise<boolean> {
  const { rowCount } = await context.database
    .update(fiscalAttempts)
    .set({ follow_up_at: null, ...changes })
    .where(matchUnknownAttempt(context, attemptId));
  return rowCount === 1;
}

export async function markAttemptPrinted(context: TenantContext, attemptId: string): Promise<void> {
  await context.database
    .update(fiscalAttempts)
    .set({ is_print_pending: false, follow_up_at: null })
    .where(matchRow(context, fiscalAttempts, attemptId));
}

/** Makes the last attempt due if it must be polled or printed, even with no document to send. */
export async function scheduleFollowUp(context: TenantContext): Promise<void> {
  const lastAttempt = await findLastAttempt(context);

  if (lastAttempt) {
    const isUnfinished = or(eq(fiscalAttempts.status, 'unknown'), fiscalAttempts.is_print_pending);
    await context.database
      .update(fiscalAttempts)
      .set({ follow_up_at: context.now })
      .where(and(matchRow(context, fiscalAttempts, lastAttempt.id), isUnfinished));
  }
}

export async function postponeFollowUps(context: TenantContext): Promise<void> {
  await context.database
    .update(fiscalAttempts)
    .set({ follow_up_at: addMilliseconds(context.now, FOLLOW_UP_DELAY_MS) })
    .where(and(matchTenant(context, fiscalAttempts), isNotNull(fiscalAttempts.follow_up_at)));
}
