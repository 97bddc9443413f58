import { getToday, type TenantWriteContext } from '../../context';
import { insertRows } from '../../database/insertRows';
import { payments, type PaymentRow } from '../../database/schema/payments';
import { addPaymentsToDailyTotals } from '../dailyTotals/ledgerTotals';

export type NewPaymentRow = Omit<PaymentRow, 'org_id' | 'sequence' | 'created_at' | 'date'>;

/** The only writer of `payments`. The caller adds the same amounts to each order's `paid`. */
export async function insertPayments(
  context: TenantWriteContext,
  entries: readonly NewPaymentRow[],
): Promise<void> {
  const rows = entries.map((entry) => ({
    ...entry,
    created_at: context.now,
    date: getToday(context),
  }));

  await insertRows(context, payments, rows);
  await addPaymentsToDailyTotals(context, rows);
}
