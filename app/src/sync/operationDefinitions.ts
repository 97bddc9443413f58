import { clientOperations } from '../modules/clients/services/clientOperations';
import { markNotificationsReadOperation } from '../modules/notifications/services/notificationRequests';
import { orderOperations } from '../modules/orders/services/orderOperations';
import type { OperationDefinition } from './operation';

export const operationDefinitions: OperationDefinition<unknown>[] = [
  ...clientOperations,
  ...orderOperations,
  markNotificationsReadOperation,
];
