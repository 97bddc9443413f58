import {
  createPackageSchema,
  createServiceSchema,
  servicePackageSchema,
  serviceSchema,
  updatePackageSchema,
  updateServiceSchema,
} from '@domkrat/core/catalogue/schemas';
import { defineWriteRoute } from '../../http/defineRoute';
import { createPackage } from './createPackage';
import { createService } from './createService';
import { getPackageRow, getServiceRow } from './queries';
import { updatePackage } from './updatePackage';
import { updateService } from './updateService';

export const catalogueRoutes = [
  defineWriteRoute({
    method: 'post',
    path: '/services',
    summary: 'Create a service',
    permission: 'stock.edit',
    body: createServiceSchema,
    response: serviceSchema,
    write: (context, { body }) => createService(context, body),
    read: getServiceRow,
  }),

  defineWriteRoute({
    method: 'patch',
    path: '/services/:id',
    summary: 'Change or archive a service',
    permission: 'stock.edit',
    body: updateServiceSchema,
    response: serviceSchema,
    write: (context, { params, body }) => updateService(context, params.id, body),
    read: getServiceRow,
  }),

  defineWriteRoute({
    method: 'post',
    path: '/service-packages',
    summary: 'Create a package of services and goods',
    permission: 'stock.edit',
    body: createPackageSchema,
    response: servicePackageSchema,
    write: (context, { body }) => createPackage(context, body),
    read: getPackageRow,
  }),

  defineWriteRoute({
    method: 'patch',
    path: '/service-packages/:id',
    summary: 'Change or archive a package',
    permission: 'stock.edit',
    body: updatePackageSchema,
    response: servicePackageSchema,
    write: (context, { params, body }) => updatePackage(context, params.id, body),
    read: getPackageRow,
  }),
];
