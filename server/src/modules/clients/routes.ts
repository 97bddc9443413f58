import { clientEndpoints } from '@domkrat/core/clients/endpoints';
import { defineReadRoute, defineWriteRoute } from '../../http/defineRoute';
import { assertTermsPermitted } from './assertTermsPermitted';
import { createClient, updateClient } from './clientWrites';
import { grantContactAccess } from './grantContactAccess';
import { getRemainingClient, getRemainingVehicle, getVehicle, getVisibleClient } from './queries';
import { createVehicle, updateVehicle } from './vehicleWrites';

export const clientRoutes = [
  defineWriteRoute({
    ...clientEndpoints.createClient,
    summary: 'Create a client',
    permission: ['clients.edit', 'orders.edit'],
    async write(context, { body }) {
      await assertTermsPermitted(context, body);
      return createClient(context, body);
    },
    read: getVisibleClient,
  }),

  defineReadRoute({
    ...clientEndpoints.getClient,
    summary: 'Get a client',
    permission: 'authenticated',
    read: (context, { params }) => getVisibleClient(context, params.id),
  }),

  defineWriteRoute({
    ...clientEndpoints.updateClient,
    summary: 'Change or archive a client',
    permission: 'clients.edit',
    async write(context, { params, body }) {
      await assertTermsPermitted(context, body.changed_fields, params.id);
      return updateClient(context, params.id, body);
    },
    read: getVisibleClient,
  }),

  defineWriteRoute({
    ...clientEndpoints.requestContacts,
    summary: "Get the contacts of an unfinished order's client, for a call or a document",
    permission: 'authenticated',
    write: (context, { params, body }) => grantContactAccess(context, params.id, body.purpose),
    read: getRemainingClient,
  }),

  defineWriteRoute({
    ...clientEndpoints.createVehicle,
    summary: 'Create a vehicle',
    permission: ['clients.edit', 'orders.edit'],
    write: (context, { body }) => createVehicle(context, body),
    read: getRemainingVehicle,
  }),

  defineReadRoute({
    ...clientEndpoints.getVehicle,
    summary: 'Get a vehicle',
    permission: 'authenticated',
    read: (context, { params }) => getVehicle(context, params.id),
  }),

  defineWriteRoute({
    ...clientEndpoints.updateVehicle,
    summary: 'Change, transfer or archive a vehicle',
    permission: 'clients.edit',
    write: (context, { params, body }) => updateVehicle(context, params.id, body),
    read: getRemainingVehicle,
  }),
];
