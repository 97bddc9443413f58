import type { Endpoints } from '../api/endpoint';
import { reasonBodySchema } from '../common/fieldSchemas';
import { createInvoiceSchema, invoiceSchema } from './schemas';

export const invoiceEndpoints = {
  createInvoice: {
    method: 'post',
    path: '/invoices',
    envelope: 'write',
    body: createInvoiceSchema,
    response: invoiceSchema,
  },
  getInvoice: {
    method: 'get',
    path: '/invoices/:id',
    envelope: 'data',
    response: invoiceSchema,
  },
  cancelInvoice: {
    method: 'post',
    path: '/invoices/:id/cancel',
    envelope: 'write',
    body: reasonBodySchema,
    response: invoiceSchema,
  },
} as const satisfies Endpoints;
