import type { AuditEntry } from '@domkrat/core/audit/schemas';
import { omit } from 'es-toolkit';
import type { EmployeeContext } from '../../context';

/** The entry of a consent holds the client's phone as proof. */
export function redactAuditContacts(context: EmployeeContext, entry: AuditEntry): AuditEntry {
  return context.permissions.has('clients.view_contacts')
    ? entry
    : { ...entry, details: omit(entry.details, ['phone']) };
}
