import type { Endpoints } from '../api/endpoint';
import { pageQuerySchema } from '../api/envelope';
import { workOrderSchema } from '../orders/schemas';
import { counterSaleSchema } from './counterSale';
import {
  correctPaymentSchema,
  createPaymentSchema,
  createRefundSchema,
  handOverOrderSchema,
  planTermsSchema,
} from './requestSchemas';
import { loyaltyEntrySchema } from './schemas';

export const paymentEndpoints = {
  createPayment: {
    method: 'post',
    path: '/payments',
    envelope: 'write',
    body: createPaymentSchema,
    response: workOrderSchema,
  },
  createCounterSale: {
    method: 'post',
    path: '/counter-sales',
    envelope: 'write',
    body: counterSaleSchema,
    response: workOrderSchema,
  },
  handOverOrder: {
    method: 'post',
    path: '/orders/:id/hand-over',
    envelope: 'write',
    body: handOverOrderSchema,
    response: workOrderSchema,
  },
  createRefund: {
    method: 'post',
    path: '/orders/:id/refunds',
    envelope: 'write',
    body: createRefundSchema,
    response: workOrderSchema,
  },
  correctPayment: {
    method: 'post',
    path: '/payments/:id/correct',
    envelope: 'write',
    body: correctPaymentSchema,
    response: workOrderSchema,
  },
  reschedulePlan: {
    method: 'post',
    path: '/orders/:id/instalment-plan/reschedule',
    envelope: 'write',
    body: planTermsSchema,
    response: workOrderSchema,
  },
  listLoyaltyEntries: {
    method: 'get',
    path: '/clients/:id/loyalty-entries',
    envelope: 'list',
    query: pageQuerySchema,
    response: loyaltyEntrySchema,
  },
} as const satisfies Endpoints;
