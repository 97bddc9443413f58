import { and, eq, or } from 'drizzle-orm';
import type { Database } from '../../database/connection';
import { employees, type EmployeeRow } from '../../database/schema/employees';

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
