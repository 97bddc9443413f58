import { buildRequest } from '@domkrat/core/api/buildRequest';
import { catalogueEndpoints } from '@domkrat/core/catalogue/endpoints';
import type {
  CreatePackageInput,
  PackageLine,
  ServiceFields,
  UpdatePackageInput,
  UpdateServiceInput,
} from '@domkrat/core/catalogue/schemas';
import { formatNumber } from '@domkrat/core/common/numberFormat';
import { describeFields } from '../../../sync/describeFields';
import { definePatchTarget, type OperationDefinition } from '../../../sync/operation';
import type { Tables } from '../../../sync/tables';
import { catalogueFieldFormats } from '../model/fieldFormats';
import { findLineEntry } from '../model/packageLines';

function describePackageFields(fields: { lines?: PackageLine[] }, tables: Tables): string[] {
  const lineDescriptions = (fields.lines ?? []).map(
    (line) => `${findLineEntry(line, tables)?.name ?? 'Позиция'}: ${formatNumber(line.qty)}`,
  );
  return [...describeFields(fields, catalogueFieldFormats, tables), ...lineDescriptions];
}

export const createServiceOperation: OperationDefinition<ServiceFields & { id: string }> = {
  type: 'service.create',
  form: { getRoute: ({ id }) => ['ServiceForm', { serviceId: id }] },
  buildRequest: (body) => buildRequest(catalogueEndpoints.createService, { body }),
  listCreatedIds: ({ id }) => [id],
  describeEdit: (fields, tables) => ({
    title: 'Новая работа в прайсе',
    values: describeFields(fields, catalogueFieldFormats, tables),
  }),
  applyEdit: (draft, fields) =>
    draft.setRow('services', {
      interval_months: null,
      interval_km: null,
      ...fields,
      earlier_prices: [],
      archived: false,
      revision: 0,
    }),
};

export const updateServiceOperation: OperationDefinition<UpdateServiceInput & { id: string }> = {
  type: 'service.update',
  form: { getRoute: ({ id }) => ['ServiceForm', { serviceId: id }] },
  patchTarget: definePatchTarget('services'),
  buildRequest: ({ id, ...body }) =>
    buildRequest(catalogueEndpoints.updateService, { params: { id }, body }),
  describeEdit: ({ id, changed_fields }, tables) => ({
    title: `Работа «${tables.services.get(id)?.name ?? ''}»`,
    values: describeFields(changed_fields, catalogueFieldFormats, tables),
  }),
  applyEdit: (draft, { id, changed_fields }) => draft.updateRow('services', id, changed_fields),
};

export const createPackageOperation: OperationDefinition<CreatePackageInput & { id: string }> = {
  type: 'service_package.create',
  form: { getRoute: ({ id }) => ['PackageForm', { packageId: id }] },
  buildRequest: (body) => buildRequest(catalogueEndpoints.createPackage, { body }),
  listCreatedIds: ({ id }) => [id],
  describeEdit: (fields, tables) => ({
    title: 'Новый комплекс',
    values: describePackageFields(fields, tables),
  }),
  applyEdit: (draft, fields) =>
    draft.setRow('service_packages', { ...fields, archived: false, revision: 0 }),
};

export const updatePackageOperation: OperationDefinition<UpdatePackageInput & { id: string }> = {
  type: 'service_package.update',
  form: { getRoute: ({ id }) => ['PackageForm', { packageId: id }] },
  patchTarget: definePatchTarget('service_packages'),
  buildRequest: ({ id, ...body }) =>
    buildRequest(catalogueEndpoints.updatePackage, { params: { id }, body }),
  describeEdit: ({ id, changed_fields }, tables) => ({
    title: `Комплекс «${tables.service_packages.get(id)?.name ?? ''}»`,
    values: describePackageFields(changed_fields, tables),
  }),
  applyEdit: (draft, { id, changed_fields }) =>
    draft.updateRow('service_packages', id, changed_fields),
};

export const catalogueOperations = [
  createServiceOperation,
  updateServiceOperation,
  createPackageOperation,
  updatePackageOperation,
];
