import { randomUUID } from 'node:crypto';
import { compact } from 'es-toolkit';
import { getToday, type TenantWriteContext } from '../../context';
import { employees } from '../../database/schema/employees';
import { ConflictError } from '../../errors';
import { listMemberships } from '../auth/memberships';

type NewEmployee = Omit<typeof employees.$inferInsert, 'org_id' | 'created_at'>;

/**
 * A login is unique in its organisation. In another one it needs a different employee `id`, by
 * which a phone keys its cache and outbox.
 */
export async function assertLoginsAvailable(
  context: TenantWriteContext,
  { id, phone, email }: Pick<NewEmployee, 'id' | 'phone' | 'email'>,
): Promise<void> {
  for (const login of compact([phone, email])) {
    const memberships = await listMemberships(context.database, login);
    const isTaken = memberships.some(({ employee }) =>
      employee.org_id === context.organisation.id ? employee.id !== id : employee.id === id,
    );
    if (isTaken) {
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
  await context.database.insert(employees).values({
    ...employee,
    id,
    org_id: context.organisation.id,
    hired_on: employee.hired_on ?? getToday(context),
    inactive_intervals:
      employee.active === false ? [{ deactivated_on: null, reactivated_on: null }] : [],
    created_at: context.now,
  });

  return id;
}
