import type { OrderStatus } from '../orders/schemas';
import type { SystemStatus } from './schemas';

type BoardOrderStatus = Extract<OrderStatus, 'open' | 'ready' | 'closed'>;

const ORDER_STATUS_BY_COLUMN: Record<SystemStatus, BoardOrderStatus> = {
  intake: 'open',
  in_progress: 'open',
  custom: 'open',
  ready: 'ready',
  handed_over: 'closed',
};

export function getOrderStatusForColumn(systemStatus: SystemStatus): BoardOrderStatus {
  return ORDER_STATUS_BY_COLUMN[systemStatus];
}
