import { z } from 'zod';
import type { Endpoints } from '../api/endpoint';
import { pageQuerySchema } from '../api/envelope';
import { dueServiceSchema, dueVehicleSchema } from './schemas';

export const dueServiceEndpoints = {
  listVehicleDueServices: {
    method: 'get',
    path: '/vehicles/:id/due-services',
    envelope: 'data',
    response: z.array(dueServiceSchema),
  },
  listOrderDueServices: {
    method: 'get',
    path: '/orders/:id/due-services',
    envelope: 'data',
    response: z.array(dueServiceSchema),
  },
  listVehiclesWithDueServices: {
    method: 'get',
    path: '/due-vehicles',
    envelope: 'list',
    query: pageQuerySchema,
    response: dueVehicleSchema,
  },
  listVehiclesWithDeclinedWork: {
    method: 'get',
    path: '/due-vehicles/declined',
    envelope: 'list',
    query: pageQuerySchema,
    response: dueVehicleSchema,
  },
} as const satisfies Endpoints;
