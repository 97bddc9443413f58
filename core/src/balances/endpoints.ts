import type { Endpoints } from '../api/endpoint';
import { pageQuerySchema, resourceIdSchema } from '../api/envelope';
import { reasonBodySchema } from '../common/fieldSchemas';
import { unlimitedDateRangeSchema } from '../finance/dateRanges';
import { workOrderSchema } from '../orders/schemas';
import {
  accountEntrySchema,
  clientBalanceSchema,
  openingBalanceSchema,
  pointsAdjustmentSchema,
  reconciliationSchema,
} from './schemas';

export const balanceEndpoints = {
  getClientBalance: {
    method: 'get',
    path: '/clients/:id/balance',
    envelope: 'data',
    response: clientBalanceSchema,
  },
  listAccountEntries: {
    method: 'get',
    path: '/clients/:id/account-entries',
    envelope: 'list',
    query: pageQuerySchema,
    response: accountEntrySchema,
  },
  getReconciliation: {
    method: 'get',
    path: '/clients/:id/reconciliation',
    envelope: 'data',
    query: unlimitedDateRangeSchema,
    response: reconciliationSchema,
  },
  createOpeningBalance: {
    method: 'post',
    path: '/clients/:id/opening-balances',
    envelope: 'write',
    body: openingBalanceSchema,
    response: clientBalanceSchema,
  },
  cancelImportedOrder: {
    method: 'post',
    path: '/orders/:id/cancel-import',
    envelope: 'write',
    body: reasonBodySchema,
    response: workOrderSchema,
  },
  adjustPoints: {
    method: 'post',
    path: '/clients/:id/loyalty-entries',
    envelope: 'write',
    body: pointsAdjustmentSchema,
    response: resourceIdSchema,
  },
  writeOffDebt: {
    method: 'post',
    path: '/orders/:id/debt-write-offs',
    envelope: 'write',
    body: reasonBodySchema,
    response: workOrderSchema,
  },
  reverseDebtWriteOff: {
    method: 'post',
    path: '/orders/:id/debt-write-offs/reverse',
    envelope: 'write',
    response: workOrderSchema,
  },
} as const satisfies Endpoints;
