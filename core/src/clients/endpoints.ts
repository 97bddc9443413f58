import type { Endpoints } from '../api/endpoint';
import {
  clientSchema,
  createClientSchema,
  createVehicleSchema,
  updateClientSchema,
  updateVehicleSchema,
  vehicleSchema,
} from './schemas';

export const clientEndpoints = {
  createClient: {
    method: 'post',
    path: '/clients',
    envelope: 'write',
    body: createClientSchema,
    response: clientSchema,
  },
  getClient: {
    method: 'get',
    path: '/clients/:id',
    envelope: 'data',
    response: clientSchema,
  },
  updateClient: {
    method: 'patch',
    path: '/clients/:id',
    envelope: 'write',
    body: updateClientSchema,
    response: clientSchema,
  },
  createVehicle: {
    method: 'post',
    path: '/vehicles',
    envelope: 'write',
    body: createVehicleSchema,
    response: vehicleSchema,
  },
  getVehicle: {
    method: 'get',
    path: '/vehicles/:id',
    envelope: 'data',
    response: vehicleSchema,
  },
  updateVehicle: {
    method: 'patch',
    path: '/vehicles/:id',
    envelope: 'write',
    body: updateVehicleSchema,
    response: vehicleSchema,
  },
} as const satisfies Endpoints;
