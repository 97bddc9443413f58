import type { Endpoints } from '../api/endpoint';
import { pageQuerySchema, resourceIdSchema } from '../api/envelope';
import {
  cashShiftSchema,
  cashTransferSchema,
  closeShiftSchema,
  openShiftSchema,
  shiftPaymentSchema,
  unconfirmedWritesSchema,
} from './schemas';

export const shiftEndpoints = {
  openShift: {
    method: 'post',
    path: '/shifts',
    envelope: 'write',
    body: openShiftSchema,
    response: cashShiftSchema,
  },
  listShifts: {
    method: 'get',
    path: '/shifts',
    envelope: 'list',
    query: pageQuerySchema,
    response: cashShiftSchema,
  },
  getShift: {
    method: 'get',
    path: '/shifts/:id',
    envelope: 'data',
    response: cashShiftSchema,
  },
  listShiftPayments: {
    method: 'get',
    path: '/shifts/:id/payments',
    envelope: 'list',
    query: pageQuerySchema,
    response: shiftPaymentSchema,
  },
  transferCash: {
    method: 'post',
    path: '/shifts/:id/collections',
    envelope: 'write',
    body: cashTransferSchema,
    response: cashShiftSchema,
  },
  reverseCashTransfer: {
    method: 'post',
    path: '/cash-collections/:id/reverse',
    envelope: 'write',
    response: cashShiftSchema,
  },
  reportUnconfirmedWrites: {
    method: 'put',
    path: '/shifts/:id/unconfirmed-writes',
    envelope: 'write',
    body: unconfirmedWritesSchema,
    response: resourceIdSchema,
  },
  closeShift: {
    method: 'post',
    path: '/shifts/:id/close',
    envelope: 'write',
    body: closeShiftSchema,
    response: cashShiftSchema,
  },
} as const satisfies Endpoints;
