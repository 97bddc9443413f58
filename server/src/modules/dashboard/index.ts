import { dashboardEndpoints } from '@domkrat/core/dashboard/endpoints';
import { defineReadRoute } from '../../http/defineRoute';
import type { ServerModule } from '../../serverModule';
import { listOrganisationSummaries } from './listOrganisationSummaries';
import { getDashboard } from './queries';

export const dashboardModule: ServerModule = {
  routes: [
    defineReadRoute({
      ...dashboardEndpoints.getDashboard,
      summary: "Get today's revenue, the open order count and the shift status",
      permission: 'authenticated',
      read: getDashboard,
    }),
    defineReadRoute({
      ...dashboardEndpoints.listOrganisationSummaries,
      summary: 'List the organisations that this session can switch to, with their dashboards',
      permission: 'authenticated',
      read: listOrganisationSummaries,
    }),
  ],
};
