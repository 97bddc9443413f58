import type { Endpoints } from '../api/endpoint';
import { resourceIdSchema } from '../api/envelope';
import { workOrderSchema } from '../orders/schemas';
import { supplierEntrySchema } from '../suppliers/schemas';
import { addPartSchema, cashPurchaseSchema, pricePartSchema, unfittedPartSchema } from './schemas';

export const partEndpoints = {
  addPart: {
    method: 'post',
    path: '/orders/:id/parts',
    envelope: 'write',
    body: addPartSchema,
    response: workOrderSchema,
  },
  pricePart: {
    method: 'put',
    path: '/orders/:id/parts/:line_id',
    envelope: 'write',
    body: pricePartSchema,
    response: workOrderSchema,
  },
  recordCashPurchase: {
    method: 'post',
    path: '/cash-purchases',
    envelope: 'write',
    body: cashPurchaseSchema,
    response: supplierEntrySchema,
  },
  listUnfittedParts: {
    method: 'get',
    path: '/unfitted-parts',
    envelope: 'data',
    response: unfittedPartSchema.array(),
  },
  keepUnfittedPart: {
    method: 'post',
    path: '/stock-lots/:id/keep',
    envelope: 'write',
    response: resourceIdSchema,
  },
} as const satisfies Endpoints;
