import type { TenantWriteContext } from '../../context';
import type { EmployeeRow } from '../../database/schema/employees';
import type { PayEntryRow } from '../../database/schema/payroll';

/** Omits the amount and the comment, because reading the audit log needs no `payroll.manage`. */
export function auditPayEntry(
  context: TenantWriteContext,
  action: 'pay_entry.created' | 'pay_entry.confirmed' | 'pay_entry.reversed',
  { id, type, period }: Pick<PayEntryRow, 'id' | 'type' | 'period'>,
  recipient: EmployeeRow,
): void {
  context.auditEvents.push({
    action,
    entity_id: id,
    details: { name: recipient.name, type, period },
  });
}
