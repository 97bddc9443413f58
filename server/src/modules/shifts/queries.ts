import { and, inArray, sql } from 'drizzle-orm';
import type { TenantContext } from '../../context';
import { matchTenant } from '../../database/conditions';
import { getRowById } from '../../database/rowsById';
import { cashShifts, type CashShiftRow } from '../../database/schema/shifts';
import { ConflictError } from '../../errors';

/** Written with a literal, so that PostgreSQL can use the partial index with the same condition. */
const IS_OPEN = sql`${cashShifts.status} = 'open'`;

export async function findOpenShift(context: TenantContext): Promise<CashShiftRow | undefined> {
  const [shift] = await context.database
    .select()
    .from(cashShifts)
    .where(and(matchTenant(context, cashShifts), IS_OPEN));
  return shift;
}

export async function getOpenShift(context: TenantContext): Promise<CashShiftRow> {
  const shift = await findOpenShift(context);

  if (!shift) {
    throw new ConflictError(
      'shift_not_open',
      `Organisation ${context.organisation.id} has no shift with status open`,
    );
  }
  return shift;
}

/** Rejects a closed shift, so a request from an outdated screen cannot change a later one. */
export async function getOpenShiftById(context: TenantContext, id: string): Promise<CashShiftRow> {
  const shift = await getRowById(context, cashShifts, id);

  if (shift.status === 'closed') {
    throw new ConflictError('shift_closed', `Shift ${id} has status closed`);
  }
  return shift;
}

/** Returns 0 before the first shift. */
export async function getLastShiftNumber(context: TenantContext): Promise<number> {
  const [row] = await context.database
    .select({ number: sql<number | null>`max(${cashShifts.number})` })
    .from(cashShifts)
    .where(matchTenant(context, cashShifts));
  return row?.number ?? 0;
}

/** Returns, for each of `shifts`, its float minus the cash counted at the close of the one before. */
export async function listFloatDifferences(
  context: TenantContext,
  shifts: readonly Pick<CashShiftRow, 'number' | 'float'>[],
): Promise<number[]> {
  const previousNumbers = shifts.map(({ number }) => number - 1);
  const previousShifts = await context.database
    .select({ number: cashShifts.number, counted_cash: cashShifts.counted_cash })
    .from(cashShifts)
    .where(and(matchTenant(context, cashShifts), inArray(cashShifts.number, previousNumbers)));
  const cashByNumber = new Map(previousShifts.map((shift) => [shift.number, shift.counted_cash]));

  return shifts.map(({ number, float }) => float - (cashByNumber.get(number - 1) ?? float));
}
