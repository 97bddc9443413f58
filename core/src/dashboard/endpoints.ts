import type { Endpoints } from '../api/endpoint';
import { dashboardSchema } from './schemas';

export const dashboardEndpoints = {
  getDashboard: {
    method: 'get',
    path: '/dashboard',
    envelope: 'data',
    response: dashboardSchema,
  },
} as const satisfies Endpoints;
