import { and, eq, sql } from 'drizzle-orm';
import type { TenantContext } from '../../context';
import { matchTenant } from '../../database/conditions';
import { definePreparedQuery } from '../../database/connection';
import { defineRowsByIdQuery } from '../../database/defineRowsByIdQuery';
import { cashShifts, type CashShiftRow } from '../../database/schema/shifts';
import { ConflictError, NotFoundError } from '../../errors';

const matchOrganisation = eq(cashShifts.org_id, sql.placeholder('orgId'));

const prepareOpenShiftSelect = definePreparedQuery((database) =>
  database
    .select()
    .from(cashShifts)
    // A literal lets the generic plan use the partial index.
    .where(and(matchOrganisation, sql`${cashShifts.status} = 'open'`))
    .prepare('select_open_shift'),
);

export async function findOpenShift(context: TenantContext): Promise<CashShiftRow | undefined> {
  const [shift] = await prepareOpenShiftSelect(context.database).execute({
    orgId: context.organisation.id,
  });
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

export const listShiftRowsByIds = defineRowsByIdQuery(cashShifts);

/** Rejects a closed shift, so a request from an outdated screen cannot change a later one. */
export async function getOpenShiftById(context: TenantContext, id: string): Promise<CashShiftRow> {
  const [shift] = await listShiftRowsByIds(context, [id]);

  if (!shift) {
    throw new NotFoundError('Shift', id);
  }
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
