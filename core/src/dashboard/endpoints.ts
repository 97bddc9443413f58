import type { Endpoints } from '../api/endpoint';
import { dashboardSchema, organisationSummarySchema } from './schemas';

export const dashboardEndpoints = {
  getDashboard: {
    method: 'get',
    path: '/dashboard',
    envelope: 'data',
    response: dashboardSchema,
  },
  listOrganisationSummaries: {
    method: 'get',
    path: '/auth/organisations',
    envelope: 'data',
    response: organisationSummarySchema.array(),
  },
} as const satisfies Endpoints;
