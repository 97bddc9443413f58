import type { TenantWriteContext } from '../../context';
import { getRowById } from '../../database/rowsById';
import { employees } from '../../database/schema/employees';
import type { PayEntryRow } from '../../database/schema/payroll';

/** Omits the amount and the comment, because reading the audit log needs no `payroll.manage`. */
export async function auditPayEntry(
  context: TenantWriteContext,
  action: 'pay_entry.created' | 'pay_entry.confirmed' | 'pay_entry.reversed',
  { id, employee_id, type, period }: Pick<PayEntryRow, 'id' | 'employee_id' | 'type' | 'period'>,
): Promise<void> {
  const recipient = await getRowById(context, employees, employee_id);

  context.auditEvents.push({
    action,
    entity_id: id,
    details: { name: recipient.name, type, period },
  });
}
