import { randomUUID } from 'node:crypto';
import { formatMoney } from '@domkrat/core/common/numberFormat';
import { formatPayEntryPurpose, isPayout } from '@domkrat/core/payroll/payEntries';
import type { CreatePayEntryInput } from '@domkrat/core/payroll/schemas';
import type { WriteContext } from '../../context';
import { getEmployeeRow } from '../employees/queries';
import { notifyEmployees } from '../notifications/notifyEmployees';
import { recordCashCollections } from '../shifts/recordCashCollections';
import { getPayBalance } from './queries';
import { recordPayEntries } from './recordPayEntries';

async function recordPayout(
  context: WriteContext,
  payout: Required<CreatePayEntryInput>,
): Promise<void> {
  const { id, employee_id, amount, period } = payout;

  const { total_balance } = await getPayBalance(context, employee_id, period);
  if (amount > total_balance) {
    context.warnings.push({
      code: 'payout_exceeds_balance',
      details: { excess_amount: amount - total_balance },
    });
  }

  if (payout.payment_source === 'till') {
    // The movement names no recipient, because till operators may not see others' pay.
    await recordCashCollections(context, [{ kind: 'payroll', amount, ref_id: id }]);
  }

  await recordPayEntries(context, [{ ...payout, status: 'pending' }]);
  await notifyEmployees(context, [employee_id], {
    kind: 'payout_pending',
    title: 'Подтвердите выплату',
    body: `${formatPayEntryPurpose(payout)}: ${formatMoney(amount)}`,
    screen_path: 'my-pay',
  });
}

/** Records a bonus, a fine, or a payout that stays pending until its recipient confirms it. */
export async function createPayEntry(
  context: WriteContext,
  { id = randomUUID(), ...fields }: CreatePayEntryInput,
): Promise<string> {
  const recipient = await getEmployeeRow(context, fields.employee_id);
  const entry = { ...fields, id, employee_id: recipient.id };

  if (isPayout(entry.type)) {
    await recordPayout(context, entry);
  } else {
    await recordPayEntries(context, [{ ...entry, payment_source: null }]);
  }

  return id;
}
