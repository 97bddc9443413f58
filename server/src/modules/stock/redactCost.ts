import type { EmployeeContext, TenantWriteContext } from '../../context';

type CostFields = { cost?: number; is_cost_unknown?: boolean; difference_amount?: number };

/** Removes the cost fields of `row` unless the employee has `cost.view`. */
export function redactCost<Row extends CostFields>(
  context: EmployeeContext,
  row: Row,
): Omit<Row, keyof CostFields> & CostFields {
  return context.permissions.has('cost.view')
    ? row
    : { ...row, cost: undefined, is_cost_unknown: undefined, difference_amount: undefined };
}

/** The audit log can be read without `cost.view`, so a conflict over a cost keeps no values. */
export function redactCostConflicts(context: TenantWriteContext): void {
  for (const { details } of context.auditEvents) {
    if (details?.field === 'cost' || details?.field === 'expected_cost') {
      delete details.winning_value;
      delete details.losing_value;
    }
  }
}
