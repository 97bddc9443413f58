import { catalogueOperations } from '../modules/catalogue/services/catalogueOperations';
import { clientOperations } from '../modules/clients/services/clientOperations';
import { acknowledgeDocOperation } from '../modules/knowledge/services/docRequests';
import { markNotificationsReadOperation } from '../modules/notifications/services/notificationRequests';
import { orderOperations } from '../modules/orders/services/orderOperations';
import { recommendationOperations } from '../modules/recommendations/services/recommendationOperations';
import { stockOperations } from '../modules/stock/services/stockOperations';
import type { OperationDefinition } from './operation';

export const operationDefinitions: OperationDefinition<unknown>[] = [
  ...catalogueOperations,
  ...clientOperations,
  ...stockOperations,
  ...orderOperations,
  ...recommendationOperations,
  acknowledgeDocOperation,
  markNotificationsReadOperation,
];
