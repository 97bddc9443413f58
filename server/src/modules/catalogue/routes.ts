import { catalogueEndpoints } from '@domkrat/core/catalogue/endpoints';
import { defineWriteRoute } from '../../http/defineRoute';
import { createPackage } from './createPackage';
import { getPackageRow, getServiceRow } from './queries';
import { createService, updateService } from './serviceWrites';
import { updatePackage } from './updatePackage';

export const catalogueRoutes = [
  defineWriteRoute({
    ...catalogueEndpoints.createService,
    summary: 'Create a service',
    permission: 'stock.edit',
    write: (context, { body }) => createService(context, body),
    read: getServiceRow,
  }),

  defineWriteRoute({
    ...catalogueEndpoints.updateService,
    summary: 'Change or archive a service',
    permission: 'stock.edit',
    write: (context, { params, body }) => updateService(context, params.id, body),
    read: getServiceRow,
  }),

  defineWriteRoute({
    ...catalogueEndpoints.createPackage,
    summary: 'Create a package of services and goods',
    permission: 'stock.edit',
    write: (context, { body }) => createPackage(context, body),
    read: getPackageRow,
  }),

  defineWriteRoute({
    ...catalogueEndpoints.updatePackage,
    summary: 'Change or archive a package',
    permission: 'stock.edit',
    write: (context, { params, body }) => updatePackage(context, params.id, body),
    read: getPackageRow,
  }),
];
