import { buildRequest } from '@domkrat/core/api/buildRequest';
import {
  addDefaultMessenger,
  applyClientDefaults,
  getPhoneSuffix,
} from '@domkrat/core/clients/clientFields';
import { clientEndpoints } from '@domkrat/core/clients/endpoints';
import { normalizePlate, normalizePlateChange } from '@domkrat/core/clients/plates';
import type {
  CreateClientInput,
  CreateVehicleInput,
  UpdateClientInput,
  UpdateVehicleInput,
} from '@domkrat/core/clients/schemas';
import { describeFields } from '../../../sync/describeFields';
import { definePatchTarget, type OperationDefinition } from '../../../sync/operation';
import { formatVehicleLabel } from '../model/clientLabels';
import { clientFieldFormats } from '../model/fieldFormats';

export const createClientOperation: OperationDefinition<CreateClientInput & { id: string }> = {
  type: 'client.create',
  form: { getRoute: ({ id }) => ['ClientForm', { clientId: id }] },
  buildRequest: (body) => buildRequest(clientEndpoints.createClient, { body }),
  listCreatedIds: ({ id }) => [id],
  describeEdit: (fields, tables) => ({
    title: 'Новый клиент',
    values: describeFields(fields, clientFieldFormats, tables),
  }),
  applyEdit(draft, fields, { editedAt }) {
    // After a lost response the row is already cached, or has been merged into a cached one.
    if (draft.tables.clients.has(fields.id)) {
      return;
    }

    draft.setRow('clients', {
      ...applyClientDefaults(fields),
      id: fields.id,
      phone_suffix: getPhoneSuffix(fields.phone ?? null),
      merged_ids: [],
      loyalty_points: 0,
      advance_balance: 0,
      last_visit_at: null,
      archived: false,
      created_at: editedAt,
      revision: 0,
    });
  },
};

export const updateClientOperation: OperationDefinition<UpdateClientInput & { id: string }> = {
  type: 'client.update',
  form: { getRoute: ({ id }) => ['ClientForm', { clientId: id }] },
  patchTarget: definePatchTarget('clients'),
  buildRequest: ({ id, ...body }) =>
    buildRequest(clientEndpoints.updateClient, { params: { id }, body }),
  describeEdit: ({ id, changed_fields }, tables) => ({
    title: `Клиент ${tables.clients.get(id)?.name ?? ''}`,
    values: describeFields(changed_fields, clientFieldFormats, tables),
  }),
  applyEdit(draft, { id, changed_fields }) {
    const client = draft.tables.clients.get(id);
    if (client) {
      draft.updateRow('clients', id, addDefaultMessenger(client, changed_fields));
    }
    if (changed_fields.phone !== undefined) {
      draft.updateRow('clients', id, { phone_suffix: getPhoneSuffix(changed_fields.phone) });
    }
  },
};

export const createVehicleOperation: OperationDefinition<CreateVehicleInput & { id: string }> = {
  type: 'vehicle.create',
  form: {
    getRoute: ({ id, client_id }) => ['VehicleForm', { clientId: client_id, vehicleId: id }],
  },
  buildRequest: (body) => buildRequest(clientEndpoints.createVehicle, { body }),
  listCreatedIds: ({ id }) => [id],
  describeEdit: (fields, tables) => ({
    title: 'Новый автомобиль',
    values: describeFields(fields, clientFieldFormats, tables),
  }),
  applyEdit(draft, fields) {
    // After a lost response the row is already cached, or has been merged into a cached one.
    if (draft.tables.vehicles.has(fields.id)) {
      return;
    }

    draft.setRow('vehicles', {
      make: '',
      model: '',
      year: null,
      vin: '',
      mileage: null,
      ...fields,
      ...normalizePlate(fields.plate ?? '', fields.plate_format),
      merged_ids: [],
      archived: false,
      revision: 0,
    });
  },
};

export const updateVehicleOperation: OperationDefinition<UpdateVehicleInput & { id: string }> = {
  type: 'vehicle.update',
  form: {
    getRoute({ id, changed_fields }, tables) {
      const vehicle = tables.vehicles.get(id);
      return vehicle && !changed_fields.client_id
        ? ['VehicleForm', { clientId: vehicle.client_id, vehicleId: id }]
        : ['VehicleCard', { vehicleId: id }];
    },
  },
  patchTarget: definePatchTarget('vehicles'),
  buildRequest: ({ id, ...body }) =>
    buildRequest(clientEndpoints.updateVehicle, { params: { id }, body }),
  describeEdit: ({ id, changed_fields }, tables) => ({
    title: `Автомобиль ${formatVehicleLabel(tables.vehicles.get(id)) ?? ''}`,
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
