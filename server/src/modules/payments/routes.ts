import { pageQuerySchema } from '@domkrat/core/api/envelope';
import { workOrderSchema } from '@domkrat/core/orders/schemas';
import {
  correctPaymentSchema,
  createPaymentSchema,
  createRefundSchema,
  handOverOrderSchema,
  planTermsSchema,
} from '@domkrat/core/payments/requestSchemas';
import { loyaltyEntrySchema } from '@domkrat/core/payments/schemas';
import { defineListRoute, defineWriteRoute } from '../../http/defineRoute';
import { getOrderDetail } from '../orders/orderDetails';
import { createPayment } from './createPayment';
import { handOverOrder } from './handOverOrder';
import { reschedulePlan } from './instalments/reschedulePlan';
import { listLoyaltyEntries } from './loyalty/queries';
import { correctPayment } from './refunds/correctPayment';
import { createRefund } from './refunds/createRefund';

export const paymentRoutes = [
  defineWriteRoute({
    method: 'post',
    path: '/payments',
    summary: 'Take money, spend points, create an instalment plan and hand over',
    permission: 'till.operate',
    body: createPaymentSchema,
    response: workOrderSchema,
    write: (context, { body }) => createPayment(context, body),
    read: getOrderDetail,
  }),

  defineWriteRoute({
    method: 'post',
    path: '/orders/:id/hand-over',
    summary: 'Hand over an order without taking money',
    permission: ['orders.edit', 'till.operate'],
    body: handOverOrderSchema,
    response: workOrderSchema,
    write: (context, { params, body }) => handOverOrder(context, params.id, body),
    read: getOrderDetail,
  }),

  defineWriteRoute({
    method: 'post',
    path: '/orders/:id/refunds',
    summary: 'Refund a prepayment, or lines after handover',
    permission: 'payments.refund',
    body: createRefundSchema,
    response: workOrderSchema,
    write: (context, { params, body }) => createRefund(context, params.id, body),
    read: getOrderDetail,
  }),

  defineWriteRoute({
    method: 'post',
    path: '/payments/:id/correct',
    summary: 'Correct the method of a payment in the open shift',
    permission: 'payments.refund',
    body: correctPaymentSchema,
    response: workOrderSchema,
    write: (context, { params, body }) => correctPayment(context, params.id, body),
    read: getOrderDetail,
  }),

  defineWriteRoute({
    method: 'post',
    path: '/orders/:id/instalment-plan/reschedule',
    summary: 'Reschedule the unpaid remainder of an instalment plan',
    permission: 'till.operate',
    body: planTermsSchema,
    response: workOrderSchema,
    write: (context, { params, body }) => reschedulePlan(context, params.id, body),
    read: getOrderDetail,
  }),

  defineListRoute({
    path: '/clients/:id/loyalty-entries',
    summary: "List a client's loyalty entries, newest first",
    permission: 'authenticated',
    query: pageQuerySchema,
    response: loyaltyEntrySchema,
    list: (context, { params, query }) => listLoyaltyEntries(context, params.id, query),
  }),
];
