import type { CashCollection, ShiftTotals } from '@domkrat/core/shifts/schemas';
import { canViewShiftAmounts } from '@domkrat/core/shifts/shiftAccess';
import {
  calculateExpectedCash,
  calculateShiftTotals,
  type PaymentGroup,
} from '@domkrat/core/shifts/shiftTotals';
import { and, count, desc, eq, inArray, ne, or } from 'drizzle-orm';
import { getToday, type EmployeeContext, type TenantContext } from '../../context';
import { matchAny, matchTenant, sumValues } from '../../database/conditions';
import { payments } from '../../database/schema/payments';
import { cashCollections, type CashShiftRow } from '../../database/schema/shifts';
import { ConflictError } from '../../errors';

/** Omits the return of credit that an earlier shift gave. */
export function listPaymentGroups(
  context: TenantContext,
  shiftId: string,
): Promise<PaymentGroup[]> {
  const isInShift = and(matchTenant(context, payments), eq(payments.shift_id, shiftId));
  const creditOrderIds = context.database
    .select({ order_id: payments.order_id })
    .from(payments)
    .where(and(isInShift, eq(payments.kind, 'payment'), eq(payments.method, 'instalment')));

  return context.database
    .select({
      kind: payments.kind,
      method: payments.method,
      amount: sumValues(payments.amount),
      count: count(),
    })
    .from(payments)
    .where(
      and(
        isInShift,
        or(ne(payments.method, 'instalment'), inArray(payments.order_id, creditOrderIds)),
      ),
    )
    .groupBy(payments.kind, payments.method);
}

/** Returns the newest first. */
export function listCashCollections(
  context: TenantContext,
  shiftIds: string[],
): Promise<CashCollection[]> {
  return context.database
    .select()
    .from(cashCollections)
    .where(and(matchTenant(context, cashCollections), matchAny(cashCollections.shift_id, shiftIds)))
    .orderBy(desc(cashCollections.sequence));
}

export async function getShiftTotals(
  context: TenantContext,
  shiftId: string,
): Promise<ShiftTotals> {
  return calculateShiftTotals(
    await listPaymentGroups(context, shiftId),
    await listCashCollections(context, [shiftId]),
  );
}

/** Rejects an outflow of `amount` that exceeds the expected cash of the open `shift`. */
export async function assertCashAvailable(
  context: EmployeeContext,
  shift: CashShiftRow,
  amount: number,
): Promise<void> {
  if (amount <= 0) {
    return;
  }

  const expectedCash = calculateExpectedCash(shift.float, await getShiftTotals(context, shift.id));
  if (amount > expectedCash) {
    const canViewAmounts = canViewShiftAmounts(context.permissions, null, getToday(context));
    throw new ConflictError(
      'insufficient_cash',
      `amount ${amount} exceeds expected_cash of shift ${shift.id}`,
      canViewAmounts ? { available_amount: expectedCash } : undefined,
    );
  }
}
