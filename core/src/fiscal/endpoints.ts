import { z } from 'zod';
import type { Endpoints } from '../api/endpoint';
import { replaceCodeSchema } from '../marking/schemas';
import { cashShiftSchema } from '../shifts/schemas';
import {
  fiscalDocumentSchema,
  fiscalDocumentSummarySchema,
  paymentReceiptSchema,
  registerStatusSchema,
  resolveReceiptSchema,
} from './schemas';
import {
  attachReceiptSchema,
  dismissReceiptSchema,
  unmatchedReceiptQuerySchema,
  unmatchedReceiptSchema,
} from './unmatchedReceipts';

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
  replaceMarkingCode: {
    method: 'post',
    path: '/fiscal-documents/:id/replace-marking-code',
    envelope: 'write',
    body: replaceCodeSchema,
    response: fiscalDocumentSummarySchema,
  },
  confirmNewReceipt: {
    method: 'post',
    path: '/fiscal-documents/:id/confirm-new',
    envelope: 'write',
    response: fiscalDocumentSummarySchema,
  },
  listUnmatchedReceipts: {
    method: 'get',
    path: '/unmatched-receipts',
    envelope: 'list',
    query: unmatchedReceiptQuerySchema,
    response: unmatchedReceiptSchema,
  },
  attachUnmatchedReceipt: {
    method: 'post',
    path: '/unmatched-receipts/:id/attach',
    envelope: 'write',
    body: attachReceiptSchema,
    response: unmatchedReceiptSchema,
  },
  dismissUnmatchedReceipt: {
    method: 'post',
    path: '/unmatched-receipts/:id/dismiss',
    envelope: 'write',
    body: dismissReceiptSchema,
    response: unmatchedReceiptSchema,
  },
  reopenUnmatchedReceipt: {
    method: 'post',
    path: '/unmatched-receipts/:id/reopen',
    envelope: 'write',
    response: unmatchedReceiptSchema,
  },
  retryShiftPrinting: {
    method: 'post',
    path: '/shifts/:id/retry-printing',
    envelope: 'write',
    response: cashShiftSchema,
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
