import { compact, pick } from 'es-toolkit';
import type { InstalmentPlan } from '../payments/schemas';
import type { PrintedTerms, Signer } from './handoverSnapshot';
import type { MechanicShare } from './mechanicShares';
import type { OrderLine, WorkOrder } from './schemas';

const ORDER_FIELDS = [
  'complaint',
  'visible_damage',
  'damage_marks',
  'mileage',
  'promised_at',
  'paid',
  'returned_amount',
  'amount_due',
] as const;

type PrintedOrder = Pick<
  WorkOrder,
  (typeof ORDER_FIELDS)[number] | 'photos' | 'advisor_id' | 'created_by'
> & {
  lines: readonly Pick<OrderLine, 'id' | 'kind' | 'mechanic_shares'>[];
  instalment_plan: Pick<InstalmentPlan, 'status' | 'instalments'> | null;
};

/** `signerId` is the employee who signs the completion act. */
export function buildPrintedTerms(
  order: PrintedOrder,
  employees: ReadonlyMap<string, Signer>,
  signerId: string,
): PrintedTerms {
  function findSigner(id: string | null): Signer | null {
    const employee = id === null ? undefined : employees.get(id);
    return employee ? pick(employee, ['name', 'role']) : null;
  }

  function formatMechanicNames(shares: MechanicShare[]): string {
    return compact(shares.map((share) => employees.get(share.employee_id)?.name)).join(', ');
  }

  const plan = order.instalment_plan;
  const serviceLines = order.lines.filter((line) => line.kind === 'service');

  return {
    ...pick(order, ORDER_FIELDS),
    photo_count: order.photos.length,
    instalments: plan && plan.status !== 'closed' ? plan.instalments : [],
    mechanic_names: Object.fromEntries(
      serviceLines.map((line) => [line.id, formatMechanicNames(line.mechanic_shares)]),
    ),
    advisor: findSigner(order.advisor_id ?? order.created_by),
    signer: findSigner(signerId),
  };
}
