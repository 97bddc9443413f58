import { ACCOUNT_VIEW_PERMISSIONS } from '@domkrat/core/balances/schemas';
import { invoiceEndpoints } from '@domkrat/core/invoices/endpoints';
import type { Invoice } from '@domkrat/core/invoices/schemas';
import type { EmployeeContext } from '../../context';
import { defineReadRoute, defineWriteRoute } from '../../http/defineRoute';
import { cancelInvoice } from './cancelInvoice';
import { createInvoice } from './createInvoice';
import { getInvoice } from './queries';

async function getVisibleInvoice(context: EmployeeContext, id: string): Promise<Invoice> {
  const invoice = await getInvoice(context, id);

  return context.permissions.has('clients.view_contacts')
    ? invoice
    : { ...invoice, buyer: { ...invoice.buyer, address: '' } };
}

export const invoiceRoutes = [
  defineWriteRoute({
    ...invoiceEndpoints.createInvoice,
    summary: 'Issue an invoice for orders of one client',
    permission: 'invoices.manage',
    write: (context, { body }) => createInvoice(context, body),
    read: getVisibleInvoice,
  }),

  defineReadRoute({
    ...invoiceEndpoints.getInvoice,
    summary: 'Get an invoice with its lines',
    permission: ACCOUNT_VIEW_PERMISSIONS,
    read: (context, { params }) => getVisibleInvoice(context, params.id),
  }),

  defineWriteRoute({
    ...invoiceEndpoints.cancelInvoice,
    summary: 'Cancel an invoice',
    permission: 'invoices.manage',
    write: (context, { params, body }) => cancelInvoice(context, params.id, body.reason),
    read: getVisibleInvoice,
  }),
];
