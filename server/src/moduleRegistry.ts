import { healthRoute } from './http/healthRoute';
import { arrivalModule } from './modules/arrival';
import { auditModule } from './modules/audit';
import { authModule } from './modules/auth';
import { balanceModule } from './modules/balances';
import { bankTransferModule } from './modules/bankTransfers';
import { boardModule } from './modules/board';
import { catalogueModule } from './modules/catalogue';
import { checkHistoryModule } from './modules/checkHistories';
import { clientPageModule } from './modules/clientPage';
import { clientModule } from './modules/clients';
import { createMergeRoutes } from './modules/clients/mergeRoutes';
import { dashboardModule } from './modules/dashboard';
import { dueServiceModule } from './modules/dueServices';
import { employeeModule } from './modules/employees';
import { financeModule } from './modules/finance';
import { fiscalModule } from './modules/fiscal';
import { fiscalRegisterModule } from './modules/fiscalRegister';
import { importModule } from './modules/imports';
import { inboundMessageModule } from './modules/inboundMessages';
import { inspectionModule } from './modules/inspections';
import { installationModule } from './modules/installation';
import { instalmentModule } from './modules/instalments';
import { invoiceModule } from './modules/invoices';
import { knowledgeModule } from './modules/knowledge';
import { marketingModule } from './modules/marketing';
import { mediaModule } from './modules/media';
import { messageModule } from './modules/messages';
import { notificationModule } from './modules/notifications';
import { offerModule } from './modules/offers';
import { onboardingModule } from './modules/onboarding';
import { onlineBookingModule } from './modules/onlineBooking';
import { orderLineModule } from './modules/orderLines';
import { orderLinkModule } from './modules/orderLinks';
import { orderModule } from './modules/orders';
import { organisationModule } from './modules/organisations';
import { partModule } from './modules/parts';
import { paymentModule } from './modules/payments';
import { payrollModule } from './modules/payroll';
import { recommendationModule } from './modules/recommendations';
import { reviewModule } from './modules/reviews';
import { scheduleModule } from './modules/schedule';
import { shiftModule } from './modules/shifts';
import { stockModule } from './modules/stock';
import { supplierModule } from './modules/suppliers';
import { syncModule } from './modules/sync';
import { createSyncRoute } from './modules/sync/routes';
import { telephonyModule } from './modules/telephony';
import { tyreStorageModule } from './modules/tyreStorage';
import type { ServerModule } from './serverModule';

const modules: ServerModule[] = [
  arrivalModule,
  auditModule,
  authModule,
  balanceModule,
  bankTransferModule,
  boardModule,
  catalogueModule,
  checkHistoryModule,
  clientPageModule,
  clientModule,
  dashboardModule,
  dueServiceModule,
  employeeModule,
  financeModule,
  fiscalModule,
  fiscalRegisterModule,
  importModule,
  inboundMessageModule,
  inspectionModule,
  installationModule,
  instalmentModule,
  invoiceModule,
  knowledgeModule,
  marketingModule,
  mediaModule,
  messageModule,
  notificationModule,
  offerModule,
  onboardingModule,
  onlineBookingModule,
  orderLineModule,
  orderLinkModule,
  orderModule,
  organisationModule,
  partModule,
  paymentModule,
  payrollModule,
  recommendationModule,
  reviewModule,
  scheduleModule,
  shiftModule,
  stockModule,
  supplierModule,
  syncModule,
  telephonyModule,
  tyreStorageModule,
];

export const syncSources = modules.flatMap((module) => module.syncSources ?? []);
export const mergeReferences = modules.flatMap((module) => module.mergeReferences ?? []);
export const routes = [
  // Express tries the routes in order, and most requests are long polls.
  createSyncRoute(syncSources),
  ...modules.flatMap((module) => module.routes ?? []),
  ...createMergeRoutes(mergeReferences),
  healthRoute,
];
export const jobHandlers = modules.flatMap((module) => module.jobHandlers ?? []);
export const periodicTasks = modules.flatMap((module) => module.periodicTasks ?? []);
export const backgroundProcesses = modules.flatMap((module) => module.backgroundProcesses ?? []);
export const cliCommands = modules.flatMap((module) => module.cliCommands ?? []);
