import type { CreateEmployeeInput } from '@domkrat/core/employees/schemas';
import type { WriteContext } from '../../context';
import { assertAccessGrantable, assertPayTermsEditable } from './accessChecks';
import { comparePermissions } from './auditEmployeeChanges';
import { insertEmployee } from './insertEmployee';

export async function createEmployee(
  context: WriteContext,
  input: CreateEmployeeInput,
): Promise<string> {
  const { name, role, permissions = {} } = input;
  assertAccessGrantable(context, { before: null, after: { role, permissions } });
  assertPayTermsEditable(context, input);

  const id = await insertEmployee(context, input);
  const overrides = comparePermissions(context, { role, permissions: {} }, { role, permissions });
  context.auditEvents.push({
    action: 'employee.created',
    entity_id: id,
    details: { name, role, ...overrides },
  });
  return id;
}
