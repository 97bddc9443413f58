import { buildRequest } from '@domkrat/core/api/buildRequest';
import { clientEndpoints } from '@domkrat/core/clients/endpoints';
import { normalizePlate, normalizePlateChange } from '@domkrat/core/clients/plates';
import {
  getDefaultMessenger,
  type CreateClientInput,
  type CreateVehicleInput,
  type UpdateClientInput,
  type UpdateVehicleInput,
} from '@domkrat/core/clients/schemas';
import { describeFields } from '../../../sync/describeFields';
import type { OperationDefinition } from '../../../sync/operation';
import { clientFieldFormats } from '../model/fieldFormats';

export const createClientOperation: OperationDefinition<CreateClientInput & { id: string }> = {
  type: 'client.create',
  buildRequest: (body) => buildRequest(clientEndpoints.createClient, { body }),
  listCreatedIds: ({ id }) => [id],
  describeEdit: (fields, tables) => ({
    title: 'Новый клиент',
    values: describeFields(fields, clientFieldFormats, tables),
  }),
  applyEdit: (draft, fields, { editedAt }) =>
    draft.setRow('clients', {
      phone: null,
      messenger: getDefaultMessenger(fields.phone),
      address: '',
      notes: '',
      marketing_consent_at: null,
      ...fields,
      loyalty_points: 0,
      last_visit_at: null,
      archived: false,
      created_at: editedAt,
      revision: 0,
    }),
};

export const updateClientOperation: OperationDefinition<UpdateClientInput & { id: string }> = {
  type: 'client.update',
  buildRequest: ({ id, ...body }) =>
    buildRequest(clientEndpoints.updateClient, { params: { id }, body }),
  describeEdit: ({ id, changed_fields }, tables) => ({
    title: `Клиент ${tables.clients.get(id)?.name ?? ''}`,
    values: describeFields(changed_fields, clientFieldFormats, tables),
  }),
  applyEdit: (draft, { id, changed_fields }) => draft.updateRow('clients', id, changed_fields),
};

export const createVehicleOperation: OperationDefinition<CreateVehicleInput & { id: string }> = {
  type: 'vehicle.create',
  buildRequest: (body) => buildRequest(clientEndpoints.createVehicle, { body }),
  listCreatedIds: ({ id }) => [id],
  describeEdit: (fields, tables) => ({
    title: 'Новый автомобиль',
    values: describeFields(fields, clientFieldFormats, tables),
  }),
  applyEdit: (draft, fields) =>
    draft.setRow('vehicles', {
      make: '',
      model: '',
      year: null,
      vin: '',
      mileage: null,
      ...fields,
      ...normalizePlate(fields.plate, fields.plate_format),
      archived: false,
      revision: 0,
    }),
};

export const updateVehicleOperation: OperationDefinition<UpdateVehicleInput & { id: string }> = {
  type: 'vehicle.update',
  buildRequest: ({ id, ...body }) =>
    buildRequest(clientEndpoints.updateVehicle, { params: { id }, body }),
  describeEdit: ({ id, changed_fields }, tables) => ({
    title: `Автомобиль ${tables.vehicles.get(id)?.plate ?? ''}`,
    values: describeFields(changed_fields, clientFieldFormats, tables),
  }),
  applyEdit(draft, { id, changed_fields }) {
    const vehicle = draft.tables.vehicles.get(id);
    if (vehicle) {
      draft.updateRow('vehicles', id, normalizePlateChange(vehicle, changed_fields));
    }
  },
};

export const clientOperations = [
  createClientOperation,
  updateClientOperation,
  createVehicleOperation,
  updateVehicleOperation,
];
