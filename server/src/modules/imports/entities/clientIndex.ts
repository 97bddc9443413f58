import type { VehicleFields } from '@domkrat/core/clients/schemas';
import { compact } from 'es-toolkit';
import type { FieldEdits } from '../../../database/columns';
import type { ImportedClientFields } from './readClientRow';
import { createRecordIndex, normalizeKey } from './recordMatching';

export type StoredVehicle = VehicleFields & { id: string; client_id: string; archived: boolean };

export interface StoredClient extends ImportedClientFields {
  id: string;
  archived: boolean;
  field_edits: FieldEdits;
  vehicles: StoredVehicle[];
}

interface ClientIdentity {
  id: string | undefined;
  name: string;
  phone: string | null | undefined;
  plate: string | undefined;
}

export interface ClientIndex {
  /** Called again after each change. `fileId` is the client's id in an export of another shop. */
  addClient: (client: StoredClient, fileId?: string) => void;
  findClient: (identity: ClientIdentity) => StoredClient | undefined;
  findPlateOwner: (plate: string) => StoredClient | undefined;
}

/**
 * Finds a client by id, by phone, or by name and plate. A name alone matches only when one side
 * has neither a phone nor a vehicle, because many clients share a name.
 */
export function createClientIndex(): ClientIndex {
  const index = createRecordIndex<StoredClient>();
  const clientsById = new Map<string, StoredClient>();
  const ownersByPlate = new Map<string, StoredClient>();

  return {
    addClient(client, fileId = client.id) {
      const { phone, vehicles } = client;
      const nameKey = normalizeKey(client.name);

      clientsById.set(fileId, client);
      for (const vehicle of vehicles.filter(({ archived }) => !archived)) {
        ownersByPlate.set(normalizeKey(vehicle.plate), client);
      }
      index.addRecord(
        client,
        compact([
          phone && `phone:${phone}`,
          ...vehicles.map(({ plate }) => `owner:${normalizeKey(plate)}:${nameKey}`),
          !phone && vehicles.length === 0 && `name-only:${nameKey}`,
          `name:${nameKey}`,
        ]),
      );
    },

    findClient({ id = '', name, phone, plate }) {
      const nameKey = normalizeKey(name);
      const keys = compact([
        phone && `phone:${phone}`,
        plate && `owner:${normalizeKey(plate)}:${nameKey}`,
        `name-only:${nameKey}`,
        !phone && !plate && `name:${nameKey}`,
      ]);
      return clientsById.get(id) ?? index.findRecord(keys, name);
    },

    findPlateOwner: (plate) => ownersByPlate.get(normalizeKey(plate)),
  };
}
