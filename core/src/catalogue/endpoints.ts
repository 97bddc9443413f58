import type { Endpoints } from '../api/endpoint';
import {
  createPackageSchema,
  createServiceSchema,
  servicePackageSchema,
  serviceSchema,
  updatePackageSchema,
  updateServiceSchema,
} from './schemas';

export const catalogueEndpoints = {
  createService: {
    method: 'post',
    path: '/services',
    envelope: 'write',
    body: createServiceSchema,
    response: serviceSchema,
  },
  updateService: {
    method: 'patch',
    path: '/services/:id',
    envelope: 'write',
    body: updateServiceSchema,
    response: serviceSchema,
  },
  createPackage: {
    method: 'post',
    path: '/service-packages',
    envelope: 'write',
    body: createPackageSchema,
    response: servicePackageSchema,
  },
  updatePackage: {
    method: 'patch',
    path: '/service-packages/:id',
    envelope: 'write',
    body: updatePackageSchema,
    response: servicePackageSchema,
  },
} as const satisfies Endpoints;
