import { dispatcherEndpoints } from '@domkrat/core/clientPage/dispatcherEndpoints';
import { hashText } from '../../../encryption';
import { definePublicRoute, defineReadRoute, defineWriteRoute } from '../../../http/defineRoute';
import { listInvoicesByIds } from '../../invoices/queries';
import {
  buildDispatcherPath,
  findLinkedClient,
  getDispatcherLink,
  issueDispatcherLink,
  revokeDispatcherLinks,
} from '../../orderLinks/dispatcherLinks';
import { sendPage } from '../sendPage';
import { EXPIRED_LINK_PAGE } from '../views/document';
import { loadFleetData } from './fleetData';
import { renderFleetPage } from './fleetPage';
import { renderInvoicePage } from './invoicePage';

export const dispatcherRoutes = [
  defineReadRoute({
    ...dispatcherEndpoints.getDispatcherLink,
    summary: "Get the link to a client's dispatcher page",
    permission: 'invoices.manage',
    read: (context, { params }) => getDispatcherLink(context, params.id),
  }),

  defineWriteRoute({
    ...dispatcherEndpoints.issueDispatcherLink,
    summary: "Issue the link to a client's dispatcher page",
    permission: 'invoices.manage',
    write: (context, { params }) => issueDispatcherLink(context, params.id),
    read: getDispatcherLink,
  }),

  defineWriteRoute({
    ...dispatcherEndpoints.revokeDispatcherLink,
    summary: "Revoke the link to a client's dispatcher page",
    permission: 'invoices.manage',
    write: (context, { params }) => revokeDispatcherLinks(context, params.id),
    read: getDispatcherLink,
  }),

  definePublicRoute({
    method: 'get',
    path: '/fleet/:token',
    summary: "Render the dispatcher's page",
    envelope: 'none',
    async respond(services, { params: { token }, response }) {
      const link = await findLinkedClient(services, hashText(token));

      if (link) {
        sendPage(
          response,
          200,
          renderFleetPage(await loadFleetData(link), buildDispatcherPath(token)),
        );
      } else {
        sendPage(response, 404, EXPIRED_LINK_PAGE);
      }
    },
  }),

  definePublicRoute({
    method: 'get',
    path: '/fleet/:token/invoices/:invoice_id',
    summary: "Render an invoice of the dispatcher's client",
    envelope: 'none',
    async respond(services, { params: { token, invoice_id }, response }) {
      const link = await findLinkedClient(services, hashText(token));
      const [invoice] = link ? await listInvoicesByIds(link.context, [invoice_id]) : [];

      if (link && invoice?.client_id === link.client.id) {
        sendPage(
          response,
          200,
          renderInvoicePage(link.context, invoice, buildDispatcherPath(token)),
        );
      } else {
        sendPage(response, 404, EXPIRED_LINK_PAGE);
      }
    },
  }),
];
