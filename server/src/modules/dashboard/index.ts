import { dashboardSchema } from '@domkrat/core/dashboard/schemas';
import { defineReadRoute } from '../../http/defineRoute';
import type { ServerModule } from '../../serverModule';
import { getDashboard } from './queries';

export const dashboardModule: ServerModule = {
  routes: [
    defineReadRoute({
      path: '/dashboard',
      summary: "Get today's revenue, the open order count and the shift status",
      permission: 'authenticated',
      response: dashboardSchema,
      read: getDashboard,
    }),
  ],
};
