import type { LineFields } from '@domkrat/core/orders/inputSchemas';
import { completeAssignment, hasAssignment } from '@domkrat/core/orders/mechanicShares';
import { omit } from 'es-toolkit';
import type { TenantContext } from '../../context';
import { getRowById } from '../../database/rowsById';
import { employees } from '../../database/schema/employees';
import type { OrderLineRow } from '../../database/schema/orders';
import { ValidationError } from '../../errors';

type SharedLine = Pick<OrderLineRow, 'mechanic_shares'>;

/** The foreign key of `mechanic_id` checks the first share. This checks the others. */
export async function assertSharesValid(
  context: TenantContext,
  { id, kind, mechanic_shares }: Pick<OrderLineRow, 'id' | 'kind' | 'mechanic_shares'>,
): Promise<void> {
  if (kind === 'goods' && mechanic_shares.length > 1) {
    throw new ValidationError(
      'goods_line_not_shareable',
      `Line ${id} of kind goods has ${mechanic_shares.length} mechanic_shares, expected at most 1`,
    );
  }

  for (const { employee_id } of mechanic_shares.slice(1)) {
    await getRowById(context, employees, employee_id);
  }
}

/** A conflict or an audit entry names the shares only if several mechanics are involved. */
export function getRedundantAssignmentField(
  before: SharedLine,
  after: SharedLine,
): 'mechanic_id' | 'mechanic_shares' {
  const isShared = before.mechanic_shares.length > 1 || after.mechanic_shares.length > 1;

  return isShared ? 'mechanic_id' : 'mechanic_shares';
}

/** Returns `fields` with its assignment, if it has one, expressed by a single field. */
export function normalizeAssignment(
  line: SharedLine,
  fields: Partial<LineFields>,
): Partial<LineFields> {
  if (!hasAssignment(fields)) {
    return fields;
  }

  const assignment = completeAssignment(fields);
  return omit({ ...fields, ...assignment }, [getRedundantAssignmentField(line, assignment)]);
}
