import { healthRoute } from '../http/healthRoute';
import { auditModule } from './audit';
import { authModule } from './auth';
import { boardModule } from './board';
import { catalogueModule } from './catalogue';
import { clientPageModule } from './clientPage';
import { clientModule } from './clients';
import { dashboardModule } from './dashboard';
import { employeeModule } from './employees';
import { financeModule } from './finance';
import { fiscalModule } from './fiscal';
import { importModule } from './imports';
import { knowledgeModule } from './knowledge';
import { marketingModule } from './marketing';
import { mediaModule } from './media';
import { messageModule } from './messages';
import { notificationModule } from './notifications';
import { orderModule } from './orders';
import { organisationModule } from './organisations';
import { paymentModule } from './payments';
import { payrollModule } from './payroll';
import { recommendationModule } from './recommendations';
import { scheduleModule } from './schedule';
import { shiftModule } from './shifts';
import { stockModule } from './stock';
import { supplierModule } from './suppliers';
import { syncModule } from './sync';
import { telephonyModule } from './telephony';
import type { ServerModule } from './serverModule';
import { createSyncRoute } from './sync/routes';

const modules: ServerModule[] = [
  auditModule,
  authModule,
  boardModule,
  catalogueModule,
  clientPageModule,
  clientModule,
  dashboardModule,
  employeeModule,
  financeModule,
  fiscalModule,
  importModule,
  knowledgeModule,
  marketingModule,
  mediaModule,
  messageModule,
  notificationModule,
  orderModule,
  organisationModule,
  paymentModule,
  payrollModule,
  recommendationModule,
  scheduleModule,
  shiftModule,
  stockModule,
  supplierModule,
  syncModule,
  telephonyModule,
];

export const syncSources = modules.flatMap((module) => module.syncSources ?? []);
export const routes = [
  ...modules.flatMap((module) => module.routes ?? []),
  createSyncRoute(syncSources),
  healthRoute,
];
export const jobHandlers = modules.flatMap((module) => module.jobHandlers ?? []);
export const periodicTasks = modules.flatMap((module) => module.periodicTasks ?? []);
export const backgroundProcesses = modules.flatMap((module) => module.backgroundProcesses ?? []);
export const cliCommands = modules.flatMap((module) => module.cliCommands ?? []);
