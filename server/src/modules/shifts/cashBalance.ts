import type { CashCollection, ShiftTotals } from '@domkrat/core/shifts/schemas';
import { canViewShiftAmounts } from '@domkrat/core/shifts/shiftAccess';
import {
  calculateExpectedCash,
  calculateShiftTotals,
  type PaymentGroup,
} from '@domkrat/core/shifts/shiftTotals';
import { and, count, desc, eq, sql } from 'drizzle-orm';
import { getToday, type EmployeeContext, type TenantContext } from '../../context';
import { matchIdsPlaceholder, sumValues } from '../../database/conditions';
import { definePreparedQuery } from '../../database/connection';
import { payments } from '../../database/schema/payments';
import { cashCollections, type CashShiftRow } from '../../database/schema/shifts';
import { ConflictError } from '../../errors';

const preparePaymentGroupSelect = definePreparedQuery((database) =>
  database
    .select({
      kind: payments.kind,
      method: payments.method,
      amount: sumValues(payments.amount),
      count: count(),
    })
    .from(payments)
    .where(
      and(
        eq(payments.org_id, sql.placeholder('orgId')),
        eq(payments.shift_id, sql.placeholder('shiftId')),
      ),
    )
    .groupBy(payments.kind, payments.method)
    .prepare('select_shift_payment_groups'),
);

const prepareCollectionSelect = definePreparedQuery((database) =>
  database
    .select()
    .from(cashCollections)
    .where(
      and(
        eq(cashCollections.org_id, sql.placeholder('orgId')),
        matchIdsPlaceholder(cashCollections.shift_id),
      ),
    )
    .orderBy(desc(cashCollections.sequence))
    .prepare('select_cash_collections'),
);

export function listPaymentGroups(
  context: TenantContext,
  shiftId: string,
): Promise<PaymentGroup[]> {
  return preparePaymentGroupSelect(context.database).execute({
    orgId: context.organisation.id,
    shiftId,
  });
}

/** Returns the newest first. */
export function listCashCollections(
  context: TenantContext,
  shiftIds: string[],
): Promise<CashCollection[]> {
  return prepareCollectionSelect(context.database).execute({
    orgId: context.organisation.id,
    ids: shiftIds,
  });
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
