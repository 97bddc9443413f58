import { paymentEndpoints } from '@domkrat/core/payments/endpoints';
import { defineListRoute, defineWriteRoute } from '../../http/defineRoute';
import { listLoyaltyEntries } from '../clients/loyaltyQueries';
import { getOrderDetail } from '../orders/orderDetails';
import { createCounterSale } from './createCounterSale';
import { createPayment } from './createPayment';
import { handOverOrder } from './handOverOrder';
import { correctPayment } from './refunds/correctPayment';
import { createRefund } from './refunds/createRefund';
import { reschedulePlan } from './reschedulePlan';

export const paymentRoutes = [
  defineWriteRoute({
    ...paymentEndpoints.createPayment,
    summary: 'Take money, spend points, create an instalment plan and hand over',
    permission: 'till.operate',
    write: (context, { body }) => createPayment(context, body),
    read: getOrderDetail,
  }),

  defineWriteRoute({
    ...paymentEndpoints.createCounterSale,
    summary: 'Create, pay and close a counter sale',
    permission: 'till.operate',
    write: (context, { body }) => createCounterSale(context, body),
    read: getOrderDetail,
  }),

  defineWriteRoute({
    ...paymentEndpoints.handOverOrder,
    summary: 'Hand over an order without taking money',
    permission: ['orders.edit', 'till.operate'],
    write: (context, { params, body }) => handOverOrder(context, params.id, body),
    read: getOrderDetail,
  }),

  defineWriteRoute({
    ...paymentEndpoints.createRefund,
    summary: 'Refund a prepayment, or lines after handover',
    permission: 'payments.refund',
    write: (context, { params, body }) => createRefund(context, params.id, body),
    read: getOrderDetail,
  }),

  defineWriteRoute({
    ...paymentEndpoints.correctPayment,
    summary: 'Correct the method of a payment in the open shift',
    permission: 'payments.refund',
    write: (context, { params, body }) => correctPayment(context, params.id, body),
    read: getOrderDetail,
  }),

  defineWriteRoute({
    ...paymentEndpoints.reschedulePlan,
    summary: 'Reschedule the unpaid remainder of an instalment plan',
    permission: 'till.operate',
    write: (context, { params, body }) => reschedulePlan(context, params.id, body),
    read: getOrderDetail,
  }),

  defineListRoute({
    ...paymentEndpoints.listLoyaltyEntries,
    summary: "List a client's loyalty entries, newest first",
    permission: 'authenticated',
    list: (context, { params, query }) => listLoyaltyEntries(context, params.id, query),
  }),
];
