import type { Employee } from '@domkrat/core/employees/schemas';
import { and, eq, or } from 'drizzle-orm';
import { omit } from 'es-toolkit';
import type { EmployeeContext, TenantContext } from '../../context';
import type { Database } from '../../database/connection';
import { defineRowsByIdQuery } from '../../database/defineRowsByIdQuery';
import { employees, type EmployeeRow } from '../../database/schema/employees';
import { NotFoundError } from '../../errors';

/** Searches all organisations. `login` is a normalised phone or email. */
export async function findActiveEmployeeByLogin(
  database: Database,
  login: string,
): Promise<EmployeeRow | undefined> {
  const [employee] = await database
    .select()
    .from(employees)
    .where(and(employees.active, or(eq(employees.phone, login), eq(employees.email, login))));
  return employee;
}

const listEmployeeRowsByIds = defineRowsByIdQuery(employees);

export async function getEmployeeRow(context: TenantContext, id: string): Promise<EmployeeRow> {
  const [employee] = await listEmployeeRowsByIds(context, [id]);

  if (!employee) {
    throw new NotFoundError('Employee', id);
  }
  return employee;
}

/** Omits the pay terms that the caller may not see. */
export function redactEmployee(context: EmployeeContext, employee: EmployeeRow): Employee {
  const canViewPay =
    employee.id === context.employee.id || context.permissions.has('payroll.manage');
  return canViewPay ? employee : omit(employee, ['service_rate_pct', 'monthly_base_pay']);
}

export async function getEmployee(context: EmployeeContext, id: string): Promise<Employee> {
  return redactEmployee(context, await getEmployeeRow(context, id));
}

export async function listEmployeesByIds(
  context: EmployeeContext,
  ids: string[],
): Promise<Employee[]> {
  const rows = await listEmployeeRowsByIds(context, ids);
  return rows.map((employee) => redactEmployee(context, employee));
}
