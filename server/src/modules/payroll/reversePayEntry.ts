import { getReversalErrorCode } from '@domkrat/core/payroll/payEntries';
import { pick } from 'es-toolkit';
import type { WriteContext } from '../../context';
import { matchRow } from '../../database/conditions';
import { payEntries } from '../../database/schema/payroll';
import { ConflictError } from '../../errors';
import { recordCashCollections } from '../shifts/recordCashCollections';
import { getPayEntry } from './queries';
import { recordPayEntries } from './recordPayEntries';

/** Appends the opposite entry to the same period. Cash of a till payout returns to the open shift. */
export async function reversePayEntry(context: WriteContext, entryId: string): Promise<string> {
  const entry = await getPayEntry(context, entryId);

  const errorCode = getReversalErrorCode(entry);
  if (errorCode) {
    throw new ConflictError(
      errorCode,
      `Pay entry ${entry.id} with type ${entry.type} and status ${entry.status} cannot be reversed`,
    );
  }

  if (entry.payment_source === 'till') {
    await recordCashCollections(context, [
      { kind: 'payroll', amount: -entry.amount, ref_id: entry.id },
    ]);
  }

  await context.database
    .update(payEntries)
    .set({ reversed_at: context.now })
    .where(matchRow(context, payEntries, entry.id));
  await recordPayEntries(context, [
    {
      ...pick(entry, ['employee_id', 'type', 'period', 'accrual_kind', 'payment_source']),
      amount: -entry.amount,
      reversed_entry_id: entry.id,
    },
  ]);

  return entry.id;
}
