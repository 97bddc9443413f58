import { pageQuerySchema } from '@domkrat/core/api/envelope';
import {
  cashShiftSchema,
  cashTransferSchema,
  closeShiftSchema,
  openShiftSchema,
} from '@domkrat/core/shifts/schemas';
import { SHIFT_VIEW_PERMISSIONS } from '@domkrat/core/shifts/shiftAccess';
import { defineListRoute, defineReadRoute, defineWriteRoute } from '../../http/defineRoute';
import { closeShift } from './closeShift';
import { openShift } from './openShift';
import { reverseCashTransfer } from './reverseCashTransfer';
import { getShift, listShifts } from './shiftDetails';
import { transferCash } from './transferCash';
import { waitForZReport } from './waitForZReport';

export const shiftRoutes = [
  defineWriteRoute({
    method: 'post',
    path: '/shifts',
    summary: 'Open a cash shift',
    permission: 'till.operate',
    body: openShiftSchema,
    response: cashShiftSchema,
    write: (context, { body }) => openShift(context, body),
    read: getShift,
  }),

  defineListRoute({
    path: '/shifts',
    summary: 'List cash shifts, newest first',
    permission: SHIFT_VIEW_PERMISSIONS,
    query: pageQuerySchema,
    response: cashShiftSchema,
    list: (context, { query }) => listShifts(context, query),
  }),

  defineReadRoute({
    path: '/shifts/:id',
    summary: 'Get a cash shift with its totals and cash movements',
    permission: SHIFT_VIEW_PERMISSIONS,
    response: cashShiftSchema,
    read: (context, { params }) => getShift(context, params.id),
  }),

  defineWriteRoute({
    method: 'post',
    path: '/shifts/:id/collections',
    summary: 'Record a cash collection or a deposit',
    permission: 'till.operate',
    body: cashTransferSchema,
    response: cashShiftSchema,
    write: (context, { params, body }) => transferCash(context, params.id, body),
    read: getShift,
  }),

  defineWriteRoute({
    method: 'post',
    path: '/cash-collections/:id/reverse',
    summary: 'Reverse a collection or a deposit of the open shift',
    permission: 'till.operate',
    response: cashShiftSchema,
    write: (context, { params }) => reverseCashTransfer(context, params.id),
    read: getShift,
  }),

  defineWriteRoute({
    method: 'post',
    path: '/shifts/:id/close',
    summary: 'Close a cash shift and wait up to 5 seconds for its Z report',
    permission: 'till.operate',
    body: closeShiftSchema,
    response: cashShiftSchema,
    write: (context, { params, body }) => closeShift(context, params.id, body),
    async read(context, shiftId) {
      await waitForZReport(context, shiftId);
      return getShift(context, shiftId);
    },
  }),
];
