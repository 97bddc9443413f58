import { auditScreens } from '../modules/audit/screens';
import { boardScreens } from '../modules/board/screens';
import { catalogueScreens } from '../modules/catalogue/screens';
import { clientScreens } from '../modules/clients/screens';
import { employeeScreens } from '../modules/employees/screens';
import { financeScreens } from '../modules/finance/screens';
import { fiscalScreens } from '../modules/fiscal/screens';
import { importScreens } from '../modules/imports/screens';
import { knowledgeScreens } from '../modules/knowledge/screens';
import { marketingScreens } from '../modules/marketing/screens';
import { messageScreens } from '../modules/messages/screens';
import { moreScreens } from '../modules/more/screens';
import { notificationScreens } from '../modules/notifications/screens';
import { orderScreens } from '../modules/orders/screens';
import { organisationScreens } from '../modules/organisations/screens';
import { paymentScreens } from '../modules/payments/screens';
import { payrollScreens } from '../modules/payroll/screens';
import { recommendationScreens } from '../modules/recommendations/screens';
import { scheduleScreens } from '../modules/schedule/screens';
import { shiftScreens } from '../modules/shifts/screens';
import { stockScreens } from '../modules/stock/screens';
import { supplierScreens } from '../modules/suppliers/screens';
import { telephonyScreens } from '../modules/telephony/screens';
import { widgetScreens } from '../modules/widgets/screens';
import type { ScreenDefinition } from './screenDefinition';

/** Every screen that opens above the tabs. */
export const stackScreens: ScreenDefinition[] = [
  ...auditScreens,
  ...boardScreens,
  ...catalogueScreens,
  ...clientScreens,
  ...employeeScreens,
  ...financeScreens,
  ...fiscalScreens,
  ...importScreens,
  ...knowledgeScreens,
  ...marketingScreens,
  ...messageScreens,
  ...moreScreens,
  ...notificationScreens,
  ...orderScreens,
  ...organisationScreens,
  ...paymentScreens,
  ...payrollScreens,
  ...recommendationScreens,
  ...scheduleScreens,
  ...shiftScreens,
  ...stockScreens,
  ...supplierScreens,
  ...telephonyScreens,
  ...widgetScreens,
];
