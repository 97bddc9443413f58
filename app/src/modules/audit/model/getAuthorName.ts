import type { AuditEntry } from '@domkrat/core/audit/schemas';
import type { Tables } from '../../../sync/tables';

/** The actions that a client can take on the order's page or in a messenger. */
const CLIENT_ACTIONS = [
  'recommendation.approved',
  'recommendation.declined',
  'review.saved',
  'client.consent_given',
  'client.consent_withdrawn',
];

export function getAuthorName(
  { action, employee_id }: Pick<AuditEntry, 'action' | 'employee_id'>,
  tables: Tables,
): string {
  if (employee_id !== null) {
    return tables.employees.get(employee_id)?.name ?? 'Сотрудник';
  }
  return CLIENT_ACTIONS.includes(action) ? 'Клиент' : 'Автоматически';
}
