import { PAY_TERM_FIELDS, type Employee } from '@domkrat/core/employees/schemas';
import { omit } from 'es-toolkit';
import type { EmployeeContext, TenantContext } from '../../context';
import { getRowById, listRowsByIds } from '../../database/rowsById';
import { employees, type EmployeeRow } from '../../database/schema/employees';

export function getEmployeeRow(context: TenantContext, id: string): Promise<EmployeeRow> {
  return getRowById(context, employees, id);
}

/** Omits the logins and the pay terms that the caller may not see. */
export function redactEmployee(context: EmployeeContext, employee: EmployeeRow): Employee {
  if (employee.id === context.employee.id) {
    return employee;
  }

  const colleague = context.permissions.has('team.manage')
    ? employee
    : { ...employee, phone: null, email: null };
  return context.permissions.has('payroll.manage') ? colleague : omit(colleague, PAY_TERM_FIELDS);
}

export async function getEmployee(context: EmployeeContext, id: string): Promise<Employee> {
  return redactEmployee(context, await getEmployeeRow(context, id));
}

export async function listEmployeesByIds(
  context: EmployeeContext,
  ids: string[],
): Promise<Employee[]> {
  const rows = await listRowsByIds(context, employees, ids);
  return rows.map((employee) => redactEmployee(context, employee));
}
