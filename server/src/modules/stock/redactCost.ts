import type { EmployeeContext } from '../../context';

type CostFields = Partial<Record<'cost' | 'cost_variance', number>>;

/** Removes the cost fields of `row` unless the employee has `cost.view`. */
export function redactCost<Row extends CostFields>(
  context: EmployeeContext,
  row: Row,
): Omit<Row, keyof CostFields> & CostFields {
  return context.permissions.has('cost.view')
    ? row
    : { ...row, cost: undefined, cost_variance: undefined };
}
