import type { Endpoints } from '../api/endpoint';
import { resourceIdSchema } from '../api/envelope';
import {
  bankStatementSchema,
  bankTransferSchema,
  createBankTransferSchema,
  transferFieldsSchema,
} from './schemas';

export const bankTransferEndpoints = {
  createBankTransfer: {
    method: 'post',
    path: '/bank-transfers',
    envelope: 'write',
    body: createBankTransferSchema,
    response: bankTransferSchema,
  },
  getBankTransfer: {
    method: 'get',
    path: '/bank-transfers/:id',
    envelope: 'data',
    response: bankTransferSchema,
  },
  reverseBankTransfer: {
    method: 'post',
    path: '/bank-transfers/:id/reverse',
    envelope: 'write',
    response: bankTransferSchema,
  },
  repayAdvance: {
    method: 'post',
    path: '/clients/:id/advance-repayments',
    envelope: 'write',
    body: transferFieldsSchema,
    response: bankTransferSchema,
  },
  applyAdvance: {
    method: 'post',
    path: '/clients/:id/advance-allocations',
    envelope: 'write',
    response: resourceIdSchema,
  },
  parseBankStatement: {
    method: 'post',
    path: '/bank-statements/parse',
    envelope: 'data',
    response: bankStatementSchema,
  },
} as const satisfies Endpoints;
