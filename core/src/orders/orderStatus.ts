import type { OrderStatus } from './schemas';

/** The lines, column and client of a finished order cannot change. */
export function isOrderFinished({ status }: { status: OrderStatus }): boolean {
  return status === 'closed' || status === 'cancelled';
}

/** An active order is on the board, and its goods are deducted from stock. */
export const ACTIVE_ORDER_STATUSES: OrderStatus[] = ['open', 'ready'];

export function isOrderActive({ status }: { status: OrderStatus }): boolean {
  return ACTIVE_ORDER_STATUSES.includes(status);
}
