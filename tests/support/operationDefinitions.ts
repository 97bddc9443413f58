import { catalogueOperations } from '@domkrat/app/modules/catalogue/services/catalogueOperations';
import { clientOperations } from '@domkrat/app/modules/clients/services/clientOperations';
import { markMessagesReadOperation } from '@domkrat/app/modules/conversations/services/conversationRequests';
import { inspectionOperations } from '@domkrat/app/modules/inspections/services/inspectionOperations';
import { acknowledgeDocOperation } from '@domkrat/app/modules/knowledge/services/docRequests';
import { markNotificationsReadOperation } from '@domkrat/app/modules/notifications/services/notificationRequests';
import { partOperations } from '@domkrat/app/modules/orderLines/services/partOperations';
import { orderOperations } from '@domkrat/app/modules/orders/services/orderOperations';
import { recommendationOperations } from '@domkrat/app/modules/recommendations/services/recommendationOperations';
import { stockOperations } from '@domkrat/app/modules/stock/services/stockOperations';
import { tyreSetOperations } from '@domkrat/app/modules/tyreSets/services/tyreSetOperations';

/** The manifests import screens, which Node cannot load, so their operations are listed here. */
export const operationDefinitions = [
  ...catalogueOperations,
  ...clientOperations,
  ...inspectionOperations,
  ...stockOperations,
  ...orderOperations,
  ...partOperations,
  ...recommendationOperations,
  ...tyreSetOperations,
  acknowledgeDocOperation,
  markMessagesReadOperation,
  markNotificationsReadOperation,
];
