import { randomUUID } from 'node:crypto';
import { compact } from 'es-toolkit';
import type { TenantWriteContext } from '../../context';
import { employees } from '../../database/schema/employees';
import { ConflictError } from '../../errors';
import { findActiveEmployeeByLogin } from '../auth/findActiveEmployeeByLogin';

type NewEmployee = Omit<typeof employees.$inferInsert, 'org_id' | 'created_at'>;

export async function assertLoginsAvailable(
  context: TenantWriteContext,
  { id, phone, email }: Pick<NewEmployee, 'id' | 'phone' | 'email'>,
): Promise<void> {
  for (const login of compact([phone, email])) {
    const owner = await findActiveEmployeeByLogin(context.database, login);
    if (owner && owner.id !== id) {
      const field = login === phone ? 'phone' : 'email';
      throw new ConflictError('login_in_use', `${field} belongs to another active employee`, {
        field,
      });
    }
  }
}

export async function insertEmployee(
  context: TenantWriteContext,
  employee: NewEmployee,
): Promise<string> {
  await assertLoginsAvailable(context, employee);

  const id = employee.id ?? randomUUID();
  await context.database
    .insert(employees)
    .values({ ...employee, id, org_id: context.organisation.id, created_at: context.now });

  return id;
}
