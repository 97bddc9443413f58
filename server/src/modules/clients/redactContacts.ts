import { getPhoneSuffix } from '@domkrat/core/clients/clientFields';
import type { Client } from '@domkrat/core/clients/schemas';
import type { EmployeeContext } from '../../context';
import type { ClientRow } from '../../database/schema/clients';

/** Returns the client as the employee may see it. */
export function redactContacts(context: EmployeeContext, row: ClientRow): Client {
  const client = { phone_suffix: getPhoneSuffix(row.phone), ...row };

  return context.permissions.has('clients.view_contacts')
    ? client
    : { ...client, phone: null, extra_phones: [], address: '' };
}
