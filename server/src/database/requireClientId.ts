import { ConflictError } from '../errors';
import type { WorkOrderRow } from './schema/orders';

/** Throws a 409 for a counter sale without a client. */
export function requireClientId({ id, client_id }: Pick<WorkOrderRow, 'id' | 'client_id'>): string {
  if (client_id === null) {
    throw new ConflictError('order_has_no_client', `Order ${id} has client_id null`);
  }
  return client_id;
}
