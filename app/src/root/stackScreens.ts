import { auditScreens } from '../modules/audit/manifest';
import { boardScreens } from '../modules/board/manifest';
import { catalogueScreens } from '../modules/catalogue/manifest';
import { clientScreens } from '../modules/clients/manifest';
import { employeeScreens } from '../modules/employees/manifest';
import { financeScreens } from '../modules/finance/manifest';
import { fiscalScreens } from '../modules/fiscal/manifest';
import { importScreens } from '../modules/imports/manifest';
import { knowledgeScreens } from '../modules/knowledge/manifest';
import { marketingScreens } from '../modules/marketing/manifest';
import { messageScreens } from '../modules/messages/manifest';
import { moreScreens } from '../modules/more/manifest';
import { notificationScreens } from '../modules/notifications/manifest';
import { orderScreens } from '../modules/orders/manifest';
import { organisationScreens } from '../modules/organisations/manifest';
import { paymentScreens } from '../modules/payments/manifest';
import { payrollScreens } from '../modules/payroll/manifest';
import { recommendationScreens } from '../modules/recommendations/manifest';
import { scheduleScreens } from '../modules/schedule/manifest';
import { shiftScreens } from '../modules/shifts/manifest';
import { stockScreens } from '../modules/stock/manifest';
import { supplierScreens } from '../modules/suppliers/manifest';
import { telephonyScreens } from '../modules/telephony/manifest';
import { widgetScreens } from '../modules/widgets/manifest';
import type { ScreenDefinition } from '../navigation/screenDefinition';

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
