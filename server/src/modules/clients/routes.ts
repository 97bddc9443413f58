import {
  clientSchema,
  createClientSchema,
  createVehicleSchema,
  updateClientSchema,
  updateVehicleSchema,
  vehicleSchema,
} from '@domkrat/core/clients/schemas';
import { defineReadRoute, defineWriteRoute } from '../../http/defineRoute';
import { createClient } from './createClient';
import { createVehicle } from './createVehicle';
import { getClient, getVehicle } from './queries';
import { updateClient } from './updateClient';
import { updateVehicle } from './updateVehicle';

export const clientRoutes = [
  defineWriteRoute({
    method: 'post',
    path: '/clients',
    summary: 'Create a client',
    permission: ['clients.edit', 'orders.edit'],
    body: createClientSchema,
    response: clientSchema,
    write: (context, { body }) => createClient(context, body),
    read: getClient,
  }),

  defineReadRoute({
    path: '/clients/:id',
    summary: 'Get a client',
    permission: 'authenticated',
    response: clientSchema,
    read: (context, { params }) => getClient(context, params.id),
  }),

  defineWriteRoute({
    method: 'patch',
    path: '/clients/:id',
    summary: 'Change or archive a client',
    permission: 'clients.edit',
    body: updateClientSchema,
    response: clientSchema,
    write: (context, { params, body }) => updateClient(context, params.id, body),
    read: getClient,
  }),

  defineWriteRoute({
    method: 'post',
    path: '/vehicles',
    summary: 'Create a vehicle',
    permission: ['clients.edit', 'orders.edit'],
    body: createVehicleSchema,
    response: vehicleSchema,
    write: (context, { body }) => createVehicle(context, body),
    read: getVehicle,
  }),

  defineReadRoute({
    path: '/vehicles/:id',
    summary: 'Get a vehicle',
    permission: 'authenticated',
    response: vehicleSchema,
    read: (context, { params }) => getVehicle(context, params.id),
  }),

  defineWriteRoute({
    method: 'patch',
    path: '/vehicles/:id',
    summary: 'Change, transfer or archive a vehicle',
    permission: 'clients.edit',
    body: updateVehicleSchema,
    response: vehicleSchema,
    write: (context, { params, body }) => updateVehicle(context, params.id, body),
    read: getVehicle,
  }),
];
