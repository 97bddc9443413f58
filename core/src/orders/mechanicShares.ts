import { groupBy, uniqBy } from 'es-toolkit';
import { z } from 'zod';
import { idSchema, percentSchema } from '../common/fieldSchemas';
import { distributeAmount } from '../common/money';
import { sumQuantities } from '../common/quantity';

export const MAX_SHARE_COUNT = 10;

export const mechanicShareSchema = z.object({ employee_id: z.string(), share_pct: z.number() });
export type MechanicShare = z.output<typeof mechanicShareSchema>;

/** An empty list leaves the line without a mechanic. */
export const mechanicSharesSchema = z
  .array(z.object({ employee_id: idSchema, share_pct: percentSchema.positive('Больше нуля') }))
  .max(MAX_SHARE_COUNT)
  .refine(
    (shares) => uniqBy(shares, (share) => share.employee_id).length === shares.length,
    'Один механик указан дважды',
  )
  .refine(
    (shares) =>
      shares.length === 0 || sumQuantities(shares.map((share) => share.share_pct)) === 100,
    'В сумме доли должны давать 100%',
  );

/** A line or an edit that names its mechanics by either field. */
export interface Assignment {
  mechanic_id?: string | null;
  mechanic_shares?: MechanicShare[] | null;
}

/** `mechanic_shares` takes precedence. Without it, `mechanic_id` has the whole line. */
export function listMechanicShares({ mechanic_id, mechanic_shares }: Assignment): MechanicShare[] {
  return mechanic_shares ?? (mechanic_id ? [{ employee_id: mechanic_id, share_pct: 100 }] : []);
}

export function hasAssignment({ mechanic_id, mechanic_shares }: Assignment): boolean {
  return mechanic_id !== undefined || mechanic_shares !== undefined;
}

/** Returns both fields as a line stores them. */
export function completeAssignment(assignment: Assignment): {
  mechanic_id: string | null;
  mechanic_shares: MechanicShare[];
} {
  const mechanic_shares = listMechanicShares(assignment);

  return { mechanic_id: mechanic_shares[0]?.employee_id ?? null, mechanic_shares };
}

export function hasOtherMechanic(line: Assignment, employeeId: string): boolean {
  return listMechanicShares(line).some((share) => share.employee_id !== employeeId);
}

/** Splits `amount`, which may be negative, into parts that sum exactly to it. */
export function splitAmountByShares(
  amount: number,
  shares: readonly MechanicShare[],
): (MechanicShare & { amount: number })[] {
  if (shares.length === 0) {
    return [];
  }

  const weights = shares.map((share) => Math.round(share.share_pct * 100));
  const parts = distributeAmount(Math.abs(amount), weights);

  return shares.map((share, index) => ({
    ...share,
    amount: Math.sign(amount) * (parts[index] ?? 0),
  }));
}

/** Gives the share of `previousId` to `nextId`, in addition to any share that they have. */
export function transferShare(
  shares: readonly MechanicShare[],
  previousId: string,
  nextId: string,
): MechanicShare[] {
  const sharesByEmployeeId = groupBy(shares, ({ employee_id }) =>
    employee_id === previousId ? nextId : employee_id,
  );

  return Object.entries(sharesByEmployeeId).map(([employee_id, ownShares]) => ({
    employee_id,
    share_pct: sumQuantities(ownShares.map((share) => share.share_pct)),
  }));
}
