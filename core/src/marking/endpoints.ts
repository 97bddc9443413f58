import type { Endpoints } from '../api/endpoint';
import { workOrderSchema } from '../orders/schemas';
import { itemSchema } from '../stock/schemas';
import { lineCodeSchema, markingExemptionSchema, openContainerSchema } from './schemas';

export const markingEndpoints = {
  attachMarkingCode: {
    method: 'post',
    path: '/orders/:id/lines/:line_id/marking-codes',
    envelope: 'write',
    body: lineCodeSchema,
    response: workOrderSchema,
  },
  removeMarkingCode: {
    method: 'delete',
    path: '/orders/:id/lines/:line_id/marking-codes',
    envelope: 'write',
    body: lineCodeSchema,
    response: workOrderSchema,
  },
  setMarkingExemption: {
    method: 'post',
    path: '/orders/:id/lines/:line_id/marking-exemption',
    envelope: 'write',
    body: markingExemptionSchema,
    response: workOrderSchema,
  },
  setOpenContainer: {
    method: 'post',
    path: '/items/:id/open-container',
    envelope: 'write',
    body: openContainerSchema,
    response: itemSchema,
  },
} as const satisfies Endpoints;
