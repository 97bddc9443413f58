// Every statement that changes `cash_shifts` is in this file.
import type { ShiftTotals } from '@domkrat/core/shifts/schemas';
import { and, eq, sql } from 'drizzle-orm';
import { getToday, type TenantWriteContext, type WriteContext } from '../../context';
import { matchRow, matchTenant } from '../../database/conditions';
import { cashShifts } from '../../database/schema/shifts';
import { addCashDifferenceToDailyTotals } from '../dailyTotals/ledgerTotals';
import { getLastShiftNumber, getOpenShiftById } from './queries';

/** Returns the number of the new shift. */
export async function insertShift(
  context: WriteContext,
  id: string,
  float: number,
): Promise<number> {
  const number = (await getLastShiftNumber(context)) + 1;

  await context.database.insert(cashShifts).values({
    org_id: context.organisation.id,
    id,
    number,
    float,
    status: 'open',
    opened_by: context.employee.id,
    opened_at: context.now,
  });
  return number;
}

export async function markShiftClosed(
  context: WriteContext,
  id: string,
  amounts: { totals: ShiftTotals; counted_cash: number; cash_difference: number },
): Promise<void> {
  await context.database
    .update(cashShifts)
    .set({ ...amounts, status: 'closed', closed_by: context.employee.id, closed_at: context.now })
    .where(matchRow(context, cashShifts, id));
  await addCashDifferenceToDailyTotals(context, getToday(context), amounts.cash_difference);
}

/** A shift that lasts over 24 hours has several Z reports, so `z_ref` lists their numbers. */
export async function appendZReference(
  context: TenantWriteContext,
  shiftNumber: number,
  documentNumber: string | null,
): Promise<void> {
  await context.database
    .update(cashShifts)
    .set({ z_ref: sql`concat_ws(', ', ${cashShifts.z_ref}, ${documentNumber}::text)` })
    .where(and(matchTenant(context, cashShifts), eq(cashShifts.number, shiftNumber)));
}

export async function savePrintFailure(
  context: TenantWriteContext,
  id: string,
  print_failure_reason: string | null,
): Promise<void> {
  await context.database
    .update(cashShifts)
    .set({ print_failure_reason })
    .where(matchRow(context, cashShifts, id));
}

export async function saveUnconfirmedWrites(
  context: WriteContext,
  id: string,
  idempotency_keys: string[],
): Promise<string> {
  const { unconfirmed_writes } = await getOpenShiftById(context, id);
  const report = { employee_id: context.employee.id, idempotency_keys };

  await context.database
    .update(cashShifts)
    .set({ unconfirmed_writes: { ...unconfirmed_writes, [context.sessionId]: report } })
    .where(matchRow(context, cashShifts, id));
  return id;
}
