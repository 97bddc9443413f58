import { z } from 'zod';
import type { Endpoints } from '../api/endpoint';
import {
  fiscalDocumentSchema,
  paymentReceiptSchema,
  registerStatusSchema,
  resolveReceiptSchema,
} from './schemas';

export const fiscalEndpoints = {
  getFiscalDocument: {
    method: 'get',
    path: '/fiscal-documents/:id',
    envelope: 'data',
    response: fiscalDocumentSchema,
  },
  retryFiscalDocument: {
    method: 'post',
    path: '/fiscal-documents/:id/retry',
    envelope: 'write',
    response: fiscalDocumentSchema,
  },
  retryPaymentReceipt: {
    method: 'post',
    path: '/payments/:id/receipt',
    envelope: 'write',
    response: paymentReceiptSchema,
  },
  resolveReceipt: {
    method: 'post',
    path: '/fiscal-documents/:id/resolve',
    envelope: 'write',
    body: resolveReceiptSchema,
    response: fiscalDocumentSchema,
  },
  printXReport: {
    method: 'post',
    path: '/shifts/:id/x-report',
    envelope: 'write',
    response: z.null(),
  },
  getRegisterStatus: {
    method: 'get',
    path: '/fiscal-register',
    envelope: 'data',
    response: registerStatusSchema,
  },
} as const satisfies Endpoints;
