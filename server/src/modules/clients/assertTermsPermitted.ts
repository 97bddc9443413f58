import type { ClientFields } from '@domkrat/core/clients/schemas';
import { assertPermission, type EmployeeContext } from '../../context';
import { getClient } from './queries';

/**
 * A payment term needs `clients.edit`, and a changed standing discount needs `orders.manage`, like
 * any other discount. `clientId` is omitted for a new client.
 */
export async function assertTermsPermitted(
  context: EmployeeContext,
  fields: Partial<ClientFields>,
  clientId?: string,
): Promise<void> {
  if (fields.payment_term_days) {
    assertPermission(context, 'clients.edit');
  }
  if (context.permissions.has('orders.manage')) {
    return;
  }

  const client = clientId ? await getClient(context, clientId) : undefined;
  for (const field of ['service_discount_pct', 'goods_discount_pct'] as const) {
    if (fields[field] !== undefined && fields[field] !== (client?.[field] ?? 0)) {
      assertPermission(context, 'orders.manage');
    }
  }
}
