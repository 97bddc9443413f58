import type { WriteContext } from '../../context';
import { matchRow } from '../../database/conditions';
import { payEntries } from '../../database/schema/payroll';
import { ConflictError, ForbiddenError } from '../../errors';
import { auditPayEntry } from './auditPayEntry';
import { getPayEntry } from './queries';

/** Confirming a confirmed entry succeeds and changes nothing. */
export async function confirmPayout(context: WriteContext, entryId: string): Promise<string> {
  const entry = await getPayEntry(context, entryId);

  if (entry.employee_id !== context.employee.id) {
    throw new ForbiddenError(
      'payout_recipient_required',
      `Employee ${context.employee.id} is not the recipient of pay entry ${entry.id}`,
    );
  }
  if (entry.reversed_at !== null) {
    throw new ConflictError('pay_entry_reversed', `Pay entry ${entry.id} is reversed`);
  }

  if (entry.status === 'pending') {
    await context.database
      .update(payEntries)
      .set({ status: 'confirmed', confirmed_at: context.now })
      .where(matchRow(context, payEntries, entry.id));
    await auditPayEntry(context, 'pay_entry.confirmed', entry);
  }

  return entry.id;
}
